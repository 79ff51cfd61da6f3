import type { Sheet } from '../../../shared/domain/entities';

const lowered = new WeakMap<Sheet, string>();

function wordsOf(sheet: Sheet): string {
  const words =
    lowered.get(sheet) ??
    `${sheet.name} ${sheet.searchText ?? ''}`.toLowerCase();
  lowered.set(sheet, words);
  return words;
}

/** The sheets that hold every word, in any case. Those named for them come before those that only mention them. */
export function searchSheets(
  sheets: readonly Sheet[],
  query: string,
): readonly Sheet[] {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return sheets;
  }
  const holdsAll = (text: string) => words.every(word => text.includes(word));
  const isNamed = (sheet: Sheet) => holdsAll(sheet.name.toLowerCase());
  return [
    ...sheets.filter(isNamed),
    ...sheets.filter(sheet => !isNamed(sheet) && holdsAll(wordsOf(sheet))),
  ];
}
