import type { AppPorts } from '../src/app/bootstrap/AppPorts';
import { nativeArchiver } from '../src/features/backup/infrastructure/archives/phone/nativeArchiver';
import { slicedWork } from '../src/features/reading/infrastructure/background/phone/slicedWork';
import { WebViewPrinter } from '../src/features/reports/infrastructure/printing/phone/WebViewPrinter';
import { phoneAssets } from '../src/shared/infrastructure/assets/phone/phoneAssets';
import { makeAppFolder } from '../src/shared/infrastructure/files/phone/appFolder';
import { PhoneFiles } from '../src/shared/infrastructure/files/phone/PhoneFiles';
import { openedFiles } from '../src/shared/infrastructure/incoming/phone/openedFiles';
import { touchOnly } from '../src/shared/infrastructure/keys/phone/touchOnly';
import { phonePickers } from '../src/shared/infrastructure/pickers/phone/phonePickers';
import { NativePlanRenderer } from '../src/shared/infrastructure/plans/phone/NativePlanRenderer';
import { openOpSqlite } from '../src/shared/infrastructure/records/phone/opSqliteDriver';
import { openRecords } from '../src/shared/infrastructure/records/SqlRecords';
import { deviceRegion } from '../src/shared/infrastructure/region/deviceRegion';
import { shareSheet } from '../src/shared/infrastructure/sharing/phone/shareSheet';
import { storedValues } from '../src/shared/infrastructure/values/storedValues';
import { sameThreadWorkbooks } from '../src/shared/infrastructure/workbooks/phone/sameThreadWorkbooks';

/** `closing` fires when the app's screens are taken down, which on Android can be long before its process ends. */
export async function openPhonePorts(closing: AbortSignal): Promise<AppPorts> {
  await makeAppFolder();
  const files = new PhoneFiles();
  return {
    records: await openRecords(await openOpSqlite()),
    smallValues: storedValues(),
    files,
    assets: phoneAssets,
    renderer: new NativePlanRenderer(files),
    pickers: phonePickers,
    incomingFiles: openedFiles(files, closing),
    printer: new WebViewPrinter(files),
    sharer: shareSheet(files),
    archiver: nativeArchiver(files),
    region: deviceRegion(),
    workbooks: sameThreadWorkbooks,
    keys: touchOnly,
    background: slicedWork,
  };
}
