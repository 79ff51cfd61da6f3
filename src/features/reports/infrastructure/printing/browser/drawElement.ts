import {
  BASELINE,
  isAllInter,
  LINE_BOX,
  widthOf,
} from '../../../domain/print/lettering';
import type { TextMark } from '../../../domain/print/marks';

type Pdf = PDFKit.PDFDocument;
type Line = Required<Omit<TextMark, 'type' | 'isFigure'>>;

const PIXELS_PER_POINT = 6;

/** A PDF has no fallback font, so a line in a script that Inter lacks is drawn with the system's and placed as a picture. */
async function drawAsPicture(
  pdf: Pdf,
  { text, x, y, size, bold, colour }: Line,
) {
  const [width, height] = [
    widthOf(text, { size, bold }),
    size * LINE_BOX * 1.1,
  ];
  const canvas = new OffscreenCanvas(
    Math.ceil(width * PIXELS_PER_POINT),
    Math.ceil(height * PIXELS_PER_POINT),
  );
  const pen = canvas.getContext('2d');
  if (!pen) {
    throw new Error('a line of text could not be drawn.');
  }
  pen.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  pen.font = `${bold ? 'bold ' : ''}${size}px Inter, sans-serif`;
  pen.fillStyle = colour;
  pen.fillText(text, 0, size * BASELINE, width);
  const picture = await canvas.convertToBlob();
  pdf.image(new FileReaderSync().readAsDataURL(picture), x, y, { width });
}

/** A `rect` or a `path`, with the attributes that `pageHtml` gives them. */
function drawShape(pdf: Pdf, shape: Element): void {
  const numbers = (name: string) =>
    shape.getAttribute(name)?.split(' ').map(Number) ?? [];
  const [d, fill, stroke] = ['d', 'fill', 'stroke'].map(
    name => shape.getAttribute(name) ?? 'none',
  );
  if (shape.localName === 'rect') {
    const [x, y, width, height] = ['x', 'y', 'width', 'height'].flatMap(
      numbers,
    );
    pdf.rect(x, y, width, height).fill(fill);
    return;
  }
  pdf.save().lineJoin('round');
  const matrix = /\((.*)\)/.exec(shape.getAttribute('transform') ?? '');
  if (matrix) {
    pdf.transform(
      ...(matrix[1].split(' ').map(Number) as Parameters<Pdf['transform']>),
    );
  }
  if (shape.hasAttribute('stroke-dasharray')) {
    pdf.dash(numbers('stroke-dasharray'));
  }
  numbers('fill-opacity').forEach(opacity => pdf.fillOpacity(opacity));
  numbers('stroke-width').forEach(width => pdf.lineWidth(width));
  pdf.path(d);
  if (stroke === 'none') {
    pdf.fill(fill);
  } else if (fill === 'none') {
    pdf.stroke(stroke);
  } else {
    pdf.fillAndStroke(fill, stroke);
  }
  pdf.restore();
}

/** A page holds a drawing, pictures and lines of text, each placed by its own style, in points. */
export async function drawElement(pdf: Pdf, element: Element): Promise<void> {
  const style = Object.fromEntries<string>(
    (element.getAttribute('style') ?? '')
      .split(';')
      .map(rule => rule.split(':') as [string, string]),
  );
  const [x, y, width, height, size] = [
    'left',
    'top',
    'width',
    'height',
    'font-size',
  ].map(name => parseFloat(style[name]));
  if (element.localName === 'svg') {
    [...element.children].forEach(shape => drawShape(pdf, shape));
  } else if (element.localName === 'img') {
    pdf.image(element.getAttribute('src') ?? '', x, y, {
      fit: [width, height],
    });
  } else if (isAllInter(element.textContent)) {
    pdf
      .font(style['font-weight'] ?? 'normal', size)
      .fillColor(style.color)
      .text(element.textContent, x, y, { lineBreak: false });
  } else {
    await drawAsPicture(pdf, {
      text: element.textContent,
      bold: style['font-weight'] === 'bold',
      colour: style.color,
      x,
      y,
      size,
    });
  }
}
