import { unzipSync, zipSync } from 'fflate';
import readExcelFile, { type Sheet } from 'read-excel-file/universal';
import { Refusal } from '../../../shared/domain/errors';
import { LIMITS } from '../../../shared/domain/limits';

/**
 * The reader inflates a large part in a Worker, which a phone lacks, and to any size. So it is
 * handed the same workbook with nothing left to inflate.
 */
function inflated(bytes: Uint8Array): Uint8Array {
  let size = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      const isWanted = /\.(xml|rels)$/.test(name);
      size += isWanted ? originalSize : 0;
      if (size > LIMITS.unpackedWorkbookBytes) {
        throw new Refusal(
          'This workbook is too large. Save just its sheet of prices as “CSV UTF-8”.',
        );
      }
      return isWanted;
    },
  });
  return zipSync(parts, { level: 0 });
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return await readExcelFile(inflated(bytes));
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : new Refusal(
          'This workbook is damaged or has a password. Open it in your spreadsheet, and save it again as “Excel Workbook (.xlsx)”, with no password, or as “CSV UTF-8”.',
        );
  }
}
