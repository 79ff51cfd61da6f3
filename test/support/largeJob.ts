import {
  BUILT_IN_TRADES,
  type Kind,
  type Sheet,
} from '../../src/shared/domain/entities';
import type { SheetPoint } from '../../src/shared/domain/geometry/points';
import type { JobContents } from '../../src/shared/domain/job/Job';
import { anItem, aProject, drawn, sheetS } from './builders';

const KINDS: Kind[] = ['area', 'length', 'area', 'length', 'count'];
const NOUNS: Record<Kind, string> = {
  area: 'Floor finish',
  length: 'Wall run',
  count: 'Fixture',
};

/** In fractions of a grid cell. */
const SHAPES: Record<Kind, SheetPoint[]> = {
  area: [
    [0, 0],
    [0.8, 0],
    [0.8, 0.7],
    [0, 0.7],
  ],
  length: [
    [0, 0],
    [0.8, 0],
    [0.8, 0.7],
  ],
  count: [[0.4, 0.4]],
};

export interface JobSize {
  readonly shapes: number;
  readonly items?: number;
  /** The page that it is drawn on. The demo plan's first, unless given. */
  readonly page?: Pick<Sheet, 'widthPx' | 'heightPx'>;
}

/** One sheet, evenly covered: 40% rectangles, 40% three-point lines and 20% markers. */
export function largeJob({
  shapes,
  items = 20,
  page = { widthPx: 2448, heightPx: 1584 },
}: JobSize): JobContents {
  const project = aProject({ name: `${items} items, ${shapes} shapes` });
  const sheet = sheetS(project, page);
  const lineItems = Array.from({ length: items }, (_, index) => {
    const kind = KINDS[index % KINDS.length];
    return anItem(project, {
      kind,
      name: `${NOUNS[kind]} ${index + 1}`,
      tradeId: BUILT_IN_TRADES[index % BUILT_IN_TRADES.length].id,
      unitCost: 1 + (index % 40) / 4,
    });
  });
  const columns = Math.ceil(Math.sqrt((shapes * page.widthPx) / page.heightPx));
  const rows = Math.ceil(shapes / columns);
  const measurements = Array.from({ length: shapes }, (_, index) => {
    const item = lineItems[index % items];
    const points = SHAPES[item.kind].map(([x, y]): SheetPoint => [
      page.widthPx * (0.05 + (0.9 * ((index % columns) + x)) / columns),
      page.heightPx * (0.05 + (0.9 * (Math.floor(index / columns) + y)) / rows),
    ]);
    return drawn(item, sheet, points);
  });
  return { project, sheets: [sheet], lineItems, measurements };
}
