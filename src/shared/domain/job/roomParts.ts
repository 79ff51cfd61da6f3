import type { Follow, LineItem } from '../entities';

/** The followers that a typed room brings, as their `kitItemId`, which finds them whatever they are renamed to. */
export const ROOM_PARTS = {
  base: 'typed-room/base',
  walls: 'typed-room/walls',
  ceiling: 'typed-room/ceiling',
};

const CEILING_TRADES = ['drywall', 'paint'];

export const isRoomPart = ({ kitItemId }: LineItem): boolean =>
  Object.values(ROOM_PARTS).some(part => part === kitItemId);

function partTaken({ kind, steps, tradeId }: LineItem, { takes }: Follow) {
  switch (takes) {
    case 'base':
      return ROOM_PARTS.base;
    case 'perimeter':
      return steps.some(({ type }) => type === 'height') && ROOM_PARTS.walls;
    case 'measured':
      return (
        kind === 'area' &&
        CEILING_TRADES.includes(tradeId) &&
        ROOM_PARTS.ceiling
      );
    default:
      return false;
  }
}

/** The ids of the floors on which an item does a room part's job. */
export const floorsServed = (item: LineItem, part: string | null): string[] =>
  item.follows
    .filter(follow => partTaken(item, follow) === part)
    .map(({ itemId }) => itemId);
