import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './palette';

const tokens = {
  /** Steps of 4: `space(5)` at the page edge, `space(4)` in cards. */
  space: (steps: number): number => steps * 4,
  radius: { button: 8, field: 10, card: 16, sheet: 24, round: 999 },
  /** The least width and height of anything that can be tapped. */
  touchTarget: 44,
  fonts: {
    regular: 'Inter-Regular',
    medium: 'Inter-Medium',
    semibold: 'Inter-SemiBold',
    bold: 'Inter-Bold',
  },
  shadow: {
    card: '0 2px 8px rgba(0, 0, 0, 0.07)',
    floating: '0 2px 12px rgba(0, 0, 0, 0.18)',
  },
};

const lightTheme = { ...tokens, dark: false, colors: lightColors };
export type Theme = typeof lightTheme;
const darkTheme: Theme = { ...tokens, dark: true, colors: darkColors };

export const useTheme = (): Theme =>
  useColorScheme() === 'dark' ? darkTheme : lightTheme;

/** Builds a style sheet once for each theme, and returns the hook that picks one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(lightTheme));
  const dark = StyleSheet.create(build(darkTheme));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
