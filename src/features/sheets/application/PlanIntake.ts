import {
  PAGE_ENTRIES,
  type PageEntries,
} from '../../../shared/application/pdf/PageEntries';
import {
  PLAN_SHELF,
  type PlanShelf,
} from '../../../shared/application/PlanShelf';
import {
  FILE_STORE,
  projectFolder,
  SCRATCH_FOLDER,
  type FileStore,
  type OutsideFile,
} from '../../../shared/application/ports/FileStore';
import {
  LockedPlanError,
  OversizedImageError,
  type PlanDocument,
} from '../../../shared/application/ports/PlanRenderer';
import { recipe } from '../../../shared/application/token';
import { newId, type Drawing } from '../../../shared/domain/entities';
import {
  Cancelled,
  Refusal,
  stopIfCancelled,
} from '../../../shared/domain/errors';
import { LIMITS } from '../../../shared/domain/limits';
import { sheetSize, type PageEntry } from '../../../shared/domain/page';

/** How slow work on a file keeps in touch with the user. */
export interface Attendant {
  readonly signal: AbortSignal;
  report(label: string, fraction: number): void;
  /** Null when the user has none to give. */
  askPassword(fileName: string, wasWrong: boolean): Promise<string | null>;
}

type Source = Pick<Drawing, 'sourceFile' | 'fileName' | 'password'>;

const LONGEST_IMAGE_SIDE = 6000;

/** Copies a plan into a project's folder and gives each page its pixel space. */
class PlanIntake {
  constructor(
    private readonly files: FileStore,
    private readonly shelf: PlanShelf,
    private readonly entries: PageEntries,
  ) {}

  /** A failure leaves no file behind. `onOpen` gets a PDF's first page as soon as it can be drawn. */
  async takeIn(
    file: OutsideFile,
    projectId: string,
    attendant: Attendant,
    onOpen?: (firstPage: Drawing) => void,
  ): Promise<Drawing[]> {
    const { files } = this;
    const id = newId();
    const stem = `${projectFolder(projectId)}/${id}`;
    const copy = `${SCRATCH_FOLDER}/${id}`;
    const source = (sourceFile: string): Source => ({
      sourceFile,
      fileName: file.name,
      password: null,
    });
    try {
      refuseIfHuge(file.size);
      attendant.report('Copying the file', 0.1);
      await files.keep(file, copy);
      refuseIfHuge(file.size ?? (await files.size(copy)));
      stopIfCancelled(attendant.signal);
      attendant.report('Opening the file', 0.6);

      const start = String.fromCharCode(
        ...(await files.read(copy, { offset: 0, length: 1024 })),
      );
      if (!start.includes('%PDF-')) {
        return [
          await this.keepPhoto(source(copy), stem, start.startsWith('\x89PNG')),
        ];
      }
      await files.move(copy, `${stem}.pdf`);
      const pdf = await this.unlock(source(`${stem}.pdf`), attendant);
      return await this.shelf.use(pdf, plan => this.pagesOf(pdf, plan, onOpen));
    } catch (error) {
      await this.discard([
        copy,
        ...['pdf', 'png', 'jpg'].map(ending => `${stem}.${ending}`),
      ]);
      throw error;
    }
  }

  /** What cannot be removed now is tidied away at the next start. */
  async discard(paths: readonly string[]): Promise<void> {
    await Promise.allSettled(
      paths.map(async path => {
        await this.shelf.close(path);
        await this.files.remove(path);
      }),
    );
  }

  /** Asks for a password until the file opens. Giving none rejects with `Cancelled`. */
  async unlock(source: Source, attendant: Attendant): Promise<Source> {
    try {
      return await this.shelf.use(source, async () => source);
    } catch (error) {
      if (!(error instanceof LockedPlanError && error.canUnlock)) {
        throw error;
      }
      const password = await attendant.askPassword(
        source.fileName,
        source.password !== null,
      );
      if (password === null) {
        throw new Cancelled();
      }
      return this.unlock({ ...source, password }, attendant);
    }
  }

  private async pagesOf(
    source: Source,
    plan: PlanDocument,
    onOpen?: (firstPage: Drawing) => void,
  ): Promise<Drawing[]> {
    if (plan.pageCount > LIMITS.pagesInFile) {
      throw new Refusal(
        `This PDF has ${plan.pageCount} pages, and a file can have up to ${LIMITS.pagesInFile}. Split it and import the parts.`,
      );
    }
    const reading = this.entries.of(source);
    const sizes = await Promise.all(
      Array.from({ length: plan.pageCount }, (_, page) => plan.pageSize(page)),
    );
    const drawing = (pageIndex: number, entry?: PageEntry): Drawing => ({
      ...source,
      sourceType: 'pdf',
      pageIndex,
      ...sheetSize(sizes[pageIndex], entry),
    });
    // A page looks the same whatever its /UserUnit, so drawing need not wait for that.
    onOpen?.(drawing(0));
    const entries = await reading;
    return sizes.map((_, page) => drawing(page, entries[page]));
  }

  /** A PNG within the limit keeps its clean lines. Any other photo becomes an upright JPEG that every device reads alike. */
  private async keepPhoto(
    copy: Source,
    stem: string,
    isPng: boolean,
  ): Promise<Drawing> {
    const { width, height, sourceFile } = await this.shelf.use(
      copy,
      async photo => {
        const size = await photo.pageSize(0);
        if (size.width * size.height > LIMITS.imagePixels) {
          throw new OversizedImageError();
        }
        if (isPng && Math.max(size.width, size.height) <= LONGEST_IMAGE_SIDE) {
          await this.files.copy(copy.sourceFile, `${stem}.png`);
          return { ...size, sourceFile: `${stem}.png` };
        }
        const drawn = await photo.renderPage(
          0,
          LONGEST_IMAGE_SIDE,
          `${stem}.jpg`,
        );
        return { ...drawn, sourceFile: `${stem}.jpg` };
      },
    );
    await this.discard([copy.sourceFile]);
    return {
      ...copy,
      sourceFile,
      sourceType: 'image',
      pageIndex: 0,
      widthPx: width,
      heightPx: height,
    };
  }
}

function refuseIfHuge(bytes: number | null): void {
  if (bytes !== null && bytes > LIMITS.planFileBytes) {
    throw new Refusal(
      `This file is over ${LIMITS.planFileBytes / 1e6} MB. Split it and import the parts.`,
    );
  }
}

export const PLAN_INTAKE = recipe(
  'PlanIntake',
  services =>
    new PlanIntake(
      services.get(FILE_STORE),
      services.get(PLAN_SHELF),
      services.get(PAGE_ENTRIES),
    ),
);
