import type { Follow, LineItem } from '../../../shared/domain/entities';
import { followersOf } from '../../../shared/domain/job/followers';
import type { JobView } from '../../../shared/domain/job/Job';
import type { Line } from '../../../shared/domain/quantities/Line';
import { takenFrom } from '../../../shared/domain/quantities/source';
import {
  fromBase,
  unitOf,
  type Amount,
} from '../../../shared/domain/units/units';
import { kindLock } from './unitChoices';

interface TakeChoice {
  readonly takes: Follow['takes'];
  readonly title: string;
  readonly amount: Amount;
}

/** The items that could lead this one without making a circle. */
export function leaderChoices(job: JobView, item: LineItem): LineItem[] {
  const barred = new Set([item, ...followersOf(job, item)].map(({ id }) => id));
  return job.items.filter(({ id, isBudget }) => !isBudget && !barred.has(id));
}

export function takeTitle(leader: Line, takes: Follow['takes']): string {
  const { dimension } = unitOf(leader.source.unit);
  return {
    measured: `Its ${dimension}`,
    converted: 'Its quantity after conversion',
    perimeter: 'Its perimeter',
    base: 'Its perimeter less doors',
    count: `One for each ${dimension === 'length' ? 'run' : dimension === 'count' ? 'marker' : 'area'}`,
  }[takes];
}

/** These are one quantity seen in two ways, so taking both would count it twice. */
const TWIN: Partial<Record<Follow['takes'], Follow['takes']>> = {
  measured: 'converted',
  converted: 'measured',
  perimeter: 'base',
  base: 'perimeter',
};

/** What an item could take from a leader. Once it has a source, anything more must be of the same dimension. */
export function takeChoices(
  job: JobView,
  item: LineItem,
  leaderId: string,
): TakeChoice[] {
  const [line, leader] = [job.line(item.id), job.line(leaderId)];
  if (!line || !leader) {
    return [];
  }
  const needed = kindLock(job, item) && unitOf(line.source.unit).dimension;
  const offered: Follow['takes'][] = [
    'measured',
    ...(leader.conversions.length > 0 ? (['converted'] as const) : []),
    'perimeter',
    'base',
    ...(unitOf(leader.source.unit).dimension === 'count'
      ? []
      : (['count'] as const)),
  ];
  return offered.flatMap(takes => {
    const stage = takenFrom(leader, takes, job.project.unitSystem);
    const isTaken = item.follows.some(
      follow =>
        follow.itemId === leaderId &&
        [takes, TWIN[takes]].includes(follow.takes),
    );
    return stage &&
      !isTaken &&
      (!needed || unitOf(stage.unit).dimension === needed)
      ? {
          takes,
          title: takeTitle(leader, takes),
          amount: {
            value: Math.max(0, fromBase(stage.total, stage.unit)),
            unit: stage.unit,
          },
        }
      : [];
  });
}
