import * as z from 'zod';
import {
  SETTINGS_ID,
  type Company,
  type OwnKit,
  type Price,
  type PriceLink,
  type Settings,
  type Trade,
} from '../../../shared/domain/entities';
import {
  amountOf,
  currency,
  fileName,
  flag,
  id,
  moment,
  percent,
  positive,
  record,
  size,
  unitSystem,
  words,
} from './fields';
import { FORMAT, type Library, type Manifest } from './format';
import { itemFields } from './itemRules';

const settings = record<Settings>({
  id: z.literal(SETTINGS_ID),
  wastePct: percent,
  contingencyPct: percent,
  overheadPct: percent,
  profitPct: percent,
  unitSystem,
  currency,
  paper: z.enum(['letter', 'a4']),
  labourRates: z.record(id, size),
  company: record<Company>({
    name: words,
    // Any other address would have the app fetch from the network.
    logo: words.regex(/^data:image\/(jpeg|png);base64,[\w+/=]*$/).nullable(),
    address: words,
    contact: words,
    licence: words,
    terms: words,
  }),
  lastBackupAt: moment.nullable(),
});

export const kitRules = record<OwnKit>({
  id,
  name: words,
  unitSystem,
  currency,
  items: z.array(record<OwnKit['items'][number]>(itemFields)),
  updatedAt: moment,
});

export const priceRules = record<Price>({
  id,
  code: words.nullable(),
  section: words.nullable(),
  name: words,
  unit: words,
  covers: amountOf(positive).nullable(),
  amount: size,
  currency,
  basis: z.enum(['material', 'installed']),
  updatedAt: moment,
});

export const manifestRules = record<Manifest>({
  format: z.literal(FORMAT.format),
  version: z.literal(FORMAT.version),
  savedAt: moment,
  projects: z
    .array(z.object({ folder: fileName, missingFiles: z.array(words) }))
    .refine(
      all => new Set(all.map(({ folder }) => folder)).size === all.length,
    ),
  trades: z.array(
    record<Trade>({
      id,
      name: words,
      color: words.regex(/^#[\da-f]{6}$/i),
      builtIn: flag,
    }),
  ),
  library: record<Library>({
    settings,
    kits: z.array(kitRules),
    prices: z.array(priceRules),
    priceLinks: z.array(record<PriceLink>({ id, priceId: id })),
  }).nullable(),
});
