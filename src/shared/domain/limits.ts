const MB = 1_000_000;

/** Each is above real use, and input past one is refused before any work is done on it. */
export const LIMITS = {
  planFileBytes: 1_000 * MB,
  pagesInFile: 2_000,
  imagePixels: 250_000_000,
  pointsInShape: 5_000,
  priceRows: 100_000,
  priceFileBytes: 30 * MB,
  unpackedWorkbookBytes: 80 * MB,
  unpackedArchiveBytes: 8_000 * MB,
  /** One project's records in a project file: about 400,000 measurements. */
  projectRecordBytes: 200 * MB,
  /** The largest number any field takes, which keeps every product of them finite. */
  typedNumber: 1e12,
} as const;
