import type { FileStore } from '../../src/shared/application/ports/FileStore';
import type { Sharer } from '../../src/shared/application/ports/Sharer';

export class RecordingSharer implements Sharer {
  readonly verb = 'Share';
  /** What the user does with the share sheet. */
  outcome: 'sent' | 'cancelled' | Error = 'sent';
  readonly sent: { name: string; mimeType: string; bytes: Uint8Array }[] = [];

  constructor(private readonly files: FileStore) {}

  async share(path: string, mimeType: string) {
    const bytes = await this.files.read(path);
    if (typeof this.outcome !== 'string') {
      throw this.outcome;
    }
    if (this.outcome === 'sent') {
      this.sent.push({
        name: path.slice(path.lastIndexOf('/') + 1),
        mimeType,
        bytes,
      });
    }
    return this.outcome;
  }
}
