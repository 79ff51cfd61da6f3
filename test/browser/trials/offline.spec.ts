import type { Page } from '@playwright/test';
import { appendFile, cp } from 'node:fs/promises';
import { openBoard, runningValue } from '../board';
import {
  button,
  catchDownload,
  expect,
  pickFiles,
  press,
  test,
} from '../support';
import { firstSheet, PLAN, PLAN_WIDTH, tab } from './steps';

test.use({ serviceWorkers: 'allow' });

/** Serves a copy of dist/ from a subfolder, and visits it until the browser has stored it. */
async function visitOnce(page: Page) {
  const { preview } = await import('vite');
  const outDir = test.info().outputPath('dist');
  await cp('dist', outDir, { recursive: true });
  const server = await preview({
    configFile: false,
    base: '/tools/tallyrod/',
    build: { outDir },
    preview: { port: 0 },
  });
  const [address] = server.resolvedUrls!.local;
  await page.goto(address);
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, {
    timeout: 60_000,
  });
  return { server, address, outDir };
}

test(
  'after one visit, the whole job works with no server and no network',
  { tag: '@desktop' },
  async ({ page, context }) => {
    test.slow();
    const { server, address } = await visitOnce(page);
    await server.close();
    await context.setOffline(true);
    await page.reload();

    await pickFiles(button(page, 'Import plan'), PLAN);
    await press(firstSheet(page));
    const board = await openBoard(page, PLAN_WIDTH);
    await board.calibrate([400, 200], [1400, 200], '50 ft');
    await board.tap([400, 100], [800, 100]);
    await expect(runningValue(page)).toContainText(/(19\.9|20\.0)\d LF/);
    await press(button(page, 'Done'));
    await press(button(page, 'Back'));
    await expect(firstSheet(page)).toBeVisible();
    await press(button(page, 'Back'));

    await press(button(page, 'Open demo'));
    await openBoard(page, PLAN_WIDTH);
    await page.reload();
    await press(button(page, 'Back'));
    await press(tab(page, 'Bid'));
    const total = await page.getByTestId('bid-total').innerText();
    const exported = async (kind: string) => {
      await press(button(page, 'Export'));
      return catchDownload(button(page, kind));
    };
    for (const [kind, start] of [
      ['CSV', 'trade,name'],
      ['Bid report PDF', '%PDF'],
      ['Marked-up plan PDF', '%PDF'],
      ['Buy list PDF', '%PDF'],
      ['Excel workbook', 'PK'],
    ]) {
      expect(
        String((await exported(kind)).bytes.subarray(0, 16)),
        kind,
      ).toContain(start);
    }
    const projectFile = await exported('Project file');
    await press(button(page, 'Export'));
    await press(button(page, 'Client proposal PDF'));
    expect((await catchDownload(button(page, 'Download'))).name).toMatch(
      /\.pdf$/,
    );

    await page.goto(address);
    await pickFiles(button(page, 'Open project file'), projectFile.path);
    await press(tab(page, 'Bid'));
    await expect(page.getByTestId('bid-total')).toHaveText(total);
  },
);

test(
  'an update waits behind the running app',
  { tag: '@desktop' },
  async ({ page }) => {
    const { server, outDir } = await visitOnce(page);
    await press(button(page, 'New project'));
    const name = page.getByLabel('Name', { exact: true });
    await name.fill('Half typed');

    await appendFile(`${outDir}/sw.js`, '\n// A later build.');
    await page.evaluate(async () => {
      await (await navigator.serviceWorker.ready).update();
    });
    await expect
      .poll(() =>
        page.evaluate(
          async () => (await navigator.serviceWorker.ready).waiting?.state,
        ),
      )
      .toBe('installed');
    await expect(name).toHaveValue('Half typed');
    await server.close();
  },
);
