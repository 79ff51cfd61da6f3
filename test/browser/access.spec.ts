import AxeBuilder from '@axe-core/playwright';
import type { Locator } from '@playwright/test';
import { button, expect, isPhone, test } from './support';
import { tour } from './tour';

const MOST_TABS = 30;

test('no screen or dialog has a serious fault of access', async ({ page }) => {
  test.slow();
  // Between them, the two layouts cover both palettes.
  await page.emulateMedia({ colorScheme: isPhone() ? 'dark' : 'light' });
  const faults: string[] = [];

  await tour(page, async stop => {
    // The app has no frames, so axe need not open a page to merge them.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    for (const { id, impact, nodes } of violations) {
      if (impact === 'serious' || impact === 'critical') {
        faults.push(`${stop}: ${id} at ${nodes[0].html}`);
      }
    }
  });

  expect(faults).toEqual([]);
});

test('a form and a menu work by keyboard alone @desktop', async ({ page }) => {
  const { keyboard } = page;
  const field = (name: string) =>
    page.getByRole('textbox', { name, exact: true });
  const tabTo = async (control: Locator) => {
    await expect(control).toBeVisible();
    const focused = control.and(page.locator(':focus'));
    for (let tabs = 0; tabs < MOST_TABS && !(await focused.count()); tabs++) {
      await keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
  };
  const strike = async (control: Locator, key = 'Enter') => {
    await tabTo(control);
    await keyboard.press(key);
  };

  await page.goto('/');
  await strike(button(page, 'New project'));
  await expect(field('Name')).toBeFocused();
  await keyboard.type('Porch');
  const metric = page.getByRole('radio', { name: 'Metric' });
  await strike(metric, 'Space');
  await expect(metric).toBeChecked();
  await strike(button(page, 'Create project'));

  await strike(page.getByRole('tab', { name: 'Takeoff' }));
  await strike(button(page, 'Takeoff menu'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Takeoff menu')).toBeFocused();

  await keyboard.press('Space');
  await strike(button(page.getByRole('dialog'), 'Unmeasured cost'));
  await expect(field('Name')).toBeFocused();
  await keyboard.type('Permit');
  await tabTo(field('Unit cost'));
  await keyboard.type('1000');
  await keyboard.press('Enter');
  await strike(page.getByRole('tab', { name: 'Bid' }));
  await expect(page.getByTestId('bid-total')).toHaveText('$1,270.50');
});
