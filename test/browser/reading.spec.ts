import { savedWayPath } from '../support/planFiles';
import { openBoard, runningValue } from './board';
import { button, expect, isPhone, pickFiles, press, test } from './support';

test('a half-size print gets its true scale, and one box counts its outlets', async ({
  page,
}) => {
  await page.goto('/');
  await pickFiles(
    button(page, 'Import plan'),
    savedWayPath('half-size-print.pdf'),
  );
  await press(page.getByTestId('sheet-tile').first());
  const board = await openBoard(page, 2448);
  const fitted = await board.box();

  const offer = page.getByTestId('scale-offer');
  await expect(offer).toContainText(`1/8" = 1'-0"`, { timeout: 30_000 });
  await expect(offer).toContainText(`Checked against 40'-0"`);
  await expect(offer).toContainText(`The note says 1/4" = 1'-0"`);
  expect((await offer.boundingBox())?.y).toBeGreaterThan(
    fitted.y + fitted.height,
  );
  expect(await board.box()).toEqual(fitted);

  await press(button(page, 'Use this scale'));
  await board.tap([300, 154], [1740, 154]);
  await expect(runningValue(page)).toHaveText(/^(39\.[6-9]|40\.[0-3])\d LF$/);
  await press(button(page, 'Cancel'));

  await press(button(page, 'Count'));
  await press(button(page, 'Find matches'));
  await (isPhone() ? board.tap : board.drag)([668, 258], [716, 306]);
  await expect(runningValue(page)).toHaveText('18 EA', { timeout: 30_000 });
  await press(button(page, 'Review all'));
  const match = page.getByRole('checkbox', { name: /^Match 1:/ });
  await expect(match.locator('canvas')).toBeAttached();
  await press(match);
  await press(button(page, 'Done'));
  await expect(page.getByText('Added 17 EA to Count 1')).toBeVisible();
});
