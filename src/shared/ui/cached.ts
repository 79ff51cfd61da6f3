/** Every key of the query cache, with what makes it out of date. Edits never live there. */
export const CACHED = {
  /** Whenever Start comes into view, and after a project is renamed, copied, restored or deleted. */
  recentWork: ['recentWork'],
  /** Never: each edit has its own time. */
  sheetSketch: (sheetId: string, editedAt: string) => [
    'sheetSketch',
    sheetId,
    editedAt,
  ],
  /** After an own kit is saved or deleted, and after a restore. */
  ownKits: ['ownKits'],
  /** Set together with each saved change to the price book. Out of date after a restore. */
  prices: ['prices'],
  /** Whenever a kit is opened or added. */
  linkedPrices: (kitId: string) => ['linkedPrices', kitId],
  /** Whenever Settings opens, and after a restore. */
  space: ['space'],
  /** Set together with the stored value. */
  preference: (key: string) => ['preference', key],
  /** Never: a stored picture does not change under its path. */
  storedPicture: (path: string) => ['storedPicture', path],
  /** Never: a replaced drawing is another file. */
  scaleReading: (path: string, page: number) => ['scaleReading', path, page],
} as const;
