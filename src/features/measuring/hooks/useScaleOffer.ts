import { useQuery } from '@tanstack/react-query';
import { useOverview } from '../../../shared/ui/board';
import { CACHED } from '../../../shared/ui/cached';
import { useEdit, useJob } from '../../../shared/ui/hooks/useJob';
import { useService } from '../../../shared/ui/hooks/useServices';
import { SCALE_READER, type ScaleOffer } from '../../reading';
import { acceptScale } from '../application/setScale';
import { reasonFor } from '../domain/scaleReasons';
import { useChoices } from './useChoices';
import { useOpenSheet } from './useOpenSheet';

/** The scale that the open sheet gives of itself, for as long as it has none. */
export function useScaleOffer() {
  const { sheet } = useOpenSheet();
  const reader = useService(SCALE_READER);
  const edit = useEdit();
  const { picked, kind, takeTool, choose } = useChoices(choices => ({
    picked: choices.scaleOffer,
    kind: choices.kind,
    takeTool: choices.takeTool,
    choose: choices.set,
  }));
  const isWanted = sheet.scaleUnitsPerPx === null && sheet.sourceType === 'pdf';
  const isDrawn = useOverview(sheet).uri !== undefined;
  // A failure offers nothing, and calibrating by hand carries on.
  const { data: reading } = useQuery({
    queryKey: CACHED.scaleReading(sheet.sourceFile, sheet.pageIndex),
    queryFn: ({ signal }) => reader.read(sheet, signal),
    enabled: isWanted && isDrawn,
    staleTime: Infinity,
  });
  if (!isWanted || !reading || reading.offers.length === 0) {
    return null;
  }
  const offer = reading.offers.find(one => one === picked) ?? reading.offers[0];
  return {
    offer,
    offers: reading.offers,
    reason: reasonFor(offer, reading),
    isPlain:
      offer.isChecked && !reading.contradicted && reading.offers.length === 1,
    pick: (scaleOffer: ScaleOffer) => choose({ scaleOffer }),
    accept() {
      if (edit('Set scale', () => acceptScale(sheet, offer))) {
        takeTool(kind);
      }
    },
  };
}

/** What the tool in hand is doing while a scale is on offer; null where the offer would be in its way. */
export function useOfferMoment(): 'idle' | 'blocked' | 'calibrating' | null {
  const { sheet } = useOpenSheet();
  const hasCounts = useJob(job => job.measurementsOn(sheet.id).length > 0);
  const moment = useChoices(({ tool }) => {
    if (tool === 'count' || (tool === 'select' && hasCounts)) {
      return null;
    }
    return tool === 'select'
      ? 'idle'
      : tool === 'calibrate'
        ? 'calibrating'
        : 'blocked';
  });
  return useScaleOffer() && moment;
}
