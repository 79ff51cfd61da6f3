import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Shapes from 'lucide-react-native/icons/shapes';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import {
  KEYS_AND_WHEEL,
  type KeyPress,
} from '../../../../shared/application/ports/KeysAndWheel';
import {
  distance,
  type SheetPoint,
} from '../../../../shared/domain/geometry/points';
import type { Pointer } from '../../../../shared/ui/board';
import { useJob } from '../../../../shared/ui/hooks/useJob';
import { useService } from '../../../../shared/ui/hooks/useServices';
import { MeasurementDetails } from '../../../../shared/ui/job/MeasurementDetails';
import { copyParts } from '../../application/editParts';
import { MoveToItemDialog } from '../../components/items/MoveToItemDialog';
import { SelectionMarks } from '../../components/marks/SelectionMarks';
import { REACH } from '../../domain/grips';
import { closest } from '../../domain/nearest';
import { isLooseEnd, looseEndsFor } from '../../domain/pointEdits';
import { hitTest, partOf } from '../../domain/selecting';
import { boxAbout } from '../../domain/ShapeIndex';
import { nudgeFor } from '../arrowKeys';
import type { Face } from '../Face';
import { useOpenSheet } from '../useOpenSheet';
import { useDragging } from './useDragging';
import { useSelection } from './useSelection';
import { useSelectionEdits } from './useSelectionEdits';
import { useSelectionReadout } from './useSelectionReadout';

/** Select: picks points, edges and shapes, to move, connect, copy or delete. */
export function useSelecting(): Face {
  const { sheet, camera, shapesIn } = useOpenSheet();
  const job = useJob(open => open);
  const keys = useService(KEYS_AND_WHEEL);
  const { selection, selectionNow, send } = useSelection();
  const edits = useSelectionEdits(selection, send);
  const [step, setStep] = useState<
    'several' | 'connect' | 'details' | 'move' | null
  >(null);
  const hovered = useRef<SheetPoint | null>(null);
  const toggle = (wanted: typeof step) =>
    setStep(step === wanted ? null : wanted);

  const { parts, point, edge } = selection;
  const only = parts.length === 1 ? job.measurement(parts[0].id) : undefined;
  const vertex =
    only && point !== null ? { measurement: only, index: point } : null;
  const looseEnd = vertex && isLooseEnd(vertex) ? vertex : null;
  const connecting = step === 'connect' ? looseEnd : null;
  const isAdding = () => step === 'several' || keys.isHeld('Shift');

  const onTap = ({ at, zoom, device }: Pointer) => {
    const reach = REACH[device] / zoom;
    const near = shapesIn(boxAbout(at, reach));
    if (!connecting) {
      send({
        type: 'tap',
        hit: hitTest(near, at, reach),
        isAdding: isAdding(),
      });
      return;
    }
    const end = closest(
      looseEndsFor(connecting, near),
      ({ measurement, index }) => distance(measurement.points[index], at),
      reach,
    );
    if (end) {
      setStep(null);
      edits.connect(connecting, end);
    }
  };
  const { drag, hands, letGo } = useDragging({
    selectionNow,
    send,
    isBoxing: isAdding,
    onTap,
  });
  const moving = new Map(drag?.shapes.map(shape => [shape.id, shape]));
  const shapes = copyParts(job, parts, moving);
  const readout = useSelectionReadout(selection, shapes);
  const isAny = parts.length > 0;
  const isWhole = isAny && point === null;

  const onKey = (press: KeyPress): boolean => {
    const nudge = camera.now && nudgeFor(press, camera.now);
    const withCommand: Record<string, false | (() => void)> = {
      a: () =>
        send({
          type: 'only',
          parts: shapesIn(boxAbout([0, 0], sheet.widthPx + sheet.heightPx)).map(
            partOf,
          ),
        }),
      c: isAny && edits.copy,
      x: isAny && edits.cut,
      v: () => edits.paste(hovered.current),
      d: edits.duplicate,
    };
    const alone = nudge
      ? () => edits.nudge(nudge)
      : ['Delete', 'Backspace'].includes(press.key) && edits.remove;
    const run = press.command ? withCommand[press.key] : isAny && alone;
    // An edit in mid-drag, Undo too, would be overwritten by the drop.
    if (run && !drag) {
      run();
    }
    return !!run || (!!drag && press.command);
  };

  return {
    ...readout,
    ...(connecting && { hint: 'Tap the end of another run' }),
    hands: {
      ...(connecting ? {} : hands),
      onTap,
      onAim: ({ at }) => (hovered.current = at),
      onAimEnd: () => (hovered.current = null),
    },
    overlay: view => (
      <SelectionMarks
        {...{ view, selection, shapes, connecting }}
        aim={drag?.aim}
        box={drag?.box}
      />
    ),
    chips: [
      shapes.some(({ isDoubtful }) => isDoubtful) && {
        label: 'Looks right',
        icon: Check,
        run: edits.confirm,
      },
      !!looseEnd && {
        label: 'Connect',
        icon: Link,
        key: 'j',
        isOn: !!connecting,
        run: () => toggle('connect'),
      },
      only?.kind === 'area' &&
        !only.cutsOutOf &&
        edge !== null && {
          label: 'No wall',
          icon: DoorOpen,
          isOn: only.openEdges.includes(edge),
          run: edits.toggleWall,
        },
      !!only &&
        edge !== null && {
          label: 'Add point',
          icon: Plus,
          run: edits.addPoint,
        },
      !!vertex && {
        label: 'Whole shape',
        icon: Shapes,
        run: () => send({ type: 'only', parts }),
      },
      isWhole && { label: 'Duplicate', icon: Copy, run: edits.duplicate },
      !!only &&
        !only.cutsOutOf && {
          label: 'Details',
          icon: Pencil,
          run: () => setStep('details'),
        },
      isWhole &&
        shapes.every(({ kind }) => kind === shapes[0].kind) && {
          label: 'Move to item',
          icon: ArrowRightLeft,
          run: () => setStep('move'),
        },
      {
        label: 'Select many',
        icon: SquareDashed,
        isOn: step === 'several',
        run: () => toggle('several'),
      },
    ],
    ...(step === 'several' &&
      !isAny && { hint: 'Tap each shape, or drag a box around them' }),
    ...(isAny && {
      action: {
        label: vertex ? 'Delete point' : 'Delete',
        icon: Trash,
        run: edits.remove,
        isDestructive: true,
      },
      cancel() {
        letGo();
        setStep(null);
        send({ type: 'only', parts: drag || connecting ? parts : [] });
      },
    }),
    leave: letGo,
    onKey,
    dialog: (
      <>
        {step === 'details' && only && (
          <MeasurementDetails
            measurementId={only.id}
            onClose={() => setStep(null)}
          />
        )}
        {step === 'move' && isAny && (
          <MoveToItemDialog
            kind={shapes[0].kind}
            onPick={edits.moveTo}
            onClose={() => setStep(null)}
          />
        )}
      </>
    ),
  };
}
