import { useMemo, useState } from 'react';
import type { OutsideFile } from '../../../shared/application/ports/FileStore';
import { PICKERS } from '../../../shared/application/ports/Pickers';
import { PLAN_RENDERER } from '../../../shared/application/ports/PlanRenderer';
import { useService } from '../../../shared/ui/hooks/useServices';
import { afterClosing } from '../../../shared/ui/kit';
import type { Attendant } from '../application/PlanIntake';
import { IntakeDialog, type IntakeStep } from '../components/IntakeDialog';

/** Most plans are in before this, and a dialog that only flashed would be noise. */
const PROGRESS_AFTER_MS = 400;

/** The dialogs on a plan file's way in: its source, its password and its progress. */
export function useIntake(title: string) {
  const pickers = useService(PICKERS);
  const renderer = useService(PLAN_RENDERER);
  const [questions, setQuestions] = useState<readonly IntakeStep[]>([]);
  const [progress, setProgress] = useState<IntakeStep | null>(null);

  const actions = useMemo(() => {
    const ask = <T,>(
      stepFor: (answer: (value: T | null) => void) => IntakeStep,
    ) =>
      new Promise<T | null>(resolve => {
        const question = stepFor(value => {
          setQuestions(asked => asked.filter(other => other !== question));
          afterClosing(() => resolve(value));
        });
        setQuestions(asked => [...asked, question]);
      });
    const askSource = (kind: 'source' | 'denied') =>
      ask<'files' | 'photos'>(answer => ({ kind, answer }));

    async function choose(wanted: 'plan' | 'plans'): Promise<OutsideFile[]> {
      renderer.warmUp?.();
      const { photoLibrary } = pickers;
      let source = photoLibrary ? await askSource('source') : 'files';
      if (photoLibrary && source === 'photos') {
        const photos = await photoLibrary.pick();
        if (photos !== 'denied') {
          return photos;
        }
        source = await askSource('denied');
      }
      return source ? pickers.pickFiles(wanted) : [];
    }

    async function attend<T>(
      work: (attendant: Attendant) => Promise<T>,
    ): Promise<T> {
      const control = new AbortController();
      let latest = { label: 'Opening', fraction: 0 };
      let isShown = false;
      let timer: ReturnType<typeof setTimeout> | undefined;
      const hide = () => {
        clearTimeout(timer);
        isShown = false;
        setProgress(null);
      };
      const cancel = () => {
        control.abort();
        hide();
      };
      const show = () => {
        isShown = true;
        setProgress({ kind: 'working', ...latest, cancel });
      };
      const showSoon = () => {
        timer = setTimeout(show, PROGRESS_AFTER_MS);
      };

      showSoon();
      return work({
        signal: control.signal,
        report(label, fraction) {
          latest = { label, fraction };
          if (isShown) {
            show();
          }
        },
        async askPassword(fileName, wasWrong) {
          if (control.signal.aborted) {
            return null;
          }
          hide();
          await new Promise<void>(afterClosing);
          return ask<string>(answer => ({
            kind: 'password',
            fileName,
            wasWrong,
            answer,
          })).finally(showSoon);
        },
      }).finally(hide);
    }

    return { choose, attend };
  }, [pickers, renderer]);

  const step = questions[0] ?? progress;
  return {
    ...actions,
    dialogs: step && <IntakeDialog title={title} step={step} />,
  };
}
