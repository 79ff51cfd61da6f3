export const sumOf = <T>(items: readonly T[], part: (item: T) => number) =>
  items.reduce((sum, item) => sum + part(item), 0);
