import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { hideToast, type Toast } from './notices';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { touches } from './touches';

const SHOWN_MS = 5000;

/** Sits under the header, clear of the tools and the keyboard, and lets taps through to the plan. */
export function ToastBar({ toast }: { toast: Toast }) {
  const { message, action, isFailure } = toast;
  const { top } = useSafeAreaInsets();
  // Only a desktop's header has an empty middle that is wide enough.
  const fitsInHeader =
    useWindowDimensions().width >= 1400 && message.length < 50;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = toast.isFailure ? undefined : setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      className="absolute inset-x-4 items-center"
      style={[touches.childrenOnly, { top: top + (fitsInHeader ? 8 : 68) }]}
    >
      <View
        role={isFailure ? 'alert' : 'status'}
        className="min-h-11 max-w-full flex-row items-center gap-2 rounded-xl bg-ink px-4"
        style={touches.childrenOnly}
      >
        {isFailure && <Icon glyph={CircleAlert} tone="page" />}
        <View className="max-w-lg shrink py-2.5" style={touches.none}>
          <Text tone="page" weight="medium">
            {message}
          </Text>
        </View>
        {action && (
          <Tappable
            aria-label={`${action.label}: ${message}`}
            className="-mr-2 min-h-11 justify-center px-2"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text tone="page" weight="bold" className="underline">
              {action.label}
            </Text>
          </Tappable>
        )}
        {isFailure && (
          <IconButton
            label="Dismiss"
            icon={X}
            tone="page"
            className="-mr-3"
            onPress={hideToast}
          />
        )}
      </View>
    </View>
  );
}
