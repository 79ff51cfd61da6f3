import type { Project } from '../entities';

/** The currency of every starting price that ships with the app. */
export const KIT_CURRENCY = 'USD';

/** The project's currency per US dollar, or null while the user has not been asked. */
export const kitRateOf = (project: Project): number | null =>
  project.currency === KIT_CURRENCY ? 1 : project.kitRate;
