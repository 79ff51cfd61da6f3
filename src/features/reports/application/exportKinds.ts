import { FILE_STORE } from '../../../shared/application/ports/FileStore';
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
} satisfies Record<string, ExportKind>;
