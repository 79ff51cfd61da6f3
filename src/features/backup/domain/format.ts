import type {
  Drawing,
  OwnKit,
  Price,
  PriceLink,
  Settings,
  Trade,
} from '../../../shared/domain/entities';
import { Refusal } from '../../../shared/domain/errors';
import type { JobContents } from '../../../shared/domain/job/Job';

// docs/project-file.md describes this format.
export const FORMAT = { format: 'tallyrod', version: 1 } as const;
export const ENDING = '.tallyrod';
export const MANIFEST_ENTRY = 'tallyrod.json';

export const jobEntry = (folder: string): string =>
  `projects/${folder}/project.json`;
export const fileEntry = (folder: string, name: string): string =>
  `projects/${folder}/files/${name}`;

/** What all projects share. Only a backup of everything holds it. */
export interface Library {
  readonly settings: Settings;
  readonly kits: readonly OwnKit[];
  readonly prices: readonly Price[];
  readonly priceLinks: readonly PriceLink[];
}

export interface Manifest {
  readonly format: typeof FORMAT.format;
  readonly version: typeof FORMAT.version;
  readonly savedAt: string;
  readonly projects: readonly {
    readonly folder: string;
    /** Files that had already gone from the device that saved it. */
    readonly missingFiles: readonly string[];
  }[];
  readonly trades: readonly Trade[];
  readonly library: Library | null;
}

export class DamagedFileError extends Refusal {
  constructor(readonly fault: string) {
    super(
      `This project file can't be opened, and nothing was changed. ${fault}`,
    );
  }
}

/** Mail programs and browsers sometimes add `.zip`. */
export const isProjectFile = ({ name }: { readonly name: string }): boolean =>
  /\.tallyrod(\.zip)?$/i.test(name);

export const nameOf = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1);

/** A job as a file holds it: files by name alone, and no passwords. */
export function portable(contents: JobContents): JobContents {
  const carried = <T extends Drawing>(drawing: T): T => ({
    ...drawing,
    sourceFile: nameOf(drawing.sourceFile),
    password: null,
  });
  return {
    ...contents,
    sheets: contents.sheets.map(sheet => ({
      ...carried(sheet),
      thumbnailUri: nameOf(sheet.thumbnailUri),
      superseded: sheet.superseded.map(carried),
    })),
  };
}
