import type { LineItem, Measurement, Project, Sheet } from '../entities';
import { buildBid, type BidBuild } from '../pricing/bidBuild';
import type { Line } from '../quantities/Line';
import { storedValueOf } from '../quantities/measure';
import {
  added,
  replayedOn,
  updated,
  type Change,
  type ChangeSet,
} from './changes';
import { Figures } from './Figures';
import { Groups } from './Groups';
import type { BaseCosts } from './Ledger';

export interface JobContents {
  readonly project: Project;
  readonly sheets: readonly Sheet[];
  readonly lineItems: readonly LineItem[];
  readonly measurements: readonly Measurement[];
}

const ALL = '';
const NO_SHEET = '';
const byId = (a: { id: string }, b: { id: string }) => (a.id < b.id ? -1 : 1);
const bySortOrder = (a: Sheet | LineItem, b: Sheet | LineItem) =>
  a.sortOrder - b.sortOrder || byId(a, b);

/**
 * A project with all its records and figures. It changes in place, so that an edit costs the same in
 * a large job, but all that it hands out is immutable and keeps its identity until an edit reaches it.
 */
export class Job {
  private current: Project;
  private readonly records = {
    sheets: new Map<string, Sheet>(),
    lineItems: new Map<string, LineItem>(),
    measurements: new Map<string, Measurement>(),
  };
  private readonly sheetOrder = new Groups<Sheet>(bySortOrder);
  private readonly itemOrder = new Groups<LineItem>(bySortOrder);
  private readonly byItem = new Groups<Measurement>(byId);
  private readonly bySheet = new Groups<Measurement>(byId);
  private previews = new Map<string, Measurement>();
  private knownLines: readonly Line[] | null = null;
  private knownBid: {
    project: Project;
    costs: BaseCosts;
    bid: BidBuild;
  } | null = null;
  private readonly figures = new Figures(
    id => this.item(id),
    () => ({
      system: this.current.unitSystem,
      sheet: id => this.sheet(id),
      measurementsOf: id =>
        this.measurementsOf(id).map(
          stored => this.previews.get(stored.id) ?? stored,
        ),
    }),
  );

  constructor({ project, sheets, lineItems, measurements }: JobContents) {
    this.current = project;
    sheets.forEach(sheet => this.put(added('sheets', sheet)));
    lineItems.forEach(item => this.put(added('lineItems', item)));
    measurements.forEach(measurement =>
      this.put(added('measurements', measurement)),
    );
  }

  get project(): Project {
    return this.current;
  }

  get sheets(): readonly Sheet[] {
    return this.sheetOrder.list(ALL);
  }

  get items(): readonly LineItem[] {
    return this.itemOrder.list(ALL);
  }

  get nextItemOrder(): number {
    return (this.items.at(-1)?.sortOrder ?? -1) + 1;
  }

  get contents(): JobContents {
    const measurements = [...this.records.measurements.values()].sort(byId);
    return {
      project: this.current,
      sheets: this.sheets,
      lineItems: this.items,
      measurements,
    };
  }

  sheet(id: string): Sheet | undefined {
    return this.records.sheets.get(id);
  }

  item(id: string): LineItem | undefined {
    return this.records.lineItems.get(id);
  }

  measurement(id: string): Measurement | undefined {
    return this.records.measurements.get(id);
  }

  measurementsOf(itemId: string): readonly Measurement[] {
    return this.byItem.list(itemId);
  }

  /** Null gives the typed measurements. */
  measurementsOn(sheetId: string | null): readonly Measurement[] {
    return this.bySheet.list(sheetId ?? NO_SHEET);
  }

  line(itemId: string): Line | undefined {
    return this.figures.line(itemId);
  }

  get lines(): readonly Line[] {
    return (this.knownLines ??= this.items.flatMap(
      item => this.line(item.id) ?? [],
    ));
  }

  get costs(): BaseCosts {
    return this.figures.costs;
  }

  get bid(): BidBuild {
    const { project, costs } = this;
    if (this.knownBid?.project !== project || this.knownBid.costs !== costs) {
      this.knownBid = {
        project,
        costs,
        bid: buildBid(costs.subtotal, costs.taxable, project),
      };
    }
    return this.knownBid.bid;
  }

  /** A copy with an edit made, to show its effect before the user agrees to it. */
  tryOut(changes: ChangeSet): JobView {
    const copy = new Job(this.contents);
    copy.apply(changes);
    return copy;
  }

  /** Lets the figures follow measurements in mid-drag. The records stay as they are. */
  preview(measurements: readonly Measurement[]): void {
    [...this.previews.values(), ...measurements].forEach(({ lineItemId }) =>
      this.outdate(lineItemId),
    );
    this.previews = new Map(
      measurements.map(measurement => [measurement.id, measurement]),
    );
  }

  /** Returns what really changed, with every derived `value` brought up to date. */
  apply(changes: ChangeSet): ChangeSet {
    const made: Change[] = [];
    const make = (wanted: Change) => {
      const now =
        wanted.collection === 'projects'
          ? this.current
          : this.records[wanted.collection].get(wanted.id);
      const change = replayedOn(wanted, now ?? null);
      if (change) {
        this.put(change);
        made.push(change);
      }
    };
    changes.forEach(make);

    const reached = made.flatMap<{ id: string }>(change =>
      change.collection === 'measurements'
        ? [change]
        : this.refiguredBy(change),
    );
    for (const { id } of reached) {
      const measurement = this.measurement(id);
      const value =
        measurement &&
        storedValueOf(measurement, this.sheet(measurement.sheetId ?? NO_SHEET));
      if (measurement && value !== measurement.value) {
        make(updated('measurements', measurement, { value }));
      }
    }
    return made;
  }

  /** The measurements whose quantity a change to their sheet moves. */
  private refiguredBy(change: Change): readonly Measurement[] {
    const keys = ['scaleUnitsPerPx', 'scaleUnit', 'repeats'] as const;
    return change.collection === 'sheets' &&
      keys.some(key => change.before?.[key] !== change.after?.[key])
      ? this.measurementsOn(change.id)
      : [];
  }

  private put(change: Change): void {
    if (change.collection === 'projects') {
      this.current = change.after ?? this.current;
      if (change.before?.unitSystem !== this.current.unitSystem) {
        this.items.forEach(item => this.outdate(item.id));
      }
      return;
    }
    const records: Map<string, Change['after']> =
      this.records[change.collection];
    if (change.after) {
      records.set(change.id, change.after);
    } else {
      records.delete(change.id);
    }
    if (change.collection === 'sheets') {
      this.sheetOrder.replace(change.before, change.after, () => ALL);
      this.refiguredBy(change).forEach(({ lineItemId }) =>
        this.outdate(lineItemId),
      );
    } else if (change.collection === 'lineItems') {
      this.itemOrder.replace(change.before, change.after, () => ALL);
      this.outdate(change.id);
    } else {
      this.byItem.replace(
        change.before,
        change.after,
        ({ lineItemId }) => lineItemId,
      );
      this.bySheet.replace(
        change.before,
        change.after,
        ({ sheetId }) => sheetId ?? NO_SHEET,
      );
      [change.before, change.after].forEach(
        side => side && this.outdate(side.lineItemId),
      );
    }
  }

  private outdate(itemId: string): void {
    this.figures.outdate(itemId);
    this.knownLines = null;
  }
}

/** The job as screens and use cases see it: they change it only by handing a change set to the desk. */
export type JobView = Omit<Job, 'apply' | 'preview'>;
