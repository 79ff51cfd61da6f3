import type { Services } from '../../../shared/application/token';
import type { Estimate } from '../domain/Estimate';

/** All that the writer of one export is given. */
export interface ExportOrder {
  readonly estimate: Estimate;
  readonly services: Services;
  /** Where the finished file goes. */
  readonly path: string;
  /** A folder for its unfinished parts, removed afterwards. */
  readonly scratch: string;
  readonly signal: AbortSignal;
  listWarnings(): Promise<readonly string[]>;
  /** Shows how far the work has come. */
  show(fraction: number): void;
  /** Does that, lets the screen draw, and rejects if it has been cancelled. */
  reach(fraction: number): Promise<void>;
}
