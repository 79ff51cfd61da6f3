import { readFileSync } from 'node:fs';
import { BAD_FILES, mangledFile } from '../../support/badProjectFiles';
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
  PLAN,
  PLAN_WIDTH,
  shown,
  tab,
  upload,
} from './steps';

const JOB = largeJob({ shapes: 20 });

test.describe('damage', { tag: '@desktop' }, () => {
  test.beforeEach(({ page }) => page.goto('/'));

  test('a bad project file is refused, and nothing changes', async ({
    page,
  }) => {
    const { buffer: oneByteWrong } = fileOf(JOB);
    oneByteWrong[oneByteWrong.indexOf('%PDF') + 100] ^= 1;
    const files: typeof BAD_FILES = [
      ['one wrong byte in a plan', oneByteWrong, /damaged/],
      ...BAD_FILES,
    ];
    for (const [fault, bytes, refusal] of files.slice(
      0,
      isFullLength() ? undefined : 7,
    )) {
      await pickFiles(button(page, 'Open project file'), upload(bytes));
      await expect(shown(page, refusal), fault).toBeVisible();
      await press(button(page, 'Dismiss'));
    }
    expect(await auditedJobs(page)).toEqual([]);
  });

  test('a mangled project file is refused, or opens with a real total', async ({
    page,
  }) => {
    const chance = seeded(7);
    const rounds = isFullLength() ? 200 : 4;
    let opened = 0;
    for (let round = 0; round < rounds; round++) {
      await pickFiles(
        button(page, 'Open project file'),
        upload(mangledFile(chance)),
      );
      const refusal = shown(page, /nothing was changed|newer version/);
      await expect(refusal.or(tab(page, 'Bid'))).toBeVisible();
      if (await refusal.isVisible()) {
        await press(button(page, 'Dismiss'));
      } else {
        opened++;
        await press(tab(page, 'Takeoff'));
        await press(tab(page, 'Bid'));
        await expect(page.getByTestId('bid-total')).toHaveText(
          /^\$[\d,]+\.\d\d$/,
        );
        await press(button(page, 'Back'));
      }
    }
    await page.reload();
    expect(await auditedJobs(page)).toHaveLength(opened);
  });

  test('the bid survives a missing plan, and Replace drawing brings it back', async ({
    page,
  }) => {
    await openJob(page, JOB);
    await expect(firstSheet(page).locator('img')).toBeAttached();
    await press(tab(page, 'Bid'));
    const total = await page.getByTestId('bid-total').innerText();
    await page.evaluate(async () =>
      (await navigator.storage.getDirectory()).removeEntry('projects', {
        recursive: true,
      }),
    );
    await page.reload();
    await expect(page.getByTestId('bid-total')).toHaveText(total);

    await press(tab(page, 'Sheets'));
    await press(firstSheet(page));
    await pickFiles(button(page, 'Replace drawing'), {
      ...upload(readFileSync(PLAN)),
      name: JOB.sheets[0].fileName,
    });
    await openBoard(page, PLAN_WIDTH);
    await expect(button(page, 'Replace drawing')).toBeHidden();
    await press(button(page, 'Back'));
    await press(tab(page, 'Bid'));
    await expect(page.getByTestId('bid-total')).toHaveText(total);
  });
});
