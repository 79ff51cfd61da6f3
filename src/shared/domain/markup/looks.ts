import { GENERAL_TRADE, type LineItem, type Trade } from '../entities';
import { shadeOf } from './colours';

export const MARKER_SHAPES = [
  'circle',
  'square',
  'triangle',
  'diamond',
  'cross',
  'star',
  'wedge',
  'hexagon',
] as const;
export type MarkerShape = (typeof MARKER_SHAPES)[number];

/** A hatch is lost on a hatched plan, so a trade's items differ in shade too. The first has the trade's own colour. */
const SHADES = [
  { turn: 0, white: 0, tint: 0.2 },
  { turn: 12, white: -0.5, tint: 0.48 },
  { turn: -25, white: 0.05, tint: 0.45 },
  { turn: 22, white: 0.1, tint: 0.45 },
  { turn: -18, white: -0.55, tint: 0.22 },
];
const HATCHES = [[], [135], [45], [45, 135], [0], [90], [0, 90]];
const DASHES = [
  [],
  [4, 2],
  [1, 1.5],
  [5, 1.5, 1, 1.5],
  [9, 2],
  [5, 1.5, 1, 1.5, 1, 1.5],
];

/** How an item's shapes are drawn, on screen and on the marked-up plan. */
export interface ItemLook {
  readonly colour: string;
  /** The opacity of an area's fill. */
  readonly tint: number;
  /** The angles of an area's hatch lines, in degrees. None is a plain tint. */
  readonly hatch: readonly number[];
  /** A run's dashes and gaps, in line widths, for butt caps. None is solid. */
  readonly dash: readonly number[];
  readonly marker: MarkerShape;
  /** Another item of its trade and kind has a shade of this colour, so its labels carry its name. */
  readonly sharesColour: boolean;
}

/** By item id. Give it all of a job's items, so that an item looks the same on every sheet. */
export function looksOf(
  items: readonly LineItem[],
  trades: readonly Trade[],
): ReadonlyMap<string, ItemLook> {
  const familyOf = (item: LineItem) => `${item.tradeId} ${item.kind}`;
  const isDrawn = (item: LineItem) =>
    item.follows.length === 0 && !item.isBudget;
  const taken = new Map<string, number>();
  const takePlace = (item: LineItem) => {
    const place = taken.get(familyOf(item)) ?? 0;
    taken.set(familyOf(item), place + 1);
    return { item, place };
  };
  // Followers seldom have shapes of their own, so the plainest looks go to the others first.
  const drawn = items.filter(isDrawn).map(takePlace);
  const drawnInFamily = new Map(taken);
  const others = items.filter(item => !isDrawn(item)).map(takePlace);

  return new Map(
    [...drawn, ...others].map(({ item, place }) => {
      const { color } =
        trades.find(({ id }) => id === item.tradeId) ?? GENERAL_TRADE;
      const { turn, white, tint } = SHADES[place % SHADES.length];
      const look = {
        colour: shadeOf(color, turn, white),
        tint,
        hatch:
          item.kind === 'area' ? HATCHES[place % HATCHES.length] : HATCHES[0],
        dash:
          item.kind === 'length' ? DASHES[place % DASHES.length] : DASHES[0],
        marker: MARKER_SHAPES[place % MARKER_SHAPES.length],
        sharesColour: place > 0 || (drawnInFamily.get(familyOf(item)) ?? 0) > 1,
      };
      return [item.id, look];
    }),
  );
}
