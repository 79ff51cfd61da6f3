import {
  SMALL_VALUES,
  type SmallValues,
} from '../../../shared/application/ports/SmallValues';
import {
  SAVE_QUEUE,
  type SaveQueue,
} from '../../../shared/application/SaveQueue';
import { recipe } from '../../../shared/application/token';
import { Watched } from '../../../shared/application/Watched';
import {
  newId,
  type Drawing,
  type Sheet,
} from '../../../shared/domain/entities';
import {
  transformPoint,
  type SheetPoint,
} from '../../../shared/domain/geometry/points';
import type { JobView } from '../../../shared/domain/job/Job';
import type { ToolInHand } from '../domain/ToolInHand';

/** Drafts are read back unchecked, so raise the number when a mode's draft changes its form. */
export const DRAFTS_KEY = 'drafts.1';
/** Long enough for a new point to be painted first. */
const WRITE_AFTER_MS = 30;

interface KeptDraft {
  /** Sorts after the id of every measurement that was made before it. */
  readonly id: string;
  readonly sheetId: string;
  readonly page: string;
  readonly inHand: ToolInHand;
  readonly draft: unknown;
}

/** Names the pixel space that points were placed in. */
export const pageOf = ({ sourceFile, pageIndex }: Drawing): string =>
  `${sourceFile} ${pageIndex}`;

/** A draft that can still be finished. `move` carries its points to a drawing that has replaced theirs. */
function resumable(job: JobView, kept: KeptDraft) {
  const sheet = job.sheet(kept.sheetId);
  const { itemIds, kind } = kept.inHand;
  const itemId = itemIds[kind];
  if (!sheet || (itemId && !job.item(itemId))) {
    return undefined;
  }
  const isOnPage = (drawing: Drawing) => pageOf(drawing) === kept.page;
  const earlier = isOnPage(sheet) ? null : sheet.superseded.find(isOnPage);
  // A kill can come between saving a shape and forgetting its draft.
  const wasFinished = job
    .measurementsOn(sheet.id)
    .some(({ id }) => id > kept.id);
  if (earlier === undefined || wasFinished) {
    return undefined;
  }
  const move = (point: SheetPoint) =>
    earlier ? transformPoint(earlier.toSheet, point) : point;
  return { ...kept, move };
}

/** Each sheet's unfinished work, kept so that it outlasts the app. None of it is in the bid. */
class KeptDrafts extends Watched {
  areRead = false;

  private readonly bySheet = new Map<string, KeptDraft>();

  /** A second viewer on one of these sheets must not take up its draft too. */
  private readonly onScreen = new Set<string>();

  constructor(
    private readonly values: SmallValues,
    saves: SaveQueue,
  ) {
    super();
    this.read(saves)
      // A draft that cannot be read must not keep its sheet from opening.
      .catch(() => undefined)
      .then(() => {
        this.areRead = true;
        this.announce();
      });
  }

  /** What was left unfinished on a sheet that is being opened. */
  leftOn(job: JobView, sheetId: string) {
    const kept = this.waitingOn(sheetId);
    const left = kept && resumable(job, kept);
    if (kept && !left && job.sheet(sheetId)) {
      this.forget(sheetId);
    }
    return left;
  }

  /** The ids of the sheets whose unfinished work was meant for the bid. */
  unfinishedSheets(job: JobView): string[] {
    return [...this.bySheet.keys()].filter(sheetId => {
      const kept = this.waitingOn(sheetId);
      return kept && !kept.inHand.isJustMeasuring && resumable(job, kept);
    });
  }

  keep(sheet: Sheet, inHand: ToolInHand, draft: unknown): void {
    const [sheetId, page] = [sheet.id, pageOf(sheet)];
    this.onScreen.add(sheetId);
    this.bySheet.set(sheetId, { id: newId(), sheetId, page, inHand, draft });
    this.write();
  }

  /** Leaves a draft for whoever opens its sheet next. */
  putDown(sheetId: string): void {
    this.onScreen.delete(sheetId);
    this.announce();
  }

  forget(sheetId: string): void {
    this.bySheet.delete(sheetId);
    this.putDown(sheetId);
    this.write();
  }

  private waitingOn(sheetId: string): KeptDraft | undefined {
    return this.onScreen.has(sheetId) ? undefined : this.bySheet.get(sheetId);
  }

  private async read(saves: SaveQueue): Promise<void> {
    const all: KeptDraft[] = JSON.parse(
      (await this.values.get(DRAFTS_KEY)) ?? '[]',
    );
    for (const kept of all) {
      if (await saves.get('sheets', kept.sheetId)) {
        this.bySheet.set(kept.sheetId, kept);
      }
    }
  }

  private write(): void {
    setTimeout(() => {
      // With no room to store it, the draft is still on screen.
      this.values
        .set(DRAFTS_KEY, JSON.stringify([...this.bySheet.values()]))
        .catch(() => undefined);
    }, WRITE_AFTER_MS);
  }
}

export const KEPT_DRAFTS = recipe(
  'KeptDrafts',
  services =>
    new KeptDrafts(services.get(SMALL_VALUES), services.get(SAVE_QUEUE)),
);
