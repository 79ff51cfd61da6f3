import { readFileSync } from 'node:fs';
import { largeJob } from '../support/largeJob';
import { savedWayPath } from '../support/planFiles';
import { contentsOf, projectFileOf } from '../support/projectFiles';
import {
  button,
  catchDownload,
  expect,
  pickFiles,
  press,
  test,
} from './support';
import {
  firstSheet,
  openJob,
  shown,
  tab,
  upload,
  warnsOnClosing,
} from './trials/steps';

test('a backup restores beside what is there, with the same total', async ({
  page,
}) => {
  const job = largeJob({ shapes: 50 });
  await page.goto('/');
  await openJob(page, job);
  await press(tab(page, 'Bid'));
  const total = await page.getByTestId('bid-total').innerText();
  await press(button(page, 'Back'));

  await press(button(page, 'Settings'));
  await expect(shown(page, /^Never$/)).toBeVisible();
  await expect(shown(page, /^[\d.]+ MB$/)).toBeVisible();
  const backup = await catchDownload(button(page, 'Back up everything'));
  expect(backup.name).toMatch(/^Tallyrod backup [\d-]{10}\.tallyrod$/);
  await expect(shown(page, /^Never$/)).toBeHidden();

  const waste = page.getByLabel('Default waste');
  await waste.fill('15');
  await waste.press('Enter');
  await pickFiles(button(page, 'Restore a backup'), backup.path);
  await press(button(page, "Use the backup's"));
  await expect(waste).toHaveValue('10');
  await expect(shown(page, 'Restored 1 project')).toBeVisible();
  await press(button(page, 'Back'));
  await expect(button(page, job.project.name)).toBeVisible();
  await press(button(page, `${job.project.name} (copy)`));
  await press(tab(page, 'Bid'));
  await expect(page.getByTestId('bid-total')).toHaveText(total);
});

test(
  'a locked plan from a project file asks for its password, and leaves without it',
  { tag: '@desktop' },
  async ({ page }) => {
    const plan = readFileSync(savedWayPath('needs-password.pdf'));
    await page.goto('/');
    await pickFiles(
      button(page, 'Open project file'),
      upload(projectFileOf(largeJob({ shapes: 5 }), plan)),
    );
    await press(firstSheet(page));
    await press(button(page, 'Enter password'));
    await page.getByLabel('Password', { exact: true }).fill('bidset');
    await press(button(page, 'Open'));
    await expect(shown(page, 'Your measurements are safe.')).toBeHidden();
    await press(button(page, 'Back'));
    await press(tab(page, 'Bid'));
    await press(button(page, 'Export'));
    const file = await catchDownload(button(page, 'Project file'));
    expect(JSON.stringify(contentsOf(file.bytes))).not.toContain('bidset');
  },
);

test(
  'a second tab waits, and starts when the first closes',
  { tag: '@desktop' },
  async ({ page, context }) => {
    const job = largeJob({ shapes: 1 });
    await page.goto('/');
    await openJob(page, job);
    const second = await context.newPage();
    await second.goto('/');
    await expect(shown(second, 'Tallyrod is open elsewhere')).toBeVisible();
    await page.close();
    await expect(button(second, job.project.name)).toBeVisible();
  },
);

test(
  'closing in mid-typing saves the text, and warns until it has',
  { tag: '@desktop' },
  async ({ page }) => {
    await page.goto('/');
    await press(button(page, 'Settings'));
    await page.getByLabel('Default waste').fill('17');
    expect(await warnsOnClosing(page)).toBe(true);
    await expect.poll(() => warnsOnClosing(page)).toBe(false);
    await page.reload();
    await expect(page.getByLabel('Default waste')).toHaveValue('17');
  },
);
