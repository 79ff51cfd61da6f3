import type { SmallValues } from '../../src/shared/application/ports/SmallValues';

export class MemoryValues implements SmallValues {
  private readonly values = new Map<string, string>();

  async get(key: string) {
    return this.values.get(key) ?? null;
  }

  async set(key: string, value: string) {
    this.values.set(key, value);
  }
}
