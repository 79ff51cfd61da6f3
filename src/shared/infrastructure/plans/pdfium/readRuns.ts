import { boxAround, type Box } from '../../../domain/geometry/points';
import { isOnPage, type TextRun } from '../../../domain/page';
import { groupLetters, type Letter } from './groupLetters';
import {
  doublesAt,
  floatsAt,
  integersAt,
  withMemory,
  type Pdfium,
} from './Pdfium';

/** PDFium maps a page onto whole device pixels, so the device is given this many. */
const GRID = 1_000_000;
const FREE_TEXT = 3;

export function readRuns(api: Pdfium, page: number): TextRun[] {
  return withMemory(api, 32, out => {
    const displayed = (x: number, y: number) => {
      api.FPDF_PageToDevice(page, 0, 0, GRID, GRID, 0, x, y, out, out + 4);
      const [across, down] = integersAt(api, out, 2);
      return [across / GRID, down / GRID] as const;
    };
    return [
      ...groupLetters(readLetters(api, page, out)),
      ...readAnnotations(api, page, out),
    ]
      .map(({ text, box }) => ({
        text,
        box: boxAround([
          displayed(box.x, box.y),
          displayed(box.x + box.width, box.y + box.height),
        ]),
      }))
      .filter(({ box }) => isOnPage(box));
  });
}

function rectangleAt(api: Pdfium, pointer: number): Box {
  const [left, top, right, bottom] = floatsAt(api, pointer, 4);
  return boxAround([
    [left, top],
    [right, bottom],
  ]);
}

function readLetters(api: Pdfium, page: number, out: number): Letter[] {
  const text = api.FPDFText_LoadPage(page);
  const count = api.FPDFText_CountChars(text);
  const letters: Letter[] = [];
  let followsSpace = false;
  for (let i = 0; i < count; i++) {
    const code = api.FPDFText_GetUnicode(text, i);
    // PDFium swaps a hyphen that ends a line for a control character.
    const isHyphen = code < 32 && api.FPDFText_IsHyphen(text, i) === 1;
    if (!isHyphen && (code <= 32 || code === 0xa0 || code > 0x10ffff)) {
      followsSpace ||= code === 32 || code === 0xa0;
      continue;
    }
    api.FPDFText_GetMatrix(text, i, out);
    const [a, b] = floatsAt(api, out, 2);
    api.FPDFText_GetCharBox(text, i, out, out + 8, out + 16, out + 24);
    const [left, right, bottom, top] = doublesAt(api, out, 4);
    api.FPDFText_GetLooseCharBox(text, i, out);
    // Some programs give the font a negative size and turn it back with the matrix.
    const way = api.FPDFText_GetFontSize(text, i) < 0 ? -1 : 1;
    letters.push({
      text: isHyphen ? '-' : String.fromCodePoint(code),
      ink: { x: left, y: bottom, width: right - left, height: top - bottom },
      cell: rectangleAt(api, out),
      angle: Math.atan2(way * b, way * a),
      followsSpace,
    });
    followsSpace = false;
  }
  api.FPDFText_ClosePage(text);
  return letters;
}

/** Typed notes, and the words of AutoCAD's stroke fonts, which it draws as lines and repeats in annotations. */
function readAnnotations(api: Pdfium, page: number, out: number): TextRun[] {
  const runs: TextRun[] = [];
  const count = api.FPDFPage_GetAnnotCount(page);
  for (let i = 0; i < count; i++) {
    const annotation = api.FPDFPage_GetAnnot(page, i);
    const entry = (key: string) => {
      const bytes = api.FPDFAnnot_GetStringValue(annotation, key, 0, 0);
      return bytes <= 2
        ? ''
        : withMemory(api, bytes, value => {
            api.FPDFAnnot_GetStringValue(annotation, key, value, bytes);
            return api.pdfium.UTF16ToString(value);
          });
    };
    const isWords =
      api.FPDFAnnot_GetSubtype(annotation) === FREE_TEXT ||
      entry('T') === 'AutoCAD SHX Text';
    const text = isWords && entry('Contents').replace(/\s+/g, ' ').trim();
    if (text && api.FPDFAnnot_GetRect(annotation, out)) {
      runs.push({ text, box: rectangleAt(api, out) });
    }
    api.FPDFPage_CloseAnnot(annotation);
  }
  return runs;
}
