import type { Sheet } from '../../../shared/domain/entities';
import type { JobView } from '../../../shared/domain/job/Job';
import { sheetNumberIn, titleIn } from './sheetNames';

/** A newly imported sheet, and the earlier one that it seems to revise. */
export interface Addendum {
  readonly sheet: Sheet;
  readonly revised: Sheet;
}

const pageOf = ({ sourceFile, pageIndex }: Sheet) =>
  `${sourceFile} ${pageIndex}`;

/** Sheets not yet worked on that share a name, or else a number, with one page of an earlier file. Of two revisions, the second waits for the first. */
export function findAddenda(job: JobView): Addendum[] {
  if (new Set(job.sheets.map(sheet => sheet.sourceFile)).size < 2) {
    return [];
  }
  const namesakes = new Map<string, Sheet[]>();
  const keysOf = ({ name }: Sheet) => {
    const number = sheetNumberIn(name);
    return [
      `name ${titleIn(name).toLowerCase()}`,
      ...(number ? [`number ${number}`] : []),
    ];
  };
  // Until a page has been read, its name is only its file's.
  const read = job.sheets.filter(
    sheet => sheet.searchText !== null || sheet.superseded.length > 0,
  );
  for (const sheet of read) {
    for (const key of keysOf(sheet)) {
      const group = namesakes.get(key) ?? [];
      group.push(sheet);
      namesakes.set(key, group);
    }
  }
  // A name that two pages of one file share tells no sheet from another.
  for (const [key, group] of namesakes) {
    if (
      new Set(group.map(pageOf)).size >
      new Set(group.map(sheet => sheet.sourceFile)).size
    ) {
      namesakes.delete(key);
    }
  }

  const isUntouched = (sheet: Sheet) =>
    !sheet.nameIsTyped &&
    sheet.superseded.length === 0 &&
    job.measurementsOn(sheet.id).length === 0;
  const taken = new Set<Sheet>();
  return read
    .filter(isUntouched)
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .flatMap(revised => {
      const sheet = keysOf(revised)
        .flatMap(key => namesakes.get(key) ?? [])
        .find(
          ({ id, sourceFile }) =>
            id < revised.id && sourceFile !== revised.sourceFile,
        );
      if (!sheet || taken.has(sheet)) {
        return [];
      }
      taken.add(sheet).add(revised);
      return [{ sheet, revised }];
    });
}
