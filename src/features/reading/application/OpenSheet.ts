import type { PlanDocument } from '../../../shared/application/ports/PlanRenderer';
import type { Drawing } from '../../../shared/domain/entities';
import type { BackgroundWork } from './BackgroundWork';

/** A sheet with its file open, and somewhere to analyse it. */
export interface OpenSheet {
  readonly sheet: Drawing;
  readonly document: PlanDocument;
  readonly work: BackgroundWork;
}
