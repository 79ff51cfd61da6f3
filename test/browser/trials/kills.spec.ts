import { chromium, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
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

const EDITED = largeJob({ items: 1, shapes: 0 });
const RESTORED = largeJob({ shapes: 500 });
const THREE_PAGES = 'test/fixtures/saved-ways/three-mixed-pages.pdf';

/** Each marker has a square of its own on a grid this wide, which tells afterwards which were kept. */
const GRID = 50;
const squareOf = (marker: number) =>
  [3 + (marker % 44), 3 + Math.floor(marker / 44)] as const;

const squaresIn = ({ sheets: [{ widthPx }], measurements }: JobContents) =>
  measurements
    .flatMap(({ points }) => points)
    .map(point => point.map(px => Math.round((px * GRID) / widthPx)).join());

const restore = (page: Page, name: string) =>
  pickFiles(
    button(page, 'Open project file'),
    fileOf({ ...RESTORED, project: { ...RESTORED.project, name } }),
  );

const importPlan = (page: Page, name: string) =>
  pickFiles(button(page, 'Import plan'), {
    name: `${name}.pdf`,
    mimeType: 'application/pdf',
    buffer: readFileSync(THREE_PAGES),
  });

function killIfAlive(id: number) {
  try {
    process.kill(id, 'SIGKILL');
  } catch (error) {
    expect(error).toMatchObject({ code: 'ESRCH' });
  }
}

async function launch(address: string) {
  const context = await chromium.launchPersistentContext(
    test.info().outputPath('profile'),
  );
  const [page] = context.pages();
  await page.goto(address);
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

const showsSaved = (page: Page) =>
  page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    return /^Saved$/m.test(document.body.innerText);
  });

/** Places markers, each a saved edit, until the browser dies. */
async function countUntilKilled(address: string, first: number, delay: number) {
  const { page, kill } = await launch(address);
  const board = await openBoard(page, GRID);
  await press(button(page, 'Count'));
  const taps: { square: string; at: number; wasShownSaved: boolean }[] = [];
  const counting = async () => {
    for (;;) {
      const square = squareOf(first + taps.length);
      await board.tap(square);
      const at = performance.now();
      const tap = { square: square.join(), at, wasShownSaved: false };
      taps.push(tap);
      tap.wasShownSaved = await showsSaved(page);
    }
  };
  const [killedAt] = await Promise.all([
    expect
      .poll(() => taps.some(tap => tap.wasShownSaved), { intervals: [20] })
      .toBe(true)
      .then(() => after(delay))
      .then(kill),
    counting().catch(() => undefined),
  ]);
  return taps.map(tap => ({ ...tap, age: Math.round(killedAt - tap.at) }));
}

/** Makes the job to edit, and times each way of bringing a file in, so that the kills can fall across it. */
async function prepare() {
  const { page } = await launch('/');
  await openJob(page, EDITED);
  await press(firstSheet(page));
  await openBoard(page, GRID);
  const sheetAddress = page.url();
  const ways = [];
  for (const bringIn of [restore, importPlan]) {
    await page.goto('/');
    await bringIn(page, bringIn.name);
    const started = performance.now();
    await page.waitForURL(/sheets/);
    ways.push({ bringIn, span: 1.5 * (performance.now() - started) });
  }
  await page.context().close();
  return { sheetAddress, ways };
}

test(
  'a browser killed at any moment reopens with nothing lost or half done',
  { tag: '@desktop' },
  async () => {
    test.slow();
    const kills = isFullLength() ? 100 : 3;
    const chance = seeded(5805);
    const { sheetAddress, ways } = await prepare();

    const edits: Awaited<ReturnType<typeof countUntilKilled>> = [];
    const arrivals: { name: string; wasShown: boolean }[] = [];
    for (let round = 0; round < kills; round++) {
      await test.step(`Kill ${round + 1}`, async () => {
        const way = ways[round % 3];
        if (way) {
          const name = `Round ${round}`;
          const { page, kill } = await launch('/');
          await way.bringIn(page, name);
          await after(chance.fraction() * way.span);
          arrivals.push({ name, wasShown: /sheets/.test(page.url()) });
          await kill();
        } else {
          // The tap under way at a kill may have landed unrecorded, so its square is passed over.
          const first = edits.length + Math.floor(round / 3);
          const delay = chance.fraction() * 800;
          edits.push(...(await countUntilKilled(sheetAddress, first, delay)));
        }
      });
    }

    // Nothing brings back a lost edit or completes half an import, so one audit covers every kill.
    const { page } = await launch('/');
    const [edited, ...others] = await auditedJobs(page);
    await page.context().close();
    const kept = new Set(squaresIn(edited));
    const lost = edits.filter(({ square }) => !kept.has(square));
    const names = new Set(others.map(({ project }) => project.name));
    const absent = arrivals.filter(({ name }) => !names.has(name));
    if (isFullLength()) {
      console.log(
        `Of ${edits.length} edits, ${lost.length} were lost, aged [${lost.map(({ age }) => age)}] ms. Of ${arrivals.length} imports and restores, ${absent.length} are absent.`,
      );
      expect.soft(lost.filter(({ age }) => age >= 100)).toEqual([]);
    }
    expect.soft(lost.filter(edit => edit.wasShownSaved)).toEqual([]);
    expect.soft(absent.filter(arrival => arrival.wasShown)).toEqual([]);
    for (const { sheets, measurements } of others) {
      expect([
        [3, 0],
        [1, RESTORED.measurements.length],
      ]).toContainEqual([sheets.length, measurements.length]);
    }
  },
);
