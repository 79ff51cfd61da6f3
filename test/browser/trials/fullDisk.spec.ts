import type { Page } from '@playwright/test';
import { largeJob } from '../../support/largeJob';
import {
  button,
  catchDownload,
  expect,
  pickFiles,
  press,
  test as base,
} from '../support';
import {
  auditedJobs,
  fileOf,
  openJob,
  PLAN,
  shown,
  storedPaths,
  tab,
  warnsOnClosing,
} from './steps';

// A private window keeps its files in memory, by other rules than a disk's.
const test = base.extend({
  async context({ playwright }, provide, { outputDir }) {
    const context = await playwright.chromium.launchPersistentContext(
      `${outputDir}/profile`,
    );
    await provide(context);
    await context.close();
  },
});

const FULL = 'Storage is full. Free some space';
const [JOB, OLD_JOB] = [
  largeJob({ items: 1, shapes: 1 }),
  // More than the database file has room for, or SQLite could reuse its log for ever.
  largeJob({ shapes: 500 }),
];

/** Sets the browser's own quota for the app. */
async function diskOf(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  return {
    async fill() {
      const { usage } = await devTools.send('Storage.getUsageAndQuota', {
        origin,
      });
      await devTools.send('Storage.overrideQuotaForOrigin', {
        origin,
        quotaSize: usage,
      });
    },
    free: () => devTools.send('Storage.overrideQuotaForOrigin', { origin }),
  };
}

const unitCost = (page: Page) =>
  page.getByLabel(`Unit cost for ${JOB.lineItems[0].name}`);

/** The browser grants an open file room ahead of need, so the first edits still fit. Gives the last price. */
async function priceUntilUnsaved(page: Page): Promise<number> {
  await press(tab(page, 'Takeoff'));
  let price = 1;
  do {
    await unitCost(page).fill(String(++price));
    await unitCost(page).press('Enter');
  } while (!(await shown(page, 'Not saved').isVisible()));
  return price;
}

async function expectRefusal(page: Page, attempt: () => Promise<void>) {
  const before = await storedPaths(page);
  await attempt();
  await expect(shown(page, FULL)).toBeVisible();
  await press(page.getByRole('button', { name: /^(Dismiss|Close)$/ }).last());
  expect(await storedPaths(page)).toEqual(before);
}

test.describe('on a really full disk', { tag: '@desktop' }, () => {
  test.beforeEach(async ({ page, expectedLogs }) => {
    expectedLogs.push(/QuotaExceededError|SQLITE_IOERR|opfs-sahpool/);
    await page.goto('/');
    await openJob(page, OLD_JOB);
    await expect(page.getByTestId('sheet-tile').locator('img')).toBeAttached();
    await press(button(page, 'Back'));
    await openJob(page, JOB);
    await expect(page.getByTestId('sheet-tile').locator('img')).toBeAttached();
  });

  test('an edit waits for room; an import, export and restore are refused', async ({
    page,
  }) => {
    const disk = await diskOf(page);
    await disk.fill();
    const price = await priceUntilUnsaved(page);
    expect(await warnsOnClosing(page)).toBe(true);

    await press(tab(page, 'Bid'));
    for (const kind of ['CSV', 'Bid report PDF', 'Project file']) {
      await press(button(page, 'Export'));
      await expectRefusal(page, () => press(button(page, kind)));
    }
    await press(button(page, 'Back'));
    await expectRefusal(page, () =>
      pickFiles(button(page, 'Import plan'), PLAN),
    );
    await expectRefusal(page, () =>
      pickFiles(button(page, 'Open project file'), fileOf(JOB)),
    );

    await press(button(page, JOB.project.name));
    await press(tab(page, 'Takeoff'));
    await expect(unitCost(page)).toHaveValue(new RegExp(`^\\$?${price}\\b`));
    await disk.free();
    await expect(shown(page, 'Not saved')).toBeHidden();
    expect(await warnsOnClosing(page)).toBe(false);
    await press(tab(page, 'Bid'));
    await press(button(page, 'Export'));
    expect(String((await catchDownload(button(page, 'CSV'))).bytes)).toContain(
      `,${price}.00,`,
    );

    await page.goto('/');
    expect(await auditedJobs(page)).toMatchObject([
      {},
      { lineItems: [{ unitCost: price }] },
    ]);
  });

  test('deleting a project makes room for the waiting edit, and the app still starts', async ({
    page,
  }) => {
    const disk = await diskOf(page);
    await disk.fill();
    const price = await priceUntilUnsaved(page);
    await press(button(page, 'Back'));
    await press(button(page, `Options for ${OLD_JOB.project.name}`));
    await press(button(page, 'Delete'));
    await expect(shown(page, 'This cannot be undone')).toBeVisible();
    await press(button(page, 'Delete'));
    await expect(shown(page, 'Not saved')).toBeHidden();

    await disk.free();
    await page.goto('/');
    expect(await auditedJobs(page)).toMatchObject([
      { lineItems: [{ unitCost: price }] },
    ]);
    await page.goto('/');
    await expect(button(page, JOB.project.name)).toBeVisible();
    await disk.fill();
    await page.reload();
    await expect(button(page, JOB.project.name)).toBeVisible();
  });
});
