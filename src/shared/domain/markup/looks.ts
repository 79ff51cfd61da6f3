import { GENERAL_TRADE, type LineItem, type Trade } from '../entities';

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
  /** The angles of an area's hatch lines, in degrees. None is a plain tint. */
  readonly hatch: readonly number[];
  /** A run's dashes and gaps, in line widths, for butt caps. None is solid. */
  readonly dash: readonly number[];
  readonly marker: MarkerShape;
  /** Another item of its trade and kind has this colour too, so its labels carry its name. */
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
    [...drawn, ...others].map(({ item, place }) => [
      item.id,
      {
        colour: (trades.find(({ id }) => id === item.tradeId) ?? GENERAL_TRADE)
          .color,
        hatch:
          item.kind === 'area' ? HATCHES[place % HATCHES.length] : HATCHES[0],
        dash:
          item.kind === 'length' ? DASHES[place % DASHES.length] : DASHES[0],
        marker: MARKER_SHAPES[place % MARKER_SHAPES.length],
        sharesColour: place > 0 || (drawnInFamily.get(familyOf(item)) ?? 0) > 1,
      },
    ]),
  );
}

const luminance = (channels: readonly number[]) =>
  channels.reduce(
    (sum, value, i) =>
      sum +
      [0.2126, 0.7152, 0.0722][i] * ((value / 255 + 0.055) / 1.055) ** 2.4,
    0,
  );

/** A trade's colour, darkened until white text on it has a contrast of 4.5. */
export function labelColour(colour: string): string {
  let channels = [1, 3, 5].map(at => parseInt(colour.slice(at, at + 2), 16));
  while (1.05 / (luminance(channels) + 0.05) < 4.5) {
    channels = channels.map(value => Math.floor(value * 0.95));
  }
  return `#${channels.map(value => value.toString(16).padStart(2, '0')).join('')}`;
}
