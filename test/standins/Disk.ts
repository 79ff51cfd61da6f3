import { StorageFullError } from '../../src/shared/domain/errors';

/** What a stand-in store can be told about its next writes. */
export class Disk {
  /** While true, every write that adds anything fails for lack of space. */
  isFull = false;
  private readonly failures: Error[] = [];

  failNextWrite(error: Error = new StorageFullError()): void {
    this.failures.push(error);
  }

  protected admitWrite(needsRoom = true): void {
    const failure = this.failures.shift();
    if (failure) {
      throw failure;
    }
    if (this.isFull && needsRoom) {
      throw new StorageFullError();
    }
  }
}
