import {
  firstSettings,
  newLineItem,
  newMeasurement,
  newProject,
  newSheet,
  type Follow,
  type Kind,
  type LineItem,
  type Measurement,
  type Project,
} from '../../src/shared/domain/entities';
import type { SheetPoint } from '../../src/shared/domain/geometry/points';
import { added, type ChangeSet } from '../../src/shared/domain/job/changes';
import { Job } from '../../src/shared/domain/job/Job';
import { faultAfter } from '../../src/shared/domain/job/soundness';
import { Notation } from '../../src/shared/domain/numbers/Notation';
import type { Line } from '../../src/shared/domain/quantities/Line';
import { workingOf } from '../../src/shared/domain/quantities/working';

export const US = new Notation('en-US');
export const US_SETTINGS = firstSettings({
  unitSystem: 'imperial',
  currency: 'USD',
  paper: 'letter',
});

export const ft = (value: number) => ({ value, unit: 'ft' });
export const inches = (value: number) => ({ value, unit: 'in' });

const PX_PER_FOOT = 20;

/** A job with one sheet on which 200 px is 10 ft, and short ways to fill it, for tests of the rules. */
export class Estimate {
  readonly job: Job;

  constructor(fields: Partial<Project> = {}) {
    const project = newProject(US_SETTINGS, { name: 'Test job', ...fields });
    const sheet = newSheet({
      projectId: project.id,
      name: 'S',
      sortOrder: 0,
      sourceFile: 'plans/s.pdf',
      sourceType: 'pdf',
      pageIndex: 0,
      widthPx: 5000,
      heightPx: 4000,
      fileName: 's.pdf',
      password: null,
      scaleUnitsPerPx: 1 / PX_PER_FOOT,
      scaleUnit: 'ft',
    });
    this.job = new Job({
      project,
      sheets: [sheet],
      lineItems: [],
      measurements: [],
    });
  }

  get sheet() {
    return this.job.sheets[0];
  }

  /** Throws on an edit that the desk would refuse. */
  apply(changes: ChangeSet): void {
    const fault = this.job
      .apply(changes)
      .map(change => faultAfter(this.job, change))
      .find(Boolean);
    if (fault) {
      throw new Error(fault);
    }
  }

  /** With no waste, unless given. */
  item(kind: Kind, fields: Partial<LineItem> = {}): LineItem {
    const item = newLineItem(
      this.job,
      { wastePct: 0 },
      { name: kind, kind, ...fields },
    );
    this.apply([added('lineItems', item)]);
    return item;
  }

  follower(
    leader: LineItem,
    takes: Follow['takes'],
    fields: Partial<LineItem> = {},
  ): LineItem {
    return this.item(leader.kind, {
      follows: [{ itemId: leader.id, takes }],
      ...fields,
    });
  }

  draw(
    item: LineItem,
    points: readonly SheetPoint[],
    fields: Partial<Measurement> = {},
  ): Measurement {
    const measurement = newMeasurement(item, {
      sheetId: this.sheet.id,
      points,
      ...fields,
    });
    this.apply([added('measurements', measurement)]);
    return this.job.measurement(measurement.id)!;
  }

  run(item: LineItem, feet: number, fields?: Partial<Measurement>) {
    return this.draw(
      item,
      [
        [0, 0],
        [feet * PX_PER_FOOT, 0],
      ],
      fields,
    );
  }

  room(
    item: LineItem,
    length: number,
    width: number,
    fields?: Partial<Measurement>,
  ) {
    const [x, y] = [length * PX_PER_FOOT, width * PX_PER_FOOT];
    return this.draw(
      item,
      [
        [0, 0],
        [x, 0],
        [x, y],
        [0, y],
      ],
      fields,
    );
  }

  markers(item: LineItem, count: number, fields?: Partial<Measurement>) {
    return this.draw(
      item,
      Array.from({ length: count }, (_, i) => [i, 0]),
      fields,
    );
  }

  line({ id }: { id: string }): Line {
    return this.job.line(id)!;
  }

  measured(item: { id: string }): string {
    const line = this.line(item);
    return US.quantity(line.measured, line.item.unit);
  }

  quantity(item: { id: string }): string {
    const line = this.line(item);
    return US.quantity(line.quantity, line.item.unit);
  }

  extended(item: { id: string }): string | null {
    const { extended } = this.line(item);
    return extended === null ? null : US.number(extended, 2, 2);
  }

  working(item: { id: string }): string {
    return workingOf(this.line(item), this.job.project.unitSystem, US);
  }
}
