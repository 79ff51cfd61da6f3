import * as z from 'zod';
import type { Trade } from '../../../shared/domain/entities';
import { Refusal } from '../../../shared/domain/errors';
import { Job, type JobContents } from '../../../shared/domain/job/Job';
import { faultAfter } from '../../../shared/domain/job/soundness';
import { DamagedFileError, FORMAT, type Manifest } from './format';
import { jobRules } from './jobRules';
import { manifestRules } from './manifestRules';

const fromNewerApp = z.object({
  format: z.literal(FORMAT.format),
  version: z.number().gt(FORMAT.version),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new DamagedFileError('Its contents are unreadable.');
  }
}

function checked<T>(rules: z.ZodType<T>, value: unknown): T {
  const result = rules.safeParse(value);
  if (!result.success) {
    const place = result.error.issues[0].path.join('.') || 'the top';
    throw new DamagedFileError(`It holds an impossible value, at ${place}.`);
  }
  return result.data;
}

export function readManifest(text: string): Manifest {
  const value = parseJson(text);
  if (fromNewerApp.safeParse(value).success) {
    throw new Refusal(
      'This file was saved by a newer version of Tallyrod. Update the app to open it.',
    );
  }
  const manifest = checked(manifestRules, value);
  if (manifest.projects.length === 0 && !manifest.library) {
    throw new DamagedFileError('It holds no Tallyrod project.');
  }
  return manifest;
}

function fitsTogether(
  { project, sheets, lineItems, measurements }: JobContents,
  trades: readonly Trade[],
) {
  const parts = [...sheets, ...lineItems, ...measurements];
  const tradeIds = new Set(trades.map(trade => trade.id));
  return (
    new Set(parts.map(part => part.id)).size === parts.length &&
    parts.every(part => part.projectId === project.id) &&
    lineItems.every(item => tradeIds.has(item.tradeId))
  );
}

/** A project's records, held to the same rules as an edit. */
export function readJobEntry(
  text: string,
  trades: readonly Trade[],
): JobContents {
  const contents = checked(jobRules, parseJson(text));
  const job = new Job(contents);
  if (!fitsTogether(contents, trades)) {
    throw new DamagedFileError('Some of its records are missing or repeated.');
  }
  for (const collection of ['sheets', 'lineItems', 'measurements'] as const) {
    for (const { id } of contents[collection]) {
      const fault = faultAfter(job, { collection, id });
      if (fault) {
        throw new DamagedFileError(fault);
      }
    }
  }
  return contents;
}
