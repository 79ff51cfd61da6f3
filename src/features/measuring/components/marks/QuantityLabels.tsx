import type { Measurement } from '../../../../shared/domain/entities';
import { labelColour } from '../../../../shared/domain/markup/colours';
import {
  areaAnchor,
  placeLabels,
  runAnchor,
} from '../../../../shared/domain/markup/labels';
import {
  isIncomplete,
  sizeOf,
} from '../../../../shared/domain/quantities/measure';
import { INK, toScreen, type BoardView } from '../../../../shared/ui/board';
import { useJob } from '../../../../shared/ui/hooks/useJob';
import { boxAbout, type Indexed } from '../../domain/ShapeIndex';
import { useLooks, useOpenSheet, useReadings } from '../../hooks/useOpenSheet';
import { Pill, pillSize } from './Pill';
import { NOT_SURE } from './RoomMarks';

const LONGEST_NAME = 20;
/** A label any longer than this would bury its run. */
const SHARE_OF_RUN = 0.55;
const AROUND_MARKER = 6;

const shortened = (name: string) =>
  [...name].length > LONGEST_NAME
    ? `${[...name]
        .slice(0, LONGEST_NAME - 1)
        .join('')
        .trim()}…`
    : name;

interface Props {
  view: BoardView;
  /** The first get their labels first. */
  shapes: readonly Indexed[];
  /** No label covers one of these. */
  markers: readonly Indexed[];
  cutOuts: ReadonlyMap<string, readonly Measurement[]>;
}

/** Each shape's quantity, with a name where the colour alone does not tell and there is room for one. */
export function QuantityLabels({ view, shapes, markers, cutOuts }: Props) {
  const { sheet } = useOpenSheet();
  const job = useJob(open => open);
  const looks = useLooks();
  const { quantity } = useReadings();

  const wanted = shapes.flatMap(({ measurement, minX, minY, maxX, maxY }) => {
    const { id, kind, lineItemId, repeats, isDoubtful } = measurement;
    const { x, y } = toScreen(
      view,
      kind === 'area'
        ? areaAnchor(measurement, cutOuts.get(id))
        : runAnchor(measurement),
    );
    const look = looks.get(lineItemId);
    if (!look || x < 0 || y < 0 || x > view.width || y > view.height) {
      return [];
    }
    if (isIncomplete(measurement)) {
      return {
        id,
        text: 'Incomplete',
        fill: INK.fault,
        anchor: [x, y - 20] as const,
        ...pillSize('Incomplete'),
      };
    }
    const value =
      quantity(kind, sizeOf(measurement, sheet, cutOuts.get(id))) +
      (repeats > 1 ? ` × ${repeats}` : '');
    const name =
      measurement.name || (look.sharesColour && job.item(lineItemId)?.name);
    const across = view.turn % 180 === 0 ? maxX - minX : maxY - minY;
    const room =
      (kind === 'area'
        ? across
        : SHARE_OF_RUN * Math.max(maxX - minX, maxY - minY)) * view.zoom;
    const fitting = (...texts: string[]) =>
      texts.find(each => pillSize(each).width <= room);
    const text = isDoubtful
      ? (fitting(`${NOT_SURE} · ${value}`) ?? NOT_SURE)
      : fitting(name ? `${shortened(name)} · ${value}` : value, value);
    return text
      ? {
          id,
          text,
          fill: isDoubtful ? INK.doubt : labelColour(look.colour),
          anchor: [x, y] as const,
          ...pillSize(text),
        }
      : [];
  });

  const keepClear = (wanted.length > 0 ? markers : []).map(({ minX, minY }) => {
    const { x, y } = toScreen(view, [minX, minY]);
    return boxAbout([x, y], AROUND_MARKER);
  });
  return placeLabels(wanted, { ...view, x: 0, y: 0 }, keepClear).map(
    ({ id, text, fill, box }) => (
      <Pill
        key={id}
        text={text}
        fill={fill}
        x={box.x + box.width / 2}
        y={box.y + box.height / 2}
      />
    ),
  );
}
