const NONE: readonly never[] = [];

/** Records by a key. Each key's list is sorted, and stays the same array until one of its records changes. */
export class Groups<T extends { readonly id: string }> {
  private readonly groups = new Map<
    string,
    { records: Map<string, T>; list: readonly T[] | null }
  >();

  constructor(private readonly order: (a: T, b: T) => number) {}

  list(key: string): readonly T[] {
    const group = this.groups.get(key);
    return group
      ? (group.list ??= [...group.records.values()].sort(this.order))
      : NONE;
  }

  replace(
    before: T | null,
    after: T | null,
    keyOf: (record: T) => string,
  ): void {
    if (before && (!after || keyOf(after) !== keyOf(before))) {
      this.touch(keyOf(before)).delete(before.id);
    }
    if (after) {
      this.touch(keyOf(after)).set(after.id, after);
    }
  }

  private touch(key: string): Map<string, T> {
    const group = this.groups.get(key) ?? {
      records: new Map<string, T>(),
      list: null,
    };
    group.list = null;
    this.groups.set(key, group);
    return group.records;
  }
}
