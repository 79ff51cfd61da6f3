import {
  GENERAL_TRADE,
  newLineItem,
  newMeasurement,
  type Follow,
  type Kind,
  type LineItem,
  type Measurement,
  type Settings,
} from '../../../shared/domain/entities';
import {
  added,
  updated,
  type ChangeSet,
} from '../../../shared/domain/job/changes';
import { followersOf } from '../../../shared/domain/job/followers';
import { Job, type JobView } from '../../../shared/domain/job/Job';
import { locationNamed } from '../../../shared/domain/job/locations';
import type { Line } from '../../../shared/domain/quantities/Line';
import { plainUnit, type Amount } from '../../../shared/domain/units/units';
import {
  kindFor,
  spareName,
  type Reading,
  type ReadingMode,
} from '../domain/readings';

interface RoomPart extends Pick<
  LineItem,
  'kitItemId' | 'name' | 'tradeId' | 'kind'
> {
  readonly takes: Follow['takes'];
  readonly gives: Kind;
}

/** A room is a small built-in assembly. `kitItemId` finds its parts again, whatever they have been renamed to. */
const ROOM_PARTS: readonly RoomPart[] = [
  {
    kitItemId: 'typed-room/base',
    name: 'Baseboard',
    tradeId: 'flooring',
    kind: 'length',
    takes: 'base',
    gives: 'length',
  },
  {
    kitItemId: 'typed-room/walls',
    name: 'Walls',
    tradeId: 'paint',
    kind: 'length',
    takes: 'perimeter',
    gives: 'area',
  },
  {
    kitItemId: 'typed-room/ceiling',
    name: 'Ceiling',
    tradeId: 'paint',
    kind: 'area',
    takes: 'measured',
    gives: 'area',
  },
];

const isRoomPart = (item: LineItem) =>
  ROOM_PARTS.some(part => part.kitItemId === item.kitItemId);

/** Whether an item from a kit, or one of the user's own, already does this part's job for the floor. */
function isCovered(
  { takes }: RoomPart,
  floor: LineItem,
  followers: readonly LineItem[],
): boolean {
  return followers.some(
    ({ steps, follows }) =>
      floor.measureOnly ||
      (takes === 'base' && follows.some(follow => follow.takes === takes)) ||
      (takes === 'perimeter' && steps.some(({ type }) => type === 'height')),
  );
}

/** Has one base, one set of walls and one ceiling follow every floor finish. */
function linkRoomParts(
  job: JobView,
  settings: Settings,
  floor: LineItem,
  height: Amount,
): ChangeSet {
  const followers = followersOf(job, floor);
  const made = job.items.filter(isRoomPart);
  // After a floor's first room its links are the user's: a part that they deleted or unlinked stays so.
  if (isRoomPart(floor) || followers.some(isRoomPart)) {
    return [];
  }
  return ROOM_PARTS.filter(part => !isCovered(part, floor, followers)).flatMap(
    ({ takes, gives, ...fields }, index): ChangeSet => {
      const follow = { itemId: floor.id, takes };
      if (made.length > 0) {
        const part = made.find(
          ({ kitItemId }) => kitItemId === fields.kitItemId,
        );
        return part
          ? [updated('lineItems', part, { follows: [...part.follows, follow] })]
          : [];
      }
      const part = newLineItem(job, settings, {
        ...fields,
        unit: plainUnit(gives, job.project.unitSystem),
        follows: [follow],
        steps:
          takes === 'perimeter' ? [{ type: 'height', height, sides: 1 }] : [],
        sortOrder: job.nextItemOrder + 1 + index,
      });
      return [added('lineItems', part)];
    },
  );
}

/** An item for readings to go on, which `addReading` then adds with the first of them. */
export const itemForReadings = (
  job: JobView,
  settings: Settings,
  mode: ReadingMode,
  name: string,
): LineItem =>
  newLineItem(job, settings, {
    name: name || spareName(job, mode),
    kind: kindFor(mode),
    tradeId: mode === 'room' ? 'flooring' : GENERAL_TRADE.id,
  });

export function addReading(
  job: JobView,
  settings: Settings,
  item: LineItem,
  { height, location, ...reading }: Reading,
): ChangeSet {
  const measurement: Measurement = newMeasurement(item, {
    ...reading,
    sheetId: null,
    location: locationNamed(job, location),
    overrides: height ? { height } : {},
  });
  return [
    ...(job.item(item.id) ? [] : [added('lineItems', item)]),
    ...(height ? linkRoomParts(job, settings, item, height) : []),
    added('measurements', measurement),
  ];
}

/** What a reading comes to on its own: one line, or a room's floor, base, walls and ceiling. */
export function figuresOf(
  { project }: JobView,
  settings: Settings,
  mode: ReadingMode,
  reading: Reading,
): readonly Line[] {
  const alone = new Job({
    project,
    sheets: [],
    lineItems: [],
    measurements: [],
  });
  alone.apply(
    addReading(
      alone,
      settings,
      itemForReadings(alone, settings, mode, ''),
      reading,
    ),
  );
  return alone.lines;
}
