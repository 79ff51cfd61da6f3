import { memo, useMemo } from 'react';
import { Path } from 'react-native-svg';
import { hatchPath, shapePath } from '../../../../shared/domain/markup/paths';
import { ringsOf } from '../../../../shared/domain/markup/rings';
import {
  cutOutsAmong,
  isIncomplete,
} from '../../../../shared/domain/quantities/measure';
import {
  BoardLayer,
  boxInView,
  INK,
  OnSheet,
  type BoardView,
} from '../../../../shared/ui/board';
import { useJob } from '../../../../shared/ui/hooks/useJob';
import { patchesByItem } from '../../domain/patches';
import type { Indexed } from '../../domain/ShapeIndex';
import { useChoices } from '../../hooks/useChoices';
import { useLooks, useOpenSheet } from '../../hooks/useOpenSheet';
import { Handles } from './Handles';
import { ItemShapes } from './ItemShapes';
import { QuantityLabels } from './QuantityLabels';
import { DOUBT_DASH } from './RoomMarks';

/** With more shapes than this in view they are specks, and are drawn as plainly as can be. */
const CROWD = 1500;
/** With more than this on the sheet, each patch is one path. */
const BUSY = 500;
/** Only this many, of at least this size on screen, get a hatch and a label. */
const DETAILED = { most: 150, leastSize: 24 };
const HATCH_SPACING = 9;

const extentOf = ({ minX, minY, maxX, maxY }: Indexed) =>
  Math.max(maxX - minX, maxY - minY);

/** Lines and markers thin out as the sheet shrinks, so that they do not bury it. */
const weightAt = (zoom: number) =>
  Math.max(0.55, Math.min(1, Math.sqrt(zoom * 2)));

/** Every saved shape in view. It is drawn again after an edit or a gesture, never during one. */
export const FinishedShapes = memo(
  ({ view, hasLabels }: { view: BoardView; hasLabels: boolean }) => {
    const { sheet, shapesIn, patchesNow } = useOpenSheet();
    const measurements = useJob(job => job.measurementsOn(sheet.id));
    const hidden = useChoices(choices => choices.hiddenItemIds);
    const looks = useLooks();
    const cutOuts = useMemo(() => cutOutsAmong(measurements), [measurements]);

    const box = boxInView(view, 10);
    const inView = shapesIn(box);
    const isCrowded = inView.length > CROWD;
    const unfinished = inView.filter(({ measurement }) =>
      isIncomplete(measurement),
    );
    const doubtful = inView.filter(({ measurement }) => measurement.isDoubtful);
    const detailed = inView
      .filter(
        entry =>
          extentOf(entry) * view.zoom >= DETAILED.leastSize &&
          !entry.measurement.cutsOutOf &&
          !isIncomplete(entry.measurement),
      )
      .sort((a, b) => extentOf(b) - extentOf(a))
      .slice(0, DETAILED.most);

    return (
      <BoardLayer view={view}>
        <OnSheet view={view}>
          {detailed.map(({ measurement: area }) => {
            const look = looks.get(area.lineItemId);
            return (
              !!look?.hatch.length && (
                <Path
                  key={area.id}
                  d={hatchPath(
                    ringsOf(area, cutOuts.get(area.id)),
                    look.hatch,
                    HATCH_SPACING / view.zoom,
                    box,
                  )}
                  stroke={look.colour}
                  strokeOpacity={0.45}
                  strokeWidth={1 / view.zoom}
                />
              )
            );
          })}
          {[...patchesByItem(patchesNow(), box)].map(([itemId, patches]) => {
            const look = looks.get(itemId);
            const unit = (isCrowded ? 0.28 : weightAt(view.zoom)) / view.zoom;
            return (
              look &&
              !hidden.has(itemId) && (
                <ItemShapes
                  key={itemId}
                  isMerged={measurements.length > BUSY}
                  {...{ patches, look, unit, isCrowded }}
                />
              )
            );
          })}
          {doubtful.length > 0 && (
            <Path
              testID="doubtful-rooms"
              d={doubtful.map(room => shapePath(room.measurement)).join('')}
              fill="none"
              stroke={INK.doubt}
              strokeWidth={3 / view.zoom}
              strokeDasharray={DOUBT_DASH.map(part => part / view.zoom)}
            />
          )}
        </OnSheet>
        <Handles
          view={view}
          points={unfinished.flatMap(({ measurement }) => measurement.points)}
          colour={INK.fault}
        />
        <QuantityLabels
          view={view}
          shapes={[
            ...new Set([
              ...unfinished,
              ...doubtful,
              ...(hasLabels ? detailed : []),
            ]),
          ]}
          markers={inView.filter(({ marker }) => marker !== null)}
          cutOuts={cutOuts}
        />
      </BoardLayer>
    );
  },
);
