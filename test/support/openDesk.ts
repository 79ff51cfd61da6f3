import { Desk } from '../../src/shared/application/Desk';
import type { RecordStore } from '../../src/shared/application/ports/RecordStore';
import { SaveQueue } from '../../src/shared/application/SaveQueue';
import { TradeList } from '../../src/shared/application/TradeList';
import { everyRecord } from './everyRecord';

/** The app's saving, with no screens. Calling it again on the same records is a restart. */
export async function openDesk(records: RecordStore, projectId?: string) {
  const saves = new SaveQueue(records);
  const trades = new TradeList(saves);
  const desk = new Desk(saves, trades);
  await trades.load();
  if (projectId) {
    await desk.openProject(projectId);
  }
  /** A read waits for the writes before it. */
  const settled = async () => {
    await saves.list('settings');
  };
  return { saves, trades, desk, settled };
}

const COLLECTIONS = [...new Set(everyRecord().map(write => write.collection))];

export const allRecords = (records: RecordStore) =>
  Promise.all(
    COLLECTIONS.map(async collection => ({
      collection,
      all: await records.list(collection),
    })),
  );
