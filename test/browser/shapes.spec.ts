import { UNSCALED } from '../support/builders';
import { runningValue } from './board';
import { LIVING, openPlan } from './house';
import { button, expect, isPhone, press, test } from './support';

test('arcs, circles, cut-outs and copies add up, and the bid check sees an overlap', async ({
  page,
}) => {
  const board = await openPlan(page, {
    levels: 1,
    items: ['Underlay', 'Carpet'].map(name => ({
      name,
      tradeId: 'flooring',
      unitCost: 1,
    })),
  });
  const choose = async (...names: string[]) => {
    for (const name of names) {
      await press(button(page, name));
    }
  };
  await press(page.getByRole('switch', { name: 'Snap' }));

  await choose('Length');
  await board.tap([1300, 600]);
  await choose('Arc');
  await board.tap([1660, 240], [2020, 600]);
  await choose('Done');
  await expect(runningValue(page)).toHaveText('31.42 LF');
  await choose('Circle');
  await board.tap([1700, 1000], [1880, 1000]);
  await choose('Select');
  await expect(runningValue(page)).toHaveText('62.83 LF');

  await choose('Area', 'Rectangle');
  await board.tap([300, 300], [1020, 1020]);
  await expect(runningValue(page)).toHaveText('400.00 SF');
  await choose('Cut-out');
  await board.tap([400, 400], [580, 580]);
  await expect(runningValue(page)).toHaveText('375.00 SF');
  await board.tap([930, 400], [1110, 580]);
  await expect(runningValue(page)).toHaveText('362.50 SF');

  await choose('Select');
  await board.tap([660, 800]);
  await choose('Duplicate', 'Move to item');
  await press(
    page.getByRole('dialog').getByRole('radio', { name: 'Underlay' }),
  );
  await expect(page.getByRole('dialog')).toBeHidden();

  await test.step('a hidden item cannot be picked, and stays in the bid', async () => {
    if (isPhone()) {
      await press(button(page, /^Active item/));
    }
    await press(page.getByRole('switch', { name: 'Show Underlay' }));
    if (isPhone()) {
      await choose('Close');
      await expect(page.getByRole('dialog')).toBeHidden();
    }
    await choose('Area', 'Select', 'Select many');
    await board.drag([100, 100], [1280, 1300]);
    await expect(runningValue(page)).toHaveText('362.50 SF');
    // Chromium can take a tap just after a quick drag as stopping a fling, and send no click.
    await button(page, 'Back').click();
    await page.getByRole('tab', { name: 'Bid' }).click();
    await expect(
      page
        .getByTestId('bid-warning')
        .filter({ hasText: /overlaps .* by [\d.]+ SF/ }),
    ).toBeVisible();
  });
  await button(page, 'Dismiss').click();
  await expect(button(page, 'Restore 1 dismissed overlap')).toBeVisible();
});

test('a picked scale is unchecked until a dimension agrees, on every sheet that takes it', async ({
  page,
}) => {
  const board = await openPlan(page, { levels: 3, sheet: UNSCALED });
  const title = button(page, /^Switch sheet/);
  await press(button(page, 'Calibrate'));
  await press(button(page, 'Standard scale'));
  await press(button(page, `1/4" = 1'-0"`));
  await expect(title).toContainText('unchecked');
  await press(button(page, 'Apply to other sheets'));
  await press(
    page.getByRole('checkbox', { name: 'Every sheet with no scale' }),
  );
  await press(button(page, 'Apply to 2 sheets'));
  await expect(page.getByRole('dialog')).toBeHidden();

  await board.tap(LIVING[0], LIVING[1]);
  const field = page.getByLabel('Known distance');
  await field.fill('15.238 ft');
  await field.press('Enter');
  await expect(page.getByText(/which is 5(\.0)?% out/)).toBeVisible();
  await expect(button(page, 'Calibrate from this dimension')).toBeVisible();
  await field.fill('16 ft');
  await field.press('Enter');
  await expect(title).not.toContainText('unchecked');

  await press(title);
  await press(page.getByRole('dialog').getByText('Level 3'));
  await expect(title).toHaveText(/Level 3.*1\/4" = 1'-0" · unchecked/);
});
