import { vars } from 'nativewind';
import type { PropsWithChildren } from 'react';
import { useColorScheme, useWindowDimensions, View } from 'react-native';
import palettes from './palettes.json';

/** Each role is also a Tailwind colour: `bg-card`, `text-soft`, `border-line`. */
export type Palette = typeof palettes.light;
export type ColourRole = keyof Palette;

const variablesOf = (palette: Palette) =>
  vars(
    Object.fromEntries(
      Object.entries(palette).map(([role, colour]) => [`--${role}`, colour]),
    ),
  );
const VARIABLES = {
  light: variablesOf(palettes.light),
  dark: variablesOf(palettes.dark),
};

// NativeWind's own hook ignores the system's scheme on desktop.
const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const usePalette = (): Palette => palettes[useScheme()];

/** Sets the colour variables. A modal needs its own, since on desktop it is outside the app's root. */
export function Themed({ children }: PropsWithChildren) {
  return (
    <View className="flex-1" style={VARIABLES[useScheme()]}>
      {children}
    </View>
  );
}

const SHORT = 480;

/** From here, tabs become a rail, bottom sheets become dialogs and lists become tables. */
export const useIsWide = (): boolean => {
  const { width, height } = useWindowDimensions();
  // A large phone on its side is wide enough, but has no height for it.
  return width >= 900 && height >= SHORT;
};

/** A phone on its side. */
export const useIsShort = (): boolean => {
  const { width, height } = useWindowDimensions();
  return width > 560 && height < SHORT;
};

/** The smallest phones. */
export const useIsNarrow = (): boolean => useWindowDimensions().width < 360;
