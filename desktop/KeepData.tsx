import { useEffect } from 'react';
import { registerSW } from 'virtual:pwa-register';
import { SAVE_QUEUE } from '../src/shared/application/SaveQueue';
import { useService } from '../src/shared/ui/hooks/useServices';
import { finishTyping } from '../src/shared/ui/kit';

/** What a browser must be asked for, so that it keeps the app and its data as a phone does. */
export function KeepData() {
  const saves = useService(SAVE_QUEUE);

  useEffect(() => {
    navigator.storage.persist();
    // A new version downloads behind the running one, and waits until the app has been closed.
    registerSW();

    const warnIfUnsaved = (closing: BeforeUnloadEvent) => {
      finishTyping();
      if (saves.state !== 'saved') {
        closing.preventDefault();
      }
    };
    window.addEventListener('beforeunload', warnIfUnsaved);
    return () => window.removeEventListener('beforeunload', warnIfUnsaved);
  }, [saves]);

  return null;
}
