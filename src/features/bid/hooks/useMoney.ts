import { useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation } from '../../../shared/ui/hooks/useServices';

/** Writes an amount in the open project's currency. */
export function useMoney(): (amount: number) => string {
  const notation = useNotation();
  const currency = useJob(job => job.project.currency);
  return amount => notation.money(amount, currency);
}
