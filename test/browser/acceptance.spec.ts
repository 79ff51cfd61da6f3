import type { Page } from '@playwright/test';
import { loadFeature } from 'jest-cucumber';
import type { Estimator } from '../acceptance/Estimator';
import { stepsFor } from '../acceptance/steps';
import { openBoard } from './board';
import {
  button,
  catchDownload,
  expect,
  pickFiles,
  press,
  test,
} from './support';

const PLAN_WIDTH_PX = 2448;

function estimatorAt(first: Page): Estimator {
  let page = first;
  let board: Awaited<ReturnType<typeof openBoard>>;
  const VISIBLE = { visible: true };
  const field = (name: string) =>
    page
      .getByRole('textbox', { name, exact: true })
      .or(page.getByRole('searchbox', { name }));
  return {
    // An open dialog's controls come after those that it covers.
    press: (name, role = 'button') =>
      press(page.getByRole(role, { name, exact: true }).last()),
    pressTile: index => press(page.getByTestId('sheet-tile').nth(index)),
    type: (label, text) => field(label).fill(text),
    async enter(label, text) {
      await field(label).fill(text);
      await field(label).press('Enter');
    },
    importPlan: path => pickFiles(button(page, 'Import plan'), path),
    receive: async entry =>
      (await catchDownload(button(page, entry))).bytes.toString(),
    async reopenApp() {
      // The page objects to being closed for as long as an edit is unsaved.
      await page.waitForFunction(() =>
        dispatchEvent(new Event('beforeunload', { cancelable: true })),
      );
      await page.close();
      page = await page.context().newPage();
      await page.goto('/');
    },
    async waitForSheet() {
      board = await openBoard(page, PLAN_WIDTH_PX);
    },
    tap: (...points) => board.tap(...points),
    drag: (from, to) => board.drag(from, to),
    sees: async text =>
      (await page.getByText(text).filter(VISIBLE).count()) > 0,
    has: async (name, role = 'button') =>
      (await page.getByRole(role, { name, exact: true }).count()) > 0,
    valueOf: label => field(label).inputValue(),
    textsOf: testID =>
      page.getByTestId(testID).filter(VISIBLE).allTextContents(),
    eventually: check => expect(check).toPass({ timeout: 20_000 }),
  };
}

const feature = loadFeature('test/acceptance/checks.feature', {
  // Parsing asks for a runner, though it runs nothing.
  runner: { describe: test.describe, test } as never,
});

for (const scenario of feature.scenarios) {
  test(scenario.title, async ({ page }) => {
    await page.goto('/');
    const steps = stepsFor(estimatorAt(page));
    for (const { stepText, stepArgument } of scenario.steps) {
      const [sentence, step] = steps.find(([pattern]) =>
        pattern.test(stepText),
      )!;
      await test.step(stepText, () =>
        step(
          ...([...sentence.exec(stepText)!.slice(1), stepArgument] as never[]),
        ),
      );
    }
  });
}
