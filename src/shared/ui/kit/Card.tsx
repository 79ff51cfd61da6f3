import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export function Card({ className = '', ...rest }: ViewProps) {
  return (
    <View
      className={`overflow-hidden rounded-2xl border border-line bg-card ${className}`}
      {...rest}
    />
  );
}

/** A padded card under a soft upper-case label. */
export function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <Card className="gap-3 p-4">
      <Text variant="label" role="heading">
        {title}
      </Text>
      {children}
    </Card>
  );
}

interface RowProps extends TappableProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** A chevron unless given; null for nothing. */
  trailing?: ReactNode;
  danger?: boolean;
}

/** One tappable line of a list or menu. */
export function Row({
  title,
  detail,
  icon,
  leading,
  trailing,
  danger,
  className = '',
  ...rest
}: RowProps) {
  return (
    <Tappable
      aria-label={title}
      accessibilityHint={detail}
      className={`min-h-12 flex-row items-center gap-3 px-4 py-2.5 ${className}`}
      {...rest}
    >
      {icon ? <Icon glyph={icon} tone={danger ? 'danger' : 'soft'} /> : leading}
      <View className="flex-1">
        <Text
          variant="row"
          weight="medium"
          tone={danger ? 'danger' : 'ink'}
          numberOfLines={3}
        >
          {title}
        </Text>
        {detail ? <Text tone="soft">{detail}</Text> : null}
      </View>
      {trailing === undefined ? (
        <Icon glyph={ChevronRight} tone="soft" />
      ) : (
        trailing
      )}
    </Tappable>
  );
}

/** Keeps advanced fields out of the way until they are wanted. */
export function Fold({
  title,
  summary,
  startOpen = false,
  children,
}: PropsWithChildren<{
  title: string;
  summary?: string;
  startOpen?: boolean;
}>) {
  const [isOpen, setOpen] = useState(startOpen);
  return (
    <Card>
      <Row
        title={title}
        detail={isOpen ? undefined : summary}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        trailing={
          <Icon glyph={isOpen ? ChevronDown : ChevronRight} tone="soft" />
        }
      />
      {isOpen && (
        <View className="gap-3 border-t border-line p-4">{children}</View>
      )}
    </Card>
  );
}
