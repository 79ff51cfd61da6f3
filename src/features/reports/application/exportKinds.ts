import { FILE_STORE } from '../../../shared/application/ports/FileStore';
import type { Flow } from '../domain/print/flow';
import type { ExportOrder } from './ExportOrder';

export interface ExportKind {
  /** It follows the project's name in the file's, and "Making the" on the screen. */
  readonly noun: string;
  readonly format: keyof typeof MIME_TYPES;
  write(order: ExportOrder): Promise<void>;
}

export const MIME_TYPES = {
  csv: 'text/csv',
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const csv = (
  noun: string,
  textFor: (order: ExportOrder) => Promise<string>,
): ExportKind => ({
  noun,
  format: 'csv',
  write: async order =>
    order.services.get(FILE_STORE).writeText(order.path, await textFor(order)),
});

const printed = (
  noun: string,
  flowFor: (order: ExportOrder) => Promise<Flow>,
): ExportKind => ({
  noun,
  format: 'pdf',
  write: async order =>
    (await import('./printFlow')).printFlow(order, await flowFor(order)),
});

/** Each loads its code, and so its libraries, only when it is asked for. */
export const EXPORTS = {
  csv: csv('takeoff', async ({ estimate }) =>
    (await import('../domain/itemsCsv')).itemsCsv(estimate),
  ),
  bidReport: printed('bid report', async ({ estimate, listWarnings }) =>
    (await import('../domain/report/bidReport')).bidReport(
      estimate,
      await listWarnings(),
    ),
  ),
  proposal: printed('proposal', async ({ estimate }) =>
    (await import('../domain/proposal/proposal')).proposal(estimate),
  ),
  buyList: printed('buy list', async ({ estimate }) =>
    (await import('../domain/buying/buyList')).buyList(estimate),
  ),
  buyListCsv: csv('buy list', async ({ estimate }) =>
    (await import('../domain/buying/buyListCsv')).buyListCsv(estimate),
  ),
  markedUpPlan: {
    noun: 'marked-up plan',
    format: 'pdf',
    write: async order => (await import('./plan/writePlan')).writePlan(order),
  },
  workbook: {
    noun: 'workbook',
    format: 'xlsx',
    write: async order =>
      (await import('./writeWorkbook')).writeWorkbook(order),
  },
} satisfies Record<string, ExportKind>;
