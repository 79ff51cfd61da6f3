import { expect } from 'expect';
import type { BackgroundWork } from '../../src/features/reading/application/BackgroundWork';
import type { Contract } from './Contract';

/** Runs a check where the port lives. A check may be sent to a browser as text, so it uses nothing outside itself. */
interface Subject {
  evaluate<Result>(
    check: (ports: { background: BackgroundWork }) => Promise<Result>,
  ): Promise<Result>;
}

export const backgroundWorkContract: Contract<Subject> = {
  async 'gives each of several analyses its own result, and leaves their input whole'(
    subject,
  ) {
    const results = await subject.evaluate(({ background }) =>
      Promise.all(
        [30, 40, 50, 60].map(async corner => {
          const size = { width: 100, height: 100 };
          const pixels = new Uint8Array(10_000).map((_, i) =>
            i % 100 >= corner && i >= 100 * corner ? 0 : 255,
          );
          const patch = {
            image: { ...size, pixels },
            box: { x: 0, y: 0, ...size },
            zoom: 1,
          };
          const [{ at }] = await background.run('findSnapPoints', patch);
          return [Math.round(at[0]), pixels.length];
        }),
      ),
    );
    expect(results).toEqual([30, 40, 50, 60].map(corner => [corner, 10_000]));
  },

  async 'lets other work in, and stops when it is called off'(subject) {
    const ending = await subject.evaluate(({ background }) => {
      const pixels = new Uint8Array(9_000_000).map((_, i) =>
        i % 12 < 2 || i % 36_000 < 6000 ? 0 : 255,
      );
      const control = new AbortController();
      setTimeout(() => control.abort(), 0);
      return background
        .run(
          'surveyWalls',
          { image: { width: 3000, height: 3000, pixels }, pixel: 0.01 },
          { signal: control.signal },
        )
        .then(
          () => 'finished',
          (error: Error) => error.name,
        );
    });
    expect(ending).toBe('Cancelled');
  },
};
