import type { PDFPage } from '@cantoo/pdf-lib';
import {
  boxAround,
  type Box,
  type Transform,
} from '../../../../shared/domain/geometry/points';
import { cornersOf } from '../../../../shared/domain/markup/paths';

/** What a viewer shows of a page: its crop box, within its media box, whichever corners those were given by. */
export function shownBox(page: PDFPage): Box {
  const [crop, media] = [page.getCropBox(), page.getMediaBox()].map(box =>
    boxAround(cornersOf(box)),
  );
  const [x, y] = [Math.max(crop.x, media.x), Math.max(crop.y, media.y)];
  return {
    x,
    y,
    width: Math.min(crop.x + crop.width, media.x + media.width) - x,
    height: Math.min(crop.y + crop.height, media.y + media.height) - y,
  };
}

/** Clockwise, from 0 to 3. */
export const quarterTurns = (page: PDFPage): number =>
  ((Math.trunc(page.getRotation().angle / 90) % 4) + 4) % 4;

/** From the top left of the page as shown, on which it is `shownWidth` wide, into the page's own coordinates. */
export function intoPage(page: PDFPage, shownWidth: number): Transform {
  const { x, y, width, height } = shownBox(page);
  const turns = quarterTurns(page);
  const k = (turns % 2 ? height : width) / shownWidth;
  const byTurns: Transform[] = [
    [k, 0, 0, -k, x, y + height],
    [0, k, k, 0, x, y],
    [-k, 0, 0, k, x + width, y],
    [0, -k, -k, 0, x + width, y + height],
  ];
  return byTurns[turns];
}
