import { decode } from 'saxen';
import { Cancelled, Refusal } from '../../../../shared/domain/errors';
import type { Cell, Row } from '../../domain/lists/cells';
import {
  readingOf,
  type NumberReading,
} from '../../domain/lists/numberFormats';
import { WorkbookParts } from './WorkbookParts';

/** A stray cell far to the right would make every row that has one as wide. */
const MOST_COLUMNS = 702;

const unescaped = (text: string) =>
  text.replace(/_x([\dA-Fa-f]{4})_/g, (_, code) =>
    String.fromCharCode(parseInt(code, 16)),
  );

const columnOf = (letters: string) =>
  [...letters].reduce(
    (sum, letter) => 26 * sum + letter.charCodeAt(0) - 64,
    0,
  ) - 1;

async function linksIn(parts: WorkbookParts) {
  const links: { id?: string; type: string; path: string }[] = [];
  await parts.visit('xl/_rels/workbook.xml.rels', {
    open(_, attributes) {
      const { Id: id, Type: type = '', Target: to = '' } = attributes();
      links.push({ id, type, path: to[0] === '/' ? to.slice(1) : `xl/${to}` });
    },
  });
  return links;
}

async function tabsIn(parts: WorkbookParts) {
  const tabs: { id?: string; name: string }[] = [];
  await parts.visit('xl/workbook.xml', {
    open(tag, attributes) {
      if (tag === 'sheet') {
        const all = attributes();
        const id = Object.entries(all).find(([key]) =>
          key.endsWith(':id'),
        )?.[1];
        tabs.push({ id, name: unescaped(decode(all.name ?? '')) });
      }
    },
  });
  return tabs;
}

async function stringsIn(parts: WorkbookParts, path: string) {
  const strings: string[] = [];
  const runs: string[] = [];
  await parts.visit(path, {
    close(tag, text) {
      if (tag === 't') {
        runs.push(text);
      } else if (tag === 'rPh') {
        // That was a guide to pronunciation.
        runs.pop();
      } else if (tag === 'si') {
        strings.push(unescaped(runs.splice(0).join('')));
      }
    },
  });
  return strings;
}

async function stylesIn(parts: WorkbookParts, path: string) {
  const formats = new Map<string, string>();
  const styles: NumberReading[] = [];
  let list = '';
  await parts.visit(path, {
    open(tag, attributes) {
      const { numFmtId = '0', formatCode = '' } = attributes();
      if (['numFmts', 'cellStyleXfs', 'cellXfs'].includes(tag)) {
        list = tag;
      } else if (tag === 'numFmt' && list === 'numFmts') {
        formats.set(numFmtId, decode(formatCode));
      } else if (tag === 'xf' && list === 'cellXfs') {
        styles.push(readingOf(Number(numFmtId), formats.get(numFmtId)));
      }
    },
  });
  return styles;
}

async function rowsIn(
  parts: WorkbookParts,
  path: string,
  strings: readonly string[],
  styles: readonly NumberReading[],
): Promise<Row[]> {
  const rows: Row[] = [];
  let row = { number: 0, cells: [] as Cell[] };
  let cell = { column: -1, type: 'n', style: 0, text: '' };
  function valueOf({ type, style, text }: typeof cell): Cell {
    switch (type) {
      case 'n':
        return (styles[style] ?? Number)(Number(text));
      case 's':
        return strings[Number(text)] ?? '';
      case 'b':
        return String(text === '1');
      default:
        return unescaped(text);
    }
  }
  await parts.visit(path, {
    open(tag, attributes) {
      if (tag === 'row') {
        row = { number: Number(attributes().r) || row.number + 1, cells: [] };
        cell.column = -1;
      } else if (tag === 'c') {
        const { r = '', t: type = 'n', s = 0 } = attributes();
        const letters = /^[A-Z]{1,3}/.exec(r);
        const column = letters ? columnOf(letters[0]) : cell.column + 1;
        cell = { column, type, style: Number(s), text: '' };
      }
    },
    close(tag, text) {
      if (tag === 'v' || tag === 't') {
        cell.text += text;
      } else if (
        tag === 'c' &&
        cell.text.trim() &&
        cell.column < MOST_COLUMNS
      ) {
        const value = valueOf(cell);
        row.cells[cell.column] = Number.isNaN(value) ? cell.text : value;
      } else if (tag === 'row' && row.cells.length > 0) {
        rows.push({ ...row, cells: Array.from(row.cells, each => each ?? '') });
      }
    },
  });
  return rows;
}

/**
 * The values on each tab of an XLSX file. The libraries that do this all at once cannot pause, which
 * would hold a phone's only thread for as long as a supplier's whole catalogue takes.
 */
export async function readWorkbook(
  bytes: Uint8Array,
  reach: (fraction: number) => Promise<void>,
): Promise<{ name: string; rows: Row[] }[]> {
  try {
    const parts = new WorkbookParts(bytes, reach);
    const links = await linksIn(parts);
    const [stringsAt, stylesAt] = ['/sharedStrings', '/styles'].map(
      ending => links.find(({ type }) => type.endsWith(ending))?.path,
    );
    const strings = stringsAt ? await stringsIn(parts, stringsAt) : [];
    const styles = stylesAt ? await stylesIn(parts, stylesAt) : [];
    const tabs = [];
    for (const { id, name } of await tabsIn(parts)) {
      const path = links.find(link => link.id === id)?.path ?? '';
      tabs.push({ name, rows: await rowsIn(parts, path, strings, styles) });
    }
    return tabs;
  } catch (error) {
    throw error instanceof Refusal || error instanceof Cancelled
      ? error
      : new Refusal(
          'This workbook is damaged or has a password. Open it in your spreadsheet, and save it again as “Excel Workbook (.xlsx)”, with no password, or as “CSV UTF-8”.',
        );
  }
}
