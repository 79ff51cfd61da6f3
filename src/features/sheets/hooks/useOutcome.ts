import { useEffect, useState } from 'react';

/**
 * What `work` gives: undefined until it is done, and null if it fails. Work that is no longer wanted is called off,
 * and the last outcome for the same `subject` stays until the next is ready.
 */
export function useOutcome<T>(
  subject: unknown,
  work: (signal: AbortSignal) => Promise<T>,
): T | null | undefined {
  const [last, setLast] = useState<{ subject: unknown; outcome: T | null }>();
  useEffect(() => {
    const control = new AbortController();
    work(control.signal)
      .catch(() => null)
      .then(outcome => control.signal.aborted || setLast({ subject, outcome }));
    return () => control.abort();
  }, [subject, work]);
  return last?.subject === subject ? last?.outcome : undefined;
}
