import { StorageFullError } from '../../../domain/errors';
import { BrowserFiles } from '../../files/browser/BrowserFiles';

const BYTES = 4_000_000;

/**
 * Room kept back for a full disk. Opening the database and deleting from it both need a little, and
 * without them the user could never make more.
 */
export class Reserve {
  private readonly files = new BrowserFiles();
  private isInPlace = false;

  constructor(private readonly path: string) {}

  async spendOn<T>(work: () => Promise<T>): Promise<T> {
    try {
      return await work();
    } catch (error) {
      if (!(error instanceof StorageFullError)) {
        throw error;
      }
      await this.files.remove(this.path);
      this.isInPlace = false;
      return work();
    }
  }

  /** Sets it aside, unless room is so short that the user's own work should have it. */
  async refill(): Promise<void> {
    if (!this.isInPlace) {
      this.isInPlace = true;
      this.isInPlace = await this.write().catch(() => false);
    }
  }

  private async write(): Promise<boolean> {
    if (await this.files.size(this.path)) {
      return true;
    }
    const hasRoom = (await this.files.space()).free > 4 * BYTES;
    if (hasRoom) {
      await this.files.write(this.path, new Uint8Array(BYTES));
    }
    return hasRoom;
  }
}
