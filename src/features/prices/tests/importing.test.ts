import writeExcelFile from 'write-excel-file/universal-single-thread';
import { pricesCsv } from '../application/exportPrices';
import { imported } from './lists';

const CLEAN = `Code,Name,Unit,Price
007,"1/2"" board, type X",SF,0.62
008,Base,LF,2.5
009,Café door,EA,1250`;

const briefly = async (...given: Parameters<typeof imported>) =>
  (await imported(...given)).prices.map(
    ({ name, amount, unit }) => `${name} ${amount} ${unit}`,
  );

test('a clean list keeps its codes, quotes and accents', async () => {
  expect((await imported(CLEAN)).prices).toMatchObject([
    { code: '007', name: '1/2" board, type X', unit: 'SF', amount: 0.62 },
    { code: '008', unit: 'LF', amount: 2.5, basis: 'material' },
    { code: '009', name: 'Café door', amount: 1250, currency: 'USD' },
  ]);
});

test.each(
  Object.entries({
    'a title and empty rows': `\uFEFFAcme price list\r\nPrices valid to,June\r\n\r\n${CLEAN.replace(/\n/g, '\r\n,,,\r\n')}`,
    'semicolons and decimal commas': `Code;Name;Unit;Price\n007;1/2" board, type X;sq ft;0,62\n008;Base;L F;2,5\n009;Café door;each;1.250`,
    'dollar signs': `Item #,Item Description,UOM,List Price,Your Price\n007,"1/2"" board, type X",Sq. Ft.,1,$.62\n008,Base,lin ft,3,"  $2.50"\n009,Café door,No,1400,"$1,250.00"`,
    'pasted cells with no header': `007\t1/2" board, type X\tSF\t0.62\n008\tBase\tLF\t2.5\n009\tCafé door\tEA\t1,250\n`,
    'other tables around it': `Date,Job Description,Job\n01/28/2022,Bridge,220\n\n${CLEAN}\n\nBidder Number,Bidder Name,Bidder Amount\n1,Acme,"$2,000.00"`,
    'two tables in different orders': CLEAN.replace(
      '009,Café door,EA,1250',
      '\nPrice,Description,SKU,UOM\n1250,Café door,009,EA',
    ),
  }),
)('%s give the clean result', async (_, text) => {
  const { prices, plan } = await imported(text);
  expect(prices).toEqual((await imported(CLEAN)).prices);
  expect([plan.skipped, plan.doubtfulFigure]).toEqual([[], null]);
});

test('a price per hundred or thousand is never per one', async () => {
  expect(
    await briefly(
      'Name,Unit,Price\nNut,C,45\nBoard,MSF,620\nWire,100 ft,38\nPipe,,$90.00/CLF',
    ),
  ).toEqual(['Nut 0.45 EA', 'Board 0.62 SF', 'Wire 0.38 LF', 'Pipe 0.9 LF']);
  expect(await briefly('Name,Unit,Price,Per\nEMT,FT,85,C\nBox,EA,2,E')).toEqual(
    ['EMT 0.85 LF', 'Box 2 EA'],
  );
  expect(await briefly('Name,Price per 1000\nBrick,650')).toEqual([
    'Brick 0.65 EA',
  ]);
});

test('M is asked about, and m is metres', async () => {
  const list = 'Name,Unit,Price\nCable,M,250';
  expect((await imported(list)).plan.hasDoubtfulM).toBe(true);
  expect(await briefly(list, { m: 'thousand' })).toEqual(['Cable 0.25 EA']);
  expect(await briefly(list, { m: 'metre' })).toEqual(['Cable 250 m']);
  const small = await imported(list.replace(',M,', ',m,'));
  expect(small.plan.hasDoubtfulM).toBe(false);
});

test('a decimal mark that no price settles is asked about', async () => {
  const list = 'Name;Price\nDoor;1.250\nHinge;4';
  expect((await imported(list)).plan.doubtfulFigure).toBe('1.250');
  expect((await briefly(list, { mark: ',' }))[0]).toBe('Door 1250 EA');
  expect((await briefly(list, { mark: '.' }))[0]).toBe('Door 1.25 EA');
});

test('rows with no usable price are skipped and listed, and a 0 is a price', async () => {
  const { plan, prices } = await imported(
    'Name,Unit,Price\nBlank,EA,\n\nMaterial hoist,set,Call for price\nCredit,EA,(5.00)\nDoor,EA,$1,250.00\nDated,EA,1/2/2024\n,EA,3\nSample,EA,0\nSample,each,1\nTotal,,99',
  );
  expect(prices).toMatchObject([{ name: 'Sample', amount: 0 }]);
  expect(plan.skipped.map(row => `${row.place}: ${row.reason}`)).toEqual([
    'Row 2: No price',
    'Row 4: No price',
    'Row 5: Below zero',
    'Row 6: More cells than headings',
    'Row 7: No price',
    'Row 8: No name',
    'Row 10: Repeated name and unit',
    'Row 11: A total',
  ]);
});

test('an unpriced item that reads like a header does not end its table', async () => {
  expect(
    await briefly(
      'Group,Name,Unit,Price\nMaterials,Nut,EA,6.2E-01\nMaterials,Bolt,unit,\n\nSundries,Product data,set,\nSundries,Tape,roll,４',
    ),
  ).toEqual(['Nut 0.62 EA', 'Tape 4 roll']);
});

