import { FILE_STORE } from '../../../shared/application/ports/FileStore';
import {
  WORKBOOKS,
  type TabToWrite,
} from '../../../shared/application/ports/Workbooks';
import { itemsTab } from '../domain/workbook/itemsTab';
import { measurementsTab } from '../domain/workbook/measurementsTab';
import { summaryTab } from '../domain/workbook/summaryTab';
import type { ExportOrder } from './ExportOrder';

export async function writeWorkbook({
  estimate,
  services,
  path,
  reach,
}: ExportOrder): Promise<void> {
  const sheets: TabToWrite[] = [];
  for (const tabOf of [summaryTab, itemsTab, measurementsTab]) {
    const { name, headings, frozenRows, rows } = tabOf(estimate);
    const data = [];
    for (const row of rows) {
      if (data.push(row) % 50 === 0) {
        await reach(0.2 * sheets.length);
      }
    }
    sheets.push({
      sheet: name,
      data,
      columns: headings.map(([, width]) => ({ width })),
      stickyRowsCount: frozenRows,
    });
  }
  await reach(0.6);
  const bytes = await services.get(WORKBOOKS).write(sheets);
  await services.get(FILE_STORE).write(path, bytes);
}
