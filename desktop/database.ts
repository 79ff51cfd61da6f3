import type { RecordStore } from '../src/shared/application/ports/RecordStore';
import { openBrowserRecords } from '../src/shared/infrastructure/records/browser/browserRecords';
import { holdLock } from '../src/shared/infrastructure/workers/browser/holdLock';

let turn: Promise<void> | undefined;
let opening: Promise<RecordStore> | undefined;

/** Resolves once no other tab or window has the app open. */
export const awaitTurn = (): Promise<void> => (turn ??= holdLock('window'));

/** Opens it once, and again only after a failure. */
export function openDatabase(): Promise<RecordStore> {
  opening ??= awaitTurn().then(() => openBrowserRecords('database'));
  opening.catch(() => (opening = undefined));
  return opening;
}
