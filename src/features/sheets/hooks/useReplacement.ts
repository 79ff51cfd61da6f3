import { useCallback, useEffect, useMemo, useState } from 'react';
import { PLAN_SHELF } from '../../../shared/application/PlanShelf';
import type { Sheet } from '../../../shared/domain/entities';
import { useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import { useService } from '../../../shared/ui/hooks/useServices';
import { askFirst } from '../../../shared/ui/kit';
import { useGoBack } from '../../../shared/ui/routes';
import { lineUp, type Fit } from '../application/lineUp';
import { replaceDrawing } from '../application/replaceDrawing';
import { REVISIONS, type Proposal } from '../application/Revisions';
import { SHEET_FINISHER } from '../application/SheetFinisher';
import { useLiningUp } from './useLiningUp';
import { useOutcome } from './useOutcome';

/** A proposed replacement, from the choice of page to the edit. Leaving without it changes nothing. */
export function useReplacement(sheet: Sheet, proposal: Proposal) {
  const edit = useEdit();
  const goBack = useGoBack();
  const shelf = useService(PLAN_SHELF);
  const revisions = useService(REVISIONS);
  const finisher = useService(SHEET_FINISHER);
  const now = {
    before: sheet,
    measurements: useJob(job => job.measurementsOn(sheet.id)),
  };
  // As they were on arrival, so that the screen holds still while it slides away after the edit.
  const [{ before, measurements }] = useState(now);
  const [{ page, byHand }, choose] = useState<{ page: number; byHand?: Fit }>({
    page: proposal.likeliest,
  });
  const revision = useMemo(
    () => ({ before, after: proposal.pages[page], measurements }),
    [before, measurements, page, proposal],
  );
  const byItself = useOutcome(
    revision,
    useCallback(signal => lineUp(shelf, revision, signal), [shelf, revision]),
  );
  const fit = byHand ?? byItself;
  const pair = useMemo(
    () => (fit ? { ...revision, ...fit } : null),
    [fit, revision],
  );
  const liningUp = useLiningUp(revision, made =>
    choose({ page, byHand: made }),
  );

  useEffect(
    () => () => revisions.settle(proposal, 'declined'),
    [proposal, revisions],
  );

  return {
    pair,
    measurements,
    liningUp,
    page,
    turnTo: (next: number) => choose({ page: next }),
    async accept() {
      if (!fit) {
        return;
      }
      const isAgreed =
        fit.isLinedUp ||
        proposal.isLost ||
        measurements.length === 0 ||
        (await askFirst({
          title: 'Replace without lining up?',
          message:
            'The measurements keep their quantities, but may not sit on their walls. Check the scale again before you measure more.',
          action: 'Replace anyway',
        }));
      const replacement = { ...proposal, ...fit, drawing: revision.after };
      // A second press would move the measurements twice.
      const isOpen = revisions.proposalFor(sheet.id) === proposal;
      if (
        isAgreed &&
        isOpen &&
        edit(
          'Replace drawing',
          job => replaceDrawing(job, replacement),
          `Replaced the drawing of ${sheet.name}`,
        )
      ) {
        revisions.settle(proposal, 'accepted');
        finisher.resume();
        goBack();
      }
    },
  };
}
