import { StyleSheet, useColorScheme } from 'react-native';
import { useSettings } from '../store/settingsStore';
import { darkColors, lightColors, type Colors } from './colors';

interface Theme {
  colors: Colors;
  isDark: boolean;
}

const lightTheme: Theme = { colors: lightColors, isDark: false };
const darkTheme: Theme = { colors: darkColors, isDark: true };

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const themeMode = useSettings(settings => settings.themeMode);
  const scheme = themeMode === 'system' ? systemScheme : themeMode;
  return scheme === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
