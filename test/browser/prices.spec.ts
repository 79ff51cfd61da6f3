import writeExcelFile from 'write-excel-file/universal-single-thread';
import {
  button,
  catchDownload,
  expect,
  pickFiles,
  press,
  test,
} from './support';

const LIST = [
  ['Harbour Supply, trade prices'],
  ['SKU', 'Description', 'UOM', 'Net price'],
  ['0071', 'Oak plank', 'CTN', 47],
  ['0072', '=Primer <b>', 'letre', 9.5],
  ['0073', 'Stair nosing', 'L F', 'Call for price'],
];

test("a supplier's workbook prices an item, and pasted cells reprice it", async ({
  page,
}) => {
  const tap = (name: string) => press(button(page, name));
  const fill = (name: string, text: string) =>
    page.getByRole('textbox', { name, exact: true }).fill(text);
  const summary = page.getByTestId('import-summary');

  await page.goto('/');
  await tap('New project');
  await fill('Name', 'Hall');
  await tap('Create project');
  await press(page.getByRole('tab', { name: 'Takeoff' }));
  await tap('New item');
  await press(page.getByRole('radio', { name: 'Area' }));
  await fill('Name', 'Floor');
  await page.keyboard.press('Enter');
  await tap('Back');
  await tap('Takeoff menu');
  await tap('Price book');

  await pickFiles(button(page, 'Import prices'), {
    name: 'harbour.xlsx',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(await writeExcelFile(LIST).toArrayBuffer()),
  });
  await expect(summary).toContainText('2 added, 0 changed, 1 skipped');
  await tap('Unknown units');
  await tap('Unit for “letre”: Keep the label');
  await tap('L');
  await tap('Import');
  await expect(button(page, '=Primer <b>')).toContainText('$9.50per L');

  await tap('Price book menu');
  const { path } = await catchDownload(button(page, 'Export prices'));
  await pickFiles(button(page, 'Import prices'), path);
  await expect(summary).toContainText('0 added, 0 changed, 0 skipped');
  await tap('Cancel');

  await tap('Back');
  await tap('Floor');
  await tap('Price book link');
  await tap('Link a price');
  await fill('Search prices', '0071');
  await tap('Oak plank');
  await fill('One carton covers', '23.5');
  await expect(page.getByTestId('linked-cost')).toContainText('$2.00 per SF');
  await tap('Apply');

  await tap('Back');
  await tap('Takeoff menu');
  await tap('Price book');
  await tap('Paste cells');
  await fill('Pasted cells', '0071\tOak plank\tctn\t$51.70');
  await tap('Preview');
  await expect(summary).toContainText('0 added, 1 changed');
  await tap('Import');
  await expect(button(page, 'Oak plank')).toContainText('$51.70');
  await tap('Back');
  await tap('Takeoff menu');
  await tap('Reprice from price book');
  await expect(page.getByText('$2.00 → $2.20 per SF')).toBeVisible();
});
