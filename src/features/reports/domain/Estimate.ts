import type {
  LineItem,
  Measurement,
  Project,
  Settings,
  Sheet,
  Trade,
} from '../../../shared/domain/entities';
import { followsText } from '../../../shared/domain/job/followers';
import type { JobView } from '../../../shared/domain/job/Job';
import type { Notation } from '../../../shared/domain/numbers/Notation';
import type { BidBuild } from '../../../shared/domain/pricing/bidBuild';
import type { Line } from '../../../shared/domain/quantities/Line';

interface Office {
  readonly trades: readonly Trade[];
  readonly settings: Pick<Settings, 'company' | 'paper'>;
  readonly notation: Notation;
  readonly today: Date;
}

/** The bid at one moment, so that an edit made during a long export cannot get half into it. */
export interface Estimate extends Office {
  readonly project: Project;
  readonly sheets: readonly Sheet[];
  readonly lines: readonly Line[];
  readonly bid: BidBuild;
  /** What a tax on materials is taken on. */
  readonly taxable: number;
  /** By sheet id. */
  readonly drawn: ReadonlyMap<string, readonly Measurement[]>;
  money(amount: number): string;
  /** "from Vinyl plank perimeter", or empty. */
  followsOf(item: LineItem): string;
}

export function estimateOf(job: JobView, office: Office): Estimate {
  const { project, sheets, lines, bid } = job;
  const follows = new Map(
    job.items.map(item => [item.id, followsText(job, item)]),
  );
  return {
    ...office,
    project,
    sheets,
    lines,
    bid,
    taxable: job.costs.taxable,
    drawn: new Map(sheets.map(({ id }) => [id, job.measurementsOn(id)])),
    followsOf: item => follows.get(item.id) ?? '',
    money: amount => office.notation.money(amount, project.currency),
  };
}
