/** "1 sheet", "3 sheets" */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** "a, b and c" */
export const listed = (parts: readonly string[]): string =>
  parts.length < 2
    ? parts.join('')
    : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;

export const isSameName = (a: string, b: string): boolean =>
  a.trim().toLowerCase() === b.trim().toLowerCase();

/** A user's text as a file name that every system takes, and that needs no escaping in a URI. */
export function safeFileName(name: string, ending: string): string {
  const cleaned = name
    .replace(/[\p{Cc}\p{Cf}\\/:*?"<>|#%\s]+/gu, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  // This many characters of any script stay within a file system's 255 bytes.
  return `${[...cleaned].slice(0, 55).join('').trim() || 'Untitled'}${ending}`;
}
