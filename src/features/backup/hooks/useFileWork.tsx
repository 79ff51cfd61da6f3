import { useState } from 'react';
import { SHARER } from '../../../shared/application/ports/Sharer';
import { Refusal } from '../../../shared/domain/errors';
import { useService } from '../../../shared/ui/hooks/useServices';
import { afterClosing, showFailure, showToast } from '../../../shared/ui/kit';
import type { ArchiveWatch } from '../application/Archiver';
import type { PackWatch } from '../application/saveProjectFile';
import { FileProgress, type FileWork } from '../components/FileProgress';

type Packing = typeof import('../application/saveProjectFile');

const MOST_NAMED = 6;

function madeWithout(leftOut: readonly string[]): Refusal {
  const more = leftOut.length - MOST_NAMED;
  return new Refusal(
    `The file was made without ${leftOut.slice(0, MOST_NAMED).join(', ')}${more > 0 ? ` and ${more} more` : ''}, which could not be copied from this device. Everything else is in it.`,
  );
}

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

  /** True once the file is with the user. A failure is shown, and so is anything that the file lacks. */
  async function handOver(
    title: string,
    pack: (packing: Packing, watch: PackWatch) => Promise<string>,
    whenWhole?: string,
  ): Promise<boolean> {
    const leftOut: string[] = [];
    try {
      const path = await watched(
        title,
        'Packing plans and measurements',
        async watch =>
          pack(await import('../application/saveProjectFile'), {
            ...watch,
            // Projects come last, and matter most.
            onLeftOut: what => leftOut.unshift(what),
          }),
      );
      // Before the share sheet, since iOS may never say that it closed.
      if (leftOut.length > 0) {
        showFailure(madeWithout(leftOut));
      }
      // As a zip, some systems would rename or unpack it.
      const isSent =
        (await sharer.share(path, 'application/octet-stream')) === 'sent';
      if (isSent && whenWhole && leftOut.length === 0) {
        showToast(whenWhole);
      }
      return isSent;
    } catch (error) {
      showFailure(error);
      return false;
    }
  }

  return { watched, handOver, dialogs: shown && <FileProgress {...shown} /> };
}
