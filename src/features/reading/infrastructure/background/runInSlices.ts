import { stopIfCancelled } from '../../../../shared/domain/errors';
import { ANALYSES } from '../../application/analyses';
import type {
  AnalysisName,
  InputOf,
  ResultOf,
  WorkOptions,
} from '../../application/BackgroundWork';
import type { Work } from '../../domain/Work';

/** With the longest single step on top, this keeps a phone's thread held for under 50 ms. */
const SLICE_MS = 20;

/** Runs an analysis on this thread, which it gives up through `pause` after every slice. */
export async function runInSlices<Name extends AnalysisName>(
  name: Name,
  input: InputOf<Name>,
  { signal, onProgress }: WorkOptions,
  pause: () => Promise<void>,
): Promise<ResultOf<Name>> {
  const analyse = ANALYSES[name] as (given: InputOf<Name>) => Work<unknown>;
  const work = analyse(input);
  for (;;) {
    stopIfCancelled(signal);
    const until = Date.now() + SLICE_MS;
    let share: number | undefined;
    do {
      const step = work.next();
      if (step.done) {
        return step.value as ResultOf<Name>;
      }
      share = step.value ?? share;
    } while (Date.now() < until);
    if (share !== undefined) {
      onProgress?.(share);
    }
    await pause();
  }
}
