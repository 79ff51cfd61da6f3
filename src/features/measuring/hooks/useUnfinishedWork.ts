import { useEffect, useEffectEvent, useRef } from 'react';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useService } from '../../../shared/ui/hooks/useServices';
import { showToast, withdrawToast } from '../../../shared/ui/kit';
import { KEPT_DRAFTS, pageOf } from '../application/KeptDrafts';
import { itemFor } from '../domain/activeItem';
import { toolInHand } from '../domain/ToolInHand';
import type { Face } from './Face';
import { useChoices } from './useChoices';
import { useOpenSheet } from './useOpenSheet';

const RESUMED = 'This was left unfinished. Carry on, or cancel it.';

/** Sees that a mode's draft is never lost: it is kept as it grows, taken up again, and finished on leaving. */
export function useUnfinishedWork(face: Face): void {
  const { draft } = face;
  const { sheet } = useOpenSheet();
  const job = useJob(open => open);
  const drafts = useService(KEPT_DRAFTS);
  const inHand = useChoices(toolInHand);
  const isKept = useRef(false);

  const arrive = useEffectEvent(() => {
    const left = drafts.leftOn(job, sheet.id);
    if (
      face.resume &&
      left?.inHand.tool === inHand.tool &&
      left.inHand.mode === inHand.mode
    ) {
      face.resume(left.draft, left.move);
      showToast(RESUMED);
    }
  });
  const keep = useEffectEvent((now: unknown, choices: typeof inHand) => {
    if (now) {
      const { kind, itemIds } = choices;
      // With none chosen it is for the latest item, which may be another by the time it is taken up.
      const itemId = itemFor(job, kind, itemIds[kind])?.id;
      drafts.keep(
        sheet,
        { ...choices, itemIds: { ...itemIds, [kind]: itemId } },
        now,
      );
    } else if (isKept.current) {
      drafts.forget(sheet.id);
      withdrawToast(RESUMED);
    }
    isKept.current = !!now;
  });
  const leave = useEffectEvent(() => {
    const stored = job.sheet(sheet.id);
    // Points on a drawing that has been replaced or deleted must not be saved as they are.
    const isInPlace = !!stored && pageOf(stored) === pageOf(sheet);
    if (isInPlace) {
      face.leave?.();
    }
    if (isInPlace && !face.isStuck) {
      keep(undefined, inHand);
    } else if (isKept.current) {
      drafts.putDown(sheet.id);
    }
  });

  useEffect(() => {
    arrive();
    return () => leave();
  }, []);
  useEffect(() => keep(draft, inHand), [draft, inHand]);
}
