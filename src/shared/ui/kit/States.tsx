import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { explainFailure } from '../../domain/errors';
import { useIsShort, usePalette } from '../theme';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

/** Says what is missing and what to do next. Its children are the buttons that do it. */
export function Blank({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<{ icon: Glyph; title: string; message?: string }>) {
  const isShort = useIsShort();
  return (
    <View
      className={`grow items-center justify-center gap-2 px-6 ${isShort ? 'py-4' : 'py-10'}`}
    >
      {!isShort && (
        <View className="mb-1 rounded-2xl bg-quiet p-4">
          <Icon glyph={icon} tone="on-quiet" size={28} />
        </View>
      )}
      <Text variant="heading" role="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="soft" className="max-w-sm text-center">
          {message}
        </Text>
      ) : null}
      {children ? (
        <View className="mt-3 max-w-full flex-row flex-wrap justify-center gap-3">
          {children}
        </View>
      ) : null}
    </View>
  );
}

export function Failed({
  title,
  error,
  onRetry,
  children,
}: PropsWithChildren<{ title: string; error: unknown; onRetry(): void }>) {
  return (
    <Blank icon={TriangleAlert} title={title} message={explainFailure(error)}>
      {children}
      <Button label="Try again" look="primary" onPress={onRetry} />
    </Blank>
  );
}

export function Waiting({ label = 'Loading' }: { label?: string }) {
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator
        aria-label={label}
        size="large"
        color={usePalette().primary}
      />
    </View>
  );
}

/** Long work: how far it has come, and the way to call it off. */
export function Progress({
  label,
  fraction,
  onCancel,
}: {
  label: string;
  fraction: number;
  onCancel?(): void;
}) {
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-2">
        <Text weight="medium" numberOfLines={2}>
          {label}
        </Text>
        <View
          role="progressbar"
          aria-label={label}
          aria-valuenow={percent}
          aria-valuemin={0}
          aria-valuemax={100}
          className="h-1.5 overflow-hidden rounded-full bg-quiet"
        >
          <View
            className="h-full rounded-full bg-primary"
            style={{ width: `${percent}%` }}
          />
        </View>
      </View>
      {onCancel && <Button label="Cancel" onPress={onCancel} />}
    </View>
  );
}

/** A short note in the flow of a screen. */
export function Note({
  message,
  warning,
  children,
}: PropsWithChildren<{ message: string; warning?: boolean }>) {
  const tone = warning ? 'on-warning' : 'on-quiet';
  return (
    <View
      className={`gap-2 rounded-xl p-3 ${warning ? 'bg-warning' : 'bg-quiet'}`}
    >
      <View className="flex-row gap-2">
        <Icon glyph={warning ? TriangleAlert : Info} tone={tone} size={18} />
        <Text tone={tone} className="flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
