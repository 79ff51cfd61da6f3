import { useState } from 'react';
import { SHARER } from '../../../shared/application/ports/Sharer';
import { useService } from '../../../shared/ui/hooks/useServices';
import { afterClosing, showFailure } from '../../../shared/ui/kit';
import type { ArchiveWatch } from '../application/Archiver';
import { FileProgress, type FileWork } from '../components/FileProgress';

type Packing = typeof import('../application/saveProjectFile');

/** Long work on a project file, behind a dialog that shows its progress and can call it off. */
export function useFileWork() {
  const sharer = useService(SHARER);
  const [shown, show] = useState<FileWork | null>(null);

  async function watched<T>(
    title: string,
    label: string,
    work: (watch: ArchiveWatch) => Promise<T>,
  ): Promise<T> {
    const stop = new AbortController();
    const onProgress = (fraction: number) =>
      show({ title, label, fraction, cancel: () => stop.abort() });
    onProgress(0);
    try {
      return await work({
        signal: stop.signal,
        onProgress: fraction => stop.signal.aborted || onProgress(fraction),
      });
    } finally {
      // A late report of progress must not bring the dialog back.
      stop.abort();
      show(null);
      await new Promise<void>(afterClosing);
    }
  }

  /** True once the file is with the user. A failure is shown. */
  async function handOver(
    title: string,
    pack: (packing: Packing, watch: ArchiveWatch) => Promise<string>,
  ): Promise<boolean> {
    try {
      const path = await watched(
        title,
        'Packing plans and measurements',
        async watch =>
          pack(await import('../application/saveProjectFile'), watch),
      );
      // As a zip, some systems would rename or unpack it.
      return (await sharer.share(path, 'application/octet-stream')) === 'sent';
    } catch (error) {
      showFailure(error);
      return false;
    }
  }

  return { watched, handOver, dialogs: shown && <FileProgress {...shown} /> };
}
