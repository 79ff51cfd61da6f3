import Papa from 'papaparse';
import { Estimate, ft } from '../../../../test/support/Estimate';
import { pricedByParts } from '../../../shared/domain/pricing/unitCost';
import { buyList } from '../domain/buying/buyList';
import { buyListCsv } from '../domain/buying/buyListCsv';
import { itemsCsv } from '../domain/itemsCsv';
import { snapshot, textOf } from './papers';

const rowsOf = (csv: string) =>
  Papa.parse<string[]>(csv, { skipEmptyLines: true }).data.slice(1);

function board(bid: Estimate, name: string, feet: number, covers = 32) {
  const item = bid.item('length', {
    name,
    tradeId: 'drywall',
    unit: 'sheet',
    unitCost: 14,
    steps: [
      { type: 'height', height: ft(8), sides: 1 },
      {
        type: 'coverage',
        covers: { value: covers, unit: 'SF' },
        unit: 'sheet',
      },
    ],
  });
  bid.run(item, feet);
}

describe('the takeoff CSV', () => {
  test('has eight columns, a BOM, CRLF and dot decimals in any locale', () => {
    const bid = new Estimate();
    bid.room(
      bid.item('area', { name: 'Vinyl', wastePct: 10, unitCost: 2 }),
      100,
      10,
    );
    expect(itemsCsv(snapshot(bid.job, 'de-DE'))).toBe(
      '\uFEFFtrade,name,unit,measured,waste %,quantity,unit cost,extended\r\n' +
        'General,Vinyl,SF,1000,10,1100,2.00,2200.00\r\n',
    );
  });

  test("gives every figure of a row in that row's unit", () => {
    const bid = new Estimate();
    board(bid, '1/2" board, type X', 135);
    expect(rowsOf(itemsCsv(snapshot(bid.job)))).toEqual([
      [
        'Drywall',
        '1/2" board, type X',
        'sheet',
        '33.75',
        '0',
        '34',
        '14.00',
        '476.00',
      ],
    ]);
  });

  test.each([
    [10.5, 2.55, ['10.5', '2.55', '26.78']],
    [1, 1.005, ['1', '1.005', '1.01']],
    [98_868, 0.145, ['98868', '0.145', '14335.86']],
    [10 / 3, 0, ['3.3333', '0.00', '0.00']],
    [10, null, ['10', '', '']],
  ])('writes %p LF at %p', (feet, unitCost, cells) => {
    const bid = new Estimate();
    bid.run(bid.item('length', { unitCost }), feet);
    expect(rowsOf(itemsCsv(snapshot(bid.job)))[0].slice(5)).toEqual(cells);
  });

  test.each(['=1+1', '+A1', '-2 walls', '@SUM(A1)', '=1\n+1'])(
    'keeps %j as text',
    name => {
      const bid = new Estimate();
      bid.run(bid.item('length', { name }), 1);
      for (const csvFor of [itemsCsv, buyListCsv]) {
        expect(rowsOf(csvFor(snapshot(bid.job)))[0][1]).toBe(`'${name}`);
      }
    },
  );
});

describe('the buy list', () => {
  test('merges like items before rounding up, and keeps pack sizes apart', async () => {
    const bid = new Estimate();
    board(bid, 'Board', 135);
    board(bid, ' board', 41);
    board(bid, 'Board', 60, 48);
    expect(rowsOf(buyListCsv(snapshot(bid.job)))).toEqual([
      ['Drywall', 'Board', '44', 'sheet', '32 SF each'],
      ['Drywall', 'Board', '10', 'sheet', '48 SF each'],
    ]);
    const [page] = await textOf(buyList(snapshot(bid.job)));
    expect(page).toContain('44 sheets');
    expect(page).not.toContain('$');
  });

  test('leaves out what is not ordered', () => {
    const bid = new Estimate();
    [
      { measureOnly: true },
      { isBudget: true },
      { unit: 'LS' },
      { unit: 'hr' },
      { alternate: { id: 'extra', role: 'add' as const } },
      pricedByParts({
        material: 0,
        labourHours: 1,
        labourRate: 50,
        equipment: 0,
      }),
    ].forEach(fields => bid.markers(bid.item('count', fields), 1));
    bid.item('count', { name: 'Not measured' });
    expect(rowsOf(buyListCsv(snapshot(bid.job)))).toEqual([]);
  });
});
