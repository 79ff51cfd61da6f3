import type { Measurement, Sheet } from '../../../../shared/domain/entities';
import type {
  Box,
  Segment,
  SheetPoint,
} from '../../../../shared/domain/geometry/points';
import { metresPerPx } from '../../../../shared/domain/quantities/measure';
import { letteringOf, type Lettering } from '../../domain/Lettering';
import { lineBetween, type Spot } from '../../domain/lines/Line';
import { readRoomLabel } from '../../domain/rooms/roomLabel';
import type { Survey } from '../../domain/rooms/survey';
import type { Trace } from '../../domain/rooms/traceRoom';
import {
  firstWindow,
  widerWindow,
  type SurveyWindow,
} from '../../domain/rooms/windows';
import type { OpenSheet } from '../OpenSheet';
import { readGrey } from '../readGrey';

export interface FoundRoom {
  readonly outline: Pick<
    Measurement,
    'points' | 'closed' | 'arcs' | 'name' | 'openEdges' | 'doorways'
  >;
  readonly isSure: boolean;
}

export type RoomAnswer = FoundRoom | 'on a wall' | 'not enclosed';

type Opened = Pick<OpenSheet, 'document' | 'work'>;

interface Surveyed {
  readonly box: Box;
  readonly survey: Survey;
}

const SURVEYS_KEPT = 6;

/** Finds the rooms of one sheet at one scale. It keeps what it has read, since the next room is usually next door. */
export class RoomFinder {
  private surveyed: readonly Surveyed[] = [];

  private lettering?: readonly Lettering[];

  private readonly scale: number;

  constructor(private readonly sheet: Sheet) {
    this.scale = metresPerPx(sheet);
  }

  /** `lines` are drawn by the user to close an open space. */
  async find(
    { document, work }: Opened,
    tap: SheetPoint,
    lines: readonly Segment[] = [],
    signal?: AbortSignal,
  ): Promise<RoomAnswer> {
    const { sheet, scale } = this;
    const traceIn = async ({ box, survey }: Surveyed) => {
      const spotOf = ([x, y]: SheetPoint) => ({
        x: (x - box.x) * scale,
        y: (y - box.y) * scale,
      });
      const asked = {
        survey,
        tap: spotOf(tap),
        lines: lines.map(([from, to]) => lineBetween(spotOf(from), spotOf(to))),
      };
      return { box, ...(await work.run('traceRoom', asked, { signal })) };
    };

    const known = this.surveyAround(tap);
    const quick = known && (await traceIn(known));
    if (quick?.isSure) {
      return this.answer(document, quick);
    }

    let best: (Trace & { box: Box }) | undefined;
    let window: SurveyWindow | null = firstWindow(sheet, tap);
    do {
      const { image, box, zoom } = await readGrey(
        document,
        sheet,
        window.box,
        window.zoom,
        signal,
      );
      const survey = await work.run(
        'surveyWalls',
        { image, pixel: scale / zoom },
        { signal },
      );
      if (window.step === 0) {
        this.surveyed = [{ box, survey }, ...this.surveyed].slice(
          0,
          SURVEYS_KEPT,
        );
      }
      const trace = await traceIn({ box, survey });
      // A guess from near by is better than one from a coarser survey.
      best =
        !best || (trace.outline && (!best.outline || trace.spills.length === 0))
          ? trace
          : best;
      window = widerWindow(sheet, tap, window, trace.spills);
    } while (window);
    return this.answer(document, best);
  }

  private surveyAround([x, y]: SheetPoint): Surveyed | undefined {
    const depthIn = ({ box }: Surveyed) =>
      Math.min(
        x - box.x,
        y - box.y,
        box.x + box.width - x,
        box.y + box.height - y,
      );
    return this.surveyed
      .filter(known => depthIn(known) > 0)
      .sort((a, b) => depthIn(b) - depthIn(a))[0];
  }

  private async answer(
    document: Opened['document'],
    { box, outline, isSure, spills }: Trace & { box: Box },
  ): Promise<RoomAnswer> {
    if (!outline) {
      return spills.length > 0 ? 'not enclosed' : 'on a wall';
    }
    const { sheet, scale } = this;
    const pointOf = ({ x, y }: Spot): SheetPoint => [
      box.x + x / scale,
      box.y + y / scale,
    ];
    const points = outline.corners.map(pointOf);
    this.lettering ??= letteringOf(
      await document.readText(sheet.pageIndex),
      sheet,
    );
    const label = readRoomLabel(this.lettering, points, outline.area);
    return {
      isSure: isSure && !label.disagrees,
      outline: {
        points,
        closed: true,
        arcs: [],
        name: label.name,
        openEdges: outline.openEdges,
        doorways: outline.doorways.map(([from, to]) => [
          pointOf(from),
          pointOf(to),
        ]),
      },
    };
  }
}
