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
import {
  floorsServed,
  isRoomPart,
  ROOM_PARTS,
} from '../../../shared/domain/job/roomParts';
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

/** A room is a small built-in assembly. */
const PARTS: readonly RoomPart[] = [
  {
    kitItemId: ROOM_PARTS.base,
    name: 'Baseboard',
    tradeId: 'flooring',
    kind: 'length',
    takes: 'base',
    gives: 'length',
  },
  {
    kitItemId: ROOM_PARTS.walls,
    name: 'Walls',
    tradeId: 'paint',
    kind: 'length',
    takes: 'perimeter',
    gives: 'area',
  },
  {
    kitItemId: ROOM_PARTS.ceiling,
    name: 'Ceiling',
    tradeId: 'paint',
    kind: 'area',
    takes: 'measured',
    gives: 'area',
  },
];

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
  const isCovered = ({ kitItemId }: RoomPart) =>
    followers.some(
      item => floor.measureOnly || floorsServed(item, kitItemId).length > 0,
    );
  // A part that gave way to a kit on one floor is still wanted on the next.
  const isLeftOut = ({ kitItemId }: RoomPart) =>
    made.length > 0 &&
    job.items.every(item => floorsServed(item, kitItemId).length === 0);
  return PARTS.filter(part => !isCovered(part) && !isLeftOut(part)).flatMap(
    ({ takes, gives, ...fields }, index): ChangeSet => {
      const follow = { itemId: floor.id, takes };
      const known = made.find(
        ({ kitItemId }) => kitItemId === fields.kitItemId,
      );
      if (known) {
        return [
          updated('lineItems', known, { follows: [...known.follows, follow] }),
        ];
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
