import { ARCHIVER } from '../../features/backup';
import { BACKGROUND_WORK } from '../../features/reading';
import { PRINTER } from '../../features/reports';
import { BUNDLED_ASSETS } from '../../shared/application/ports/BundledAssets';
import { DEVICE_REGION } from '../../shared/application/ports/DeviceRegion';
import { FILE_STORE } from '../../shared/application/ports/FileStore';
import { INCOMING_FILES } from '../../shared/application/ports/IncomingFiles';
import { KEYS_AND_WHEEL } from '../../shared/application/ports/KeysAndWheel';
import { PICKERS } from '../../shared/application/ports/Pickers';
import { PLAN_RENDERER } from '../../shared/application/ports/PlanRenderer';
import type { RecordStore } from '../../shared/application/ports/RecordStore';
import { SHARER } from '../../shared/application/ports/Sharer';
import { SMALL_VALUES } from '../../shared/application/ports/SmallValues';
import { WORKBOOKS } from '../../shared/application/ports/Workbooks';
import type { Token } from '../../shared/application/token';

export const PORT_TOKENS = {
  smallValues: SMALL_VALUES,
  files: FILE_STORE,
  assets: BUNDLED_ASSETS,
  renderer: PLAN_RENDERER,
  pickers: PICKERS,
  incomingFiles: INCOMING_FILES,
  printer: PRINTER,
  sharer: SHARER,
  archiver: ARCHIVER,
  workbooks: WORKBOOKS,
  keys: KEYS_AND_WHEEL,
  region: DEVICE_REGION,
  background: BACKGROUND_WORK,
};

/** All that an entry hands to the app. The database has no token: it is reached through the save queue. */
export type AppPorts = { readonly records: RecordStore } & {
  readonly [
    Name in keyof typeof PORT_TOKENS
  ]: (typeof PORT_TOKENS)[Name] extends Token<infer Port> ? Port : never;
};
