import X from 'lucide-react-native/icons/x';
import {
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Themed } from '../theme';
import { IconButton } from './Button';
import { Stage, StageContext, useIsOnStage } from './Stage';
import { Text } from './Text';
import { touches } from './touches';

export interface DialogProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Buttons that stay in view below the content, and above the keyboard. */
  footer?: ReactNode;
  /** `rows` run edge to edge; a `list` scrolls by itself in a tall dialog. */
  content?: 'form' | 'rows' | 'list';
}

function Scrim({ onPress }: { onPress?(): void }) {
  return (
    <View
      className="absolute inset-0 bg-black/50"
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
    />
  );
}

function DialogHeading({
  title,
  onClose,
  children,
}: PropsWithChildren<Pick<DialogProps, 'title' | 'onClose'>>) {
  return (
    <View className="flex-row items-center py-2 pl-4 pr-2">
      <Text
        variant="heading"
        role="heading"
        className="flex-1 py-2"
        numberOfLines={3}
      >
        {title}
      </Text>
      {children}
      <IconButton label="Close" icon={X} tone="soft" onPress={onClose} />
    </View>
  );
}

function Presented({
  title,
  onClose,
  children,
}: PropsWithChildren<Pick<DialogProps, 'title' | 'onClose'>>) {
  const [ownStage] = useState(() => new Stage());
  useLayoutEffect(() => {
    // Android would not tell the dialog of a keyboard that was up before it.
    if (Platform.OS === 'android') {
      Keyboard.dismiss();
    }
  }, []);
  return (
    useIsOnStage() && (
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={title}
        supportedOrientations={[
          'portrait',
          'portrait-upside-down',
          'landscape',
        ]}
        onRequestClose={onClose}
      >
        <Themed>
          <StageContext value={ownStage}>{children}</StageContext>
        </Themed>
      </Modal>
    )
  );
}

/** A bottom sheet on a phone, and a centred dialog where there is room. */
export function DialogFrame({
  title,
  onClose,
  footer,
  content = 'form',
  children,
  above,
  onBack = onClose,
}: DialogProps & { above?: ReactNode; onBack?(): void }) {
  const isCentred = useWindowDimensions().width >= 600;
  const insets = useSafeAreaInsets();
  return (
    <Presented title={title} onClose={onBack}>
      {/* A stray tap beside a form must not throw away what was typed in it. */}
      <Scrim onPress={footer ? undefined : onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[touches.childrenOnly, { flex: 1 }]}
      >
        <View
          className={`flex-1 items-center ${isCentred ? 'justify-center pb-3' : 'justify-end'}`}
          style={[touches.childrenOnly, { paddingTop: insets.top + 12 }]}
        >
          <View
            className={`w-full shrink overflow-hidden border-line bg-card ${isCentred ? 'max-w-lg rounded-2xl border' : 'rounded-t-2xl border-t'} ${content === 'list' ? 'h-[640px]' : ''}`}
            style={
              isCentred
                ? { marginBottom: insets.bottom }
                : { paddingBottom: insets.bottom }
            }
            onAccessibilityEscape={onClose}
          >
            <DialogHeading title={title} onClose={onClose} />
            {content === 'list' ? (
              <View className="flex-1">{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                className="shrink grow-0"
              >
                <View
                  className={content === 'form' ? 'gap-4 px-4 pb-4' : 'pb-2'}
                >
                  {children}
                </View>
              </ScrollView>
            )}
            {footer && (
              <View className="flex-row flex-wrap justify-end gap-3 border-t border-line p-4">
                {footer}
              </View>
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
      {above}
    </Presented>
  );
}
