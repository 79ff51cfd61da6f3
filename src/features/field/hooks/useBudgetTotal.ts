import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import type { ChangeSet } from '../../../shared/domain/job/changes';
import type { JobView } from '../../../shared/domain/job/Job';
import type { Parser } from '../../../shared/domain/numbers/parseNumber';
import type { BidBuild } from '../../../shared/domain/pricing/bidBuild';
import { useDesk, useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import { useNotation } from '../../../shared/ui/hooks/useServices';

export type LiveField = ReturnType<typeof useBudgetTotal>['liveField'];

/** The bid as it would be with what is being typed. A field still saves as one edit, when it is left. */
export function useBudgetTotal() {
  const desk = useDesk();
  const edit = useEdit();
  const { decimalMark } = useNotation();
  const saved = useJob(job => job.bid);
  const [trial, setTrial] = useState<{ from: BidBuild; to: BidBuild } | null>(
    null,
  );

  /** Props for a `ValueField` that the total follows. */
  function liveField<T>(
    parse: Parser<T>,
    changesFor: (job: JobView, value: T) => ChangeSet,
  ) {
    const onChange: TextInputProps['onChange'] = ({ nativeEvent }) => {
      const { job } = desk;
      const parsed = parse(nativeEvent.text, decimalMark);
      setTrial(
        parsed.ok
          ? { from: saved, to: job.tryOut(changesFor(job, parsed.value)).bid }
          : null,
      );
    };
    return {
      parse,
      onChange,
      onCommit: (value: T) =>
        edit('Edit budget', job => changesFor(job, value)),
    };
  }

  return { bid: trial?.from === saved ? trial.to : saved, liveField };
}
