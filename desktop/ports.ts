import type { AppPorts } from '../src/app/bootstrap/AppPorts';
import { workerArchiver } from '../src/features/backup/infrastructure/archives/browser/workerArchiver';
import { WorkerPool } from '../src/features/reading/infrastructure/background/browser/WorkerPool';
import { WorkerPrinter } from '../src/features/reports/infrastructure/printing/browser/WorkerPrinter';
import { browserAssets } from '../src/shared/infrastructure/assets/browser/browserAssets';
import { BrowserFiles } from '../src/shared/infrastructure/files/browser/BrowserFiles';
import { droppedFiles } from '../src/shared/infrastructure/incoming/browser/droppedFiles';
import { WindowKeysAndWheel } from '../src/shared/infrastructure/keys/browser/WindowKeysAndWheel';
import { browserPickers } from '../src/shared/infrastructure/pickers/browser/browserPickers';
import { WorkerPlanRenderer } from '../src/shared/infrastructure/plans/browser/WorkerPlanRenderer';
import { deviceRegion } from '../src/shared/infrastructure/region/deviceRegion';
import { downloads } from '../src/shared/infrastructure/sharing/browser/downloads';
import { storedValues } from '../src/shared/infrastructure/values/storedValues';
import { workerWorkbooks } from '../src/shared/infrastructure/workbooks/browser/workerWorkbooks';
import { openDatabase } from './database';

const files = new BrowserFiles();
const incomingFiles = droppedFiles();

export async function openBrowserPorts(): Promise<AppPorts> {
  return {
    records: await openDatabase(),
    smallValues: storedValues(),
    files,
    assets: browserAssets,
    renderer: new WorkerPlanRenderer(files),
    pickers: browserPickers,
    incomingFiles,
    printer: new WorkerPrinter(files, browserAssets),
    sharer: downloads,
    archiver: workerArchiver,
    region: deviceRegion(),
    workbooks: workerWorkbooks,
    keys: new WindowKeysAndWheel(),
    background: new WorkerPool(),
  };
}
