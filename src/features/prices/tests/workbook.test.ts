import { strToU8, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/universal-single-thread';
import {
  MemoryFiles,
  outsideFile,
} from '../../../../test/standins/MemoryFiles';
import { Cancelled } from '../../../shared/domain/errors';
import { listFromFile } from '../application/readList';
import { readWorkbook } from '../application/workbook/readWorkbook';
import { imported } from './lists';

const read = (bytes: Uint8Array) => readWorkbook(bytes, async () => {});
const figure = (value: number, format: string) => ({
  type: Number,
  value,
  format,
});
const workbookOf = async (rows: (string | ReturnType<typeof figure>)[][]) =>
  new Uint8Array(await writeExcelFile(rows).toArrayBuffer());

const withParts = (sheet: string, strings = '') =>
  zipSync({
    'xl/workbook.xml': strToU8(
      '<workbook><sheet name="Nuts &amp; bolts" rel:id="a"/></workbook>',
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      '<Relationships><Relationship Id="a" Type="x/worksheet" Target="/xl/a.xml"/><Relationship Id="b" Type="x/sharedStrings" Target="b.xml"/></Relationships>',
    ),
    'xl/a.xml': strToU8(`\uFEFF<x:sheetData>${sheet}</x:sheetData>`),
    'xl/b.xml': strToU8(`<sst>${strings}</sst>`),
  });

test.each([
  [123, '000000', '000123'],
  [1234567, '000000', '1234567'],
  [92900, '00\\ 00\\ 00', '09 29 00'],
  [7001, '000-000', '007-001'],
  [12, '"PD-"0000', 'PD-0012'],
  [12.5, '000', 12.5],
  [0.145, '0.00', 0.145],
  [1250, '[Red]#,##0.00\\ "AED"', 1250],
  [4, '0" per m"', 4],
  [46396, 'dd/mm/yyyy', '2027-01-09'],
])('%d in the format %s is read as %p', async (value, format, cell) => {
  const [{ rows }] = await read(await workbookOf([[figure(value, format)]]));
  expect(rows[0].cells).toEqual([cell]);
});

test('the workbook of a list adds nothing to its CSV', async () => {
  const { book } = await imported('Code,Name,Price\n000123,Stud,4.10');
  const bytes = await workbookOf([
    ['Code', 'Name', 'Price'],
    [figure(123, '000000'), 'Stud', figure(4.1, '0.00')],
  ]);
  const { plan } = await imported(bytes, { book, name: 'list.xlsx' });
  expect([plan.added, plan.unchanged.length]).toEqual([[], 1]);
});

test('cells are read however a program has written them', async () => {
  const long = 'Łódź &amp; '.repeat(5000);
  const bytes = withParts(
    `<x:row r="3"><x:c r="B3" t="s"><x:v>0</x:v></x:c><x:c><x:f>1+1</x:f><x:v>2</x:v></x:c><x:c r="F3"/></x:row>
     <x:row><x:c t="inlineStr"><x:is><x:t>1/2&quot;</x:t></x:is></x:c><x:c t="e"><x:v>#N/A</x:v></x:c><x:c><x:v/></x:c><x:c t="b"><x:v>1</x:v></x:c><x:c t="s"><x:v>2</x:v></x:c></x:row>
     <x:row r="1048576"/>`,
    `<si><r><t>Hex </t></r><r><t>nut_x000D_</t></r><rPh><t>nʌt</t></rPh></si><si><t/></si><si><t>${long}</t></si>`,
  );
  expect(await read(bytes)).toEqual([
    {
      name: 'Nuts & bolts',
      rows: [
        { number: 3, cells: ['', 'Hex nut\r', 2] },
        {
          number: 4,
          cells: ['1/2"', '#N/A', '', 'true', 'Łódź & '.repeat(5000)],
        },
      ],
    },
  ]);
});

test('a tab that is cut short is refused, and never read in part', async () => {
  await expect(
    read(withParts('<row><c><v>1</v></c></row><row><c><v>2')),
  ).rejects.toThrow('damaged');
});

test('a long workbook shows its progress, and can be called off half way', async () => {
  const bytes = withParts('<row><c><v>1</v></c></row>'.repeat(20_000));
  const stop = new AbortController();
  const steps: number[] = [];
  await expect(
    listFromFile(new MemoryFiles(), outsideFile('list.xlsx', bytes), {
      signal: stop.signal,
      onProgress: done => steps.push(done) && done > 0.5 && stop.abort(),
    }),
  ).rejects.toThrow(Cancelled);
  expect(steps.length).toBeGreaterThan(10);
  expect(steps.at(-1)).toBeLessThan(0.6);
});
