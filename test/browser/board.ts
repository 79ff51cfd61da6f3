import type { Locator, Page } from '@playwright/test';
import { button, expect, isPhone, press, pressAt } from './support';

type SheetPoint = readonly [x: number, y: number];

interface Spot {
  readonly x: number;
  readonly y: number;
}

const STEPS = 6;

export const runningValue = (page: Page): Locator =>
  page.getByTestId('running-value');

/**
 * The open sheet, once it is drawn, worked by real touches on the phone and by the mouse on desktop.
 * Points are in sheet pixels as the sheet is shown, for a sheet `widthPx` wide; give 1 to work in fractions of its width.
 */
export async function openBoard(page: Page, widthPx: number) {
  const plan = page.getByTestId('plan-page').filter({ visible: true });
  await expect(plan).toBeVisible({ timeout: 60_000 });
  const devTools = await page.context().newCDPSession(page);
  const touch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    ...spots: Spot[]
  ) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: spots.map((spot, id) => ({ ...spot, id })),
    });

  /** The page's box in the window, once the last move of the camera has been painted. */
  const box = () =>
    plan.evaluate(async view => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
      const { x, y, width, height } = view.getBoundingClientRect();
      return { x, y, width, height };
    });

  async function spotOf([x, y]: SheetPoint): Promise<Spot> {
    const shown = await box();
    return {
      x: shown.x + (x * shown.width) / widthPx,
      y: shown.y + (y * shown.width) / widthPx,
    };
  }

  /** Presses at a point and stays down. */
  async function hold(point: SheetPoint) {
    let at = await spotOf(point);
    if (isPhone()) {
      await touch('touchStart', at);
    } else {
      await page.mouse.move(at.x, at.y);
      await page.mouse.down();
    }
    const slideBy = async (x: number, y: number) => {
      for (let step = 0; step < STEPS; step++) {
        at = { x: at.x + x / STEPS, y: at.y + y / STEPS };
        await (isPhone()
          ? touch('touchMove', at)
          : page.mouse.move(at.x, at.y));
      }
    };
    return {
      /** In window pixels. */
      slideBy,
      async slideTo(to: SheetPoint) {
        const { x, y } = await spotOf(to);
        await slideBy(x - at.x, y - at.y);
      },
      lift: () => (isPhone() ? touch('touchEnd') : page.mouse.up()),
    };
  }

  async function tap(...points: readonly SheetPoint[]): Promise<void> {
    for (const point of points) {
      const { x, y } = await spotOf(point);
      await pressAt(page, x, y);
    }
  }

  return {
    box,
    spotOf,
    hold,
    tap,
    async drag(from: SheetPoint, to: SheetPoint) {
      const held = await hold(from);
      await held.slideTo(to);
      await held.lift();
    },
    /** Touches each point with a pen. */
    async dot(...points: readonly SheetPoint[]) {
      for (const point of points) {
        const spot = await spotOf(point);
        for (const type of ['mousePressed', 'mouseReleased'] as const) {
          await devTools.send('Input.dispatchMouseEvent', {
            type,
            ...spot,
            pointerType: 'pen',
            button: 'left',
            buttons: type === 'mousePressed' ? 1 : 0,
          });
        }
      }
    },
    /** Flicks sideways by so many window pixels. The touches carry their own times, so a slow machine flicks as fast. */
    async flick(from: SheetPoint, across: number) {
      const { x, y } = await spotOf(from);
      const start = Date.now() / 1000;
      for (let step = 0; step <= STEPS + 1; step++) {
        await devTools.send('Input.dispatchTouchEvent', {
          type:
            step === 0 ? 'touchStart' : step > STEPS ? 'touchEnd' : 'touchMove',
          touchPoints:
            step > STEPS ? [] : [{ x: x + (across * step) / STEPS, y }],
          timestamp: start + step * 0.008,
        });
      }
    },
    /** Spreads two fingers about a point, and leaves them down until the function that it returns is called. */
    async pinch(about: SheetPoint, magnify: number) {
      const { x, y } = await spotOf(about);
      const first = magnify > 1 ? 20 : 80;
      const fingers = (apart: number) => [
        { x: x - apart, y },
        { x: x + apart, y },
      ];
      await touch('touchStart', ...fingers(first));
      for (let step = 1; step <= STEPS; step++) {
        await touch('touchMove', ...fingers(first * magnify ** (step / STEPS)));
      }
      return () => touch('touchEnd');
    },
    async calibrate(from: SheetPoint, to: SheetPoint, known: string) {
      await press(button(page, 'Calibrate'));
      await tap(from, to);
      const field = page.getByLabel('Known distance');
      await field.fill(known);
      await field.press('Enter');
    },
  };
}
