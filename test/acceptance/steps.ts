import { expect } from 'expect';
import Papa from 'papaparse';
import type { Estimator, Point } from './Estimator';

type Table = Record<string, string>[];

const pointsIn = (text: string) =>
  text.split(' ').map(pair => pair.split(',').map(Number) as unknown as Point);

/** What each sentence of `checks.feature` does, written once for every way of running the app. */
export function stepsFor(
  user: Estimator,
): [RegExp, (...words: never[]) => Promise<unknown>][] {
  let sharedFile = '';

  const shows = (testID: string, texts: unknown) =>
    user.eventually(async () =>
      expect(await user.textsOf(testID)).toEqual(texts),
    );
  const comesIntoView = (text: string | RegExp) =>
    user.eventually(async () => expect(await user.sees(text)).toBe(true));

  async function openTab(name: string) {
    if (!(await user.has(name, 'tab'))) {
      await user.press('Back');
    }
    await user.press(name, 'tab');
  }

  async function newProject() {
    await user.press('New project');
    await user.type('Name', 'Maple Street');
    await user.press('Create project');
    await user.press('Sheets', 'tab');
  }

  async function importPdf(pages: string) {
    await user.importPlan(
      `test/fixtures/saved-ways/${pages === '3' ? 'three-mixed-pages' : 'plain'}.pdf`,
    );
    await shows('sheet-tile', Array(Number(pages)).fill(expect.any(String)));
  }

  async function openSheet(number: string) {
    await user.pressTile(Number(number) - 1);
    await user.waitForSheet();
  }

  async function uncalibratedSheet() {
    await newProject();
    await importPdf('1');
    await openSheet('1');
  }

  async function calibratedSheet() {
    await uncalibratedSheet();
    // The checks' points are exact, and Snap would pull a resting pointer onto the drawing.
    await user.press('Snap', 'switch');
    await user.press('Calibrate');
    await user.tap([450, 450], [650, 450]);
    await user.enter('Known distance', '10 ft');
  }

  async function draw(tool: string, points: string) {
    await user.press(tool);
    await user.tap(...pointsIn(points));
    await user.press('Done');
  }

  async function addItem(name: string, trade: string) {
    await openTab('Takeoff');
    await user.press('New item');
    await user.type('Name', name);
    if (!(await user.has(`Trade: ${trade}`))) {
      await user.press(/^Trade: /);
      await user.press(trade);
      await user.eventually(async () =>
        expect(await user.has(`Trade: ${trade}`)).toBe(true),
      );
    }
    await user.press('Create item');
    await comesIntoView('Unit cost calculator');
  }

  return [
    [/^a new project$/, newProject],
    [/^I import a PDF of (\d) pages?$/, importPdf],
    [/^I open sheet (\d)$/, openSheet],
    [/^an uncalibrated sheet$/, uncalibratedSheet],
    [/^a sheet calibrated so that 200 px is 10 ft$/, calibratedSheet],
    [/^I draw an? (\w+) through (.*)$/, draw],
    [/^an item "(.*)" in (.*)$/, addItem],
    [
      /^these items$/,
      async (items: Table) => {
        for (const { name, trade } of items) {
          await addItem(name, trade);
        }
      },
    ],
    [
      /^an item measured at 100 SF$/,
      async () => {
        await calibratedSheet();
        await draw('Area', '500,350 700,350 700,550 500,550');
      },
    ],
    [
      /^I make "(.*)" the active (\w+) item$/,
      async (name: string, tool: string) => {
        await user.press(tool);
        await user.press(/^Active item/);
        await user.press('New item');
        await user.enter('Name', name);
      },
    ],
    [/^I tap (.*)$/, (points: string) => user.tap(...pointsIn(points))],
    [
      /^I drag the vertex at (.*) to (.*)$/,
      async (from: string, to: string) => {
        await user.press('Select');
        await user.tap(...pointsIn(from));
        await user.drag(pointsIn(from)[0], pointsIn(to)[0]);
      },
    ],
    [/^I delete that vertex$/, () => user.press('Delete point')],
    [
      /^I give "(.*)" a waste of (.*)% and a unit cost of (.*)$/,
      async (name: string, waste: string, cost: string) => {
        await openTab('Takeoff');
        await user.press(name);
        await user.enter('Waste', waste);
        await user.enter('Unit cost', cost);
      },
    ],
    [
      /^I set contingency (.*)%, overhead (.*)% and profit (.*)%$/,
      async (contingency: string, overhead: string, profit: string) => {
        await openTab('Bid');
        await user.enter('Contingency %', contingency);
        await user.enter('Overhead %', overhead);
        await user.enter('Profit %', profit);
      },
    ],
    [
      /^I export the CSV$/,
      async () => {
        await openTab('Bid');
        await user.press('Export');
        sharedFile = await user.receive('CSV');
      },
    ],
    [/^I close and reopen the app$/, () => user.reopenApp()],
    [
      /^I search for "(.*)"$/,
      async (text: string) => {
        await openTab('Takeoff');
        await user.type('Search name or notes', text);
      },
    ],
    [/^I filter by (.*)$/, (trade: string) => user.press(trade)],

    [
      /^Start shows "(.*)" and no Continue card$/,
      async (text: string) => {
        await comesIntoView(text);
        expect(await user.has('Continue')).toBe(false);
      },
    ],
    [
      /^(\d) sheets appear, each badged "(.*)"$/,
      (count: string, badge: string) =>
        shows(
          'sheet-tile',
          Array(Number(count)).fill(expect.stringContaining(badge)),
        ),
    ],
    [/^it reads "(.*)"$/, (value: string) => shows('running-value', [value])],
    [
      /^the takeoff row for "(.*)" shows "(.*)"$/,
      async (name: string, figure: string) => {
        await openTab('Takeoff');
        await shows('takeoff-row', [expect.stringContaining(name)]);
        await shows('takeoff-row', [expect.stringContaining(figure)]);
      },
    ],
    [
      /^the final total is "(.*)"$/,
      (total: string) => shows('bid-total', [total]),
    ],
    [
      /^the Bid tab lists (\d) warnings$/,
      async (count: string) => {
        await openTab('Bid');
        await shows(
          'bid-warning',
          Array(Number(count)).fill(expect.any(String)),
        );
      },
    ],
    [
      /^the warning with "(.*)" opens the (item|sheet) "(.*)"$/,
      async (reason: string, target: string, name: string) => {
        await openTab('Bid');
        await user.press(new RegExp(reason));
        if (target === 'item') {
          expect(await user.valueOf('Name')).toBe(name);
        } else {
          await user.waitForSheet();
          await comesIntoView(new RegExp(name));
        }
      },
    ],
    [
      /^the shared file holds$/,
      async (rows: Table) => {
        expect(Papa.parse(sharedFile, { skipEmptyLines: true }).data).toEqual([
          Object.keys(rows[0]),
          ...rows.map(Object.values),
        ]);
      },
    ],
    [
      /^Continue opens the sheet that has a marker at (.*)$/,
      async (point: string) => {
        await comesIntoView('Maple Street');
        await user.press('Continue');
        await user.waitForSheet();
        await user.press('Select');
        await user.tap(...pointsIn(point));
        await shows('running-value', ['1 EA']);
      },
    ],
    [
      /^only "(.*)" are shown$/,
      (names: string) =>
        shows(
          'takeoff-row',
          names.split(', ').map(name => expect.stringContaining(name)),
        ),
    ],
  ];
}
