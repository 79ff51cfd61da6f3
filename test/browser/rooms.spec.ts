import type { Locator } from '@playwright/test';
import { backgroundWorkContract } from '../contracts/backgroundWork';
import truth from '../fixtures/saved-ways/truth.json';
import { savedWayPath } from '../support/planFiles';
import { testInBrowser } from './adapters';
import { openBoard, runningValue } from './board';
import {
  button,
  catchDownload,
  expect,
  isPhone,
  pickFiles,
  press,
  test,
} from './support';

const PATIENTLY = { timeout: 30_000 };
const ADD_KIT = [
  'Takeoff',
  'Add from cost kit',
  'Room walls and ceiling',
  'Add kit',
];

testInBrowser('background work', backgroundWorkContract, ({ inPage }) => ({
  evaluate: check => inPage.evaluate(check),
}));

for (const first of ['kit', 'rooms']) {
  test(`five rooms go from Start to a priced proposal in 20 taps, ${first} first`, async ({
    page,
  }) => {
    let taps = 0;
    const counting = (control: Locator) => {
      taps++;
      return control;
    };
    const tap = async (...names: (string | RegExp)[]) => {
      for (const name of names) {
        await press(
          counting(
            button(page, name)
              .or(page.getByRole('tab', { name }))
              .filter({ visible: true })
              .first(),
          ),
        );
      }
    };
    await page.goto('/');
    await pickFiles(
      counting(button(page, 'Import plan')),
      savedWayPath('plain.pdf'),
    );
    await (first === 'kit'
      ? tap(...ADD_KIT, 'Start measuring')
      : press(counting(page.getByTestId('sheet-tile').first())));
    const board = await openBoard(page, 2448);
    await tap('Use this scale', ...(first === 'kit' ? [] : ['Area']), 'Room');
    for (const { seed } of truth.rooms.slice(0, 5)) {
      await board.tap([seed[0] * 2448, seed[1] * 1584]);
      taps++;
    }
    await expect(page.getByTestId('proposed-room')).toHaveCount(5, PATIENTLY);
    await expect(runningValue(page)).toHaveText(/^8(19|2\d|30)\.\d\d SF$/);

    await tap('Done', 'Back', ...(first === 'kit' ? [] : ADD_KIT), 'Bid');
    await expect(page.getByTestId('bid-total')).toHaveText(
      /^\$\d+,\d{3}\.\d\d$/,
    );
    await tap('Export', 'Client proposal PDF');
    const proposal = await catchDownload(counting(button(page, 'Download')));
    expect(proposal.name).toMatch(/\.pdf$/);
    expect(taps).toBeLessThanOrEqual(20);
  });
}

test('a resting pointer snaps to the ticks of a dimension', async ({
  page,
}) => {
  await page.goto('/');
  await pickFiles(button(page, 'Import plan'), savedWayPath('plain.pdf'));
  await press(page.getByTestId('sheet-tile').first());
  const board = await openBoard(page, 2448);
  await press(button(page, 'Use this scale'));
  for (const near of [
    [308, 160],
    [1731, 161],
  ] as const) {
    await expect(page.getByTestId('snap-mark')).toBeHidden();
    const held = await board.hold(near);
    await expect(page.getByTestId('snap-mark').first()).toBeAttached(PATIENTLY);
    await held.lift();
    if (!isPhone()) {
      await page.mouse.move(0, 0);
    }
  }
  await expect(runningValue(page)).toHaveText(/^(39\.99|40\.0[01]) LF$/);
});
