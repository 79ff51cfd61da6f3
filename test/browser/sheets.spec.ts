import type { Page } from '@playwright/test';
import truth from '../fixtures/saved-ways/truth.json';
import { pdfOf, savedWayPath, shiftedPlan } from '../support/planFiles';
import { openHouse } from './house';
import { button, expect, pickFiles, press, pressAt, test } from './support';

const asFile = (name: string, bytes: Uint8Array) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.from(bytes),
});

async function pressOnPlan(page: Page, [x, y]: number[]) {
  const box = (await page
    .getByTestId('plan-page')
    .filter({ visible: true })
    .boundingBox())!;
  await pressAt(page, box.x + x * box.width, box.y + y * box.height);
}

test('several files come in at once, with a password asked and a broken one named', async ({
  page,
}) => {
  await page.goto('/');
  await pickFiles(
    button(page, 'Import plan'),
    savedWayPath('broken-login-page.pdf'),
  );
  await expect(
    page.getByText("This file couldn't be opened", { exact: true }),
  ).toBeVisible();
  await expect(page.getByText('No projects yet')).toBeVisible();

  await pickFiles(
    button(page, 'Import plan'),
    ['needs-password.pdf', 'broken-empty.pdf', 'exif-turned.jpg'].map(
      savedWayPath,
    ),
  );
  await page.getByLabel('Password').fill('bidset');
  await press(button(page, 'Open'));
  const tiles = page.getByTestId('sheet-tile');
  await expect(tiles).toHaveText([
    /A-101 Floor Plan.*No scale/,
    /exif-turned.*No scale/,
  ]);
  await expect(
    page.getByText("broken-empty.pdf: This file couldn't be opened"),
  ).toBeVisible();
  await expect(tiles.locator('img')).toHaveCount(2);

  await page.reload();
  await page.getByLabel('Search sheets').fill('bedroom 2');
  await expect(tiles).toHaveText([/A-101 Floor Plan/]);
  await press(tiles);
  await expect(page.getByTestId('plan-page').locator('canvas')).toBeVisible();
});

test(
  'a long set shows its first sheets at once, and can be cancelled',
  { tag: '@desktop' },
  async ({ page }) => {
    await page.goto('/');
    await pickFiles(
      button(page, 'Import plan'),
      asFile('Tower.pdf', await (await pdfOf(1000)).save()),
    );
    const tiles = page.getByTestId('sheet-tile');
    await expect(tiles.first().locator('img')).toBeAttached();
    await expect(
      page.getByRole('progressbar', { name: /Preparing sheets: \d+ of 1000/ }),
    ).toBeVisible();
    expect(await tiles.count()).toBeLessThan(100);
    await press(button(page, 'Cancel'));
    await expect(page.getByText('No sheets yet')).toBeVisible();
  },
);

test('57 of 60 sheets go with one question, and come back with one Undo', async ({
  page,
}) => {
  await openHouse(page, { levels: 60 });
  const tiles = page.getByTestId('sheet-tile');
  const tick = (name: string) =>
    press(page.getByRole('checkbox', { name, exact: true }));
  await press(button(page, 'Select many'));
  await tick('Level 2');
  await press(button(page, 'Move earlier'));
  await press(button(page, 'Mark as reference'));
  await expect(tiles.first()).toHaveText(/Level 2.*Reference/);

  await press(button(page, 'Select many'));
  await press(button(page, 'Select all'));
  for (const level of [1, 2, 3]) {
    await tick(`Level ${level}`);
  }
  await press(button(page, 'Delete selected'));
  await expect(page.getByText('Delete 57 sheets?')).toBeVisible();
  await press(button(page, 'Delete'));
  await expect(tiles).toHaveCount(3);
  await press(button(page, 'Undo').first());
  await page.getByLabel('Search sheets').fill('Level 60');
  await expect(button(page, 'Level 60')).toBeVisible();
});

test('an addendum that moved is offered, lined up and put under the measurements', async ({
  page,
}) => {
  await page.goto('/');
  await pickFiles(button(page, 'Import plan'), savedWayPath('plain.pdf'));
  await press(button(page, 'A-101 Floor Plan'));
  await press(button(page, 'Count'));
  await pressOnPlan(page, truth.outlets[0]);
  await expect(page.getByTestId('running-value')).toContainText('1 EA');
  await press(button(page, 'Back'));

  await pickFiles(
    button(page, 'Import plan'),
    asFile('Addendum 1.pdf', await shiftedPlan(61.2, 39.6)),
  );
  await expect(
    page.getByText('A-101 Floor Plan is already in this project.'),
  ).toBeVisible();
  await press(button(page, 'Replace drawing'));
  await expect(page.getByText('The drawings line up.')).toBeVisible();

  await press(button(page, 'Line up'));
  const corners = [truth.rooms[0].polygon[0], truth.rooms[5].polygon[2]];
  for (const [i, point] of [
    ...corners,
    ...corners.map(([x, y]) => [x + 0.05, y + 0.05]),
  ].entries()) {
    await expect(page.getByText(`Point ${i + 1} of 4`)).toBeVisible();
    await pressOnPlan(page, point);
  }
  await expect(page.getByText('The drawings line up.')).toBeVisible();
  await press(button(page, 'Replace drawing'));
  await expect(page.getByTestId('sheet-tile')).toHaveText([
    /A-101 Floor Plan.*Measured/,
  ]);

  await press(button(page, 'Options for A-101 Floor Plan'));
  await pickFiles(
    button(page, 'Replace drawing'),
    asFile('Blank.pdf', await (await pdfOf(1)).save()),
  );
  await expect(page.getByText('The drawings do not line up.')).toBeVisible();
  await press(button(page, 'Replace drawing'));
  await expect(page.getByText('Replace without lining up?')).toBeVisible();
  await press(button(page, 'Cancel'));
  await press(button(page, 'Back'));
  await press(button(page, 'Options for A-101 Floor Plan'));
  await press(button(page, 'Show changes'));
  await expect(button(page, 'Compare with: plain.pdf')).toBeVisible();
  await expect(page.getByText('The drawings line up.')).toBeVisible();
});
