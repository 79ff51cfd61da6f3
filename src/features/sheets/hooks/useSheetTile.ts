import { useEffect } from 'react';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useService, useWatched } from '../../../shared/ui/hooks/useServices';
import { SHEET_FINISHER } from '../application/SheetFinisher';

export function useSheetTile(sheetId: string) {
  const finisher = useService(SHEET_FINISHER);
  const { sheet, isMeasured } = useJob(job => ({
    sheet: job.sheet(sheetId),
    isMeasured: job.measurementsOn(sheetId).length > 0,
  }));
  const hasFailed = useWatched(
    finisher,
    () => !!sheet && finisher.hasFailed(sheet),
  );
  useEffect(() => finisher.favour(sheetId), [finisher, sheetId]);
  return { sheet, isMeasured, hasNoPreview: hasFailed && !sheet?.thumbnailUri };
}
