import type { SheetPoint } from '../../../../shared/domain/geometry/points';
import { useJob } from '../../../../shared/ui/hooks/useJob';
import { addMarkers } from '../../application/addShapes';
import { Handles } from '../../components/marks/Handles';
import type { Face } from '../Face';
import { useChoices } from '../useChoices';
import { useOpenSheet, useReadings } from '../useOpenSheet';
import { useTarget } from '../useTarget';
import { useToolState } from '../useToolState';

/** Count: each tap drops a marker, and is saved as an edit of its own. */
export function useCounting(): Face<readonly SheetPoint[]> {
  const { sheet } = useOpenSheet();
  const { item, colour, isJustMeasuring, add } = useTarget('count');
  const takeTool = useChoices(choices => choices.takeTool);
  const [tally, setTally, tallyNow] = useToolState<readonly SheetPoint[]>([]);
  const unsaved = isJustMeasuring ? tally : [];
  const saved = useJob(job =>
    (item ? job.measurementsOf(item.id) : []).reduce(
      (sum, { sheetId, points }) =>
        sum + (sheetId === sheet.id ? points.length : 0),
      0,
    ),
  );

  return {
    value: useReadings().quantity('count', saved + unsaved.length),
    hint:
      saved > 0
        ? 'On this sheet · Tap the next one'
        : 'Tap each one to count it',
    hands: {
      onTap({ at }) {
        if (isJustMeasuring) {
          setTally([...tallyNow(), at]);
        } else {
          add('Count', (job, target) => addMarkers(job, target, [at]));
        }
      },
    },
    overlay: view => (
      <Handles view={view} points={unsaved} colour={colour} isSolid />
    ),
    done: () => takeTool('select'),
    resume: (kept, move) => setTally(kept.map(move)),
    ...(unsaved.length > 0 && { draft: unsaved, cancel: () => setTally([]) }),
  };
}
