import { LINE_BOX } from './lettering';
import { INKS, type Mark, type PageSize } from './marks';

const escaped = (text: string) =>
  text.replace(/[&<>"]/g, sign => `&#${sign.charCodeAt(0)};`);

const short = (value: number) => Math.round(value * 100) / 100;

const attributes = (values: Record<string, string | number | undefined>) =>
  Object.entries(values)
    .map(([name, value]) =>
      value === undefined || value === ''
        ? ''
        : ` ${name}="${typeof value === 'number' ? short(value) : escaped(value)}"`,
    )
    .join('');

function drawing(mark: Mark): string {
  if (mark.type === 'box') {
    const { x, y, width, height, fill } = mark;
    return `<rect${attributes({ x, y, width, height, fill })}></rect>`;
  }
  return mark.type === 'path' && mark.d
    ? `<path${attributes({
        d: mark.d,
        fill: mark.fill ?? 'none',
        'fill-opacity': mark.fillOpacity,
        stroke: mark.stroke,
        'stroke-width': mark.strokeWidth,
        'stroke-dasharray': mark.dash?.map(short).join(' '),
        transform: mark.transform && `matrix(${mark.transform.join(' ')})`,
      })}></path>`
    : '';
}

function element(mark: Mark): string {
  if (mark.type === 'text' && mark.text.trim()) {
    const { x, y, size, bold, colour = INKS.text } = mark;
    return `<div style="left:${short(x)}pt;top:${short(y)}pt;font-size:${short(size)}pt;color:${escaped(colour)}${bold ? ';font-weight:bold' : ''}">${escaped(mark.text)}</div>`;
  }
  return mark.type === 'picture'
    ? `<img alt="" src="${escaped(mark.uri)}" style="left:${short(mark.x)}pt;top:${short(mark.y)}pt;width:${short(mark.width)}pt;height:${short(mark.height)}pt">`
    : '';
}

/**
 * Every line is already broken and placed, and each `section` is one page. That leaves a printer
 * nothing to decide, so a phone's web view and the desktop's converter give the same document.
 */
export function pageHtml(
  marks: readonly Mark[],
  { widthPt, heightPt }: PageSize,
): string {
  const svg = attributes({
    width: `${widthPt}pt`,
    height: `${heightPt}pt`,
    viewBox: `0 0 ${widthPt} ${heightPt}`,
    'stroke-linejoin': 'round',
  });
  return `<section><svg${svg}>${marks.map(drawing).join('')}</svg>${marks.map(element).join('')}</section>`;
}

export function documentHtml(
  pages: readonly string[],
  { widthPt, heightPt }: PageSize,
): string {
  const rules = [
    `@page{size:${widthPt}pt ${heightPt}pt;margin:0}`,
    `body{margin:0;font-family:Inter,sans-serif;line-height:${LINE_BOX};white-space:pre;-webkit-text-size-adjust:none}`,
    // A section as tall as its paper can round over it, and leave a blank page behind.
    `section{position:relative;overflow:hidden;width:${widthPt}pt;height:${heightPt - 1}pt}`,
    'section+section{page-break-before:always}',
    'section>*{position:absolute}',
    'img{object-fit:contain;object-position:left top}',
  ];
  return `<!DOCTYPE html><html><head><meta charset="utf-8"><style>${rules.join('')}</style></head><body>${pages.join('')}</body></html>`;
}
