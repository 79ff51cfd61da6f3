import { wordsIn } from '../support/exports';
import { squareJob } from '../support/builders';
import { savedWay } from '../support/planFiles';
import { projectFileOf } from '../support/projectFiles';
import {
  button,
  catchDownload,
  expect,
  isPhone,
  pickFiles,
  press,
  test,
} from './support';

test('a bid is taxed, and goes out in every form', async ({ page }) => {
  const type = async (name: string, text: string) => {
    const field = page.getByRole('textbox', { name, exact: true });
    await field.fill(text);
    await field.press('Enter');
  };
  const exported = async (entry: string) => {
    await press(button(page, 'Export'));
    return catchDownload(button(page, entry));
  };
  await page.goto('/');
  await pickFiles(button(page, 'Open project file'), {
    name: 'job.tallyrod',
    mimeType: 'application/zip',
    buffer: Buffer.from(
      await projectFileOf(
        squareJob({ name: 'Unit 3/4 #2' }),
        savedWay('plain.png'),
      ),
    ),
  });
  await press(page.getByRole('tab', { name: 'Bid' }));
  await expect(page.getByTestId('bid-total')).toHaveText('$63.53');
  await expect(page.getByTestId('sheet-tile')).toBeHidden();

  await press(button(page, 'Tax'));
  await press(page.getByRole('radio', { name: 'Selling price' }));
  await type('Tax rate', '20');
  await expect(page.getByTestId('bid-total')).toHaveText('$76.23');

  const report = await exported('Bid report PDF');
  expect(report.name).toBe('Unit 3 4 2 - bid report.pdf');
  expect((await wordsIn(report.bytes))[0]).toMatch(
    /Internal copy.*\$50\.00.*\$76\.23/,
  );
  const plan = await exported('Marked-up plan PDF');
  expect((await wordsIn(plan.bytes))[0]).toContain('25.00 SF');
  expect((await exported('Excel workbook')).name).toMatch(/\.xlsx$/);
  expect((await exported('Buy list spreadsheet')).bytes.toString()).toContain(
    'Flooring,25,SF',
  );
  expect((await exported('Project file')).name).toMatch(/\.tallyrod$/);

  await press(button(page, 'Export'));
  await press(button(page, 'Client proposal PDF'));
  await expect(page.getByText('Price before VAT')).toBeAttached();
  if (isPhone()) {
    await press(button(page, 'Wording'));
  }
  // Text still being typed goes into the file too.
  await page.getByRole('textbox', { name: 'Scope' }).fill('Lay a new floor.');
  const [words] = await wordsIn(
    (await catchDownload(button(page, 'Download'))).bytes,
  );
  expect(words).toMatch(/Lay a new floor\..*\$63\.52.*\$12\.71.*\$76\.23/);
  expect(words).not.toContain('$50.00');
});
