import { useState } from 'react';
import type { Trade } from '../../../shared/domain/entities';
import type { ChangeSet } from '../../../shared/domain/job/changes';
import {
  baseLines,
  costMakeup,
  linesByTrade,
} from '../../../shared/domain/pricing/breakdown';
import { repriceLabour } from '../../../shared/domain/pricing/labourRates';
import { useDesk, useJob } from '../../../shared/ui/hooks/useJob';
import { useTrades } from '../../../shared/ui/hooks/useServices';

export function useLabourRates() {
  const desk = useDesk();
  const { lines, currency } = useJob(job => ({
    lines: job.lines,
    currency: job.project.currency,
  }));
  const [proposed, setProposed] = useState<{
    title: string;
    changes: ChangeSet;
  } | null>(null);
  const withHours = lines.filter(
    ({ item }) => item.costParts?.labourHours && !item.measureOnly,
  );
  return {
    currency,
    trades: linesByTrade(withHours, useTrades()).map(group => {
      const [rate, ...others] = new Set(
        group.lines.map(({ item }) => item.costParts?.labourRate),
      );
      return {
        trade: group.trade,
        hours: costMakeup(baseLines(group.lines)).hours,
        /** Undefined while its items differ. */
        rate: others.length === 0 ? rate : undefined,
      };
    }),
    proposed,
    propose: (trade: Trade, rate: number) =>
      setProposed({
        title: `Reprice ${trade.name} labour`,
        changes: repriceLabour(desk.job, trade.id, rate),
      }),
    close: () => setProposed(null),
  };
}
