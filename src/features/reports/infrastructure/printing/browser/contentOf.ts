import htmlToPdfmake from 'html-to-pdfmake';
import { DOMParser } from 'linkedom/worker';
import type { Content } from 'pdfmake/interfaces';
import {
  BASELINE,
  isAllInter,
  LINE_BOX,
  widthOf,
} from '../../../domain/print/lettering';

type Node = htmlToPdfmake.Node;

const PIXELS_PER_POINT = 6;

/** pdfmake has no fallback font, so a line in a script that Inter lacks is drawn with the system's and placed as a picture. */
async function drawInstead(line: Node): Promise<void> {
  const { text, fontSize: size, bold, color } = line;
  const [width, height] = [
    widthOf(text, { size, bold }),
    size * LINE_BOX * 1.1,
  ];
  const canvas = new OffscreenCanvas(
    Math.ceil(width * PIXELS_PER_POINT),
    Math.ceil(height * PIXELS_PER_POINT),
  );
  const pen = canvas.getContext('2d');
  if (pen) {
    pen.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
    pen.font = `${bold ? 'bold ' : ''}${size}px Inter, sans-serif`;
    pen.fillStyle = color;
    pen.fillText(text, 0, size * BASELINE, width);
    delete line.text;
    line.image = new FileReaderSync().readAsDataURL(
      await canvas.convertToBlob(),
    );
    line.width = width;
  }
}

/** html-to-pdfmake reads only inline styles, so this stands in for the document's style sheet. */
export async function contentOf(
  html: string,
  onProgress: (fraction: number) => void,
): Promise<Content> {
  const otherScripts: Node[] = [];
  let pagesDone = 0;
  const content = htmlToPdfmake(html, {
    window: { DOMParser },
    removeTagClasses: true,
    customTag({ element, ret: node }) {
      if (node.nodeName === 'SECTION') {
        onProgress(++pagesDone / element.ownerDocument.body.childElementCount);
        return pagesDone > 1 ? { ...node, pageBreak: 'before' } : node;
      }
      const absolutePosition = { x: node.left ?? 0, y: node.top ?? 0 };
      if (node.nodeName === 'DIV') {
        const { fontSize, bold, color } = node;
        const text = element.textContent;
        const line = {
          text,
          fontSize,
          bold,
          color,
          absolutePosition,
          noWrap: true,
        };
        if (!isAllInter(text)) {
          otherScripts.push(line);
        }
        return line;
      }
      if (node.nodeName === 'IMG') {
        return {
          image: node.image,
          fit: [node.width, node.height],
          absolutePosition,
        };
      }
      return node.nodeName === 'SVG' ? { ...node, absolutePosition } : node;
    },
  });
  for (const line of otherScripts) {
    await drawInstead(line);
  }
  return content as Content;
}
