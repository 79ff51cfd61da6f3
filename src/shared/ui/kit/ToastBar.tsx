import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { use } from 'react';
import { View } from 'react-native';
import { InViewContext } from '../hooks/useServices';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { hideToast, useListed, useNotices, type Toast } from './notices';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { touches } from './touches';

/** With `top` it floats there, and lets taps through. Without, it takes room of its own. */
export function ToastBar({ toast, top }: { toast: Toast; top?: number }) {
  const { message, action, isFailure } = toast;
  return (
    <View
      testID="toast"
      className={`items-center px-4 py-2 ${top === undefined ? '' : 'absolute inset-x-0'}`}
      style={[touches.childrenOnly, { top }]}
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

/**
 * Where a screen shows the toast. At the `foot` of a page, or above its `bar`, it shortens what scrolls
 * and so covers nothing. A `plan` would jump if it were shortened, so there it floats.
 */
export function ToastSpot({ at }: { at: 'foot' | 'bar' | 'plan' }) {
  const isInView = use(InViewContext);
  const id = useListed('spots', isInView && at !== 'foot');
  const toast = useNotices(
    now =>
      isInView &&
      now.layers.length === 0 &&
      now.spots.at(0) === id &&
      now.toast,
  );
  return (
    toast && <ToastBar toast={toast} top={at === 'plan' ? 0 : undefined} />
  );
}
