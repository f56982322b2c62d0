import { StyleSheet, useColorScheme } from 'react-native';
import { type Colors, darkColors, lightColors } from './colors';

function buildTheme(colors: Colors, isDark: boolean) {
  const shadows = {
    card: `0 4px 16px ${colors.shadow}`,
    floating: `0 8px 24px ${colors.shadowStrong}`,
  };
  return { colors, shadows, isDark };
}

type Theme = ReturnType<typeof buildTheme>;

const lightTheme = buildTheme(lightColors, false);
const darkTheme = buildTheme(darkColors, true);

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Returns a hook that gives the style sheet for the current theme. Each sheet is built once. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
