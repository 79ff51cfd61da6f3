import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Dot, Text } from '../../../shared/ui/kit';
import { useIsNarrow } from '../../../shared/ui/theme';

interface Props extends PropsWithChildren {
  label: string;
  value: string;
  detail?: string;
  colour?: string;
  strong?: boolean;
}

/** A named amount on one line. Its children stand between the two. */
export function Figure({
  label,
  value,
  detail,
  colour,
  strong,
  children,
}: Props) {
  const weight = strong ? 'semibold' : 'regular';
  const isNarrow = useIsNarrow();
  const variant = isNarrow ? 'body' : 'row';
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      {colour && <Dot colour={colour} />}
      <View className={`flex-1 ${isNarrow ? 'min-w-[86px]' : 'min-w-24'}`}>
        <Text variant={variant} weight={weight}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" tone="soft">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
      <Text
        variant={variant}
        weight={weight}
        figures
        className={`text-right ${children ? 'min-w-[31%]' : ''}`}
      >
        {value}
      </Text>
    </View>
  );
}
