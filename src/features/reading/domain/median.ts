/** The middle value, or the greater of the middle two. */
export const median = (values: readonly number[]): number =>
  new Float32Array(values).sort()[values.length >> 1];
