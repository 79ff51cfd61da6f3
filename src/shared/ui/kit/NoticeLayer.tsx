import { useEffect, useId } from 'react';
import { Button } from './Button';
import { DialogFrame } from './DialogFrame';
import { useNotices, type Question } from './notices';
import { Text } from './Text';
import { ToastBar } from './ToastBar';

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

/** Shows the toast and any question, while this is the top layer. */
export function NoticeLayer({ isRoot }: { isRoot?: boolean }) {
  const id = useId();
  const { toast, questions, layers } = useNotices();

  useEffect(() => {
    if (!isRoot) {
      useNotices.setState(now => ({ layers: [...now.layers, id] }));
      return () =>
        useNotices.setState(now => ({
          layers: now.layers.filter(other => other !== id),
        }));
    }
  }, [id, isRoot]);

  if (layers.at(-1) !== (isRoot ? undefined : id)) {
    return null;
  }
  return (
    <>
      {toast && <ToastBar toast={toast} />}
      {questions.length > 0 && <QuestionDialog question={questions[0]} />}
    </>
  );
}
