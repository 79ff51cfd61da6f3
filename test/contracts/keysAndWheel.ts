import { expect } from 'expect';
import type { KeysAndWheel } from '../../src/shared/application/ports/KeysAndWheel';
import type { Contract } from './Contract';

/** Runs beside the port, so inside the page for the browser's. The newer listener keeps the A key. */
export function listenTo({ keys }: { keys: KeysAndWheel }): unknown[] {
  const heard: unknown[] = [];
  keys.onKey(press => !heard.push({ older: press }));
  keys.onKey(press => heard.push({ newer: press }) > 0 && press.key === 'a');
  keys.onKey(() => heard.push('a listener that has gone') > 0)();
  keys.onWheel('wheel-view', turn => heard.push(turn));
  return heard;
}

interface Subject {
  press(key: string, withCommand?: boolean): unknown;
  /** Away from the user, by enough to double the zoom. */
  turnWheelAt(x: number, y: number): unknown;
  /** What `listenTo` has gathered. */
  heard(): unknown[] | Promise<unknown[]>;
}

export const keysAndWheelContract: Contract<Subject> = {
  async 'gives a key to the newest listener first, and a turn of the wheel to its view'(
    subject,
  ) {
    await subject.press('a');
    await subject.press('z', true);
    await subject.turnWheelAt(30, 40);
    const undo = { key: 'z', command: true, shift: false };
    expect(await subject.heard()).toEqual([
      { newer: { key: 'a', command: false, shift: false } },
      { newer: undo },
      { older: undo },
      { at: { x: 30, y: 40 }, slide: { x: 0, y: 0 }, magnify: 2 },
    ]);
  },
};
