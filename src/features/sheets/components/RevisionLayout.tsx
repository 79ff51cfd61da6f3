import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

/** The board, with its panel beside it on a wide screen and below it on a tall one. */
export function RevisionLayout({
  board,
  actions,
  children,
}: PropsWithChildren<{ board: ReactNode; actions?: ReactNode }>) {
  const { width, height } = useWindowDimensions();
  const isBeside = width > height;
  return (
    <View
      className={`flex-1 border-t border-line ${isBeside ? 'flex-row' : ''}`}
    >
      {board}
      <View
        className={`border-line bg-card ${isBeside ? 'w-80 max-w-[45%] border-l' : 'max-h-[50%] border-t'}`}
      >
        <ScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-3 p-4">{children}</View>
        </ScrollView>
        {actions && (
          <View className="flex-row flex-wrap gap-2 px-4 pb-4">{actions}</View>
        )}
      </View>
    </View>
  );
}
