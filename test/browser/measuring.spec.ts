import sharp from 'sharp';
import { runningValue } from './board';
import { LIVING, openPlan, shownFigure } from './house';
import { button, expect, press, pressAt, test } from './support';

const near = ({ x, y }: { x: number; y: number }) => ({
  x: expect.closeTo(x, -0.5),
  y: expect.closeTo(y, -0.5),
});

test(
  'fingers pinch, pan and place exactly through the loupe',
  { tag: '@phone' },
  async ({ page }) => {
    const board = await openPlan(page);
    await press(button(page, 'Area'));
    await board.tap(LIVING[0], LIVING[1]);

    const [before, anchor] = [
      await board.box(),
      await board.spotOf([600, 600]),
    ];
    await (
      await board.pinch([600, 600], 2)
    )();
    expect((await board.box()).width / before.width).toBeCloseTo(2, 1);
    expect(await board.spotOf([600, 600])).toEqual(near(anchor));

    for (const [x, y] of LIVING.slice(2)) {
      const finger = await board.hold([x + 70, y - 90]);
      await expect(page.getByTestId('loupe')).toBeVisible();
      await finger.slideTo([x, y]);
      await finger.lift();
    }
    await expect(page.getByText(/4 points/)).toBeVisible();
    await board.tap(LIVING[0]);
    expect(Math.abs((await shownFigure(page)) / 224 - 1)).toBeLessThan(0.01);

    await press(button(page, 'Select'));
    await press(page.getByRole('switch', { name: 'Snap' }));
    const finger = await board.hold(LIVING[2]);
    await finger.slideTo([894 + 144, 766]);
    await expect(page.getByTestId('loupe')).toBeVisible();
    await finger.lift();
    await expect(page.getByText('Moved a point')).toBeVisible();
    expect(Math.abs((await shownFigure(page)) / 252 - 1)).toBeLessThan(0.01);

    // The far wall is out of view until a pinch uncovers it, and must show before the fingers lift.
    await press(button(page, 'Zoom in'));
    const lift = await board.pinch([900, 700], 0.25);
    const wall = await board.spotOf([1731, 500]);
    const picture = await page.screenshot({
      clip: { x: wall.x - 3, y: wall.y, width: 6, height: 2 },
    });
    expect((await sharp(picture).stats()).channels[0].min).toBeLessThan(128);
    await lift();
  },
);

test(
  'a pen draws while fingers move the sheet, and a flick glides',
  { tag: '@phone' },
  async ({ page }) => {
    const board = await openPlan(page);
    await press(button(page, 'Area'));
    await board.dot(LIVING[0], LIVING[1]);
    await board.tap([1500, 1000]);
    await expect(page.getByText('The pen draws, and fingers')).toBeVisible();
    await board.dot(LIVING[2], LIVING[3], LIVING[0]);
    await expect(runningValue(page)).toHaveText('224.00 SF');

    await board.tap([1500, 1000]);
    await press(button(page, /^Use a finger/));
    await press(button(page, 'Count'));
    const before = await board.box();
    await board.flick([1200, 800], -60);
    await expect
      .poll(async () => (await board.box()).x)
      .toBeLessThan(before.x - 100);
    // The layers are drawn again, over the whole board, when the glide ends.
    await expect
      .poll(() => page.getByTestId('board-layers').boundingBox())
      .toMatchObject({ x: expect.closeTo(0, 1) });
    await board.tap([2350, 800]);
    await expect(runningValue(page)).toHaveText('1 EA');
  },
);

test(
  'a button answers the first tap after a flick',
  { tag: '@phone' },
  async ({ page }) => {
    const board = await openPlan(page);
    const tool = button(page, 'Area');
    const { x, y } = (await tool.boundingBox())!;
    await board.flick([1200, 800], -90);
    await pressAt(page, x + 20, y + 20);
    await expect(tool).toHaveAttribute('aria-pressed', 'true');
  },
);

