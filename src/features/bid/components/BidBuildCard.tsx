import { marginOf } from '../../../shared/domain/pricing/breakdown';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation } from '../../../shared/ui/hooks/useServices';
import { Section, Text } from '../../../shared/ui/kit';
import { useMoney } from '../hooks/useMoney';
import { useProjectEdit } from '../hooks/useProjectEdit';
import { Figure } from './Figure';
import { MarkupLine } from './MarkupLine';

const MARKUPS = [
  ['Contingency', 'contingency'],
  ['Overhead', 'overhead'],
  ['Profit', 'profit'],
] as const;

export function BidBuildCard() {
  const money = useMoney();
  const notation = useNotation();
  const change = useProjectEdit();
  const { project, bid, taxable } = useJob(job => ({
    project: job.project,
    bid: job.bid,
    taxable: job.costs.taxable,
  }));
  const { tax } = project;
  return (
    <Section title="Bid build">
      <Figure label="Subtotal" value={money(bid.subtotal)} strong />
      {tax?.on === 'materials' && (
        <Figure
          label={tax.name}
          detail={`${notation.percent(tax.pct, 4)} on ${money(taxable)} of materials`}
          value={money(bid.materialTax)}
        />
      )}
      {MARKUPS.map(([name, key]) => (
        <MarkupLine
          key={key}
          name={name}
          pct={project[`${key}Pct`]}
          base={bid[`${key}Base`]}
          amount={bid[key]}
          onChange={pct =>
            change(`Change ${key}`, () => ({ [`${key}Pct`]: pct }))
          }
        />
      ))}
      {tax?.on === 'price' && (
        <Figure
          label={tax.name}
          detail={`${notation.percent(tax.pct, 4)} on ${money(bid.sellingPrice)}`}
          value={money(bid.priceTax)}
        />
      )}
      {bid.profit > 0 && (
        <Text tone="soft">
          A {notation.percent(project.profitPct, 4)} markup is a margin of{' '}
          {notation.percent(marginOf(bid))}.
        </Text>
      )}
    </Section>
  );
}
