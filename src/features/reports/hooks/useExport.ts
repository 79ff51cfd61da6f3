import { useEffect, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { useServices } from '../../../shared/ui/hooks/useServices';
import { showFailure } from '../../../shared/ui/kit';
import type { ExportKind } from '../application/exportKinds';
import type { ExportOrder } from '../application/ExportOrder';
import { makeExport } from '../application/makeExport';

export interface Exporting {
  /** The fraction is a store, so that each step draws the bar again and not the screen behind it. */
  readonly progress: { label: string; fraction: StoreApi<number> } | null;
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

  function start(kind: ExportKind) {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    const fraction = createStore(() => 0);
    setProgress({ label: `Making the ${kind.noun}`, fraction });
    // The bar goes at 1, before the share sheet opens, since iOS may never say that it closed.
    const onProgress = (done: number) =>
      done < 1 ? fraction.setState(done) : signal.aborted || setProgress(null);
    makeExport(kind, services, { signal, listWarnings, onProgress }).catch(
      error => {
        onProgress(1);
        showFailure(error);
      },
    );
  }

  return {
    progress,
    start,
    cancel() {
      running.current?.abort();
      setProgress(null);
    },
  };
}
