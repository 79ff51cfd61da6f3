import { unzipSync, zipSync } from 'fflate';
import readExcelFile, { type Sheet } from 'read-excel-file/universal';
import writeExcelFile from 'write-excel-file/universal-single-thread';
import type { TabToWrite, Workbooks } from '../../application/ports/Workbooks';
import type { Cell } from '../../domain/cells';
import { Refusal } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';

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

async function read(bytes: Uint8Array): Promise<Sheet[]> {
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

const typed = (cell: Cell) =>
  cell && typeof cell === 'object' && 'format' in cell
    ? { ...cell, type: Number }
    : cell;

async function write(tabs: TabToWrite[]): Promise<Uint8Array> {
  const sheets = tabs.map(tab => ({
    ...tab,
    data: tab.data.map(row => row.map(typed)),
  }));
  const font = { fontFamily: 'Calibri', fontSize: 11 };
  return new Uint8Array(await writeExcelFile(sheets, font).toArrayBuffer());
}

export const xlsx: Workbooks = { read, write };
