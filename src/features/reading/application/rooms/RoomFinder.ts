import type { Measurement } from '../../../../shared/domain/entities';
import type {
  Box,
  Segment,
  SheetPoint,
} from '../../../../shared/domain/geometry/points';
import { metresPerPx } from '../../../../shared/domain/quantities/measure';
import type { Lettering } from '../../domain/Lettering';
import { lineBetween, type Spot } from '../../domain/lines/Line';
import type { Outline } from '../../domain/rooms/outline';
import { readRoomLabel } from '../../domain/rooms/roomLabel';
import type { Survey } from '../../domain/rooms/survey';
import type { Asked, Trace } from '../../domain/rooms/traceRoom';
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

type Traced = Trace & { readonly box: Box; readonly asked: Asked };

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
      return {
        box,
        asked,
        ...(await work.run('traceRoom', asked, { signal })),
      };
    };

    await this.lookingAhead;
    const known = this.surveyAround(tap, 0);
    const quick = known && (await traceIn(known));
    if (quick?.isSure) {
      return this.answer({ document, work }, quick, signal);
    }

    const isCentred = quick && this.surveyAround(tap, FIRST_REACH - 1);
    const lookIn = async (window: SurveyWindow, halftone?: number) =>
      traceIn(await this.survey({ document, work }, window, signal, halftone));
    let window: SurveyWindow | null = firstWindow(sheet, tap);
    let best = isCentred ? quick : await lookIn(window);
    for (
      let trace = best;
      (window = widerWindow(sheet, window, trace.spill));
    ) {
      trace = await lookIn(window);
      if (trace.outline && (!best.outline || !trace.spill)) {
        // A room that the first, finest survey held whole and could not close is in doubt, whatever a coarser one says.
        const isLarge = this.placed(trace.box, trace.outline.corners).some(
          corner => this.reachOf(tap, corner) > FIRST_REACH - 1,
        );
        best = { ...trace, isSure: trace.isSure && isLarge };
      }
    }
    const halftone = this.surveyAround(tap, 0)?.survey.halftone;
    if (halftone && !best.isSure) {
      // What is black may be ducts, but may be new walls, so the doubt stays.
      const bare = await lookIn(firstWindow(sheet, tap), halftone);
      best = bare.isSure ? { ...bare, isSure: false } : best;
    }
    return this.answer({ document, work }, best, signal);
  }

  /** Surveys where the pointer is, so that a click there is answered at once. */
  lookAhead(opened: Opened, at: SheetPoint): Promise<unknown> {
    if (!this.lookingAhead && !this.surveyAround(at, FIRST_REACH * 0.6)) {
      // Whatever fails here fails again on the click, which reports it.
      this.lookingAhead = Promise.allSettled([
        this.survey(opened, firstWindow(this.sheet, at)),
      ]).then(() => (this.lookingAhead = undefined));
    }
    return Promise.resolve(this.lookingAhead);
  }

  private async survey(
    { document, work }: Opened,
    window: SurveyWindow,
    signal?: AbortSignal,
    halftone?: number,
  ): Promise<Surveyed> {
    const { image, box, zoom } = await readGrey(
      document,
      this.sheet,
      window.box,
      window.zoom,
      signal,
    );
    const [survey] = await Promise.all([
      work.run(
        'surveyWalls',
        { image, pixel: this.scale / zoom, halftone },
        { signal },
      ),
      // The renderer is free meanwhile, and the room will need its name.
      this.readLettering({ document, work }),
    ]);
    const surveyed = { box, survey, centre: window.centre };
    if (window.step === 0 && !halftone) {
      this.surveyed = [surveyed, ...this.surveyed].slice(0, SURVEYS_KEPT);
    }
    return surveyed;
  }

  private async readLettering({ document, work }: Opened) {
    return (this.lettering ??= await work.run('letteringOf', {
      runs: await document.readText(this.sheet.pageIndex),
      sheet: this.sheet,
    }));
  }

  /** The nearest survey that reaches at least `margin` metres beyond a point. */
  private surveyAround(at: SheetPoint, margin: number): Surveyed | undefined {
    const reach = ({ centre }: Surveyed) => this.reachOf(centre, at);
    return this.surveyed
      .filter(known => reach(known) < FIRST_REACH - margin)
      .sort((a, b) => reach(a) - reach(b))[0];
  }

  /** Half the side, in metres, of the square about one point that reaches another. */
  private reachOf(from: SheetPoint, to: SheetPoint): number {
    return (
      this.scale *
      Math.max(Math.abs(to[0] - from[0]), Math.abs(to[1] - from[1]))
    );
  }

  private placed(box: Box, spots: readonly Spot[]): SheetPoint[] {
    return spots.map(({ x, y }) => [
      box.x + x / this.scale,
      box.y + y / this.scale,
    ]);
  }

  private async answer(
    opened: Opened,
    { box, asked, outline, others, isSure, spill }: Traced,
    signal?: AbortSignal,
  ): Promise<RoomAnswer> {
    if (!outline) {
      return spill ? 'not enclosed' : 'on a wall';
    }
    const lettering = await this.readLettering(opened);
    const labelled = (reading: Outline) => {
      const points = this.placed(box, reading.corners);
      return {
        ...reading,
        points,
        ...readRoomLabel(lettering, points, reading),
      };
    };
    const fitting = (readings: readonly Outline[]) =>
      readings.map(labelled).find(({ hasItsArea }) => hasItsArea);
    const first = labelled(outline);
    // A printed area only chooses among outlines; it never becomes the quantity.
    const { points, name, openEdges, doorways } =
      (first.disagrees &&
        (fitting(others) ??
          fitting(
            await opened.work.run('tracePastScreens', asked, { signal }),
          ))) ||
      first;
    return {
      isSure: first.isConfirmed || (isSure && !first.disagrees),
      outline: {
        points,
        closed: true,
        arcs: [],
        name,
        openEdges,
        doorways: doorways
          .map(ends => this.placed(box, ends))
          .map(([from, to]) => [from, to]),
      },
    };
  }
}
