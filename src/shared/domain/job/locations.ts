import type { JobView } from './Job';

/** A typed location, spelt as the job already has it, so that "level 2" does not total apart from "Level 2". */
export function locationNamed(
  job: JobView,
  typed: string,
  exceptId?: string,
): string | null {
  if (typed === '') {
    return null;
  }
  const wanted = typed.toLowerCase();
  for (const item of job.items) {
    const same = job
      .measurementsOf(item.id)
      .find(
        ({ id, location }) =>
          id !== exceptId && location?.toLowerCase() === wanted,
      );
    if (same) {
      return same.location;
    }
  }
  return typed;
}
