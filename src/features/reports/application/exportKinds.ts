import { FILE_STORE } from '../../../shared/application/ports/FileStore';
import type { Flow } from '../domain/print/flow';
import type { ExportOrder } from './ExportOrder';

export interface ExportKind {
  /** As in "Making the bid report". */
  readonly noun: string;
  /** What follows the project's name in the file's. */
  readonly ending: string;
  readonly mimeType: string;
  write(order: ExportOrder): Promise<void>;
}

const writeText = ({ services, path }: ExportOrder, text: string) =>
  services.get(FILE_STORE).writeText(path, text);

const print = async (order: ExportOrder, flow: Flow) =>
  (await import('./printFlow')).printFlow(order, flow);

/** Each loads its code, and so its libraries, only when it is asked for. */
export const EXPORTS = {
  csv: {
    noun: 'CSV',
    ending: ' - takeoff.csv',
    mimeType: 'text/csv',
    write: async order =>
      writeText(
        order,
        (await import('../domain/itemsCsv')).itemsCsv(order.estimate),
      ),
  },
  bidReport: {
    noun: 'bid report',
    ending: ' - bid report.pdf',
    mimeType: 'application/pdf',
    async write(order) {
      const { bidReport } = await import('../domain/report/bidReport');
      await print(order, bidReport(order.estimate, await order.listWarnings()));
    },
  },
  markedUpPlan: {
    noun: 'marked-up plan',
    ending: ' - marked-up plan.pdf',
    mimeType: 'application/pdf',
    write: async order => (await import('./plan/writePlan')).writePlan(order),
  },
} satisfies Record<string, ExportKind>;
