import type {
  Box,
  SheetPoint,
} from '../../../../shared/domain/geometry/points';
import type { Lettering } from '../Lettering';

const isDescription = ({ text, upright }: Lettering) =>
  !upright && text.length > 5 && /\p{L}{4}/u.test(text);

/** A legend sets each symbol to the left of its description, in a column of such descriptions. */
export const isInLegend = (
  [x, y]: SheetPoint,
  size: number,
  all: readonly Lettering[],
): boolean =>
  all
    .filter(
      ({ box }) =>
        box.x > x &&
        box.x - x < 2 * size + 5 * box.height &&
        Math.abs(box.y + box.height / 2 - y) < 0.4 * size + box.height / 2,
    )
    .filter(isDescription)
    .some(({ box }) => {
      const column = all.filter(
        other =>
          Math.abs(other.box.x - box.x) < 0.3 * box.height &&
          Math.abs(other.box.y - box.y) < 5 * (size + box.height) &&
          isDescription(other),
      );
      return new Set(column.map(({ text }) => text)).size >= 4;
    });

/** What is written inside a symbol of this size at a place. */
export function tagAt(
  [x, y]: SheetPoint,
  symbol: Box,
  all: readonly Lettering[],
): string {
  const reach = Math.max(symbol.width, symbol.height) / 2;
  const side = Math.min(symbol.width, symbol.height);
  return all
    .filter(
      ({ box, size }) =>
        box.x > x - reach &&
        box.x + box.width < x + reach &&
        Math.hypot(box.x + box.width / 2 - x, box.y + box.height / 2 - y) <
          0.3 * side &&
        size < 0.8 * side,
    )
    .map(({ text }) => text)
    .join(' ');
}

/** The word that a place is part of, in letters as large as the symbol. An O is much like a downlight. */
export const wordAt = (
  [x, y]: SheetPoint,
  symbol: Box,
  all: readonly Lettering[],
): string =>
  all.find(
    ({ box, size, text }) =>
      x > box.x &&
      x < box.x + box.width &&
      y > box.y &&
      y < box.y + box.height &&
      Math.abs(Math.log(size / Math.min(symbol.width, symbol.height)) - 0.2) <
        0.45 &&
      text.length > 1,
  )?.text ?? '';
