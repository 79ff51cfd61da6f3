import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../routes';
import { useIsNarrow, useIsShort, useIsWide } from '../theme';
import { IconButton } from './Button';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { ToastSpot } from './ToastBar';

const WIDTHS = {
  form: 'max-w-3xl',
  pair: 'max-w-5xl',
  table: 'max-w-[1280px]',
  full: '',
};

export type PageWidth = keyof typeof WIDTHS;

/** Keeps content to a readable width in the middle of a wide window, inside the gutters. */
export function Column({
  width = 'form',
  className = '',
  children,
}: PropsWithChildren<{ width?: PageWidth; className?: string }>) {
  return (
    <View
      className={`w-full self-center ${useIsWide() ? 'px-6' : 'px-4'} ${WIDTHS[width]} ${className}`}
    >
      {children}
    </View>
  );
}

/** A screen's ground, clear of the notch and the keyboard. `inTabs` leaves the tab bar's edge to it. */
export function Page({
  children,
  inTabs,
}: PropsWithChildren<{ inTabs?: boolean }>) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isShort = useIsShort();
  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingTop: top,
        paddingBottom: inTabs && !isShort ? 0 : bottom,
        paddingLeft: inTabs && isShort ? 0 : left,
        paddingRight: right,
      }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
        <ToastSpot at="foot" />
      </KeyboardAvoidingView>
    </View>
  );
}

export interface TopBarProps extends PropsWithChildren {
  title: string;
  subtitle?: ReactNode;
  width?: PageWidth;
  onBack?(): void;
  /** What a tap on the title does. */
  titleAction?: { readonly label: string; onPress(): void };
}

/** Back, the title, then its children as actions. */
export function TopBar({
  title,
  subtitle,
  width,
  onBack,
  titleAction,
  children,
}: TopBarProps) {
  const goBack = useGoBack();
  const isNarrow = useIsNarrow();
  const words = (
    <>
      <Text
        variant={isNarrow ? 'row' : 'heading'}
        weight="bold"
        role="heading"
        className={isNarrow ? 'leading-5' : ''}
        numberOfLines={isNarrow ? 2 : 1}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" tone="soft" numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );
  return (
    <Column
      width={width}
      className={`flex-row items-center ${useIsWide() ? 'min-h-20 gap-2' : 'min-h-16'}`}
    >
      <IconButton
        label="Back"
        icon={ChevronLeft}
        className="-ml-3"
        onPress={onBack ?? goBack}
      />
      {titleAction ? (
        <Tappable
          aria-label={titleAction.label}
          accessibilityHint={title}
          onPress={titleAction.onPress}
          className="min-h-11 flex-1 justify-center pr-1"
        >
          {words}
        </Tappable>
      ) : (
        <View className="flex-1 pr-1">{words}</View>
      )}
      {children}
    </Column>
  );
}

export function ScrollBody({
  width,
  children,
}: PropsWithChildren<{ width?: PageWidth }>) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" className="flex-1">
      <Column width={width} className="gap-3 pb-8">
        {children}
      </Column>
    </ScrollView>
  );
}

/** A page's main buttons, always in view. */
export function ActionBar({
  width,
  children,
}: PropsWithChildren<{ width?: PageWidth }>) {
  return (
    <>
      <ToastSpot at="bar" />
      <View className="border-t border-line bg-card">
        <Column
          width={width}
          className="flex-row items-center justify-end gap-3 py-3"
        >
          {children}
        </Column>
      </View>
    </>
  );
}
