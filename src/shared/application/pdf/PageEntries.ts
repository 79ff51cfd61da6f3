import type { Drawing } from '../../domain/entities';
import type { EmbeddedScale, PageEntry } from '../../domain/page';
import { FILE_STORE, type FileStore } from '../ports/FileStore';
import { recipe } from '../token';

type StoredPdf = Pick<Drawing, 'sourceFile' | 'password'>;

/** Reads /UserUnit and /VP, which no platform's renderer gives, from the page dictionaries alone. */
export class PageEntries {
  private last: { sourceFile: string; pages: Promise<PageEntry[]> } | undefined;

  constructor(private readonly files: Pick<FileStore, 'read' | 'size'>) {}

  /** In page order. None for a file whose tables are damaged, which a renderer may still draw. */
  of(pdf: StoredPdf): Promise<PageEntry[]> {
    if (this.last?.sourceFile !== pdf.sourceFile) {
      this.last = {
        sourceFile: pdf.sourceFile,
        pages: this.read(pdf).catch(() => []),
      };
    }
    return this.last.pages;
  }

  async scalesOf(
    drawing: StoredPdf & Pick<Drawing, 'sourceType' | 'pageIndex'>,
  ): Promise<readonly EmbeddedScale[]> {
    const pages = drawing.sourceType === 'pdf' ? await this.of(drawing) : [];
    return pages[drawing.pageIndex]?.scales ?? [];
  }

  private async read({ sourceFile, password }: StoredPdf) {
    const { readPages } = await import('./readPages');
    return readPages(
      (await this.files.size(sourceFile)) ?? 0,
      (offset, length) => this.files.read(sourceFile, { offset, length }),
      password,
    );
  }
}

export const PAGE_ENTRIES = recipe(
  'PageEntries',
  services => new PageEntries(services.get(FILE_STORE)),
);
