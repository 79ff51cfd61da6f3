import fc from 'fast-check';
import { Estimate, ft } from '../../../../test/support/Estimate';
import { sampleBid } from '../../../../test/support/sampleBid';
import { Job } from '../../../shared/domain/job/Job';
import { pageHtml } from '../domain/print/html';
import { widthOf, wrap } from '../domain/print/lettering';
import { PAPERS } from '../domain/print/marks';
import type { TableRow } from '../domain/print/table';
import { bidReport } from '../domain/report/bidReport';
import {
  buildRows,
  locationRows,
  makeupRows,
} from '../domain/report/summaryRows';
import { marksOf, snapshot, textOf } from './papers';

const reportOf = ({ job }: { job: Job }, warnings: string[] = []) =>
  bidReport(snapshot(job), warnings);

test('it is marked internal, and has the working and the warnings', async () => {
  const bid = new Estimate();
  const board = bid.item('length', {
    unit: 'sheet',
    steps: [
      { type: 'height', height: ft(8), sides: 1 },
      { type: 'coverage', covers: { value: 32, unit: 'SF' }, unit: 'sheet' },
    ],
  });
  bid.run(board, 135);
  const [page] = await textOf(reportOf(bid, ['Board has no unit cost']));
  expect(page).toContain('Internal copy');
  expect(page).toContain(
    '34 sheets | Unpriced | 135.00 LF × 8 ft = 1,080.00 SF; ÷ 32 = 33.75, so 34 sheets',
  );
  expect(page).toContain('Board has no unit cost');
});

test('three lines of 10.50 reach 31.51 by a line for rounding', async () => {
  const bid = new Estimate();
  [1, 2, 3].forEach(() =>
    bid.run(bid.item('length', { unitCost: 1.04 }), 10.1),
  );
  const [page] = await textOf(reportOf(bid));
  expect(page).toContain('$10.50 | Rounding | $0.01 | General total | $31.51');
});

test('every summary column foots, at any size, markup and tax', () => {
  const expectFooted = (rows: TableRow[]) => {
    let running = 0;
    for (const { figures, look } of rows) {
      const cents = Number(figures?.at(-1)?.replace(/[$,.]/g, ''));
      running += look === 'sum' || look === 'total' ? 0 : cents;
      expect(look === 'sum' || look === 'total' ? cents : running).toBe(
        running,
      );
    }
  };
  const pct = fc.nat(3000).map(n => n / 100);
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 30 }),
      pct,
      pct,
      fc.constantFrom('materials', 'price'),
      (items, profitPct, taxPct, on) => {
        const estimate = snapshot(
          new Job(
            sampleBid(
              { items },
              { profitPct, tax: { name: 'Tax', pct: taxPct, on } },
            ),
          ),
        );
        [buildRows, makeupRows, locationRows].forEach(rowsOf =>
          expectFooted(rowsOf(estimate)),
        );
      },
    ),
    { numRuns: 30 },
  );
});

test('a long table repeats its header on numbered pages, and loses no row', async () => {
  const pages = await textOf(
    reportOf({ job: new Job(sampleBid({ items: 300 })) }),
  );
  const withItems = pages.filter(page => page.includes('Pipe'));
  expect(withItems.length).toBeGreaterThan(10);
  withItems.forEach(page => expect(page).toContain('ITEM | MEASURED | WASTE'));
  pages.forEach((page, index) =>
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`),
  );
  expect(pages.join().match(/Pipe <2"/g)).toHaveLength(60);
});

test('no name, note or figure runs off the page', async () => {
  const bid = new Estimate({ name: 'W'.repeat(200), client: 'M '.repeat(200) });
  bid.run(
    bid.item('length', {
      name: '長'.repeat(300),
      notes: 'A long note. '.repeat(2000),
      unitCost: 1e12,
    }),
    9999,
  );
  const texts = (await marksOf(reportOf(bid)))
    .flat()
    .filter(mark => mark.type === 'text');
  expect(
    Math.max(...texts.map(mark => mark.x + widthOf(mark.text, mark))),
  ).toBeLessThan(567);
  expect(Math.max(...texts.map(mark => mark.y))).toBeLessThan(760);
});

test('a name that came from a file breaks at its hyphens', () => {
  expect(wrap('gym-floor-plan-printed-areas', 110, { size: 9 })).toEqual([
    'gym-floor-plan-printed-',
    'areas',
  ]);
});

test('wrapping keeps every letter, in lines that fit', () => {
  const look = { size: 9 };
  fc.assert(
    fc.property(
      fc.string({
        unit: fc.constantFrom(...'Wi -ж長\n'),
        maxLength: 200,
        size: 'max',
      }),
      fc.integer({ min: 20, max: 300 }),
      (text, room) => {
        const lines = wrap(text, room, look);
        expect(lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
        lines.forEach(line =>
          expect(widthOf(line, look)).toBeLessThanOrEqual(room),
        );
      },
    ),
  );
});

test('a name that looks like HTML stays text', async () => {
  const bid = new Estimate({ name: '<b>Lot</b> & "4"' });
  const [page] = await marksOf(reportOf(bid));
  expect(pageHtml(page, PAPERS.letter)).toContain(
    '&#60;b&#62;Lot&#60;/b&#62; &#38; &#34;4&#34;',
  );
});
