import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Dot, Text } from '../../../shared/ui/kit';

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
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      {colour && <Dot colour={colour} />}
      <View className="min-w-24 flex-1">
        <Text variant="row" weight={weight}>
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
        variant="row"
        weight={weight}
        figures
        className={`text-right ${children ? 'min-w-[31%]' : ''}`}
      >
        {value}
      </Text>
    </View>
  );
}
