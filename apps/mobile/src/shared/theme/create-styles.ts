import { StyleSheet } from 'react-native';
import { darkTheme, lightTheme, useTheme, type Theme } from './theme';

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
