import type { AppPorts } from '../../src/app/bootstrap/AppPorts';

import type { ExportKind } from '../../src/features/reports/application/exportKinds';
import { makeExport } from '../../src/features/reports/application/makeExport';
import { PRINTER } from '../../src/features/reports/application/Printer';
import { DESK } from '../../src/shared/application/Desk';
import { DEVICE_REGION } from '../../src/shared/application/ports/DeviceRegion';
import { FILE_STORE } from '../../src/shared/application/ports/FileStore';
import {
  PLAN_RENDERER,
  type PlanDocument,
} from '../../src/shared/application/ports/PlanRenderer';
import { SHARER } from '../../src/shared/application/ports/Sharer';
import { WORKBOOKS } from '../../src/shared/application/ports/Workbooks';
import {
  SETTINGS_BOOK,
  SettingsBook,
} from '../../src/shared/application/SettingsBook';
import type { Services } from '../../src/shared/application/token';
import { TRADE_LIST } from '../../src/shared/application/TradeList';
import type { JobContents } from '../../src/shared/domain/job/Job';
import { MemoryFiles } from '../standins/MemoryFiles';
import { NodePlanRenderer } from '../standins/NodePlanRenderer';
import { seedJobs, SETTINGS } from './builders';
import { openDesk } from './openDesk';

/** Opens a job with no screens, and gives the way to export it. */
export async function exporterFor(ports: AppPorts, job: JobContents) {
  await seedJobs(ports.records, job);
  const { desk, trades, saves } = await openDesk(ports.records, job.project.id);
  const known = new Map<symbol, unknown>([
    [DESK, desk],
    [TRADE_LIST, trades],
    [SETTINGS_BOOK, new SettingsBook(saves, SETTINGS)],
    [DEVICE_REGION, ports.region],
    [FILE_STORE, ports.files],
    [PLAN_RENDERER, ports.renderer],
    [PRINTER, ports.printer],
    [SHARER, ports.sharer],
    [WORKBOOKS, ports.workbooks],
  ]);
  const services: Services = {
    get: wanted =>
      typeof wanted === 'symbol'
        ? (known.get(wanted) as never)
        : wanted.build(services),
  };
  return (
    kind: ExportKind,
    request: Partial<Parameters<typeof makeExport>[2]> = {},
  ) =>
    makeExport(kind, services, {
      signal: new AbortController().signal,
      listWarnings: async () => [],
      onProgress() {},
      ...request,
    });
}

/** As a viewer sees it: by PDFium, with no password. */
export async function openPdf(bytes: Uint8Array): Promise<PlanDocument> {
  const files = new MemoryFiles();
  await files.write('export.pdf', bytes);
  return new NodePlanRenderer(files).open('export.pdf');
}

/** The words of each page. */
export async function wordsIn(bytes: Uint8Array): Promise<string[]> {
  const pdf = await openPdf(bytes);
  const pages = [];
  for (let page = 0; page < pdf.pageCount; page++) {
    pages.push((await pdf.readText(page)).map(run => run.text).join(' '));
  }
  await pdf.close();
  return pages;
}
