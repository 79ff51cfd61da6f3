import type { BackgroundWork } from '../../../application/BackgroundWork';
import { runInSlices } from '../runInSlices';

const letTouchesIn = () => new Promise<void>(resume => setTimeout(resume, 0));

/** Hermes has no workers, so analyses share the screen's thread in short slices. */
export const slicedWork: BackgroundWork = {
  run: (name, input, options = {}) =>
    runInSlices(name, input, options, letTouchesIn),
};
