import { expect, test } from '@playwright/test';
import assert from 'node:assert/strict';
import { estimateOf } from '../../../src/features/reports/domain/Estimate';
import { itemsCsv } from '../../../src/features/reports/domain/itemsCsv';
import type { JobView } from '../../../src/shared/domain/job/Job';
import { Notation } from '../../../src/shared/domain/numbers/Notation';
import { openRecords } from '../../../src/shared/infrastructure/records/SqlRecords';
import { nodeSqlite } from '../../standins/nodeSqlite';
import { aProject, seedJobs, SETTINGS } from '../../support/builders';
import { openDesk } from '../../support/openDesk';
import { seeded } from '../../support/seeded';
import { BUILT_IN_TRADES } from '../../../src/shared/domain/entities';
import { fromScratch, randomEdit } from './randomEdits';
import { isFullLength } from './steps';

function csvSubtotal(job: JobView): number {
  const office = {
    trades: BUILT_IN_TRADES,
    settings: SETTINGS,
    notation: new Notation('en-US'),
    today: new Date(),
  };
  const rows = itemsCsv(estimateOf(job, office)).split('\r\n').slice(1);
  return rows.reduce((sum, row) => sum + Number(row.split(',').at(-1)), 0);
}

test(
  'through random edits, undos, redos and reopenings, every total agrees with one worked from scratch',
  { tag: '@desktop' },
  async () => {
    const chance = seeded(5805);
    const records = await openRecords(nodeSqlite());
    const project = aProject();
    await seedJobs(records, { project });
    let app = await openDesk(records, project.id);

    for (let left = isFullLength() ? 10_000 : 1_000; left > 0; left--) {
      const { desk, saves, settled } = app;
      const roll = chance.below(100);
      if (roll < 2 || left === 1) {
        await settled();
        app = await openDesk(records, project.id);
        const { job } = app.desk;
        expect(saves.state).toBe('saved');
        expect(job.contents).toEqual(desk.job.contents);
        // Each row of the CSV is rounded to the cent.
        expect(
          Math.abs(csvSubtotal(job) - fromScratch(job.contents).subtotal),
        ).toBeLessThanOrEqual(0.005 * job.items.length);
      } else if (roll < 22) {
        desk.undo();
      } else if (roll < 34) {
        desk.redo();
      } else {
        desk.edit('Edit', randomEdit(desk.job, chance));
      }
      const { contents, bid } = app.desk.job;
      const { total } = fromScratch(contents);
      for (const shown of [bid.total, contents.project.total]) {
        assert(
          Math.abs(shown - total) < 0.005,
          `${shown} is not ${total}, with ${left} steps left`,
        );
      }
    }
    expect(app.desk.job.bid.total).toBeGreaterThan(0);
  },
);
