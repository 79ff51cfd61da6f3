import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { usePointerWords } from '../../../shared/ui/hooks/usePointerWords';
import { Button, IconButton, Text } from '../../../shared/ui/kit';
import { useIsNarrow } from '../../../shared/ui/theme';
import { useFace, useOpenSheet } from '../hooks/useOpenSheet';

function RunningValue() {
  const { value, hint, problem } = useFace(
    useShallow(face => ({
      value: face.value,
      hint: face.hint,
      problem: face.problem,
    })),
  );
  const worded = usePointerWords();
  const figureSize = useIsNarrow() || value.length > 11 ? 'heading' : 'title';
  const isFigure = /^\d/.test(value);
  return (
    <View className="min-w-24 flex-1">
      <Text
        testID="running-value"
        aria-live="polite"
        variant={isFigure ? figureSize : 'row'}
        figures={isFigure}
        numberOfLines={isFigure ? 1 : 2}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      <Text
        variant="caption"
        tone={problem ? 'danger' : 'soft'}
        role={problem ? 'alert' : undefined}
        numberOfLines={2}
      >
        {worded(problem || hint)}
      </Text>
    </View>
  );
}

function Buttons() {
  const { faces } = useOpenSheet();
  const hasRoomForIcon = !useIsNarrow();
  const { canCancel, canFinish, label, icon, isDestructive } = useFace(
    useShallow(({ cancel, done, action }) => ({
      canCancel: !!cancel,
      canFinish: !!done,
      label: action?.label,
      icon: action?.icon,
      isDestructive: action?.isDestructive,
    })),
  );
  return (
    <View className="flex-row gap-2">
      {canCancel && (
        <IconButton
          label="Cancel"
          icon={X}
          className="border border-line"
          onPress={() => faces.getState().cancel?.()}
        />
      )}
      {label && (
        <Button
          label={label}
          icon={hasRoomForIcon ? icon : undefined}
          look={
            isDestructive
              ? 'danger-outline'
              : icon && !canFinish
                ? 'primary'
                : 'outline'
          }
          onPress={() => faces.getState().action?.run()}
        />
      )}
      {canFinish && (
        <Button
          label="Done"
          icon={Check}
          look="primary"
          onPress={() => faces.getState().done?.()}
        />
      )}
    </View>
  );
}

/** The running value with what to do next. Its height does not depend on the tool, so the board never jumps. */
export function Readout() {
  return (
    <View className="min-h-16 flex-row flex-wrap items-center content-center justify-end gap-2">
      <RunningValue />
      <Buttons />
    </View>
  );
}
