import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { DialogFrame } from './DialogFrame';
import {
  hideToast,
  useListed,
  useNotices,
  type Question,
  type Toast,
} from './notices';
import { Text } from './Text';
import { ToastBar } from './ToastBar';

const SHOWN_MS = 5000;

function QuestionDialog({
  question: { title, message, answers, settle },
}: {
  question: Question;
}) {
  const cancel = () => settle(null);
  const footer = (
    <>
      <Button label="Cancel" className="grow" onPress={cancel} />
      {answers.map(({ label, look }, index) => (
        <Button
          key={index}
          label={label}
          look={look}
          className="max-w-full grow"
          onPress={() => settle(index)}
        />
      ))}
    </>
  );
  return (
    <DialogFrame title={title} onClose={cancel} footer={footer}>
      {message ? (
        <Text variant="row" weight="regular">
          {message}
        </Text>
      ) : null}
    </DialogFrame>
  );
}

/** Announces the toast and ends it, wherever it shows meanwhile. */
function useToastLife(toast: Toast | null): void {
  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = toast.isFailure
        ? undefined
        : setTimeout(hideToast, SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);
}

/** Shows any question while this is the top layer, and in a dialog the toast too. */
export function NoticeLayer({ isRoot }: { isRoot?: boolean }) {
  const id = useListed('layers', !isRoot);
  const { toast, questions, layers } = useNotices();
  const { top } = useSafeAreaInsets();
  useToastLife(isRoot ? toast : null);

  if (layers.at(-1) !== id) {
    return null;
  }
  return (
    <>
      {toast && !isRoot && <ToastBar toast={toast} top={top} />}
      {questions.length > 0 && <QuestionDialog question={questions[0]} />}
    </>
  );
}
