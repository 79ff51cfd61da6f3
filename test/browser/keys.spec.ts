import { keysAndWheelContract, listenTo } from '../contracts/keysAndWheel';
import { testInBrowser } from './adapters';

testInBrowser(
  'keys and wheel',
  keysAndWheelContract,
  async ({ page, inPage }) => {
    await page.evaluate(() => {
      document.body.innerHTML =
        '<div id="wheel-view" style="position: fixed; inset: 100px"></div>';
    });
    const heard = await inPage.evaluateHandle(listenTo);
    return {
      press: (key: string, command = false) =>
        page.keyboard.press(command ? `Control+${key}` : key),
      async turnWheelAt(x: number, y: number) {
        await page.mouse.move(100 + x, 100 + y);
        await page.mouse.wheel(0, -300);
        await page.waitForFunction(
          list => 'magnify' in Object(list.at(-1)),
          heard,
        );
      },
      heard: () => heard.jsonValue(),
    };
  },
);
