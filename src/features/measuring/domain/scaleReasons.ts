import { unitOf } from '../../../shared/domain/units/units';
import type { ScaleOffer, ScaleReading } from '../../reading';

export function evidenceFor({
  source,
  dimension,
  guessedUnit,
  isChecked,
}: ScaleOffer): string {
  if (!dimension) {
    return `${source === 'file' ? 'Saved in the PDF' : "From the sheet's note"}. No dimension confirms it.`;
  }
  if (guessedUnit) {
    return `Right if ${dimension.text} is in ${unitOf(guessedUnit).name}.`;
  }
  const more = dimension.others > 0 ? ` and ${dimension.others} more` : '';
  return isChecked
    ? `Checked against ${dimension.text}${more}.`
    : `From ${dimension.text}${more} alone, so not sure.`;
}

/** Why a scale is offered, and what the user should know before taking it. */
export function reasonFor(
  offer: ScaleOffer,
  { offers, contradicted, looksReduced }: ScaleReading,
): string {
  return [
    evidenceFor(offer),
    contradicted &&
      `The note says ${contradicted}, but the dimensions disagree.`,
    looksReduced &&
      !offer.dimension &&
      'This looks like a reduced print, so check it.',
    offers.length > 1 &&
      !offer.guessedUnit &&
      `This sheet has ${offers.length} scales: choose one.`,
  ]
    .filter(Boolean)
    .join(' ');
}
