import type { Alternate, LineItem } from '../../../shared/domain/entities';
import { updated, type ChangeSet } from '../../../shared/domain/job/changes';
import type { JobView } from '../../../shared/domain/job/Job';
import { removeItems } from '../../../shared/domain/job/removals';

/** Adds an alternate, or renames the one with its id. */
export function saveAlternate(
  { project }: JobView,
  alternate: Alternate,
): ChangeSet {
  const byId = new Map(
    [...project.alternates, alternate].map(each => [each.id, each]),
  );
  return [updated('projects', project, { alternates: [...byId.values()] })];
}

export function placeInAlternate(
  job: JobView,
  itemId: string,
  alternate: LineItem['alternate'],
): ChangeSet {
  const item = job.item(itemId);
  return item ? [updated('lineItems', item, { alternate })] : [];
}

/** What it would have deducted stays in the bid. What it would have added joins the bid, or goes with it. */
export function removeAlternate(
  job: JobView,
  id: string,
  additions: 'keep' | 'delete',
): ChangeSet {
  const { project } = job;
  const members = job.items.filter(item => item.alternate?.id === id);
  const going = members.filter(
    item => additions === 'delete' && item.alternate?.role === 'add',
  );
  return [
    ...members.map(item => updated('lineItems', item, { alternate: null })),
    ...removeItems(
      job,
      going.map(item => item.id),
    ),
    updated('projects', project, {
      alternates: project.alternates.filter(each => each.id !== id),
    }),
  ];
}
