import * as z from 'zod';
import type { Amount } from '../../../shared/domain/units/units';

/** Far above any number that can be typed or converted, and low enough that products of them stay finite. */
const LARGEST = 1e18;

export const signed = z.number().min(-LARGEST).max(LARGEST);
export const size = signed.nonnegative();
export const positive = signed.positive();
export const whole = z.int().nonnegative();
export const percent = size.max(100);
export const words = z.string();
export const flag = z.boolean();
export const id = words.min(1).max(200);
export const moment = z.iso.datetime();
export const currency = words.regex(/^[A-Z]{3}$/);
export const unitSystem = z.enum(['imperial', 'metric']);

/** One plain name, so that no path made from it can leave its folder. */
export const fileName = words.regex(/^\w[\w.-]{0,199}$/);

/** An object's rules. A field of `T` that has none fails to compile, rather than being dropped from every file. */
export const record = <T>(fields: {
  [K in keyof Required<T>]: z.ZodType<T[K]>;
}) => z.object(fields as z.ZodRawShape) as unknown as z.ZodType<T>;

export const amountOf = (value: z.ZodNumber) =>
  record<Amount>({ value, unit: words });
export const amount = amountOf(size);
