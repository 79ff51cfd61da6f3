import type { BackgroundWork } from '../../../application/BackgroundWork';

const letTouchesIn = () => new Promise<void>(resume => setTimeout(resume, 0));

/** Hermes has no workers, so analyses share the screen's thread in short slices. */
export const slicedWork: BackgroundWork = {
  async run(name, input, options = {}) {
    const { runInSlices } = await import('../runInSlices');
    return runInSlices(name, input, options, letTouchesIn);
  },
};
