/** Something the app declines to do. Its message is written for the user, and nothing has changed. */
export class Refusal extends Error {
  override name = 'Refusal';
}

export class StorageFullError extends Refusal {
  override name = 'StorageFullError';

  constructor() {
    super('Storage is full. Free some space on this device, then try again.');
  }
}

/** Ends work that the user, or newer work, called off. It is never shown. */
export class Cancelled extends Error {
  override name = 'Cancelled';
}

export function stopIfCancelled(
  signal: { readonly aborted: boolean } | undefined,
): void {
  if (signal?.aborted) {
    throw new Cancelled();
  }
}

export function explainFailure(error: unknown): string {
  if (error instanceof Refusal) {
    return error.message;
  }
  return `Something went wrong: ${error instanceof Error ? error.message : String(error)}`;
}
