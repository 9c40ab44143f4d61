import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useTheme } from '../theme';
import { navigationRef } from './navigationRef';

export function ThemedNavigationContainer({
  children,
}: PropsWithChildren): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.cardBorder,
      },
    };
  }, [colors, isDark]);
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </NavigationContainer>
  );
}
