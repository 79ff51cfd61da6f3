import { z } from 'zod';
import { BUILT_IN_TRADES, type ConversionStep } from '../domain/entities';
import { isKnownUnit } from '../domain/units/units';

const words = z.string().min(1);
const aboveZero = z.number().positive();
const zeroOrMore = z.number().nonnegative();
const unit = z.string().refine(isKnownUnit);
const amount = z.strictObject({ value: aboveZero, unit });
const tradeName = z.enum(BUILT_IN_TRADES.map(trade => trade.name));

const stepOf = <T extends string, S extends z.ZodRawShape>(type: T, shape: S) =>
  z.strictObject({ type: z.literal(type), ...shape });

const step: z.ZodType<ConversionStep> = z.discriminatedUnion('type', [
  stepOf('height', { height: amount, sides: z.literal([1, 2]) }),
  stepOf('depth', { depth: amount }),
  stepOf('section', { width: amount, depth: amount }),
  stepOf('pitch', { rise: aboveZero, along: z.enum(['slope', 'hip']) }),
  stepOf('drops', { length: amount, count: aboveZero.int() }),
  stepOf('spacing', {
    spacing: amount,
    plusOne: z.boolean(),
    studLength: amount.optional(),
  }),
  stepOf('roll', {
    width: amount,
    direction: z.enum(['least', 'long', 'short']),
  }),
  stepOf('duct', { width: amount, height: amount.nullable() }),
  stepOf('extra', { amount }),
  stepOf('times', { factor: aboveZero, label: words }),
  stepOf('rate', { gives: amount, per: unit }),
  stepOf('coverage', { covers: amount, unit }),
]);

/** What may differ between an item's imperial and metric forms. */
const variant = z.strictObject({
  name: words,
  unit,
  /** Installed, in US dollars. Null for an item that only carries measurements. */
  unitCost: aboveZero.nullable(),
  costParts: z
    .strictObject({
      material: zeroOrMore,
      labourHours: zeroOrMore,
      labourRate: aboveZero,
      equipment: zeroOrMore,
    })
    .optional(),
  steps: z.array(step).optional(),
  notes: words.optional(),
});

const item = variant.extend({
  /** Projects and price links store it, so it never changes. */
  id: words,
  kitId: words,
  tradeName,
  kind: z.enum(['length', 'area', 'count']),
  wastePct: zeroOrMore.max(100),
  follows: z
    .array(
      z.strictObject({
        itemId: words,
        takes: z.enum(['measured', 'converted', 'perimeter', 'base', 'count']),
      }),
    )
    .optional(),
  /** For what no plan shows, such as a permit: it arrives with this many typed in. */
  quantity: aboveZero.optional(),
  metric: variant.partial().optional(),
});

const choice = z.strictObject({ label: words, value: aboveZero.or(amount) });

/** Sets one field of one type of step, or the typed quantity, on the items it names. */
const question = z.strictObject({
  label: words,
  step: z.enum([
    'height',
    'depth',
    'section',
    'pitch',
    'drops',
    'spacing',
    'roll',
    'duct',
    'extra',
    'times',
    'rate',
    'coverage',
    'quantity',
  ]),
  field: words,
  itemIds: z.array(words).min(1),
  /** The items whose price is for the usual answer's size, and goes in proportion to it. */
  pricesOf: z.array(words).optional(),
  choices: z.array(choice.extend({ metric: choice.optional() })).optional(),
});

export const kitSchema = z.strictObject({
  id: words,
  tradeName,
  name: words,
  metricName: words.optional(),
  summary: words,
  questions: z.array(question).max(3),
  /** Leaders come before their followers. */
  items: z.array(item).min(1),
});

export type BundledKit = z.infer<typeof kitSchema>;
