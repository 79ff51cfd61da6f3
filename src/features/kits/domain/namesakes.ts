import { searchable } from '../../../shared/domain/search';
import type { Kit } from './Kit';

interface Named {
  readonly name: string;
}

const KIT_WORDS = new Map([
  ['socket', 'outlet'],
  ['receptacle', 'outlet'],
  ['skirting', 'baseboard'],
]);

/** In the singular and as the kits say them, so that "Switches" meets "Single-pole switch". */
const wordsOf = ({ name }: Named) =>
  (searchable(name).match(/\p{L}{2,}/gu) ?? [])
    .map(word => word.replace(/(ch|sh|x)es$|s$/, '$1'))
    .map(word => KIT_WORDS.get(word) ?? word);

/** Whether a kit line's name holds every word of an item's. */
export function isNamedFor(item: Named, line: Named): boolean {
  const [words, inLine] = [wordsOf(item), wordsOf(line)];
  return words.length > 0 && words.every(word => inLine.includes(word));
}

/** The one line that an item's name leaves no doubt about. */
export function namesakeOf<T extends Named>(
  item: Named,
  kit: Kit,
  lines: readonly T[],
): T | undefined {
  const found = lines.filter(line => isNamedFor(item, line));
  if (found.length !== 1) {
    return undefined;
  }
  // One word says little: "Doors" are not the Windows kit's patio door, nor "Walls" wall cabinets.
  const [word, ...more] = wordsOf(item);
  const isSure =
    more.length > 0 ||
    wordsOf(kit).includes(word) ||
    (wordsOf(found[0])[0] === word && word !== 'wall');
  return isSure ? found[0] : undefined;
}
