import * as z from 'zod';
import type {
  ConversionStep,
  CostParts,
  Follow,
  Opening,
} from '../../../shared/domain/entities';
import {
  amount,
  amountOf,
  flag,
  id,
  percent,
  positive,
  record,
  signed,
  size,
  words,
} from './fields';

export const kind = z.enum(['length', 'area', 'count']);

export const openings = z.array(
  record<Opening>({
    type: z.enum(['door', 'window']),
    count: size,
    width: amount,
    height: amount,
  }),
);

const divisor = amountOf(positive);
const stepOf = <T extends string, F extends z.ZodRawShape>(
  type: T,
  fields: F,
) => z.object({ type: z.literal(type), ...fields });

const step: z.ZodType<ConversionStep> = z.discriminatedUnion('type', [
  stepOf('height', { height: amount, sides: size }),
  stepOf('depth', { depth: amount }),
  stepOf('section', { width: amount, depth: amount }),
  stepOf('pitch', { rise: size, along: z.enum(['slope', 'hip']) }),
  stepOf('drops', { length: amount, count: size }),
  stepOf('spacing', {
    spacing: divisor,
    plusOne: flag,
    studLength: divisor.optional(),
  }),
  stepOf('roll', {
    width: divisor,
    direction: z.enum(['least', 'long', 'short']),
  }),
  stepOf('duct', { width: amount, height: amount.nullable() }),
  stepOf('openings', { openings }),
  stepOf('extra', { amount: amountOf(signed) }),
  stepOf('times', { factor: size, label: words }),
  stepOf('rate', { gives: amount, per: words }),
  stepOf('coverage', { covers: divisor, unit: words }),
]);

/** What an item has both in a project and in a kit. */
export const itemFields = {
  id,
  tradeId: id,
  name: words,
  kind,
  unit: words,
  unitCost: size.nullable(),
  wastePct: percent,
  notes: words,
  sortOrder: signed,
  costParts: record<CostParts>({
    material: size,
    labourHours: size,
    labourRate: size,
    equipment: size,
  }).nullable(),
  steps: z.array(step),
  follows: z.array(
    record<Follow>({
      itemId: id,
      takes: z.enum(['measured', 'converted', 'perimeter', 'base', 'count']),
    }),
  ),
  measureOnly: flag,
  priceId: id.nullable(),
  kitItemId: id.nullable(),
  isStartingPrice: flag,
};
