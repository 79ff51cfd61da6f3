import type { Page } from '@playwright/test';
import { button, expect, press, test } from './support';

const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });
const radio = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true });
const row = (page: Page, name: string) =>
  page.getByTestId('takeoff-row').filter({ hasText: new RegExp(`^${name}`) });

async function pressEach(page: Page, ...names: string[]) {
  for (const name of names) {
    await press(button(page, name));
  }
}

/** Types each text where the focus is, and then Enter. */
async function keyIn(page: Page, ...texts: string[]) {
  for (const text of texts) {
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }
}

async function openEmptyTakeoff(page: Page) {
  await page.goto('/');
  await pressEach(page, 'New project');
  await field(page, 'Name').fill('Maple Street');
  await pressEach(page, 'Create project');
  await press(page.getByRole('tab', { name: 'Takeoff' }));
}

test('rooms typed from a tape are followed, priced and offered as an alternate', async ({
  page,
}) => {
  await openEmptyTakeoff(page);
  await pressEach(
    page,
    'Field measurements',
    'Open sides and location',
    'No wall on length 1',
  );
  await press(field(page, 'Floor finish name'));
  await keyIn(page, 'Tile', 'Kitchen', '144"', '96"', '8');
  await expect(field(page, 'Room name')).toBeFocused();
  await pressEach(
    page,
    'Floor finish: Tile',
    'New item',
    'No wall on length 2',
  );
  await press(field(page, 'Floor finish name'));
  await keyIn(page, 'Oak', 'Dining', '12', '21', '');
  await pressEach(page, 'Edit reading Dining');
  await page
    .getByRole('dialog')
    .getByRole('textbox', { name: 'Width' })
    .fill('12');
  await pressEach(page, 'Save');
  await expect(button(page, 'Baseboard')).toContainText('64.00 LF');
  await expect(button(page, 'Walls')).toContainText('512.00 SF');

  await pressEach(page, 'Back', 'New item');
  await keyIn(page, 'Crown trim');
  await pressEach(page, 'Follows', 'Follow an item', 'Oak', 'Its perimeter');
  await field(page, 'Unit cost').fill('$5');
  await pressEach(page, 'Alternate', 'Part of: Base bid only', 'New alternate');
  await keyIn(page, 'Mouldings');
  await press(radio(page, 'Deducts this item'));
  await pressEach(page, 'Back');
  await field(page, 'Search name or notes').fill('TRIM');
  await expect(page.getByTestId('takeoff-row')).toHaveCount(1);
  for (const text of [
    '39.60 LF',
    '$198.00',
    'from Oak perimeter',
    'Deduct alternate: Mouldings',
  ]) {
    await expect(row(page, 'Crown trim')).toContainText(text);
  }

  await field(page, 'Search name or notes').fill('');
  await pressEach(page, 'Oak', 'Delete item');
  await expect(page.getByRole('dialog')).toContainText(
    'its 1 measurement. 1 item that follows it goes too: “Crown trim”.',
  );
  await pressEach(page, 'Delete');
  await expect(row(page, 'Baseboard')).toContainText('28.00 LF');
  await pressEach(page, 'Undo', 'Back', 'Continue');
  await expect(page.getByTestId('reading')).toHaveCount(2);
});

test('a bathroom from a tape is priced from kits, and a half-typed reading is not lost', async ({
  page,
}) => {
  await openEmptyTakeoff(page);
  await pressEach(page, 'Field measurements');
  await press(field(page, 'Length'));
  await keyIn(page, '8', '5');
  await pressEach(page, 'Back', 'Cancel');
  await field(page, 'Height').fill('9');
  await pressEach(page, 'Add reading', 'Price from a cost kit');
  await field(page, 'Search kits').fill('bathroom');
  await pressEach(page, 'Bathroom remodel');
  await expect(field(page, 'Wall height')).toHaveValue('9');
  await pressEach(page, 'Add kit');
  await expect(button(page, 'Bathroom walls')).toContainText(
    '26.00 LF → 234.00 SF',
  );
  await expect(button(page, 'Walls')).toHaveCount(0);

  await field(page, 'Length').fill('3');
  await pressEach(page, 'Back', 'Discard');
  await expect(row(page, 'Tile base')).toContainText('26.00 LF');
});

test('a quick budget totals as it is typed, and reopens on the same items', async ({
  page,
}) => {
  await openEmptyTakeoff(page);
  await pressEach(page, 'Quick budget');
  await field(page, 'Floor area').fill('1,000');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Drywall rate')).toHaveValue('9.00');
  await pressEach(page, 'Untick all');
  await field(page, 'Framing rate').fill('5');
  await expect(page.getByTestId('budget-total')).toHaveText('$6,352.50');
  await pressEach(page, 'Back', 'Takeoff menu', 'Unmeasured cost');
  await field(page, 'Name').fill('Permit');
  await field(page, 'Unit cost').fill('1000');
  await pressEach(page, 'Add cost');
  await expect(page.getByTestId('takeoff-row')).toHaveCount(2);

  await pressEach(page, 'Framing budget', 'Open quick budget');
  await press(radio(page, 'Lump sum').first());
  await expect(field(page, 'Framing lump sum')).toHaveValue('5000.00');
  await pressEach(page, 'See the bid');
  await expect(page.getByTestId('bid-total')).toHaveText('$7,623.00');
});

test(
  'the table edits waste and cost in place, by keyboard',
  { tag: '@desktop' },
  async ({ page }) => {
    await openEmptyTakeoff(page);
    await pressEach(page, 'Field measurements');
    await press(field(page, 'Length'));
    await keyIn(page, '10', '10', '8');
    await pressEach(page, 'Back');
    await press(field(page, 'Waste for Floor'));
    await page.keyboard.type('150');
    await page.keyboard.press('Tab');
    await keyIn(page, '2');
    await expect(row(page, 'Floor')).toContainText(
      /Enter 0 to 100.*110.00 SF.*\$220.00/,
    );
    await press(field(page, 'Waste for Floor'));
    await keyIn(page, '0');
    await expect(row(page, 'Floor')).toContainText('$200.00');
    await field(page, 'Unit cost for Floor').fill('');
    await page.keyboard.press('Enter');
    await expect(row(page, 'Floor')).toContainText('Unpriced');
  },
);

test(
  "a follower's measurement opens its sheet, centred on it",
  { tag: '@desktop' },
  async ({ page }) => {
    await page.goto('/');
    await pressEach(page, 'Open demo');
    await expect(page.getByTestId('plan-page')).toBeVisible();
    await pressEach(page, 'Back');
    await press(page.getByRole('tab', { name: 'Takeoff' }));
    await press(page.getByRole('button', { name: /studs/ }).first());
    await press(page.getByRole('button', { name: /^Edit / }).first());
    await field(page, 'Measurement name').fill('North wall');
    await pressEach(page, 'Save', 'North wall');
    await expect(page.getByTestId('plan-page')).toBeVisible();
    await expect(
      page
        .locator('svg')
        .getByText(/^North wall · /)
        .first(),
    ).toBeInViewport();
    await pressEach(page, 'Back');
    await expect(page.getByTestId('working')).toBeVisible();
  },
);
