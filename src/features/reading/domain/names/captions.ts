import type { Box } from '../../../../shared/domain/geometry/points';
import { gapsBetween, type Lettering } from '../Lettering';
import type { Work } from '../Work';
import { captionOf, type Caption } from './titleBlockWords';

/** Something written in a title block, with the caption of its cell where there is one. */
export interface Entry extends Lettering {
  readonly caption: Caption | null;
}

/** The box as its reader sees it: upright text reads from the bottom. */
export const asRead = ({ box, upright }: Lettering): Box =>
  upright
    ? { x: -box.y - box.height, y: box.x, width: box.height, height: box.width }
    : box;

const FURTHEST_REACH = 3.5;

/** How far an entry stands after or under a caption, in letter heights; Infinity when it cannot be its value. */
function reach(caption: Lettering, entry: Lettering): number {
  const size = (caption.size + entry.size) / 2;
  const away = caption.upright
    ? entry.box.x - caption.box.x
    : entry.box.y - caption.box.y;
  if (Math.abs(away) > 2 * FURTHEST_REACH * size) {
    return Infinity;
  }
  const from = asRead(caption);
  const to = asRead({ ...entry, upright: caption.upright });
  const [across, down] = gapsBetween(from, to);
  if (entry.size < 0.6 * caption.size || to.x + to.width < from.x) {
    return Infinity;
  }
  if (down < -0.4 * caption.size) {
    return to.x > from.x ? Math.max(0, across) / size / 3 : Infinity;
  }
  return to.y > from.y
    ? 0.3 + (Math.max(0, down) + Math.max(0, across) / 2) / size
    : Infinity;
}

/** A cell that nobody filled in shows its template's words: "Date", and beside it a larger "Issue Date". */
const isUnfilled = (caption: Entry, value: Entry) =>
  caption.caption === value.caption &&
  value.size > 1.25 * caption.size &&
  value.text.includes(caption.text) &&
  gapsBetween(asRead(caption), asRead(value))[1] < 0;

/** "SHEET NO: A-101" is a caption and its value in one run. */
function splitOwnCaption(lettering: Lettering): Entry | null {
  const [, start, text] =
    /^([^:\d]{3,30}): ?(.+)$/.exec(lettering.text) ??
    /^(\D{3,30}) (\S*\d.*)$/.exec(lettering.text) ??
    [];
  const caption = start ? captionOf(start) : null;
  return caption && { ...lettering, text, caption };
}

/** Sets the captions aside, and gives each to the nearest entry after or under it. */
export function* readEntries(all: readonly Lettering[]): Work<Entry[]> {
  const captions: Entry[] = [];
  const entries: Entry[] = [];
  for (const lettering of all) {
    const caption = captionOf(lettering.text);
    if (caption) {
      captions.push({ ...lettering, caption });
    } else {
      entries.push(
        splitOwnCaption(lettering) ?? {
          ...lettering,
          text: lettering.text.replace(/^: ?/, ''),
          caption,
        },
      );
    }
    yield;
  }
  const claims = [];
  for (const caption of captions) {
    yield;
    if (
      captions.some(
        other => isUnfilled(caption, other) || isUnfilled(other, caption),
      )
    ) {
      continue;
    }
    let claim = { caption, index: -1, far: FURTHEST_REACH };
    entries.forEach((entry, index) => {
      const far = reach(caption, entry);
      if (far < claim.far) {
        claim = { caption, index, far };
      }
    });
    if (claim.index >= 0) {
      claims.push(claim);
    }
  }
  for (const { caption, index } of claims.sort((a, b) => a.far - b.far)) {
    entries[index] = {
      ...entries[index],
      caption: entries[index].caption ?? caption.caption,
    };
  }
  return entries;
}