test(
  'mouse and keyboard do a whole takeoff',
  { tag: '@desktop' },
  async ({ page }) => {
    const board = await openPlan(page);
    const { mouse, keyboard } = page;
    const hover = async (point: readonly [number, number]) => {
      const spot = await board.spotOf(point);
      await mouse.move(spot.x, spot.y);
      return spot;
    };

    await test.step('the wheel and each kind of pan keep the draft, and place nothing', async () => {
      await press(button(page, 'Area'));
      await expect(page.getByText('Click each corner in turn')).toBeVisible();
      await button(page, 'Zoom in').hover();
      await expect(button(page, 'Zoom in')).toHaveAttribute('title', 'Zoom in');
      await keyboard.press('s');
      await expect(
        page.getByRole('switch', { name: 'Snap' }),
      ).not.toBeChecked();
      await board.tap(LIVING[0], LIVING[1], [1500, 1000]);
      await keyboard.press('Backspace');
      const [before, anchor] = [await board.box(), await hover([600, 500])];
      await mouse.wheel(0, -150);
      await expect
        .poll(async () => (await board.box()).width)
        .toBeGreaterThan(before.width * 1.3);
      for (const held of ['left', 'middle'] as const) {
        const { x, y } = await hover([600, 500]);
        await mouse.down({ button: held });
        await mouse.move(x + 20, y + 30, { steps: 3 });
        await mouse.up({ button: held });
      }
      expect(await board.spotOf([600, 500])).toEqual(
        near({ x: anchor.x + 40, y: anchor.y + 60 }),
      );
      await board.tap(LIVING[2]);
      const last = await board.spotOf(LIVING[3]);
      await mouse.dblclick(last.x, last.y);
      await expect(page.getByText('224.00 SF · $448.00')).toBeVisible();
    });

    await test.step('a snap and an angle lock show before they apply', async () => {
      await keyboard.press('s');
      await expect(page.getByRole('switch', { name: 'Snap' })).toBeChecked();
      await press(button(page, 'Length'));
      await hover([322, 265]);
      await expect(page.getByTestId('snap-mark')).toBeAttached();
      await board.tap([322, 265]);
      await hover([718, 666]);
      await expect(page.getByTestId('angle-guide')).toBeAttached();
      await board.tap([891, 265]);
      await keyboard.press('Enter');
      await expect(page.getByText('16.00 LF · Unpriced')).toBeVisible();
      await keyboard.press('Control+z');
      await expect(page.getByText('16.00 LF · Unpriced')).toBeHidden();
    });

    await test.step('Space pans from a point, and without it the totals follow the point', async () => {
      await keyboard.press('s');
      await keyboard.press('v');
      await keyboard.down('Space');
      await board.drag(LIVING[2], [850, 700]);
      await keyboard.up('Space');
      const held = await board.hold(LIVING[2]);
      await held.slideTo([894 + 144, 766]);
      await expect(page.getByText('252.00 SF · $504.00')).toBeVisible();
      await held.lift();
      await keyboard.press('Shift+ArrowRight');
      await expect.poll(() => shownFigure(page)).toBeGreaterThan(252);
      await keyboard.press('Control+z');
      await keyboard.press('Control+z');
      await expect(page.getByText('224.00 SF · $448.00')).toBeVisible();
      await keyboard.press('Control+Shift+z');
      await keyboard.press('Control+a');
      await keyboard.press('Control+c');
    });

    await test.step('each sheet keeps its view and turn, through a reload too', async () => {
      await keyboard.press('t');
      const left = await board.box();
      expect(left.height).toBeGreaterThan(left.width);
      await keyboard.press(']');
      await expect(button(page, 'Switch sheet: Level 2')).toBeVisible();
      await keyboard.press('Control+v');
      await expect(page.getByText('504.00 SF · $1,008.00')).toBeVisible();
      await keyboard.press('[');
      await expect(button(page, 'Switch sheet: Level 1')).toBeVisible();
      await expect(page.getByText('Saved', { exact: true })).toBeVisible();
      await page.reload();
      await expect.poll(board.box).toMatchObject(near(left));
    });

    await test.step('no key fires in a field, and ? lists them', async () => {
      await press(button(page, 'New item'));
      await page.getByLabel('Name', { exact: true }).pressSequentially('cal]');
      await keyboard.press('Escape');
      await expect(button(page, 'Select')).toHaveAttribute(
        'aria-pressed',
        'true',
      );
      await expect(page.getByRole('dialog')).toBeHidden();
      await keyboard.press('?');
      await expect(
        page.getByRole('heading', { name: 'Keyboard shortcuts' }),
      ).toBeVisible();
    });
  },
);
