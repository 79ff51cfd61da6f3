import { DESK, type Desk } from '../../../shared/application/Desk';
import { PlanShelf } from '../../../shared/application/PlanShelf';
import {
  FILE_STORE,
  projectFolder,
  PROJECTS_FOLDER,
  SCRATCH_FOLDER,
  type FileStore,
} from '../../../shared/application/ports/FileStore';
import {
  PLAN_RENDERER,
  type PlanDocument,
  type PlanRenderer,
} from '../../../shared/application/ports/PlanRenderer';
import { recipe } from '../../../shared/application/token';
import { Watched } from '../../../shared/application/Watched';
import {
  newId,
  type Sheet,
  THUMBNAIL_SIDE,
} from '../../../shared/domain/entities';
import { updated } from '../../../shared/domain/job/changes';
import { BACKGROUND_WORK, type BackgroundWork } from '../../reading';
import { nameFromTitle } from '../domain/sheetNames';

const NO_SHEETS: readonly Sheet[] = [];

const keyOf = ({ id, sourceFile, pageIndex, password }: Sheet) =>
  `${id} ${sourceFile} ${pageIndex} ${password}`;

/**
 * Draws the thumbnails and reads the text of the open project's sheets, behind the user's work.
 * What is left to do is told from the sheets themselves, so it carries on after a restart.
 */
class SheetFinisher extends Watched {
  /** The sheets of the last import, until they are finished. */
  arrivals: readonly string[] = [];
  private readonly busy = new Set<string>();
  private readonly failed = new Set<string>();
  private readonly inView = new Set<string>();
  /** Its own, so that going through many files never closes the one being measured. */
  private readonly shelf: PlanShelf;
  private sheets = NO_SHEETS;
  private overviewsAwaited = 0;

  constructor(
    private readonly desk: Desk,
    private readonly files: FileStore,
    private readonly renderer: PlanRenderer,
    private readonly work: BackgroundWork,
  ) {
    super();
    this.shelf = new PlanShelf({
      open: (uri, password) =>
        renderer.open(uri, password, { inBackground: true }),
    });
    desk.subscribe(() => this.openSheets() !== this.sheets && this.carryOn());
  }

  get unfinished(): Sheet[] {
    return this.sheets.filter(
      sheet =>
        (sheet.thumbnailUri === '' || sheet.searchText === null) &&
        !this.hasFailed(sheet),
    );
  }

  hasFailed(sheet: Sheet): boolean {
    return this.failed.size > 0 && this.failed.has(keyOf(sheet));
  }

  /** Also tries again what failed, which may have been for lack of room. */
  resume(): void {
    this.failed.clear();
    this.carryOn();
  }

  /** Takes on an import's sheets, one at a time until the first of them is ready to open. */
  async welcome(
    sheets: readonly Sheet[],
    firstDrawn: Promise<void>,
  ): Promise<void> {
    this.arrivals = sheets.map(({ id }) => id);
    this.overviewsAwaited++;
    this.carryOn();
    await firstDrawn;
    this.overviewsAwaited--;
    this.carryOn();
  }

  /** Puts a sheet ahead of the rest, until the function that it returns is called. */
  favour(sheetId: string): () => void {
    this.inView.add(sheetId);
    return () => {
      this.inView.delete(sheetId);
    };
  }

  private openSheets(): readonly Sheet[] {
    return this.desk.projectId ? this.desk.job.sheets : NO_SHEETS;
  }

  private carryOn(): void {
    this.sheets = this.openSheets();
    const { unfinished } = this;
    const waiting = unfinished.filter(({ id }) => !this.busy.has(id));
    const room =
      (this.overviewsAwaited > 0 ? 1 : this.renderer.pagesAtOnce) -
      this.busy.size;
    [
      ...new Set([
        ...waiting.filter(({ id }) => this.inView.has(id)),
        ...waiting,
      ]),
    ]
      .slice(0, Math.max(0, room))
      .forEach(sheet => this.finish(sheet));
    if (unfinished.length === 0) {
      this.arrivals = [];
    }
    if (this.busy.size === 0) {
      this.shelf.close(PROJECTS_FOLDER);
    }
    this.announce();
  }

  private async finish(sheet: Sheet): Promise<void> {
    this.busy.add(sheet.id);
    try {
      await this.shelf.use(sheet, async plan => {
        // Asked for together, the two share one parse of the page.
        const [thumbnailUri, text] = await Promise.all([
          sheet.thumbnailUri || this.drawThumbnail(sheet, plan),
          sheet.searchText === null ? this.readText(sheet, plan) : null,
        ]);
        const now = this.stillOpen(sheet);
        if (now) {
          const keepsName = now.nameIsTyped || now.superseded.length > 0;
          this.desk.note([
            updated('sheets', now, {
              thumbnailUri,
              searchText: text?.searchText ?? now.searchText,
              name:
                text?.name && !keepsName
                  ? nameFromTitle(this.openSheets(), now, text.name)
                  : now.name,
            }),
          ]);
        }
      });
    } catch {
      this.failed.add(keyOf(sheet));
    }
    this.busy.delete(sheet.id);
    this.carryOn();
  }

  private async drawThumbnail(
    sheet: Sheet,
    plan: PlanDocument,
  ): Promise<string> {
    const name = `${newId()}.jpg`;
    const draft = `${SCRATCH_FOLDER}/${name}`;
    await plan.renderPage(sheet.pageIndex, THUMBNAIL_SIDE, draft);
    // Its project may have been deleted meanwhile, and must not get its folder back.
    if (!this.stillOpen(sheet)) {
      await this.files.remove(draft);
      return '';
    }
    const path = `${projectFolder(sheet.projectId)}/${name}`;
    await this.files.move(draft, path);
    return path;
  }

  private async readText(sheet: Sheet, plan: PlanDocument) {
    const runs = await plan.readText(sheet.pageIndex);
    return this.work.run('readSheetText', { runs, sheet });
  }

  private stillOpen(sheet: Sheet): Sheet | undefined {
    const now = this.desk.projectId ? this.desk.job.sheet(sheet.id) : undefined;
    return now && keyOf(now) === keyOf(sheet) ? now : undefined;
  }
}

export const SHEET_FINISHER = recipe(
  'SheetFinisher',
  services =>
    new SheetFinisher(
      services.get(DESK),
      services.get(FILE_STORE),
      services.get(PLAN_RENDERER),
      services.get(BACKGROUND_WORK),
    ),
);
