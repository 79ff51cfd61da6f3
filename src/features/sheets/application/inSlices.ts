import { stopIfCancelled } from '../../../shared/domain/errors';

/** Lets the screen answer between the slices of a piece of work. */
export async function inSlices<T>(
  work: Generator<void, T>,
  signal?: AbortSignal,
): Promise<T> {
  let slice = work.next();
  while (!slice.done) {
    await new Promise<void>(resume => setTimeout(resume, 0));
    stopIfCancelled(signal);
    slice = work.next();
  }
  return slice.value;
}
