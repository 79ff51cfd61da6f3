import type { Drawing, Sheet } from '../../../shared/domain/entities';

export const withoutEnding = (fileName: string): string =>
  fileName.replace(/\.[a-z]{3,4}$/i, '').trim() || 'Plan';

/** What a sheet is called until its title block has been read. */
export function nameFromFile(
  { fileName, pageIndex }: Drawing,
  pageCount: number,
): string {
  const name = withoutEnding(fileName);
  return pageCount > 1 ? `${name}, page ${pageIndex + 1}` : name;
}

/** The name in a sheet's title block, with its page where another page of the file has that name already. */
export function nameFromTitle(
  sheets: readonly Sheet[],
  { sourceFile, pageIndex }: Sheet,
  title: string,
): string {
  const isTaken = sheets.some(
    other =>
      other.name === title &&
      other.sourceFile === sourceFile &&
      other.pageIndex !== pageIndex,
  );
  return isTaken ? `${title} (page ${pageIndex + 1})` : title;
}

export const titleIn = (name: string): string =>
  name.replace(/ \(page \d+\)$/, '');

/** "Floor Plan (2)", or the next such name that is free. */
export function nextFreeName(sheets: readonly Sheet[], name: string): string {
  const taken = new Set(sheets.map(sheet => sheet.name));
  const stem = name.replace(/ \(\d+\)$/, '');
  let copy = 2;
  while (taken.has(`${stem} (${copy})`)) {
    copy++;
  }
  return `${stem} (${copy})`;
}

/** "A101" for "A-101 Floor Plan". An addendum keeps a sheet's number even when it rewords the title. */
export const sheetNumberIn = (name: string): string | undefined =>
  /^[A-Z]{1,3}(?:[-.][A-Z]{1,3})*[-.]?\d[\w.-]*(?= |$)/
    .exec(name.toUpperCase())?.[0]
    .replace(/-/g, '');

const padded = (name: string) =>
  name.toLowerCase().replace(/\d+/g, digits => digits.padStart(12, '0'));

/** Puts A-2 before A-10. */
export function byName(a: Sheet, b: Sheet): number {
  const [first, second] = [padded(a.name), padded(b.name)];
  return first < second ? -1 : Number(first > second);
}
