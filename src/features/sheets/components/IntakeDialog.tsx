import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { Linking } from 'react-native';
import {
  Button,
  Dialog,
  Field,
  Progress,
  Row,
  Text,
} from '../../../shared/ui/kit';

/** What a file's way in is waiting for. Null answers a question with Cancel. */
export type IntakeStep =
  | {
      kind: 'source' | 'denied';
      answer(source: 'files' | 'photos' | null): void;
    }
  | {
      kind: 'password';
      fileName: string;
      wasWrong: boolean;
      answer(password: string | null): void;
    }
  | { kind: 'working'; label: string; fraction: number; cancel(): void };

export function IntakeDialog({
  title,
  step,
}: {
  title: string;
  step: IntakeStep;
}) {
  switch (step.kind) {
    case 'source':
      return (
        <Dialog title={title} content="rows" onClose={() => step.answer(null)}>
          <Row
            title="PDF or file"
            detail="A drawing set, a scan or an image"
            icon={FileText}
            onPress={() => step.answer('files')}
          />
          <Row
            title="Photo library"
            detail="A photo of a paper plan"
            icon={Images}
            onPress={() => step.answer('photos')}
          />
        </Dialog>
      );
    case 'denied':
      return (
        <Dialog
          title="No access to your photos"
          onClose={() => step.answer(null)}
          footer={
            <>
              <Button
                label="Open Settings"
                className="grow"
                onPress={() => Linking.openSettings()}
              />
              <Button
                label="PDF or file"
                look="primary"
                className="grow"
                onPress={() => step.answer('files')}
              />
            </>
          }
        >
          <Text variant="row" weight="regular">
            Tallyrod has not been allowed to open your photo library. Allow it
            in Settings, or pick the plan from your files instead.
          </Text>
        </Dialog>
      );
    case 'password':
      return <PasswordDialog {...step} />;
    case 'working':
      return (
        <Dialog
          title={title}
          onClose={step.cancel}
          footer={
            <Button label="Cancel" className="grow" onPress={step.cancel} />
          }
        >
          <Progress label={step.label} fraction={step.fraction} />
        </Dialog>
      );
  }
}

function PasswordDialog({
  fileName,
  wasWrong,
  answer,
}: Extract<IntakeStep, { kind: 'password' }>) {
  const [password, setPassword] = useState('');
  const open = () => answer(password);
  return (
    <Dialog
      title="This PDF is locked"
      onClose={() => answer(null)}
      footer={
        <>
          <Button
            label="Cancel"
            className="grow"
            onPress={() => answer(null)}
          />
          <Button label="Open" look="primary" className="grow" onPress={open} />
        </>
      }
    >
      <Text variant="row" weight="regular">
        {fileName} is password-protected.
      </Text>
      <Field
        label="Password"
        value={password}
        problem={
          wasWrong && !password
            ? 'That password is not right. Try again.'
            : null
        }
        hint="Asked once, and kept only on this device."
        secureTextEntry
        autoFocus
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setPassword}
        onSubmitEditing={open}
      />
    </Dialog>
  );
}
