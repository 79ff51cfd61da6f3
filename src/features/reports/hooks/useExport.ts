import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../shared/ui/hooks/useServices';
import { showFailure } from '../../../shared/ui/kit';
import type { ExportKind } from '../application/exportKinds';
import type { ExportOrder } from '../application/ExportOrder';
import { makeExport } from '../application/makeExport';

export interface Exporting {
  readonly progress: { label: string; fraction: number } | null;
  start(kind: ExportKind): void;
  cancel(): void;
}

/** Runs one export at a time. Closing the screen calls it off. */
export function useExport(
  listWarnings: ExportOrder['listWarnings'] = async () => [],
): Exporting {
  const services = useServices();
  const [progress, setProgress] = useState<Exporting['progress']>(null);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  const { mutate } = useMutation({
    async mutationFn(kind: ExportKind) {
      running.current?.abort();
      running.current = new AbortController();
      const { signal } = running.current;
      // The bar goes at 1, before the share sheet opens, since iOS may never say that it closed.
      const onProgress = (fraction: number) =>
        signal.aborted ||
        setProgress(
          fraction < 1 ? { label: `Making the ${kind.noun}`, fraction } : null,
        );
      onProgress(0);
      try {
        await makeExport(kind, services, { signal, listWarnings, onProgress });
      } catch (error) {
        onProgress(1);
        throw error;
      }
    },
    onError: showFailure,
  });

  return {
    progress,
    start: mutate,
    cancel() {
      running.current?.abort();
      setProgress(null);
    },
  };
}
