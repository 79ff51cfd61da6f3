import { describeContract } from '../contracts/describeContract';
import { keysAndWheelContract, listenTo } from '../contracts/keysAndWheel';
import { ScriptedKeysAndWheel } from './ScriptedKeysAndWheel';

describeContract('keys and wheel', keysAndWheelContract, () => {
  const keys = new ScriptedKeysAndWheel();
  const heard = listenTo({ keys });
  return {
    press: (key: string, command = false) => keys.press(key, { command }),
    turnWheelAt: (x: number, y: number) =>
      keys.turnWheel({ at: { x, y }, slide: { x: 0, y: 0 }, magnify: 2 }),
    heard: () => heard,
  };
});
