import {
  test as base,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';
import { readFile } from 'node:fs/promises';

export { expect };

/** Playwright's own note, when a test runs without the offline cache. */
const BLOCKED_WORKER = 'Service Worker registration blocked by Playwright';

/** Fails a test on any console error or warning, uncaught error, or request to another host. */
export const test = base.extend<{
  expectedLogs: RegExp[];
  complaints: string[];
}>({
  /** A test that provokes a failure adds what a library will log about it. */
  expectedLogs: ({}, provide) => provide([]),
  complaints: [
    async ({ context, expectedLogs }, use) => {
      const complaints: string[] = [];
      context.on('console', message => {
        if (
          ['error', 'warning'].includes(message.type()) &&
          message.text() !== BLOCKED_WORKER
        ) {
          complaints.push(`console ${message.type()}: ${message.text()}`);
        }
      });
      context.on('weberror', error =>
        complaints.push(`uncaught: ${error.error().stack}`),
      );
      context.on('request', request => {
        if (!['', 'localhost'].includes(new URL(request.url()).hostname)) {
          complaints.push(`request to ${request.url()}`);
        }
      });
      await use(complaints);
      expect(
        complaints.filter(text => !expectedLogs.some(log => log.test(text))),
      ).toEqual([]);
    },
    { auto: true },
  ],
});

export const isPhone = (): boolean => test.info().project.use.hasTouch === true;

export const button = (
  within: Page | Locator,
  name: string | RegExp,
): Locator => within.getByRole('button', { name, exact: true });

/** A tap on the phone, a click on desktop. */
export const press = (control: Locator): Promise<void> =>
  isPhone() ? control.tap() : control.click();

/** The same, at a point of the window. */
export const pressAt = (page: Page, x: number, y: number): Promise<void> =>
  isPhone() ? page.touchscreen.tap(x, y) : page.mouse.click(x, y);

/** Presses a control that opens the file dialog, and chooses files by path or by contents. */
export async function pickFiles(
  control: Locator,
  files: Parameters<Locator['setInputFiles']>[0],
): Promise<void> {
  const [chooser] = await Promise.all([
    control.page().waitForEvent('filechooser'),
    press(control),
  ]);
  await chooser.setFiles(files);
}

/** Presses a control that ends in a download. */
export async function catchDownload(
  control: Locator,
): Promise<{ name: string; path: string; bytes: Buffer }> {
  const [download] = await Promise.all([
    control.page().waitForEvent('download', { timeout: 60_000 }),
    press(control),
  ]);
  const name = download.suggestedFilename();
  const path = test.info().outputPath(name);
  await download.saveAs(path);
  return { name, path, bytes: await readFile(path) };
}
