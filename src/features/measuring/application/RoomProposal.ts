import { Watched } from '../../../shared/application/Watched';
import { explainFailure } from '../../../shared/domain/errors';
import type {
  Segment,
  SheetPoint,
} from '../../../shared/domain/geometry/points';
import { spansAt } from '../../../shared/domain/markup/rings';
import type { FoundRoom, RoomAnswer } from '../../reading';
import { crossingOf } from '../domain/crossing';

interface ProposedRoom extends FoundRoom {
  readonly tap: SheetPoint;
}

interface Step {
  readonly rooms: readonly ProposedRoom[];
  readonly lines: readonly Segment[];
  /** A tap in a space that was open, to try again when a line is drawn. */
  readonly unclosed?: SheetPoint;
}

/** A tap in a room, or a line drawn to close one. */
export type RoomRequest =
  { readonly tap: SheetPoint } | { readonly line: Segment };

interface Turn {
  readonly request?: RoomRequest;
}

type FindRoom = (
  tap: SheetPoint,
  lines: readonly Segment[],
  signal: AbortSignal,
) => Promise<RoomAnswer>;

const NOTHING: Step = { rooms: [], lines: [] };

const HINTS = {
  tangled: 'These walls could not be made out. Trace this room by its corners.',
  'on a wall': 'That is a wall. Tap the floor inside a room.',
  'not enclosed':
    'No closed room here. Tap inside one, or draw a line across the opening.',
};

export const liesIn = (
  [x, y]: SheetPoint,
  outline: readonly SheetPoint[],
): boolean =>
  spansAt([outline], y).some(([left, right]) => x > left && x < right);

/** The rooms that have been tapped and not yet accepted. Taps are taken in turn, however fast they come. */
export class RoomProposal extends Watched {
  problem: string | null = null;

  waiting: readonly Turn[] = [];

  private steps: readonly Step[] = [];

  private queue = Promise.resolve();

  private control = new AbortController();

  constructor(private readonly find: FindRoom) {
    super();
  }

  get current(): Step {
    return this.steps.at(-1) ?? NOTHING;
  }

  get isBusy(): boolean {
    return this.waiting.length > 0;
  }

  /** Proposes the room around a point, or takes back one that is proposed already. */
  tap(tap: SheetPoint): void {
    this.inTurn({ request: { tap } }, async signal => {
      const { rooms, lines } = this.current;
      const others = rooms.filter(room => !liesIn(tap, room.outline.points));
      if (others.length < rooms.length) {
        return { rooms: others, lines };
      }
      const answer = await this.findSound(tap, lines, signal);
      if (typeof answer !== 'string') {
        return { rooms: withRoom(rooms, { ...answer, tap }), lines };
      }
      this.problem = HINTS[answer];
      return answer === 'not enclosed' ? { rooms, lines, unclosed: tap } : null;
    });
  }

  /** A line may cut a room that is proposed, so all are found again. */
  drawLine(line: Segment): void {
    this.inTurn({ request: { line } }, async signal => {
      const { unclosed, rooms: before } = this.current;
      const lines = [...this.current.lines, line];
      let step: Step = { rooms: [], lines };
      for (const tap of [
        ...before.map(room => room.tap),
        ...(unclosed ? [unclosed] : []),
      ]) {
        const answer = await this.findSound(tap, lines, signal);
        step =
          typeof answer === 'string'
            ? { ...step, unclosed: tap }
            : { ...step, rooms: withRoom(step.rooms, { ...answer, tap }) };
      }
      return step;
    });
  }

  takeBack(): void {
    this.restart(this.isBusy ? this.steps : this.steps.slice(0, -1));
  }

  clear(): void {
    this.restart([]);
  }

  refuse(problem: string): void {
    this.problem = problem;
    this.announce();
  }

  /** Hands the rooms over once every tap is answered, and starts afresh if they were taken. */
  accept(take: (rooms: readonly ProposedRoom[]) => boolean): void {
    const handOver = () => {
      if (this.current.rooms.length > 0 && take(this.current.rooms)) {
        this.steps = [];
        this.problem = null;
        this.announce();
      }
    };
    if (this.isBusy) {
      this.inTurn({}, async () => {
        handOver();
        return null;
      });
    } else {
      handOver();
    }
  }

  private async findSound(
    ...asked: Parameters<FindRoom>
  ): Promise<RoomAnswer | 'tangled'> {
    const answer = await this.find(...asked);
    return typeof answer !== 'string' && crossingOf(answer.outline)
      ? 'tangled'
      : answer;
  }

  private restart(steps: readonly Step[]): void {
    this.control.abort();
    this.control = new AbortController();
    this.waiting = [];
    this.steps = steps;
    this.problem = null;
    this.announce();
  }

  private inTurn(
    turn: Turn,
    next: (signal: AbortSignal) => Promise<Step | null>,
  ): void {
    const { signal } = this.control;
    this.waiting = [...this.waiting, turn];
    this.problem = null;
    this.announce();
    this.queue = this.queue.then(async () => {
      try {
        const step = signal.aborted ? null : await next(signal);
        if (step && !signal.aborted) {
          this.steps = [...this.steps, step];
        }
      } catch (error) {
        this.problem = signal.aborted ? null : explainFailure(error);
      }
      this.waiting = this.waiting.filter(other => other !== turn);
      this.announce();
    });
  }
}

/** What to ask, in order, to come to the same proposal again. The rooms are then found at the scale of the day. */
export const requestsFor = (
  { lines, rooms }: Step,
  waiting: readonly Turn[],
): RoomRequest[] => [
  ...lines.map(line => ({ line })),
  ...rooms.map(({ tap }) => ({ tap })),
  ...waiting.flatMap(({ request }) => request ?? []),
];

/** No floor is proposed twice: a room that takes in an earlier tap replaces that tap's room. */
const withRoom = (rooms: readonly ProposedRoom[], room: ProposedRoom) => [
  ...rooms.filter(({ tap }) => !liesIn(tap, room.outline.points)),
  room,
];
