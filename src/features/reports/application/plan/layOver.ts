import {
  clip,
  concatTransformationMatrix,
  degrees,
  drawObject,
  endPath,
  fill,
  PDFArray,
  PDFDict,
  PDFName,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  setFillingGrayscaleColor,
  setGraphicsState,
  type PDFObject,
  type PDFOperator,
  type PDFPage,
} from '@cantoo/pdf-lib';
import {
  boxAround,
  transformPoint,
  type Box,
} from '../../../../shared/domain/geometry/points';
import { cornersOf } from '../../../../shared/domain/markup/paths';
import type { SheetMarkup } from '../../domain/plan/sheetMarkup';
import type { Overlay } from './overlays';
import { intoPage, quarterTurns, shownBox } from './pageSpace';

/** Drawings often save the graphics state more times than they restore it. This many spare saves absorb that. */
const SPARE_STATES = 8;

const outline = ({ x, y, width, height }: Box) =>
  rectangle(x, y, width, height);

const spare = (operator: () => PDFOperator) =>
  Array.from({ length: SPARE_STATES }, operator);

/** Pages can share their resources, so each gets its own copy before it is added to. */
function addResource(
  { node, doc }: PDFPage,
  kind: 'XObject' | 'ExtGState',
  value: PDFObject,
): PDFName {
  const all = node.Resources()?.clone() ?? doc.context.obj({});
  const ofKind =
    all.lookupMaybe(PDFName.of(kind), PDFDict)?.clone() ?? doc.context.obj({});
  const key = ofKind.uniqueKey('Takeoff');
  ofKind.set(key, value);
  all.set(PDFName.of(kind), ofKind);
  node.set(PDFName.Resources, all);
  return key;
}

function surround(
  { node, doc: { context } }: PDFPage,
  before: PDFOperator[],
  after: PDFOperator[],
): void {
  const contents = node.Contents();
  const own =
    contents instanceof PDFArray
      ? contents.asArray()
      : [node.get(PDFName.Contents) ?? []].flat();
  const [first, last] = [before, after].map(operators =>
    context.register(context.contentStream(operators)),
  );
  node.set(PDFName.Contents, context.obj([first, ...own, last]));
}

/**
 * Half-tones a page, multiplies the printed markup onto it, and widens it for the legend. The drawing
 * keeps its own coordinates, so its hatch patterns, stamps and scale stay true.
 */
export async function layOver(
  page: PDFPage,
  printed: Overlay,
  { sheet, frame, size, faded }: SheetMarkup,
): Promise<void> {
  const { context } = page.doc;
  const form = await printed.asForm();
  page.setRotation(degrees((quarterTurns(page) * 90 + sheet.turn) % 360));
  const toPage = intoPage(page, frame.width);
  const whole = { x: 0, y: 0, width: size.widthPt, height: size.heightPt };
  const state = (entries: PDFDict) =>
    setGraphicsState(addResource(page, 'ExtGState', entries));
  surround(
    page,
    [...spare(pushGraphicsState), outline(shownBox(page)), clip(), endPath()],
    [
      ...spare(popGraphicsState),
      pushGraphicsState(),
      concatTransformationMatrix(...toPage),
      setFillingGrayscaleColor(1),
      state(context.obj({ ca: 0.3 })),
      ...faded.flatMap(box => [outline(box), fill()]),
      state(context.obj({ ca: 0.5 })),
      outline(whole),
      fill(),
      state(context.obj({ ca: 1, BM: 'Multiply' })),
      concatTransformationMatrix(1, 0, 0, -1, 0, printed.height),
      drawObject(addResource(page, 'XObject', form)),
      popGraphicsState(),
    ],
  );

  const { x, y, width, height } = boxAround(
    cornersOf(whole).map(corner => transformPoint(toPage, corner)),
  );
  page.setMediaBox(x, y, width, height);
  page.setCropBox(x, y, width, height);
}
