import {
  BUILT_IN_TRADES,
  type LineItem,
  type Project,
  type Sheet,
} from '../../src/shared/domain/entities';
import type { SheetPoint } from '../../src/shared/domain/geometry/points';
import type { JobContents } from '../../src/shared/domain/job/Job';
import { pricedByParts } from '../../src/shared/domain/pricing/unitCost';
import { plainUnit } from '../../src/shared/domain/units/units';
import { anItem, aProject, drawn, sheetS } from './builders';

const LOCATIONS = ['Ground floor', 'First floor', 'Garage', null];
const CORNERS = { area: 4, length: 3, count: 1 };

const parts = (material: number, labourHours: number) =>
  pricedByParts({ material, labourHours, labourRate: 55, equipment: 0.1 });

/** Two in five are areas, two are runs and one is a count. */
const templates = ({ unitSystem }: Project): Partial<LineItem>[] => [
  { name: 'Vinyl plank, Кухня', wastePct: 10, ...parts(1.2, 0.025) },
  {
    name: '1/2" board, type X',
    kind: 'length',
    unit: 'sheet',
    steps: [
      { type: 'height', height: { value: 8, unit: 'ft' }, sides: 2 },
      { type: 'coverage', covers: { value: 32, unit: 'SF' }, unit: 'sheet' },
    ],
    wastePct: 5,
    notes: 'Ask the yard for the winter discount',
    ...parts(14.5, 0.4),
  },
  { name: 'Duplex outlet, Łódź pattern', kind: 'count', unitCost: 95 },
  { name: 'Pipe <2" & fittings', kind: 'length', unitCost: 0.145 },
  {
    name: 'Slab on grade with fibre mesh, trowel finish, saw-cut joints and curing compound, placed by pump',
    unit: plainUnit('volume', unitSystem),
    steps: [{ type: 'depth', depth: { value: 4, unit: 'in' } }],
    ...parts(165, 1.5),
  },
];

/** A priced job of any size on one 17 × 11 in sheet, with conversions, locations and awkward names. */
export function sampleBid(
  { items, shapes = items }: { items: number; shapes?: number },
  fields: Partial<Project> = {},
  drawing: Partial<Sheet> = {},
): JobContents {
  const project = aProject(fields);
  const sheet = sheetS(project, {
    widthPx: 2448,
    heightPx: 1584,
    nameIsTyped: true,
    ...drawing,
  });
  const kinds = templates(project);
  const lineItems = Array.from({ length: items }, (_, i) => {
    const template = kinds[i % kinds.length];
    return anItem(project, {
      ...template,
      name: i < kinds.length ? template.name : `${template.name} ${i}`,
      tradeId: BUILT_IN_TRADES[i % BUILT_IN_TRADES.length].id,
    });
  });

  const across = Math.ceil(Math.sqrt(shapes));
  const [cellX, cellY] = [sheet.widthPx / across, sheet.heightPx / across];
  const measurements = Array.from({ length: shapes }, (_, i) => {
    const item = lineItems[i % items];
    const [x, y] = [
      ((i % across) + 0.1) * cellX,
      (Math.floor(i / across) + 0.1) * cellY,
    ];
    const reach = 0.3 + 0.5 * ((i * 0.618) % 1);
    const corners: SheetPoint[] = [
      [x, y],
      [x + reach * cellX, y],
      [x + reach * cellX, y + reach * cellY],
      [x, y + reach * cellY],
    ];
    return drawn(item, sheet, corners.slice(0, CORNERS[item.kind]), {
      location: LOCATIONS[i % LOCATIONS.length],
    });
  });
  return { project, sheets: [sheet], lineItems, measurements };
}
