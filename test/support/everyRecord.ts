import {
  toPut,
  type Write,
} from '../../src/shared/application/ports/RecordStore';
import { writesForJob } from '../../src/shared/application/storedJobs';
import {
  BUILT_IN_TRADES,
  newMeasurement,
  type OwnKit,
  type Price,
  type Trade,
} from '../../src/shared/domain/entities';
import type { JobContents } from '../../src/shared/domain/job/Job';
import { anItem, aProject, drawn, SETTINGS, sheetS, SQUARE } from './builders';

const THEN = '2026-03-02T09:30:00.000Z';
const feet = (value: number) => ({ value, unit: 'ft' });

export const MASONRY: Trade = {
  id: 'own-masonry',
  name: 'Masonry',
  color: '#B45309',
  builtIn: false,
};

/** A job that uses each optional part of the data model. */
export function intricateJob(): JobContents {
  const project = aProject({
    name: 'Łódź: Unit 3/4 #2',
    client: 'Кухня & Co',
    kitRate: 0.9,
    labourRates: { [MASONRY.id]: 62.5 },
    tax: { name: 'VAT', pct: 23, on: 'price' },
    alternates: [{ id: 'porch', name: 'Porch' }],
    proposal: { title: 'Garden wall', date: '2026-03-02', pricesBy: 'trade' },
    floorArea: { value: 1200, unit: 'SF' },
  });
  const plain = sheetS(project);
  const { sourceType, pageIndex, widthPx, heightPx } = plain;
  const sheet = sheetS(project, {
    password: 'open sesame',
    thumbnailUri: `projects/${project.id}/thumbnail.jpg`,
    scaleUnitsPerPx: 58.416666666666664 / 1051.3,
    repeats: 2,
    turn: 90,
    lastView: { centre: [10.25, 20.5], zoom: 1 / 3 },
    searchText: 'FLOOR PLAN',
    superseded: [
      {
        ...{ sourceType, pageIndex, widthPx, heightPx },
        sourceFile: `${plain.sourceFile}-first-issue`,
        fileName: 'first issue.pdf',
        password: 'open sesame',
        toSheet: [1, 0, 0, 1, -3.5, 8],
        replacedAt: THEN,
      },
    ],
  });
  const floor = anItem(project, {
    tradeId: 'flooring',
    unitCost: 0.145,
    wastePct: 10,
    priceId: 'board',
  });
  const wall = anItem(project, {
    name: 'Block wall',
    tradeId: MASONRY.id,
    kind: 'length',
    unit: 'SF',
    unitCost: 2.675,
    costParts: {
      material: 1.2,
      labourHours: 0.025,
      labourRate: 55,
      equipment: 0.1,
    },
    steps: [{ type: 'height', height: feet(8), sides: 2 }],
    follows: [{ itemId: floor.id, takes: 'perimeter' }],
    alternate: { id: 'porch', role: 'deduct' },
  });
  const room = drawn(floor, sheet, SQUARE, {
    name: 'Kitchen',
    location: 'Level 1',
    overrides: { height: feet(9) },
    openings: [{ type: 'door', count: 1, width: feet(3), height: feet(7) }],
    openEdges: [2],
    isDoubtful: true,
    doorways: [
      [
        [10, 0],
        [40, 0],
      ],
    ],
  });
  const measurements = [
    room,
    drawn(
      floor,
      sheet,
      [
        [40, 50],
        [50, 40],
        [60, 50],
        [50, 60],
      ],
      { cutsOutOf: room.id, arcs: [1, 3] },
    ),
    newMeasurement(floor, {
      sheetId: null,
      repeats: 3,
      typed: { type: 'rectangle', length: feet(12.5), width: feet(10) },
    }),
  ];
  return { project, sheets: [sheet], lineItems: [floor, wall], measurements };
}

/** Writes that put something in every collection. */
export function everyRecord(job = intricateJob()): Write[] {
  const { id } = job.project;
  const kit: OwnKit = {
    id: 'garden-wall',
    name: 'Garden wall',
    unitSystem: 'imperial',
    currency: 'USD',
    items: job.lineItems.map(
      ({
        projectId: _project,
        createdAt: _made,
        alternate: _alternate,
        isBudget: _budget,
        ...item
      }) => item,
    ),
    updatedAt: THEN,
  };
  const price: Price = {
    id: 'board',
    code: '0012',
    section: null,
    name: '1/2" board, type X',
    unit: 'sheet',
    amount: 14.38,
    currency: 'USD',
    covers: { value: 32, unit: 'SF' },
    basis: 'material',
    updatedAt: THEN,
  };
  return [
    ...[...BUILT_IN_TRADES, MASONRY].map(trade => toPut('trades', trade)),
    ...writesForJob(job),
    toPut('recents', {
      id,
      projectId: id,
      openedAt: THEN,
      place: 'sheet',
      sheetId: job.sheets[0].id,
    }),
    toPut('settings', {
      ...SETTINGS,
      profitPct: 12.5,
      company: { ...SETTINGS.company, name: 'Plumb Line Builders' },
    }),
    toPut('kits', kit),
    toPut('prices', price),
    toPut('priceLinks', { id: 'kit-board', priceId: price.id }),
  ];
}
