import type { Sheet } from '../../../shared/domain/entities';
import { searchable, seeking } from '../../../shared/domain/search';

const searchTexts = new WeakMap<Sheet, string>();

function wordsOf(sheet: Sheet): string {
  const words =
    searchTexts.get(sheet) ??
    searchable(`${sheet.name} ${sheet.searchText ?? ''}`);
  searchTexts.set(sheet, words);
  return words;
}

/** The sheets that hold every word, in any case. Those named for them come before those that only mention them. */
export function searchSheets(
  sheets: readonly Sheet[],
  query: string,
): readonly Sheet[] {
  if (!query.trim()) {
    return sheets;
  }
  const holdsAll = seeking(query);
  const isNamed = (sheet: Sheet) => holdsAll(searchable(sheet.name));
  return [
    ...sheets.filter(isNamed),
    ...sheets.filter(sheet => !isNamed(sheet) && holdsAll(wordsOf(sheet))),
  ];
}
