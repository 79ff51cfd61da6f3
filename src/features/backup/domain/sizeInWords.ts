/** "0.3 MB", "212 MB", "1.4 GB" */
export function sizeInWords(bytes: number): string {
  const [size, unit] =
    bytes < 999.5e6 ? [bytes / 1e6, 'MB'] : [bytes / 1e9, 'GB'];
  return `${Number(size.toFixed(size < 10 ? 1 : 0))} ${unit}`;
}
