import { useEffect } from 'react';
import { useJob } from '../../../shared/ui/hooks/useJob';
import {
  useNotation,
  useService,
  useWatched,
} from '../../../shared/ui/hooks/useServices';
import { showFailure } from '../../../shared/ui/kit';
import { KEPT_DRAFTS } from '../../measuring';
import { CLASH_WATCH } from '../application/ClashWatch';
import { checkBid, type Warning } from '../domain/bidCheck';

/** The bid check. Its findings about overlaps follow a moment after the rest. */
export function useWarnings(): readonly Warning[] {
  const watch = useService(CLASH_WATCH);
  const notation = useNotation();
  const [job, lines] = useJob(
    open =>
      [open, open.lines, open.sheets, open.project.dismissedChecks] as const,
  );
  useEffect(() => {
    watch.review(job).catch(showFailure);
  }, [watch, job, lines]);
  const clashes = useWatched(watch, () => [watch.clashesIn(job)])[0];
  const unfinished = useWatched(useService(KEPT_DRAFTS), drafts =>
    drafts.unfinishedSheets(job),
  );
  return checkBid(job, clashes, notation, unfinished);
}
