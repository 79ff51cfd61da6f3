import writeExcelFile from 'write-excel-file/universal-single-thread';
import type { TabToWrite, Workbooks } from '../../application/ports/Workbooks';
import type { Cell } from '../../domain/cells';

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

export const xlsx: Workbooks = { write };
