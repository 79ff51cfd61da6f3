import type { Project, Tax } from '../../../shared/domain/entities';

const GST_CURRENCIES = ['AUD', 'CAD', 'INR', 'NZD', 'SGD'];

function usualName(on: Tax['on'], currency: string): string {
  if (on === 'materials') {
    return 'Sales tax';
  }
  return GST_CURRENCIES.includes(currency) ? 'GST' : 'VAT';
}

/** The project's tax moved to another base. Its rate stays, and so does a name that the user typed. */
export function taxOn(
  on: Tax['on'] | null,
  { tax, currency }: Project,
): Tax | null {
  const typed = tax && tax.name !== usualName(tax.on, currency) && tax.name;
  return (
    on && { on, pct: tax?.pct ?? 0, name: typed || usualName(on, currency) }
  );
}
