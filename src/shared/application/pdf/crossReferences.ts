import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFRawStream,
  type PDFObject,
} from '@cantoo/pdf-lib';
import type { PdfBytes } from './PdfBytes';

/** Where an object lies: loose in the file, or packed in an object stream. */
type Place = { offset: number } | { streamNumber: number };

/** One cross-reference table. A file gains another each time it is saved in place. */
export interface Section {
  readonly trailer: PDFDict;
  placeOf(objectNumber: number): Promise<Place | null>;
}

const ROW_BYTES = 20;

export const numberIn = (value: PDFObject | undefined) =>
  value instanceof PDFNumber ? value.asNumber() : undefined;

export const numbersIn = (value: PDFObject | undefined) =>
  value instanceof PDFArray
    ? value.asArray().flatMap(each => numberIn(each) ?? [])
    : undefined;

const entry = (dict: PDFDict, key: string) => dict.get(PDFName.of(key));

/** Newest first. */
export async function readSections(bytes: PdfBytes): Promise<Section[]> {
  const tail = await bytes.textAt(Math.max(0, bytes.size - 4096), 4096);
  const offsets = new Set([parseInt(tail.split('startxref').at(-1) ?? '', 10)]);
  const sections: Section[] = [];
  // A Set's loop also visits what is added during it, and never the same offset twice.
  for (const offset of offsets) {
    const opening = /^\s*xref/.exec(await bytes.textAt(offset, 16));
    const section = await (opening
      ? readTable(bytes, offset + opening[0].length)
      : readStream(bytes, offset));
    sections.push(section);
    for (const key of ['XRefStm', 'Prev']) {
      const older = numberIn(entry(section.trailer, key));
      if (older) {
        offsets.add(older);
      }
    }
  }
  return sections;
}

async function readTable(bytes: PdfBytes, start: number): Promise<Section> {
  const runs: { first: number; count: number; offset: number }[] = [];
  const headingAt = async (at: number) =>
    /^\s*(\d+) +(\d+)\s+/.exec(await bytes.textAt(at, 64));
  let offset = start;
  for (
    let heading = await headingAt(offset);
    heading;
    heading = await headingAt(offset)
  ) {
    const [first, count] = heading.slice(1).map(Number);
    runs.push({ first, count, offset: offset + heading[0].length });
    offset += heading[0].length + count * ROW_BYTES;
  }
  const trailer = await bytes.valueAfter('trailer', offset);
  if (!(trailer instanceof PDFDict)) {
    throw new Error('A cross-reference table has no trailer.');
  }
  return {
    trailer,
    async placeOf(number) {
      const run = runs.find(
        ({ first, count }) => number >= first && number < first + count,
      );
      const row =
        run &&
        (await bytes.textAt(
          run.offset + (number - run.first) * ROW_BYTES,
          ROW_BYTES,
        ));
      return row?.[17] === 'n' ? { offset: parseInt(row, 10) } : null;
    },
  };
}

async function readStream(bytes: PdfBytes, start: number): Promise<Section> {
  const stream = await bytes.valueAfter('obj', start);
  if (!(stream instanceof PDFRawStream)) {
    throw new Error('A cross-reference stream is missing.');
  }
  const trailer = stream.dict;
  const [typeBytes, placeBytes, restBytes] =
    numbersIn(entry(trailer, 'W')) ?? [];
  const runs = numbersIn(entry(trailer, 'Index')) ?? [0, Infinity];
  const parameters = entry(trailer, 'DecodeParms');
  const filterBytes =
    parameters instanceof PDFDict &&
    (numberIn(entry(parameters, 'Predictor')) ?? 1) >= 10
      ? 1
      : 0;
  const stride = filterBytes + typeBytes + placeBytes + restBytes;
  const rows = decodePDFRawStream(stream).decode();
  if (filterBytes) {
    undoPrediction(rows, stride);
  }
  const field = (at: number, length: number) =>
    rows.subarray(at, at + length).reduce((sum, byte) => sum * 256 + byte, 0);

  return {
    trailer,
    async placeOf(number) {
      for (let i = 0, row = 0; i < runs.length; row += runs[i + 1], i += 2) {
        if (number >= runs[i] && number < runs[i] + runs[i + 1]) {
          const at = (row + number - runs[i]) * stride + filterBytes;
          const type = typeBytes ? field(at, typeBytes) : 1;
          const place = field(at + typeBytes, placeBytes);
          return (
            [null, { offset: place }, { streamNumber: place }][type] ?? null
          );
        }
      }
      return null;
    },
  };
}

/** PNG's row filters, which pdf-lib leaves in place. The first byte of each row names its filter. */
function undoPrediction(rows: Uint8Array, stride: number): void {
  for (let at = 0; at < rows.length; at++) {
    const column = at % stride;
    if (column > 0) {
      const left = column > 1 ? rows[at - 1] : 0;
      const up = rows[at - stride] ?? 0;
      const corner = column > 1 ? (rows[at - stride - 1] ?? 0) : 0;
      rows[at] += predicted(rows[at - column], left, up, corner);
    }
  }
}

function predicted(
  filter: number,
  left: number,
  up: number,
  corner: number,
): number {
  if (filter < 4) {
    return [0, left, up, (left + up) >> 1][filter];
  }
  const miss = (value: number) => Math.abs(left + up - corner - value);
  return [left, up, corner].reduce((best, value) =>
    miss(value) < miss(best) ? value : best,
  );
}
