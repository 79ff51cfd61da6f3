import { View } from 'react-native';
import { LockedPlanError } from '../../../shared/application/ports/PlanRenderer';
import { useOverview } from '../../../shared/ui/board';
import { Button, Text, touches, Waiting } from '../../../shared/ui/kit';
import { useReplaceDrawing, useUnlockPlan } from '../../sheets';
import { useOpenSheet } from '../hooks/useOpenSheet';
import { Floating } from './Floating';

function MissingPlan({
  failure,
  onRetry,
}: {
  failure: unknown;
  onRetry(): void;
}) {
  const { sheet } = useOpenSheet();
  const replacing = useReplaceDrawing();
  const unlocking = useUnlockPlan();
  const isLocked = failure instanceof LockedPlanError;
  return (
    <View
      className="absolute inset-x-3 top-3 items-center"
      style={touches.childrenOnly}
    >
      <Floating role="alert" className="w-full max-w-md gap-1 p-4">
        <Text variant="row">
          {isLocked
            ? failure.message
            : "This sheet's drawing couldn't be opened"}
        </Text>
        <Text tone="soft">
          {isLocked ? '' : `${sheet.fileName} is missing or damaged. `}Your
          measurements are safe.
        </Text>
        <View className="mt-2 flex-row flex-wrap gap-2">
          {isLocked && failure.canUnlock ? (
            <Button
              label="Enter password"
              className="grow"
              onPress={() => unlocking.start(sheet)}
            />
          ) : (
            <Button label="Try again" className="grow" onPress={onRetry} />
          )}
          <Button
            label="Replace drawing"
            look="primary"
            className="grow"
            onPress={() => replacing.start(sheet.id)}
          />
        </View>
      </Floating>
      {replacing.dialogs}
      {unlocking.dialogs}
    </View>
  );
}

/** Over the board until its drawing shows. Shapes are drawn, and can be edited, with or without it. */
export function PlanStatus({ onRetry }: { onRetry(): void }) {
  const { uri, failure } = useOverview(useOpenSheet().sheet);
  if (failure) {
    return <MissingPlan failure={failure} onRetry={onRetry} />;
  }
  return uri ? null : (
    <View className="absolute inset-0" style={touches.none}>
      <Waiting label="Drawing the sheet" />
    </View>
  );
}