test('section rows tell like names apart, and row numbers are no codes', async () => {
  const { prices } = await imported(
    'Item,Description,Unit,Rate (€)\n,STEEL,,\n1,Bend,each,4\n,PVC,,\n2,Bend,each,1\n3,Tee,each,2',
  );
  expect(prices).toMatchObject([
    { section: 'STEEL', code: null, amount: 4, currency: 'EUR' },
    { section: 'PVC', name: 'Bend', amount: 1 },
    { section: 'PVC', name: 'Tee' },
  ]);
});

test('importing twice adds nothing, and a new price keeps its id', async () => {
  const { book } = await imported(CLEAN, { basis: 'installed' });
  const again = await imported(CLEAN.replace('2.5', '2.75'), { book });
  expect(again.plan.added).toEqual([]);
  expect(again.plan.changed).toMatchObject([
    { old: { amount: 2.5 }, price: { amount: 2.75, basis: 'installed' } },
  ]);
  expect(again.book.prices.map(({ id }) => id)).toEqual(
    book.prices.map(({ id }) => id),
  );
});

describe('a code that comes with another name', () => {
  const OTHER = 'Code,Name,Unit,Price\n008,Gutter,LF,9';

  test("is asked about, and leaves the first supplier's price alone", async () => {
    const first = await imported(CLEAN);
    const { plan, book } = await imported(OTHER, { book: first.book });
    expect(plan.reusedCodes).toEqual([
      { code: '008', was: 'Base', name: 'Gutter' },
    ]);
    expect(book.prices).toEqual([
      ...first.book.prices,
      expect.objectContaining({ code: '008', amount: 9 }),
    ]);

    for (const [list, name, amount] of [
      [CLEAN.replace('2.5', '2.75'), 'Base', 2.75],
      [`${OTHER}.5`, 'Gutter', 9.5],
    ] as const) {
      expect((await imported(list, { book })).plan).toMatchObject({
        added: [],
        reusedCodes: [],
        changed: [{ old: { name }, price: { name, amount } }],
      });
    }
    expect(book.prices).toMatchObject(
      (await imported(pricesCsv(book.prices))).prices,
    );
  });

  test('keeps its id once it is said to be renamed, for one row only', async () => {
    const { book } = await imported(CLEAN);
    const next = await imported(`${OTHER}\n008,Fascia,LF,4`, {
      book,
      reusedCodes: 'renamed',
    });
    expect(next.book.known('008')).toMatchObject([
      { id: book.known('008')[0].id, name: 'Gutter', amount: 9 },
    ]);
    expect(next.plan.skipped).toMatchObject([
      { name: 'Fascia', reason: 'Repeated code' },
    ]);
  });
});

test('an unknown unit stays a label, and its mapping carries to the next list', async () => {
  const list = 'Name,Unit,Price\nPrimer,letre,9';
  const { book } = await imported(list, { units: new Map([['letre', 'L']]) });
  const next = await imported(`${list}\nThinner,letre,4`, { book });
  expect(next.plan.unchanged).toHaveLength(1);
  expect(next.prices).toMatchObject([
    { unit: 'letre', covers: { value: 1, unit: 'L' } },
  ]);
});

test('a long workbook is read whole, with its tabs as sections', async () => {
  const rows = Array.from({ length: 6000 }, (_, n) => [
    `0${n}`,
    `Stud ${n}`,
    1.125,
  ]);
  const bytes = await writeExcelFile([
    { sheet: 'Lumber', data: [['Code', 'Name', 'Net\nprice'], ...rows] },
    {
      sheet: 'Paint',
      data: [
        ['Product', 'Cost'],
        ['Primer', 31],
      ],
    },
  ]).toArrayBuffer();
  const { prices, plan } = await imported(new Uint8Array(bytes), {
    name: 'list.xlsx',
  });
  expect([prices.length, plan.doubtfulFigure]).toEqual([6001, null]);
  expect([prices[7], prices[6000]]).toMatchObject([
    { code: '07', amount: 1.125, section: 'Lumber' },
    { name: 'Primer', section: 'Paint' },
  ]);
});

test.each([
  ['latin.csv', Buffer.from(CLEAN, 'latin1'), 'CSV UTF-8'],
  ['wide.txt', Buffer.from('Name\tPrice\nNut\t1', 'utf16le'), 'CSV UTF-8'],
  ['damaged.xlsx', 'PK', 'damaged'],
  ['quote.csv', 'Name,Price\n"Nut,1\nBolt,2', 'row 2'],
  ['long.csv', `Name,Price\n${'Nut,1\n'.repeat(120_000)}`, '100,000'],
])('%s is refused, with what to do', async (name, contents, advice) => {
  await expect(imported(contents, { name })).rejects.toThrow(advice);
});

test('a workbook that stores 007 as a number updates that price', async () => {
  const { book } = await imported(CLEAN);
  const bytes = await writeExcelFile([
    ['Code', 'Name', 'Price'],
    [{ type: Number, value: 7, format: '000' }, '1/2" board, type X', 0.7],
  ]).toArrayBuffer();
  const { plan } = await imported(new Uint8Array(bytes), {
    book,
    name: 'list.xlsx',
  });
  expect(plan).toMatchObject({
    added: [],
    changed: [{ price: { code: '007', amount: 0.7 } }],
  });
});
