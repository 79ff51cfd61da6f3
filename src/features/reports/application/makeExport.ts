import { breathing } from '../../../shared/application/breathing';
import { DESK } from '../../../shared/application/Desk';
import { NOTATION } from '../../../shared/application/notation';
import {
  EXPORTS_FOLDER,
  FILE_STORE,
  SCRATCH_FOLDER,
} from '../../../shared/application/ports/FileStore';
import { SHARER } from '../../../shared/application/ports/Sharer';
import { SETTINGS_BOOK } from '../../../shared/application/SettingsBook';
import type { Services } from '../../../shared/application/token';
import { TRADE_LIST } from '../../../shared/application/TradeList';
import { newId } from '../../../shared/domain/entities';
import { stopIfCancelled } from '../../../shared/domain/errors';
import { safeFileName } from '../../../shared/domain/words';
import { estimateOf } from '../domain/Estimate';
import { MIME_TYPES, type ExportKind } from './exportKinds';
import type { ExportOrder } from './ExportOrder';
import { PRINTER } from './Printer';

interface Request extends Pick<ExportOrder, 'signal' | 'listWarnings'> {
  /** Ends with 1, once the file is written and before it is handed over. */
  onProgress(fraction: number): void;
}

/** Each move of the bar takes time from the export. */
const MS_BETWEEN_MOVES = 100;

/** Writes one export of the open project and hands it to the user. One that fails or is cancelled leaves no file. */
export async function makeExport(
  kind: ExportKind,
  services: Services,
  { onProgress, ...request }: Request,
): Promise<void> {
  const files = services.get(FILE_STORE);
  const estimate = estimateOf(services.get(DESK).job, {
    trades: services.get(TRADE_LIST).all,
    settings: services.get(SETTINGS_BOOK).current,
    notation: services.get(NOTATION),
    today: new Date(),
  });
  const folder = `${EXPORTS_FOLDER}/${newId()}`;
  const scratch = `${SCRATCH_FOLDER}/${newId()}`;
  const path = `${folder}/${safeFileName(estimate.project.name, ` - ${kind.noun}.${kind.format}`)}`;
  // Start-up empties both folders, so a failure to tidy must not hide how the export went.
  const tidy = (left: string) => files.remove(left).catch(() => undefined);
  const breathe = breathing(request.signal);
  let shown = { fraction: 0, at: Date.now() };
  const show = (fraction: number) => {
    if (fraction > shown.fraction && Date.now() > shown.at + MS_BETWEEN_MOVES) {
      shown = { fraction, at: Date.now() };
      onProgress(Math.min(fraction, 0.99));
    }
  };
  try {
    if (kind.format === 'pdf') {
      services.get(PRINTER).warmUp?.();
    }
    await kind.write({
      ...request,
      estimate,
      services,
      path,
      scratch,
      show,
      reach(fraction) {
        show(fraction);
        return breathe();
      },
    });
    stopIfCancelled(request.signal);
    onProgress(1);
    await services.get(SHARER).share(path, MIME_TYPES[kind.format]);
  } catch (error) {
    await tidy(folder);
    throw error;
  } finally {
    await tidy(scratch);
  }
}
