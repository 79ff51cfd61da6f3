import { useEffect, useMemo, useState } from 'react';
import { createStore } from 'zustand';
import type { Sheet } from '../../../shared/domain/entities';
import { updated } from '../../../shared/domain/job/changes';
import { useCamera } from '../../../shared/ui/board';
import { useDesk, useJob } from '../../../shared/ui/hooks/useJob';
import { ShapeIndex } from '../domain/ShapeIndex';
import type { Face } from './Face';
import { useChoices } from './useChoices';
import type { OpenSheet } from './useOpenSheet';

/** Lays a sheet on the board where it was last left, and remembers the sheet and its view for Continue. */
export function useSheetOnBoard(sheet: Sheet, footroom: number): OpenSheet {
  const { id, turn } = sheet;
  const desk = useDesk();
  const job = useJob(open => open);
  const camera = useCamera(sheet, {
    turn,
    footroom,
    lastView: job.sheet(id)?.lastView,
  });
  const [index] = useState(() => new ShapeIndex());
  const [faces] = useState(() =>
    createStore<Face>(() => ({ value: '', hint: '' })),
  );
  const hidden = useChoices(choices => choices.hiddenItemIds);

  useEffect(() => {
    desk.visit('sheet', id);
    return camera.subscribe(() => {
      const stored = job.sheet(id);
      if (
        stored &&
        desk.projectId === stored.projectId &&
        stored.lastView !== camera.outlook
      ) {
        desk.note([updated('sheets', stored, { lastView: camera.outlook })]);
      }
    });
  }, [camera, desk, id, job]);

  return useMemo(
    () => ({
      sheet,
      camera,
      faces,
      patchesNow: () => index.holding(job.measurementsOn(id)).patches,
      shapesIn: box =>
        index
          .holding(job.measurementsOn(id))
          .touching(box)
          .filter(({ measurement }) => !hidden.has(measurement.lineItemId)),
    }),
    [camera, faces, hidden, id, index, job, sheet],
  );
}
