import type { Page } from '@playwright/test';
import { savedWayPath } from '../support/planFiles';
import { button, expect, isPhone, pickFiles, press } from './support';

/** Opens every screen and the main dialogs on the demo, and calls `look` at each. */
export async function tour(page: Page, look: (stop: string) => Promise<void>) {
  const tap = async (...names: (string | RegExp)[]) => {
    for (const name of names) {
      await press(button(page, name).last());
    }
  };
  const tab = (name: string) => press(page.getByRole('tab', { name }));
  const stop = async (name: string, words: string | RegExp = name) => {
    await expect(
      page.getByText(words).filter({ visible: true }).first(),
    ).toBeVisible();
    await look(name);
  };
  const dialog = async (name: string, ...way: (string | RegExp)[]) => {
    await tap(...(way.length > 0 ? way : [name]));
    await expect(button(page, 'Close')).toBeVisible();
    await look(name);
    await tap('Close');
  };

  await page.goto('/');
  await stop('Empty Start', 'No projects yet');
  await dialog('New project');

  await tap('Open demo');
  await expect(page.getByTestId('plan-page')).toBeVisible();
  await tap('Area');
  await stop('Viewer', 'Rectangle');
  if (isPhone()) {
    await dialog('Item picker', /^Active item/);
  } else {
    await dialog('Keyboard shortcuts');
  }
  await dialog('Standard scale', 'Calibrate', 'Standard scale');
  await tap('Back');

  await expect(page.getByTestId('sheet-tile').locator('img')).toHaveCount(4);
  await look('Sheets');
  await dialog('Sheet options', 'Options for A-101 Floor Plan');
  await tap('Options for A-101 Floor Plan');
  await pickFiles(button(page, 'Replace drawing'), savedWayPath('plain.pdf'));
  await stop('Revision', 'The drawings do not line up.');
  await tap('Back', 'Project details');
  await stop('Project details', 'Units and currency');
  await tap('Back');

  await tab('Takeoff');
  await stop('Takeoff', 'Concrete');
  await dialog('New item');
  await page.getByPlaceholder('Search name or notes').fill('vinyl plank');
  await tap('Luxury vinyl plank', 'Price book link', 'Alternate');
  await stop('Line item', 'Part of');
  await dialog('Unit cost calculator');
  await dialog('Measurement details', /^Edit Kitchen/);
  await tap('Back', 'Add from cost kit');
  await stop('Cost kits');
  await page.getByRole('textbox', { name: 'Search kits' }).fill('Vinyl plank');
  await tap('Vinyl plank floor');
  await stop('Cost kit', 'One carton covers');
  if (isPhone()) {
    await tap('Close');
  }
  await tap('Back', 'Takeoff menu', 'Field measurements');
  await stop('Field measurements', 'Add reading');
  await tap('Back', 'Takeoff menu', 'Quick budget');
  await stop('Quick budget', 'See the bid');
  await tap('Back');

  await tab('Bid');
  await stop('Bid', 'Subtotal');
  await tap('Alternates', 'Tax', 'Labour rates', 'Cost breakdown');
  await stop('Bid, unfolded', 'All markups');
  await dialog('Export');
  await tap('Export', 'Client proposal PDF');
  await stop('Client proposal', 'Wording');
  await tap('Back', 'Back');
  await stop('Start', 'Recent projects');

  await tap('Settings');
  await stop('Settings', 'Defaults');
  await dialog('Add trade');
  await tap('Company details');
  await stop('Company details', 'Letterhead');
  await tap('Back', 'About');
  await stop('About', /Version/);
  await tap('Back', 'Price book', 'Paste cells');
  await page
    .getByRole('textbox', { name: 'Pasted cells' })
    .fill('Name\tUnit\tPrice\nOak plank\tSF\t4.70\nStair nosing\tLF\tCall');
  await tap('Preview');
  await stop('Price import', /1 added/);
  await tap('Import');
  await expect(button(page, 'Add price')).toBeVisible();
  await look('Price book');
  await dialog('Oak plank');
}
