import type { Page } from '@playwright/test';
import { openBoard } from './board';
import { button, expect, press, test } from './support';

const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });
const tick = (page: Page, name: string) =>
  page.getByRole('checkbox', { name, exact: true });
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

async function openKit(page: Page, name: string) {
  await press(button(page, 'Add from cost kit').first());
  await field(page, 'Search kits').fill(name);
  await press(button(page, name));
}

test('a wall is measured once for two kits, which are then saved as one', async ({
  page,
}) => {
  await page.goto('/');
  await press(button(page, 'New project'));
  await field(page, 'Name').fill('Basement');
  await press(button(page, 'Create project'));
  await press(page.getByRole('tab', { name: 'Takeoff' }));

  await openKit(page, 'Board on existing framing');
  await field(page, 'Wall height').fill('108"');
  await press(tick(page, 'Joint tape'));
  await press(button(page, 'Add kit'));
  await press(button(page, 'Start measuring'));
  await field(page, 'Length').fill('120');
  await press(button(page, 'Add reading'));
  await press(button(page, 'Back'));
  await expect(shown(page, '38 sheets')).toBeVisible();

  await openKit(page, 'Prime and paint new walls');
  await press(button(page, /^Measurements for/));
  await press(button(page, 'Boarded wall · 120.00 LF'));
  await expect(field(page, 'Wall height')).toHaveValue('9');
  await press(button(page, 'Add kit'));
  // Board 1,311.00, compound 53.07, taping 1,069.20, primer 408.00 and paint 1,078.00, marked up.
  await expect(shown(page, '$4,979.43')).toBeVisible();

  await press(button(page, 'Takeoff menu'));
  await press(button(page, 'Save as a kit'));
  await field(page, 'Kit name').fill('Finished wall');
  await press(button(page, 'Save kit'));
  await openKit(page, 'Finished wall');
  await expect(tick(page, 'Drywall primer')).toBeChecked();

  await press(button(page, /^Measurements for/));
  await press(button(page, 'Boarded wall · 120.00 LF'));
  await expect(shown(page, /already priced for/)).toBeVisible();
  await expect(button(page, 'Add kit')).toBeDisabled();
});

test('the demo opens priced, and a kit is measured on its floor plan', async ({
  page,
}) => {
  await page.goto('/');
  await press(button(page, 'Open demo'));
  await expect(page.getByTestId('plan-page')).toBeVisible();
  await expect(shown(page, 'A-101 Floor Plan')).toBeVisible();
  await press(button(page, 'Back'));
  await expect(page.getByTestId('sheet-tile').locator('img')).toHaveCount(4);
  await press(page.getByRole('tab', { name: 'Bid' }));
  await expect(page.getByTestId('bid-total')).toHaveText(
    /^\$1\d\d,\d{3}\.\d\d$/,
  );
  await expect(shown(page, /water heater/)).toBeVisible();

  await press(page.getByRole('tab', { name: 'Takeoff' }));
  await openKit(page, 'Underground drain');
  await press(button(page, 'Add kit'));
  await press(button(page, 'Start measuring'));
  const board = await openBoard(page, 2448);
  // The width of the house, on clear paper below it.
  await board.tap([216, 1500], [1656, 1500]);
  await press(button(page, 'Done'));
  await press(button(page, 'Back'));
  await page.getByPlaceholder('Search name or notes').fill('PVC drain');
  await expect(shown(page, /\b5 sticks/)).toBeVisible();
});
