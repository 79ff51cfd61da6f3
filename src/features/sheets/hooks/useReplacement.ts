import { useEffect, useMemo, useState } from 'react';
import type { Sheet } from '../../../shared/domain/entities';
import type { Transform } from '../../../shared/domain/geometry/points';
import { useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import { useService } from '../../../shared/ui/hooks/useServices';
import { askFirst } from '../../../shared/ui/kit';
import { useGoBack } from '../../../shared/ui/routes';
import type { DrawingPair } from '../application/readPair';
import { replaceDrawing } from '../application/replaceDrawing';
import { REVISIONS, type Proposal } from '../application/Revisions';
import { SHEET_FINISHER } from '../application/SheetFinisher';
import { pageOnPage } from '../domain/alignment';
import { useWholeComparison } from './useComparison';
import { useLiningUp } from './useLiningUp';

/** A proposed replacement, from the choice of page to the edit. Leaving without it changes nothing. */
export function useReplacement(sheet: Sheet, proposal: Proposal) {
  const edit = useEdit();
  const goBack = useGoBack();
  const revisions = useService(REVISIONS);
  const finisher = useService(SHEET_FINISHER);
  const now = {
    before: sheet,
    measurements: useJob(job => job.measurementsOn(sheet.id)),
  };
  // As they were on arrival, so that the screen holds still while it slides away after the edit.
  const [{ before, measurements }] = useState(now);
  const [{ page, aligned }, choose] = useState<{
    page: number;
    aligned?: Transform;
  }>({ page: proposal.likeliest });
  const pair = useMemo<DrawingPair>(() => {
    const after = proposal.pages[page];
    return { before, after, toNew: aligned ?? pageOnPage(before, after) };
  }, [aligned, before, page, proposal]);
  const comparison = useWholeComparison(pair);
  const liningUp = useLiningUp(pair, toNew => choose({ page, aligned: toNew }));

  useEffect(
    () => () => revisions.settle(proposal, 'declined'),
    [proposal, revisions],
  );

  return {
    pair,
    comparison,
    measurements,
    liningUp,
    page,
    turnTo: (next: number) => choose({ page: next }),
    async accept() {
      const { isLinedUp, picture } = comparison;
      const isAgreed =
        !picture ||
        isLinedUp ||
        measurements.length === 0 ||
        (await askFirst({
          title: 'Replace without lining up?',
          message:
            'The measurements keep their quantities, but may not sit on their walls. Check the scale again before you measure more.',
          action: 'Replace anyway',
        }));
      const replacement = {
        ...proposal,
        drawing: pair.after,
        toNew: pair.toNew,
        isLinedUp,
      };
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
