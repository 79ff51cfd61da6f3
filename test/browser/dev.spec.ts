import { readdirSync, readFileSync } from 'node:fs';
import { test } from './adapters';
import { openBoard } from './board';
import { button, catchDownload, expect, press } from './support';
import { PLAN_WIDTH, shown, tab } from './trials/steps';

test(
  'the dev entry works first time with no reload, and hands in its stand-ins',
  { tag: '@desktop' },
  async ({ page, devServer }) => {
    test.slow();
    let loads = 0;
    page.on('domcontentloaded', () => loads++);
    const flip = async (name: string) => {
      await press(button(page, 'Dev tools'));
      await press(page.getByRole('switch', { name }));
      await press(button(page, 'Close'));
    };
    await page.goto(`${devServer}dev/`);
    await press(button(page, 'Open demo'));
    const board = await openBoard(page, PLAN_WIDTH);

    await flip('Disk is full');
    await press(button(page, 'Count'));
    await board.tap([1200, 800]);
    await expect(shown(page, 'Not saved')).toBeVisible();
    await flip('Disk is full');
    await expect(shown(page, 'Not saved')).toBeHidden();

    await press(button(page, 'Back'));
    await press(tab(page, 'Bid'));
    for (const kind of [
      'Marked-up plan PDF',
      'Excel workbook',
      'Project file',
    ]) {
      await press(button(page, 'Export'));
      await catchDownload(button(page, kind));
    }
    await press(button(page, 'Back'));
    await press(button(page, 'Dev tools'));
    await press(button(page, '5,000 shapes'));
    await expect(button(page, '20 items, 5000 shapes')).toBeVisible();
    expect(loads).toBe(1);
  },
);

test(
  'the production build holds nothing from dev/ or test/',
  { tag: '@desktop' },
  () => {
    const scripts = readdirSync('dist/assets').filter(name =>
      name.endsWith('.js'),
    );
    const holding = (text: RegExp) =>
      scripts.filter(name =>
        text.test(readFileSync(`dist/assets/${name}`, 'utf8')),
      );
    expect(holding(/Open demo/)).not.toEqual([]);
    expect(
      holding(/Dev tools|isDiskFull|failNextWrite|willPick|Sheet S\b/),
    ).toEqual([]);
  },
);
