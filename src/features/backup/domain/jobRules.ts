import * as z from 'zod';
import type {
  Alternate,
  LineItem,
  Measurement,
  Overrides,
  Project,
  ProposalText,
  Sheet,
  SheetView,
  SupersededDrawing,
  Tax,
} from '../../../shared/domain/entities';
import type { JobContents } from '../../../shared/domain/job/Job';
import { LIMITS } from '../../../shared/domain/limits';
import {
  amount,
  currency,
  fileName,
  flag,
  id,
  moment,
  percent,
  positive,
  record,
  signed,
  size,
  unitSystem,
  whole,
  words,
} from './fields';
import { itemFields, kind, openings } from './itemRules';

const point = z.tuple([signed, signed]);
const segment = z.tuple([point, point]);
const repeats = whole.min(1);

const project = record<Project>({
  id,
  name: words,
  client: words.nullable(),
  unitSystem,
  contingencyPct: percent,
  overheadPct: percent,
  profitPct: percent,
  isDemo: flag,
  createdAt: moment,
  updatedAt: moment,
  currency,
  kitRate: size.nullable(),
  total: z.number(),
  sheetCount: whole,
  labourRates: z.record(id, size),
  tax: record<Tax>({
    name: words,
    pct: percent,
    on: z.enum(['materials', 'price']),
  }).nullable(),
  alternates: z.array(record<Alternate>({ id, name: words })),
  proposal: record<ProposalText>({
    title: words.optional(),
    site: words.optional(),
    date: z.iso.date().optional(),
    validUntil: z.iso.date().optional(),
    scope: words.optional(),
    inclusions: words.optional(),
    exclusions: words.optional(),
    paymentTerms: words.optional(),
    pricesBy: z.enum(['sum', 'trade', 'location', 'item']).optional(),
  }),
  floorArea: amount.nullable(),
  dismissedChecks: z.array(words),
});

const drawingFields = {
  sourceFile: fileName,
  sourceType: z.enum(['pdf', 'image']),
  pageIndex: whole,
  widthPx: positive,
  heightPx: positive,
  fileName: words,
  password: z.null(),
};

const sheet = record<Sheet>({
  ...drawingFields,
  id,
  projectId: id,
  name: words,
  thumbnailUri: fileName.or(z.literal('')),
  scaleUnitsPerPx: positive.nullable(),
  scaleUnit: z.enum(['ft', 'm']).nullable(),
  calibrationPoints: segment.nullable(),
  sortOrder: signed,
  scaleChecked: flag,
  needsMeasurement: flag,
  repeats,
  turn: z.literal([0, 90, 180, 270]),
  lastView: record<SheetView>({ centre: point, zoom: positive })
    .nullable()
    .catch(null),
  nameIsTyped: flag,
  searchText: words.nullable(),
  superseded: z.array(
    record<SupersededDrawing>({
      ...drawingFields,
      toSheet: z.tuple([signed, signed, signed, signed, signed, signed]),
      replacedAt: moment,
    }),
  ),
});

const lineItem = record<LineItem>({
  ...itemFields,
  projectId: id,
  createdAt: moment,
  isBudget: flag,
  alternate: z.object({ id, role: z.enum(['add', 'deduct']) }).nullable(),
});

const measurement = record<Measurement>({
  id,
  projectId: id,
  lineItemId: id,
  sheetId: id.nullable(),
  kind,
  points: z.array(point).max(LIMITS.pointsInShape),
  closed: flag,
  arcs: z.array(whole),
  value: z.number(),
  createdAt: moment,
  name: words,
  location: words.nullable(),
  repeats,
  overrides: record<Overrides>({
    height: amount.optional(),
    depth: amount.optional(),
    rise: size.optional(),
    drop: amount.optional(),
    dropCount: size.optional(),
  }),
  openings,
  openEdges: z.array(whole),
  doorways: z.array(segment),
  isDoubtful: flag,
  cutsOutOf: id.nullable(),
  typed: z
    .discriminatedUnion('type', [
      z.object({ type: z.literal('amount'), amount }),
      z.object({ type: z.literal('rectangle'), length: amount, width: amount }),
    ])
    .nullable(),
});

export const jobRules = record<JobContents>({
  project,
  sheets: z.array(sheet),
  lineItems: z.array(lineItem),
  measurements: z.array(measurement),
});
