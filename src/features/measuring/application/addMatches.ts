import type { ChangeSet } from '../../../shared/domain/job/changes';
import type { JobView } from '../../../shared/domain/job/Job';
import type { Proposal } from '../domain/proposals';
import { addMarkers, type Target } from './addShapes';

/** Counts accepted matches on their own sheets and items, as one edit. */
export function addMatches(
  job: JobView,
  target: Target,
  accepted: readonly Proposal[],
): ChangeSet {
  const itemOf = ({ sentTo }: Proposal) =>
    job.item(sentTo ?? '')?.id ?? target.itemId;
  let left = accepted.filter(({ sheetId }) => job.sheet(sheetId));
  let changes: ChangeSet = [];
  let soFar = job;
  while (left.length > 0) {
    const [sheetId, itemId] = [left[0].sheetId, itemOf(left[0])];
    const goesHere = (one: Proposal) =>
      one.sheetId === sheetId && itemOf(one) === itemId;
    const points = left.filter(goesHere).map(({ centre }) => centre);
    const more = addMarkers(soFar, { ...target, sheetId, itemId }, points);
    changes = [...changes, ...more];
    // An item made for the first sheet must take those of the others too.
    if (more.some(({ collection }) => collection === 'lineItems')) {
      soFar = job.tryOut(changes);
    }
    left = left.filter(one => !goesHere(one));
  }
  return changes;
}
