import { useDesk } from '../../../shared/ui/hooks/useJob';
import { useNotation, useService } from '../../../shared/ui/hooks/useServices';
import { KEPT_DRAFTS } from '../../measuring';
import { useExport } from '../../reports';
import { CLASH_WATCH } from '../application/ClashWatch';
import { checkBid } from '../domain/bidCheck';

/** Exports, with the bid check run to its end for the report's list of warnings. */
export function useBidExports() {
  const desk = useDesk();
  const watch = useService(CLASH_WATCH);
  const drafts = useService(KEPT_DRAFTS);
  const notation = useNotation();
  return useExport(async () => {
    const { job } = desk;
    const clashes = await watch.review(job);
    return checkBid(job, clashes, notation, drafts.unfinishedSheets(job)).map(
      warning => warning.message,
    );
  });
}
