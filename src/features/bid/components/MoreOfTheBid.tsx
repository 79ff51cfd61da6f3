import { counted } from '../../../shared/domain/words';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { Fold } from '../../../shared/ui/kit';
import { Alternates } from './Alternates';
import { ByLocation } from './ByLocation';
import { CostBreakdown } from './CostBreakdown';
import { LabourRates } from './LabourRates';
import { TaxFields } from './TaxFields';

/** What a first bid does without. Nothing in a fold is worked out until it is opened. */
export function MoreOfTheBid() {
  const notation = useNotation();
  const { tax, alternates } = useJob(({ project }) => ({
    tax: project.tax,
    alternates: project.alternates.length,
  }));
  const base = tax?.on === 'price' ? 'the selling price' : 'materials';
  return (
    <>
      <Fold title="Cost breakdown">
        <CostBreakdown />
      </Fold>
      <Fold title="By location">
        <ByLocation />
      </Fold>
      <Fold title="Labour rates">
        <LabourRates />
      </Fold>
      <Fold
        title="Tax"
        summary={tax ? `${notation.percent(tax.pct, 4)} on ${base}` : undefined}
      >
        <TaxFields />
      </Fold>
      <Fold
        title="Alternates"
        summary={alternates > 0 ? counted(alternates, 'option') : undefined}
      >
        <Alternates />
      </Fold>
    </>
  );
}
