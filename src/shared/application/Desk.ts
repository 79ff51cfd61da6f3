import {
  timestamp,
  type Measurement,
  type RecentFile,
} from '../domain/entities';
import { Refusal } from '../domain/errors';
import { reversed, updated, type ChangeSet } from '../domain/job/changes';
import { Job, type JobContents, type JobView } from '../domain/job/Job';
import { faultAfter } from '../domain/job/soundness';
import { toPut, type Write } from './ports/RecordStore';
import type { SaveQueue } from './SaveQueue';
import { readJob, writesForJob } from './storedJobs';
import { token } from './token';
import type { TradeList } from './TradeList';
import { Watched } from './Watched';

const UNDO_STEPS = 500;

interface Step {
  readonly label: string;
  readonly changes: ChangeSet;
}

/** The open project and its history. Every edit passes through here on its way to the screen and the database. */
export class Desk extends Watched {
  private open: Job | null = null;
  private wantedId: string | null = null;
  private done: Step[] = [];
  private undone: Step[] = [];

  constructor(
    private readonly saves: SaveQueue,
    private readonly trades: TradeList,
  ) {
    super();
  }

  get projectId(): string | null {
    return this.open?.project.id ?? null;
  }

  get job(): JobView {
    return this.openJob();
  }

  /** What Undo would take back. */
  get lastStep(): Step | undefined {
    return this.done.at(-1);
  }

  /** What Redo would make again. */
  get nextStep(): Step | undefined {
    return this.undone.at(-1);
  }

  /** Every change that Undo or Redo could still replay, and so every plan file that must stay. */
  get remembered(): ChangeSet {
    return [...this.done, ...this.undone].flatMap(step => step.changes);
  }

  /** A load that fails rejects, and writes nothing. */
  async openProject(projectId: string): Promise<void> {
    this.wantedId = projectId;
    if (this.projectId !== projectId) {
      const contents = await readJob(this.saves, projectId);
      if (this.wantedId === projectId && this.projectId !== projectId) {
        this.lay(new Job(contents));
      }
    }
  }

  /** Saves a new project and opens it. */
  startProject(
    contents: Pick<JobContents, 'project'> & Partial<JobContents>,
  ): Promise<void> {
    this.saves.save(
      writesForJob({
        sheets: [],
        lineItems: [],
        measurements: [],
        ...contents,
      }),
      contents.project.id,
    );
    return this.openProject(contents.project.id);
  }

  close(): void {
    this.wantedId = null;
    this.lay(null);
  }

  /** One undo step, saved at once. Throws a `Refusal`, with nothing changed, if it would break a rule. */
  edit(label: string, changes: ChangeSet): void {
    const made = this.commit(changes, true);
    if (made.length > 0) {
      this.done = [
        ...this.done.slice(1 - UNDO_STEPS),
        { label, changes: made },
      ];
      this.undone = [];
    }
    this.announce();
  }

  /** Saves what is not an edit (a view, a thumbnail, a title block's name): no undo step, and "last edited" stays. */
  note(changes: ChangeSet): void {
    this.commit(changes, false);
    this.announce();
  }

  undo(): void {
    this.replay(this.done, this.undone);
  }

  redo(): void {
    this.replay(this.undone, this.done);
  }

  /** Shows a drag in the totals until the next edit, or an empty preview. */
  preview(measurements: readonly Measurement[]): void {
    this.open?.preview(measurements);
    this.announce();
  }

  /** Remembers where Continue should come back to. */
  async visit(
    place: RecentFile['place'],
    sheetId: string | null = null,
  ): Promise<void> {
    const { id } = this.job.project;
    const last = await this.saves.get('recents', id);
    if (
      this.projectId === id &&
      (last?.place !== place || last.sheetId !== sheetId)
    ) {
      this.saves.save(
        [
          toPut('recents', {
            id,
            projectId: id,
            openedAt: timestamp(),
            place,
            sheetId,
          }),
        ],
        id,
      );
    }
  }

  private openJob(): Job {
    if (!this.open) {
      throw new Refusal('No project is open.');
    }
    return this.open;
  }

  private lay(job: Job | null): void {
    this.open = job;
    this.done = [];
    this.undone = [];
    this.announce();
  }

  private replay(from: Step[], to: Step[]): void {
    const step = from.at(-1);
    if (step) {
      to.push({
        label: step.label,
        changes: this.commit(reversed(step.changes), true),
      });
      from.pop();
      this.announce();
    }
  }

  private commit(changes: ChangeSet, isEdit: boolean): ChangeSet {
    const job = this.openJob();
    const { id } = job.project;
    // Slow work, such as an import, can finish after the user has moved to another project.
    if (
      changes.some(
        ({ after }) =>
          after && ('projectId' in after ? after.projectId : after.id) !== id,
      )
    ) {
      throw new Refusal('That project is no longer open.');
    }
    if (isEdit) {
      job.preview([]);
    }
    const made = job.apply(changes);
    for (const change of made) {
      const fault = faultAfter(job, change);
      if (fault) {
        job.apply(reversed(made));
        throw new Refusal(fault);
      }
    }
    if (made.length > 0) {
      made.forEach(
        change =>
          change.collection === 'lineItems' &&
          change.after &&
          this.trades.ensure(change.after.tradeId),
      );
      const edited = isEdit
        ? { updatedAt: timestamp(), total: job.bid.total }
        : {};
      const summary = job.apply([
        updated('projects', job.project, {
          ...edited,
          sheetCount: job.sheets.length,
        }),
      ]);
      const writes = [...made, ...summary].map(
        change =>
          ({
            collection: change.collection,
            id: change.id,
            record: change.after,
          }) as Write,
      );
      this.saves.save(writes, id);
    }
    return made;
  }
}

export const DESK = token<Desk>('Desk');
