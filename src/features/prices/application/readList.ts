import Papa from 'papaparse';
import { breathing } from '../../../shared/application/breathing';
import {
  SCRATCH_FOLDER,
  type FileStore,
  type OutsideFile,
} from '../../../shared/application/ports/FileStore';
import type { Workbooks } from '../../../shared/application/ports/Workbooks';
import { newId } from '../../../shared/domain/entities';
import { Refusal } from '../../../shared/domain/errors';
import { LIMITS } from '../../../shared/domain/limits';
import type { Cell, PriceList, Row } from '../domain/lists/cells';
import { tidied } from '../domain/PriceBook';

/** Room for titles, headers and section rows beside the most prices that the book takes. */
const MOST_ROWS = LIMITS.priceRows * 1.1;

const tooLong = () =>
  new Refusal(
    'This list is too long. The price book takes up to 100,000 prices, from a file of up to 30 MB. Keep the rows that you need, and save it again.',
  );

const notUtf8 = () =>
  new Refusal(
    'This file is not an Excel workbook or UTF-8 text. Open it in your spreadsheet, and save it as “Excel Workbook (.xlsx)” or “CSV UTF-8”.',
  );

function cellOf(value: unknown): Cell {
  if (typeof value === 'number') {
    return value;
  }
  const text =
    value instanceof Date ? value.toJSON()?.slice(0, 10) : (value ?? '');
  // An export guards text that looks like a formula with an apostrophe.
  return tidied(String(text)).replace(/^'(?=[=+\-@])/, '');
}

async function rowsOf(grid: readonly (readonly unknown[])[]): Promise<Row[]> {
  const breathe = breathing();
  const rows: Row[] = [];
  for (const [index, values] of grid.entries()) {
    const cells = values.map(cellOf);
    if (cells.some(cell => cell !== '')) {
      rows.push({ number: index + 1, cells });
    }
    if (index % 500 === 0) {
      await breathe();
    }
  }
  return rows;
}

/** The one that splits most rows alike. Papa's own guess is misled by a title, and by decimal commas. */
function delimiterOf(text: string): string {
  const scored = ['\t', ';', '|', ','].map(delimiter => {
    const widths = Papa.parse<string[]>(text.slice(0, 50_000), {
      delimiter,
      preview: 200,
    })
      .data.map(row => row.length)
      .filter(width => width > 1);
    const alike = widths.map(a => widths.filter(b => a === b).length);
    return { delimiter, score: Math.max(0, ...alike) };
  });
  return scored.reduce((best, next) => (next.score > best.score ? next : best))
    .delimiter;
}

/** CSV, or cells pasted from a spreadsheet. */
export async function listFromText(written: string): Promise<PriceList> {
  const text = written.replace(/\r\n?/g, '\n');
  const delimiter = delimiterOf(text);
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: MOST_ROWS,
  });
  if (meta.truncated) {
    throw tooLong();
  }
  if (errors.length > 0) {
    throw new Refusal(
      `A quotation mark in row ${(errors[0].row ?? 0) + 1} is out of place, so the rows after it cannot be told apart. Correct it, or save the list as “Excel Workbook (.xlsx)”.`,
    );
  }
  const rows = await rowsOf(data);
  return { delimiter, tabs: rows.length > 0 ? [{ name: null, rows }] : [] };
}

async function listFromWorkbook(
  workbooks: Workbooks,
  bytes: Uint8Array,
): Promise<PriceList> {
  const sheets = await workbooks.read(bytes);
  if (sheets.reduce((rows, { data }) => rows + data.length, 0) > MOST_ROWS) {
    throw tooLong();
  }
  const tabs = [];
  for (const { sheet, data } of sheets) {
    tabs.push({ name: tidied(sheet), rows: await rowsOf(data) });
  }
  const filled = tabs.filter(({ rows }) => rows.length > 0);
  return {
    delimiter: null,
    tabs: filled.length === 1 ? [{ ...filled[0], name: null }] : filled,
  };
}

function textFrom(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw notUtf8();
  }
}

export async function listFromFile(
  { files, workbooks }: { files: FileStore; workbooks: Workbooks },
  file: OutsideFile,
): Promise<PriceList> {
  if ((file.size ?? 0) > LIMITS.priceFileBytes) {
    throw tooLong();
  }
  const path = `${SCRATCH_FOLDER}/${newId()}`;
  await files.keep(file, path);
  const bytes = await files
    .read(path, { offset: 0, length: LIMITS.priceFileBytes + 1 })
    .finally(() => files.remove(path));
  if (bytes.length > LIMITS.priceFileBytes) {
    throw tooLong();
  }
  if (/\.xls[xm]$/i.test(file.name)) {
    return listFromWorkbook(workbooks, bytes);
  }
  // A zero byte is valid UTF-8, but no list has one.
  if (bytes.includes(0)) {
    throw notUtf8();
  }
  return listFromText(textFrom(bytes));
}
