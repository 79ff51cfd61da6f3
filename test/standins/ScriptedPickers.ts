import type { OutsideFile } from '../../src/shared/application/ports/FileStore';
import type {
  Pickers,
  Wanted,
} from '../../src/shared/application/ports/Pickers';

/** A phone's pickers. With nothing lined up by `willPick`, the user cancels. */
export class ScriptedPickers implements Pickers {
  photosDenied = false;
  readonly asked: (Wanted | 'photos')[] = [];
  private readonly choices: OutsideFile[][] = [];

  readonly photoLibrary = {
    pick: async () =>
      this.photosDenied ? ('denied' as const) : this.next('photos'),
  };

  /** What the next picker to open will give. */
  willPick(...files: OutsideFile[]): void {
    this.choices.push(files);
  }

  async pickFiles(wanted: Wanted) {
    return this.next(wanted);
  }

  private next(wanted: Wanted | 'photos') {
    this.asked.push(wanted);
    return this.choices.shift() ?? [];
  }
}
