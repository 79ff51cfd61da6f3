import {
  degrees,
  PDFDocument,
  PDFName,
  PDFNumber,
  PDFString,
  type PDFPage,
} from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { deflateSync } from 'node:zlib';
import { pdfOf, savedWay } from '../../../../test/support/planFiles';
import { PageEntries } from '../pdf/PageEntries';

async function entriesOf(bytes: Uint8Array, password: string | null = null) {
  let bytesRead = 0;
  const pages = await new PageEntries({
    size: async () => bytes.length,
    async read(_, { offset, length } = { offset: 0, length: bytes.length }) {
      bytesRead += length;
      return bytes.subarray(offset, offset + length);
    },
  }).of({ sourceFile: 'plan', password });
  return { pages, units: pages.map(page => page.userUnit), bytesRead };
}

const setUnit = (page: PDFPage, unit: number) =>
  page.node.set(PDFName.of('UserUnit'), PDFNumber.of(unit));

const numbered = (pages: number) =>
  pdfOf(pages, (page, index) => setUnit(page, index + 1));

describe.each([true, false])('with object streams: %s', useObjectStreams => {
  test('reads each page of a large set from a small part of it', async () => {
    const pdf = await numbered(10);
    pdf.context.register(pdf.context.stream(new Uint8Array(20_000_000)));
    const { units, bytesRead } = await entriesOf(
      await pdf.save({ useObjectStreams }),
    );
    expect(units).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
    expect(bytesRead).toBeLessThan(100_000);
  });

  test.each(['bidset', ''])(
    'reads a file locked with "%s"',
    async userPassword => {
      const pdf = await numbered(2);
      pdf.encrypt({ userPassword, ownerPassword: 'owner' });
      const { units } = await entriesOf(
        await pdf.save({ useObjectStreams }),
        userPassword || null,
      );
      expect(units).toEqual([1, 2]);
    },
  );

  test('takes the newest of a page that was saved again in place', async () => {
    const first = await (await numbered(2)).save({ useObjectStreams });
    const pdf = await PDFDocument.load(first, { forIncrementalUpdate: true });
    setUnit(pdf.getPage(0), 7);
    const saved = await pdf.save({ useObjectStreams });
    expect(saved.subarray(0, first.length)).toEqual(first);
    expect((await entriesOf(saved)).units).toEqual([7, 2]);
  });
});

test('reads a cross-reference stream whose rows are predicted, as Acrobat writes them', async () => {
  const objects = [
    '<</Pages 2 0 R>>',
    '<</Kids[3 0 R]>>',
    '<</UserUnit 4 0 R>>',
    '2.5',
  ];
  let body = '%PDF-1.6\n';
  let last = 0;
  const rows = objects.flatMap((object, index) => {
    const row = [2, index === 0 ? 1 : 0, body.length - last];
    last = body.length;
    body += `${index + 1} 0 obj ${object} endobj\n`;
    return row;
  });
  const table = deflateSync(Uint8Array.from(rows));
  const file = Buffer.concat([
    Buffer.from(
      `${body}5 0 obj <</Type/XRef/Root 1 0 R/Index[1 4]/W[1 1 0]/Filter/FlateDecode/DecodeParms<</Predictor 12/Columns 2>>/Length ${table.length}>>stream\n`,
    ),
    table,
    Buffer.from(`\nendstream endobj\nstartxref\n${body.length}\n%%EOF`),
  ]);
  expect((await entriesOf(file)).units).toEqual([2.5]);
});

test('a measure dictionary gives its scale', async () => {
  const [{ scales }] = (await entriesOf(savedWay('embedded-scale.pdf'))).pages;
  expect(scales).toEqual([
    {
      unit: 'ft',
      unitsPerPx: expect.closeTo(4 / 144, 9),
      box: { x: 0, y: 0, width: 2448, height: 1584 },
    },
  ]);
});

test('a viewport lies where it shows on a cropped, turned and enlarged page', async () => {
  const pdf = await pdfOf(1, page => {
    setUnit(page, 2);
    page.setCropBox(100, 50, 600, 400);
    page.setRotation(degrees(90));
    const viewport = {
      BBox: [110, 70, 210, 120],
      Measure: { X: [{ U: PDFString.of('m'), C: 0.2 }] },
    };
    page.node.set(PDFName.of('VP'), page.doc.context.obj([viewport]));
  });
  const [{ scales }] = (await entriesOf(await pdf.save())).pages;
  expect(scales).toEqual([
    {
      unit: 'm',
      unitsPerPx: 0.05,
      box: { x: 80, y: 40, width: 200, height: 400 },
    },
  ]);
});

test('a damaged file never gives an unusable unit, or a failure', async () => {
  const whole = await (await numbered(3)).save({ useObjectStreams: false });
  const place = fc.nat(whole.length - 1);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(place, fc.nat(255)), { maxLength: 4 }),
      async damage => {
        const bytes = whole.slice();
        damage.forEach(([at, byte]) => (bytes[at] = byte));
        expect((await entriesOf(bytes)).units.every(unit => unit > 0)).toBe(
          true,
        );
      },
    ),
  );
});
