import Layers from 'lucide-react-native/icons/layers';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { scaleName } from '../../../../shared/domain/scales';
import { INK } from '../../../../shared/ui/board';
import { useJob } from '../../../../shared/ui/hooks/useJob';
import { canShareScale } from '../../application/setScale';
import { DraftMarks } from '../../components/marks/DraftMarks';
import { KnownDistanceDialog } from '../../components/scale/KnownDistanceDialog';
import { ShareScaleDialog } from '../../components/scale/ShareScaleDialog';
import { StandardScaleDialog } from '../../components/scale/StandardScaleDialog';
import { isAcross, NO_SPAN, spanWith } from '../../domain/calibrating';
import type { Face } from '../Face';
import { useAim } from '../useAim';
import { useChoices } from '../useChoices';
import { useOpenSheet, useReadings } from '../useOpenSheet';
import { useToolState } from '../useToolState';

const BOTH_ENDS = 'Tap both ends of a long, known dimension';

/** Calibrate: sets the scale from a known dimension, or checks one that was picked. */
export function useCalibrating(): Face {
  const { sheet } = useOpenSheet();
  const { distance } = useReadings();
  const { kind, takeTool } = useChoices(choices => ({
    kind: choices.kind,
    takeTool: choices.takeTool,
  }));
  const [{ points, problem }, setSpan, spanNow] = useToolState(NO_SPAN);
  const [open, setOpen] = useState<'standard' | 'share' | null>(null);
  const [wasCalibrated, setCalibrated] = useState(false);
  const { aim, hands } = useAim(points.slice(0, 1), ({ at }) =>
    setSpan(spanWith(spanNow(), at)),
  );
  const hasScale = sheet.scaleUnitsPerPx !== null;
  const canShare =
    useJob(job => job.sheets.some(other => canShareScale(sheet, other))) &&
    hasScale;

  const isUnchecked = hasScale && !sheet.scaleChecked;
  // A photo or scan may be stretched, which only a dimension the other way can show.
  const firstSpan = wasCalibrated ? sheet.calibrationPoints : null;
  const clear = () => setSpan(NO_SPAN);
  const goOn = () => takeTool(kind);
  const next = points.length === 1 ? aim?.at : undefined;
  const [value, hint] = firstSpan
    ? [
        'Check the other way',
        'Photos can be stretched. Tap a second dimension, at right angles.',
      ]
    : isUnchecked
      ? ['Check the scale', `Prints are often half size. ${BOTH_ENDS}.`]
      : [hasScale ? scaleName(sheet) : 'Set the scale', BOTH_ENDS];

  return {
    value,
    hint: points.length === 1 ? 'Tap the other end' : hint,
    problem,
    hands,
    overlay: view => (
      <DraftMarks
        view={view}
        colour={INK.guide}
        shape={{
          points: next ? [...points, next] : points,
          closed: false,
          arcs: [],
        }}
        placed={points}
        aim={points.length < 2 ? aim : null}
        live={next && hasScale ? 'points' : undefined}
        distance={distance}
      />
    ),
    chips: [
      sheet.sourceType === 'pdf' && {
        label: 'Standard scale',
        icon: List,
        run: () => setOpen('standard'),
      },
      canShare && {
        label: 'Apply to other sheets',
        icon: Layers,
        run: () => setOpen('share'),
      },
    ],
    action: isUnchecked || firstSpan ? { label: 'Skip', run: goOn } : undefined,
    ...(points.length === 1 && { cancel: clear, takeBack: clear }),
    dialog: (
      <>
        {points.length === 2 && (
          <KnownDistanceDialog
            span={[points[0], points[1]]}
            purpose={
              firstSpan && isAcross(firstSpan, [points[0], points[1]])
                ? 'across'
                : isUnchecked
                  ? 'check'
                  : 'calibrate'
            }
            onClose={clear}
            onSaved={() => {
              clear();
              if (sheet.sourceType === 'image' && !firstSpan) {
                setCalibrated(true);
              } else {
                goOn();
              }
            }}
          />
        )}
        {open === 'standard' && (
          <StandardScaleDialog onClose={() => setOpen(null)} />
        )}
        {open === 'share' && <ShareScaleDialog onClose={() => setOpen(null)} />}
      </>
    ),
  };
}
