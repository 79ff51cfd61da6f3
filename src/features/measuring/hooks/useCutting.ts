import { useEffect, useState } from 'react';
import { PLAN_SHELF } from '../../../shared/application/PlanShelf';
import type { SheetPoint } from '../../../shared/domain/geometry/points';
import { useJob } from '../../../shared/ui/hooks/useJob';
import { useService } from '../../../shared/ui/hooks/useServices';
import { showFailure } from '../../../shared/ui/kit';

const PIXELS = 168;

/** A small square picture of the plan about a point, once it is drawn. */
export function useCutting(
  sheetId: string,
  [x, y]: SheetPoint,
  reach: number,
): string | null {
  const job = useJob(open => open);
  const shelf = useService(PLAN_SHELF);
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    const sheet = job.sheet(sheetId);
    if (!sheet) {
      return;
    }
    const side = Math.min(2 * reach, sheet.widthPx, sheet.heightPx);
    const start = (middle: number, page: number) =>
      Math.max(0, Math.min(page - side, middle - side / 2)) / page;
    const region = {
      x: start(x, sheet.widthPx),
      y: start(y, sheet.heightPx),
      width: side / sheet.widthPx,
      height: side / sheet.heightPx,
    };
    const control = new AbortController();
    const { signal } = control;
    const drawn = shelf
      .use(sheet, plan =>
        plan.renderRegion(sheet.pageIndex, {
          region,
          width: PIXELS,
          height: PIXELS,
          signal,
        }),
      )
      .catch(showFailure);
    drawn.then(picture => picture && !signal.aborted && setUri(picture.uri));
    return () => {
      control.abort();
      drawn.then(picture => picture && picture.release());
    };
  }, [job, reach, sheetId, shelf, x, y]);
  return uri;
}
