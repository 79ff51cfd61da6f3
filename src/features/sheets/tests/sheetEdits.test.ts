import {
  anItem,
  aProject,
  drawn,
  sheetS,
  squareJob,
} from '../../../../test/support/builders';
import type { Sheet } from '../../../shared/domain/entities';
import { Job } from '../../../shared/domain/job/Job';
import {
  duplicateSheet,
  moveSheets,
  repeatSheet,
  sortSheets,
} from '../application/sheetEdits';
import { findAddenda } from '../domain/addenda';
import { searchSheets } from '../domain/searchSheets';

function jobOf(...each: (string | Partial<Sheet>)[]) {
  const project = aProject();
  const sheets = each.map((fields, sortOrder) =>
    sheetS(project, {
      sortOrder,
      searchText: '',
      ...(typeof fields === 'string' ? { name: fields } : fields),
    }),
  );
  return new Job({ project, sheets, lineItems: [], measurements: [] });
}

const names = (sheets: readonly Sheet[]) => sheets.map(({ name }) => name);

test('9 boxes on a sheet that repeats 24 times, with 5% waste, are 227', () => {
  const project = aProject();
  const sheet = sheetS(project);
  const item = anItem(project, { kind: 'count', wastePct: 5 });
  const boxes = drawn(
    item,
    sheet,
    Array.from({ length: 9 }, (_, i) => [i * 20, 0] as const),
  );
  const job = new Job({
    project,
    sheets: [sheet],
    lineItems: [item],
    measurements: [boxes],
  });
  job.apply(repeatSheet(job, sheet.id, 24));
  expect(job.lines[0].quantity).toBe(227);
});

test('a duplicate follows its sheet, with no scale and nothing counted twice', () => {
  const job = new Job(squareJob());
  const { id } = job.sheets[0];
  job.apply(duplicateSheet(job, id));
  job.apply(duplicateSheet(job, id));
  expect(names(job.sheets)).toEqual(['Sheet S', 'Sheet S (3)', 'Sheet S (2)']);
  expect(job.sheets[1].scaleUnitsPerPx).toBeNull();
  expect(job.lines[0].measured).toBeCloseTo(25, 9);
});

test('sheets move together, and stop at either end', () => {
  const job = jobOf('a', 'b', 'c', 'd');
  const [, b, , d] = job.sheets.map(({ id }) => id);
  job.apply(moveSheets(job, [d, b], -1));
  expect(names(job.sheets)).toEqual(['b', 'd', 'a', 'c']);
  job.apply(moveSheets(job, [b], 9));
  expect(names(job.sheets)).toEqual(['d', 'a', 'c', 'b']);
});

test('sorting reads numbers as numbers', () => {
  const job = jobOf('E-1', 'A-10', 'a-2');
  job.apply(sortSheets(job));
  expect(names(job.sheets)).toEqual(['a-2', 'A-10', 'E-1']);
});

test('search takes every word as plain text, and puts names first', () => {
  const { sheets } = jobOf(
    { name: 'Notes', searchText: 'See ROOF plan for 2x4 (PT)' },
    'Site',
    'Roof Plan',
  );
  expect(names(searchSheets(sheets, ' plan roof'))).toEqual([
    'Roof Plan',
    'Notes',
  ]);
  expect(names(searchSheets(sheets, '2X4 (pt'))).toEqual(['Notes']);
});

describe('an imported sheet is offered as a revision', () => {
  const offers = (job: Job) =>
    findAddenda(job).map(({ sheet, revised }) => names([sheet, revised]));
  const later = (name: string, fields?: Partial<Sheet>) => ({
    name,
    sourceFile: 'addendum',
    ...fields,
  });

  test('of the sheet with its name or number', () => {
    const job = jobOf(
      'A-101 Floor Plan',
      { name: 'Site', pageIndex: 1 },
      { name: 'E-PL-03 Lighting', pageIndex: 2 },
      later('A101 Level 1'),
      later('site', { pageIndex: 1 }),
      later('A-102 Roof', { pageIndex: 2 }),
      later('E-PL-03 Lights', { pageIndex: 3 }),
    );
    expect(offers(job)).toEqual([
      ['A-101 Floor Plan', 'A101 Level 1'],
      ['Site', 'site'],
      ['E-PL-03 Lighting', 'E-PL-03 Lights'],
    ]);
  });

  test('but not once the user has named it, or where pages of one set share the name', () => {
    expect(
      offers(jobOf('A-101', later('A-101 (2)', { nameIsTyped: true }))),
    ).toEqual([]);
    expect(
      offers(
        jobOf('Site', { name: 'Site (page 2)', pageIndex: 1 }, later('Site')),
      ),
    ).toEqual([]);
    expect(
      offers(
        jobOf(
          'A1 set, page 1',
          { name: 'A1 set, page 2', pageIndex: 1 },
          later('A1 extra'),
        ),
      ),
    ).toEqual([]);
  });
});
