import { aProject } from '../../../../test/support/builders';
import {
  newMeasurement,
  type LineItem,
  type Measurement,
  type Project,
  type TapeReading,
} from '../../../shared/domain/entities';
import { added, updated } from '../../../shared/domain/job/changes';
import { Job } from '../../../shared/domain/job/Job';
import type { UnitSystem } from '../../../shared/domain/units/units';
import { addBuiltInKit, type KitOrder } from '../domain/addBuiltInKit';
import { builtInKits } from '../domain/builtInKits';
import { isCopyOf } from '../domain/Kit';

export const ft = (value: number) => ({ value, unit: 'ft' });
export const run = (feet: number): TapeReading => ({
  type: 'amount',
  amount: ft(feet),
});
export const tally = (value: number): TapeReading => ({
  type: 'amount',
  amount: { value, unit: 'EA' },
});
export const room = (length: number, width: number): TapeReading => ({
  type: 'rectangle',
  length: ft(length),
  width: ft(width),
});

export const emptyJob = (fields?: Partial<Project>) =>
  new Job({
    project: aProject(fields),
    sheets: [],
    lineItems: [],
    measurements: [],
  });

export const kitCalled = (id: string, system: UnitSystem = 'imperial') =>
  builtInKits(system).find(kit => kit.id === id)!;

export function typeInto(
  job: Job,
  item: LineItem,
  typed: TapeReading,
  fields?: Partial<Measurement>,
): void {
  job.apply([
    added(
      'measurements',
      newMeasurement(item, { sheetId: null, typed, ...fields }),
    ),
  ]);
}

/** A project with one kit, whose items are named by the end of their id. */
export function kitJob(
  kitId: string,
  order: Omit<KitOrder, 'kitId'> = {},
  job = emptyJob(),
) {
  job.apply(addBuiltInKit(job, { kitId, ...order }).changes);
  const item = (key: string) =>
    job.items.find(each => isCopyOf(each, `${kitId}.${key}`))!;
  return {
    job,
    item,
    line: (key: string) => job.line(item(key).id)!,
    measure: (key: string, typed: TapeReading, fields?: Partial<Measurement>) =>
      typeInto(job, item(key), typed, fields),
    edit: (key: string, fields: Partial<LineItem>) =>
      job.apply([updated('lineItems', item(key), fields)]),
  };
}
