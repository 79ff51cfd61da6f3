import type { Measurement } from '../../../../shared/domain/entities';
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
  FIRST_REACH,
  firstWindow,
  widerWindow,
  type ScaledDrawing,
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
  readonly centre: SheetPoint;
  readonly box: Box;
  readonly survey: Survey;
}

const SURVEYS_KEPT = 6;

/** Finds the rooms of one sheet at one scale. It keeps what it has read, since the next room is usually next door. */
export class RoomFinder {
  private surveyed: readonly Surveyed[] = [];

  private lettering?: readonly Lettering[];

  private lookingAhead?: Promise<unknown>;

  private readonly scale: number;

  constructor(private readonly sheet: ScaledDrawing) {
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
    if (
      Math.min(...tap, sheet.widthPx - tap[0], sheet.heightPx - tap[1]) <= 0
    ) {
      return 'not enclosed';
    }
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

    await this.lookingAhead;
    const known = this.surveyAround(tap, 0);
    const quick = known && (await traceIn(known));
    if (quick?.isSure) {
      return this.answer(document, quick);
    }

    let best: (Trace & { box: Box }) | undefined;
    let window: SurveyWindow | null = firstWindow(sheet, tap);
    do {
      const trace = await traceIn(
        await this.survey({ document, work }, window, signal),
      );
      const { box } = trace;
      if (
        !best ||
        (trace.outline && (!best.outline || trace.spills.length === 0))
      ) {
        // A small room that the first, finest survey could not close is in doubt, whatever a coarser one says.
        const isSmall = trace.outline?.corners.every(
          ({ x, y }) =>
            Math.max(
              Math.abs(x - (tap[0] - box.x) * scale),
              Math.abs(y - (tap[1] - box.y) * scale),
            ) <
            FIRST_REACH - 1,
        );
        best = { ...trace, isSure: trace.isSure && !(best && isSmall) };
      }
      window = widerWindow(sheet, tap, window, trace.spills);
    } while (window);
    return this.answer(document, best);
  }

  /** Surveys where the pointer is, so that a click there is answered at once. */
  lookAhead(opened: Opened, at: SheetPoint): Promise<unknown> {
    if (!this.lookingAhead && !this.surveyAround(at, FIRST_REACH * 0.6)) {
      // Whatever fails here fails again on the click, which reports it.
      this.lookingAhead = Promise.allSettled([
        this.survey(opened, firstWindow(this.sheet, at)),
        this.readLettering(opened.document),
      ]).then(() => (this.lookingAhead = undefined));
    }
    return Promise.resolve(this.lookingAhead);
  }

  private async survey(
    { document, work }: Opened,
    window: SurveyWindow,
    signal?: AbortSignal,
  ): Promise<Surveyed> {
    const { image, box, zoom } = await readGrey(
      document,
      this.sheet,
      window.box,
      window.zoom,
      signal,
    );
    const survey = await work.run(
      'surveyWalls',
      { image, pixel: this.scale / zoom },
      { signal },
    );
    const surveyed = { box, survey, centre: window.centre };
    if (window.step === 0) {
      this.surveyed = [surveyed, ...this.surveyed].slice(0, SURVEYS_KEPT);
    }
    return surveyed;
  }

  private async readLettering(document: Opened['document']) {
    return (this.lettering ??= letteringOf(
      await document.readText(this.sheet.pageIndex),
      this.sheet,
    ));
  }

  /** The nearest survey that reaches at least `margin` metres beyond a point. */
  private surveyAround(
    [x, y]: SheetPoint,
    margin: number,
  ): Surveyed | undefined {
    const depthIn = ({ centre }: Surveyed) =>
      FIRST_REACH -
      this.scale * Math.max(Math.abs(x - centre[0]), Math.abs(y - centre[1]));
    return this.surveyed
      .filter(known => depthIn(known) > margin)
      .sort((a, b) => depthIn(b) - depthIn(a))[0];
  }

  private async answer(
    document: Opened['document'],
    { box, outline, isSure, spills }: Trace & { box: Box },
  ): Promise<RoomAnswer> {
    if (!outline) {
      return spills.length > 0 ? 'not enclosed' : 'on a wall';
    }
    const { scale } = this;
    const pointOf = ({ x, y }: Spot): SheetPoint => [
      box.x + x / scale,
      box.y + y / scale,
    ];
    const points = outline.corners.map(pointOf);
    const label = readRoomLabel(
      await this.readLettering(document),
      points,
      outline.area,
    );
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
