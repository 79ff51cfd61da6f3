import { chromium, type Page } from '@playwright/test';
import { setTimeout as after } from 'node:timers/promises';
import type { JobContents } from '../../../src/shared/domain/job/Job';
import { largeJob } from '../../support/largeJob';
import { seeded } from '../../support/seeded';
import { openBoard } from '../board';
import { button, expect, pickFiles, press, test } from '../support';
import {
  auditedJobs,
  fileOf,
  firstSheet,
  isFullLength,
  openJob,
} from './steps';

const EDITED = largeJob({ items: 1, shapes: 1 });
const RESTORED = largeJob({ shapes: 500 });
const THREE_PAGES = 'test/fixtures/saved-ways/three-mixed-pages.pdf';

function killIfAlive(id: number) {
  try {
    process.kill(id, 'SIGKILL');
  } catch (error) {
    expect(error).toMatchObject({ code: 'ESRCH' });
  }
}

async function launch(profile: string) {
  const context = await chromium.launchPersistentContext(profile);
  const [page] = context.pages();
  await page.goto('/');
  const devTools = await context.browser()!.newBrowserCDPSession();
  return {
    page,
    /** Ends all the browser's processes at once, and gives the moment. */
    async kill(): Promise<number> {
      const { processInfo } = await devTools.send('SystemInfo.getProcessInfo');
      const closed = context.waitForEvent('close');
      const moment = performance.now();
      processInfo.forEach(({ id }) => killIfAlive(id));
      await closed;
      return moment;
    },
  };
}

type Browser = Awaited<ReturnType<typeof launch>>;

const markersIn = ({ measurements }: JobContents) =>
  measurements.flatMap(each => (each.kind === 'count' ? each.points : []))
    .length;

/** Places markers, each a saved edit, until the browser dies. */
async function countUntilKilled(
  { page, kill }: Browser,
  address: string,
  placed: number,
  delay: number,
) {
  await page.goto(address);
  await press(firstSheet(page));
  const board = await openBoard(page, 50);
  await press(button(page, 'Count'));
  const tappedAt: number[] = [];
  let shownSaved = 0;
  const counting = async () => {
    for (let next = placed; ; next++) {
      await board.tap([3 + (next % 44), 3 + Math.floor(next / 44)]);
      tappedAt.push(performance.now());
      if (await showsSaved(page)) {
        shownSaved = tappedAt.length;
      }
    }
  };
  const [killedAt] = await Promise.all([
    after(delay).then(kill),
    counting().catch(() => undefined),
  ]);
  return { shownSaved, ages: tappedAt.map(moment => killedAt - moment) };
}

const showsSaved = (page: Page) =>
  page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    return /^Saved$/m.test(document.body.innerText);
  });

async function bringInUntilKilled(
  { page, kill }: Browser,
  isRestore: boolean,
  delay: number,
) {
  await (isRestore
    ? pickFiles(button(page, 'Open project file'), fileOf(RESTORED))
    : pickFiles(button(page, 'Import plan'), THREE_PAGES));
  await after(delay);
  await kill();
}

test(
  'a browser killed at any moment reopens with nothing lost or half done',
  { tag: '@desktop' },
  async () => {
    test.slow();
    const kills = isFullLength() ? 100 : 3;
    const chance = seeded(5805);
    const profile = test.info().outputPath('profile');
    let browser = await launch(profile);
    await expect(button(browser.page, 'Settings')).toBeVisible();
    const started = performance.now();
    await openJob(browser.page, EDITED);
    // Kills fall across the time that this machine takes to bring a file in.
    const span = performance.now() - started;
    await expect(browser.page).toHaveURL(/sheets/);
    const address = browser.page.url();
    await press(button(browser.page, 'Back'));

    const tally = { markers: 0, oldestLostMs: 0, projects: 0 };
    for (let round = 0; round < kills; round++) {
      const delay = chance.fraction() * span;
      const edits = await (round % 3 === 0
        ? countUntilKilled(browser, address, tally.markers, span / 2 + delay)
        : bringInUntilKilled(browser, round % 3 === 1, delay));

      browser = await launch(profile);
      const [edited, ...others] = await auditedJobs(browser.page);
      for (const { sheets, measurements } of others) {
        expect([
          [3, 0],
          [1, RESTORED.measurements.length],
        ]).toContainEqual([sheets.length, measurements.length]);
      }
      const kept = markersIn(edited) - tally.markers;
      expect(kept).toBeGreaterThanOrEqual(edits?.shownSaved ?? 0);
      expect(others.length).toBeGreaterThanOrEqual(tally.projects);
      tally.markers += kept;
      tally.projects = others.length;
      tally.oldestLostMs = Math.max(tally.oldestLostMs, edits?.ages[kept] ?? 0);
      if (isFullLength()) {
        console.log(
          `Kill ${round + 1}: ${tally.markers} edits kept, the oldest lost was ${Math.round(tally.oldestLostMs)} ms old; ${tally.projects} imports and restores whole, the rest absent.`,
        );
        expect(tally.oldestLostMs).toBeLessThan(100);
      }
    }
    await browser.kill();
  },
);
