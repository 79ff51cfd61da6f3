import { DOMParser } from 'linkedom/worker';
import type { Content } from 'pdfmake/interfaces';
import {
  BASELINE,
  isAllInter,
  LINE_BOX,
  widthOf,
} from '../../../domain/print/lettering';

interface Line {
  readonly text: string;
  readonly fontSize: number;
  readonly bold: boolean;
  readonly color: string;
}

const PIXELS_PER_POINT = 6;

/** pdfmake has no fallback font, so a line in a script that Inter lacks is drawn with the system's and placed as a picture. */
async function pictureOf({ text, fontSize: size, bold, color }: Line) {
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
  pen.fillStyle = color;
  pen.fillText(text, 0, size * BASELINE, width);
  const picture = await canvas.convertToBlob();
  return { image: new FileReaderSync().readAsDataURL(picture), width };
}

/** A page holds a drawing, pictures and lines of text, each placed by its own style, in points. */
async function placed(element: Element): Promise<Content> {
  const style = Object.fromEntries<string>(
    (element.getAttribute('style') ?? '')
      .split(';')
      .map(rule => rule.split(':') as [string, string]),
  );
  const points = (name: string) =>
    parseFloat(style[name] ?? element.getAttribute(name) ?? '0');
  const absolutePosition = { x: points('left'), y: points('top') };
  if (element.localName === 'svg') {
    const [width, height] = [points('width'), points('height')];
    return { svg: element.outerHTML, width, height, absolutePosition };
  }
  if (element.localName === 'img') {
    const image = element.getAttribute('src') ?? '';
    return {
      image,
      fit: [points('width'), points('height')],
      absolutePosition,
    };
  }
  const line = {
    text: element.textContent,
    fontSize: points('font-size'),
    bold: style['font-weight'] === 'bold',
    color: style.color,
    noWrap: true,
    absolutePosition,
  };
  return isAllInter(line.text)
    ? line
    : { ...(await pictureOf(line)), absolutePosition };
}

/** The pages that `documentHtml` writes, as pdfmake's content. */
export async function contentOf(
  html: string,
  onProgress: (fraction: number) => void,
): Promise<Content> {
  const pages = new DOMParser().parseFromString(html, 'text/html').body
    .children;
  const content: Content[] = [];
  for (const page of pages) {
    const stack = [];
    for (const element of page.children) {
      stack.push(await placed(element));
    }
    content.push({
      stack,
      pageBreak: content.length > 0 ? 'before' : undefined,
    });
    onProgress(content.length / pages.length);
  }
  return content;
}
