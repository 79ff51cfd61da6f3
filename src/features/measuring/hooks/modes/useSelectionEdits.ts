import type { LineItem } from '../../../../shared/domain/entities';
import type { SheetPoint } from '../../../../shared/domain/geometry/points';
import type { ChangeSet } from '../../../../shared/domain/job/changes';
import { counted } from '../../../../shared/domain/words';
import { useEdit, useJob } from '../../../../shared/ui/hooks/useJob';
import { ask } from '../../../../shared/ui/kit';
import { measurementsAfter } from '../../application/addShapes';
import {
  confirmParts,
  copyParts,
  middleOfAll,
  moveParts,
  movePartsToItem,
  pasteShapes,
  removeParts,
} from '../../application/editParts';
import { connectRuns, reshape, toggleWall } from '../../application/editPoints';
import {
  deletePoint,
  movePoint,
  splitEdge,
  type Vertex,
} from '../../domain/pointEdits';
import {
  partsOf,
  type Part,
  type SelectingEvent,
  type Selection,
} from '../../domain/selecting';
import { useChoices } from '../useChoices';
import { useOpenSheet } from '../useOpenSheet';

/** How far, in screen pixels, a duplicate lies from its original. */
const ASIDE = 24;

export const partsInWords = (parts: readonly Part[]): string =>
  counted(
    parts.length,
    parts.every(({ marker }) => marker !== null) ? 'marker' : 'shape',
  );

/** What can be done to a selection. Each is one undo step. */
export function useSelectionEdits(
  { parts, point, edge }: Selection,
  send: (event: SelectingEvent) => void,
) {
  const { sheet, camera } = useOpenSheet();
  const job = useJob(open => open);
  const edit = useEdit();
  const { clipboard, choose } = useChoices(choices => ({
    clipboard: choices.clipboard,
    choose: choices.set,
  }));
  const only = parts.length === 1 ? job.measurement(parts[0].id) : undefined;
  const selectOnly = (chosen: readonly Part[]) =>
    send({ type: 'only', parts: chosen });

  const lay = (
    label: string,
    shapes: typeof clipboard,
    at?: SheetPoint | null,
  ) => {
    const [x, y] = middleOfAll(shapes);
    const aside = ASIDE / (camera.view?.zoom ?? 1);
    let changes: ChangeSet = [];
    if (
      shapes.length > 0 &&
      edit(
        label,
        () =>
          (changes = pasteShapes(
            job,
            shapes,
            sheet.id,
            at ?? [x + aside, y + aside],
          )),
      )
    ) {
      selectOnly(measurementsAfter(changes).flatMap(partsOf));
    }
  };
  const removeWhole = () => {
    edit(
      'Delete',
      () => removeParts(job, parts),
      `Deleted ${partsInWords(parts)}`,
    );
    selectOnly([]);
  };

  const copy = () => choose({ clipboard: copyParts(job, parts) });

  return {
    copy,
    cut() {
      copy();
      removeWhole();
    },
    paste: (at: SheetPoint | null) => lay('Paste', clipboard, at),
    duplicate: () => lay('Duplicate', copyParts(job, parts)),
    confirm: () => edit('Looks right', () => confirmParts(job, parts)),
    /** The selected point, or else all that is selected. */
    remove() {
      if (!only || point === null) {
        removeWhole();
      } else if (
        edit('Delete point', () => reshape(job, deletePoint(only, point)))
      ) {
        selectOnly(parts);
      }
    },
    nudge([dx, dy]: SheetPoint) {
      edit('Nudge', () =>
        only && point !== null
          ? reshape(
              job,
              movePoint(only, point, [
                only.points[point][0] + dx,
                only.points[point][1] + dy,
              ]),
            )
          : moveParts(job, parts, [dx, dy]),
      );
    },
    addPoint() {
      const split = only && edge !== null && splitEdge(only, edge);
      if (split && edit('Add point', () => reshape(job, split.measurement))) {
        send({
          type: 'tap',
          hit: { parts, point: split.index, edge: null },
          isAdding: false,
        });
      }
    },
    toggleWall() {
      if (only && edge !== null) {
        edit('No wall', () => toggleWall(job, only, edge));
      }
    },
    moveTo(item: LineItem) {
      if (
        edit(
          'Move to item',
          () => movePartsToItem(job, parts, item),
          `Moved ${partsInWords(parts)} to ${item.name}`,
        )
      ) {
        selectOnly(parts.filter(({ marker }) => marker === null));
      }
    },
    async connect(one: Vertex, other: Vertex) {
      const order =
        one.measurement.lineItemId === other.measurement.lineItemId
          ? [one, other]
          : await ask({
              title: 'Which item keeps the run?',
              message:
                'These runs belong to different items. Connected, the whole length goes to one of them.',
              answers: [
                [one, other],
                [other, one],
              ].map(value => ({
                value,
                label: job.item(value[0].measurement.lineItemId)?.name ?? '',
              })),
            });
      if (order && edit('Connect', () => connectRuns(order[0], order[1]))) {
        selectOnly(partsOf(order[0].measurement));
      }
    },
  };
}
