const asTyped = (text: string) =>
  text
    .replace(/[“”″]/g, '"')
    .replace(/[‘’′]/g, "'")
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/×/g, 'x')
    .replace(/⁄/g, '/');

/** As a keyboard would type it, so that `2x4` finds "2 × 4" and `1/2"` finds "½”". */
export const searchable = (text: string): string =>
  (/[^\n -~]/.test(text) ? asTyped(text) : text)
    .toLowerCase()
    .replace(/(\d) ?x ?(?=\d)/g, '$1x');

/** Tells whether `searchable` text holds every word of a search, in any order. */
export function seeking(search: string): (text: string) => boolean {
  const words = searchable(search).split(/\s+/);
  return text => words.every(word => text.includes(word));
}

export function namedLike<T extends { readonly name: string }>(
  all: readonly T[],
  search: string,
): T[] {
  const isSought = seeking(search);
  return all.filter(({ name }) => !search || isSought(searchable(name)));
}
