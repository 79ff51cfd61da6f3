import type { ConversionStep, LineItem, Overrides } from '../entities';
import { OPENINGS_TOO_LARGE } from '../quantities/figureLine';
import { hasDepth } from '../quantities/source';
import type { ChangeSet } from './changes';
import { followersOf } from './followers';
import type { JobView } from './Job';

/** The sizes of a step that one measurement can replace. */
export function overridable(step: ConversionStep): Overrides {
  switch (step.type) {
    case 'height':
      return { height: step.height };
    case 'depth':
    case 'section':
      return { depth: step.depth };
    case 'pitch':
      return { rise: step.rise };
    case 'drops':
      return { drop: step.length, dropCount: step.count };
    default:
      return {};
  }
}

/** The items that an override on one of this item's measurements would move, each with its usual size. */
export function reachedBy<K extends keyof Overrides>(
  job: JobView,
  item: LineItem,
  key: K,
): { item: LineItem; usual: NonNullable<Overrides[K]> }[] {
  const followers = followersOf(
    job,
    item,
    leader => key !== 'depth' || !hasDepth(leader),
  );
  return [item, ...followers].flatMap(each => {
    const usual = each.steps
      .map(step => overridable(step)[key])
      .find(size => size !== undefined);
    return usual === undefined ? [] : [{ item: each, usual }];
  });
}

/** Whether doors and windows on this item's measurements come off anything. */
export const takesOpenings = (job: JobView, item: LineItem): boolean =>
  reachedBy(job, item, 'height').length > 0 ||
  followersOf(job, item).some(({ follows }) =>
    follows.some(({ takes }) => takes === 'base'),
  );

/** Whether an edit would leave this item, or a follower, with more opening than wall. */
export function opensTooMuch(
  job: JobView,
  item: LineItem,
  changes: ChangeSet,
): boolean {
  const after = job.tryOut(changes);
  const isFlagged = (view: JobView, id: string) =>
    view.line(id)?.problems.includes(OPENINGS_TOO_LARGE);
  return [item, ...followersOf(job, item)].some(
    ({ id }) => isFlagged(after, id) && !isFlagged(job, id),
  );
}
