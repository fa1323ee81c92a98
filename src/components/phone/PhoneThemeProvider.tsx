import {
  DarkTheme,
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';
import type {Theme} from '../../themes/Theme';
import {ThemeProvider} from '../../themes/ThemeContext';
import {darkTheme, lightTheme} from '../../themes/themes';

/** Follows the system's dark or light setting, in our components and in Paper's. */
export function PhoneThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeProvider value={theme}>
      <PaperProvider theme={paperTheme}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        {children}
      </PaperProvider>
    </ThemeProvider>
  );
}

function createPaperTheme({isDark, colors}: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent.primary,
      onSurface: colors.text.primary,
      onSurfaceVariant: colors.text.secondary,
      outlineVariant: colors.ui.divider,
    },
  };
}

export function createNavigationTheme({
  isDark,
  colors,
}: Theme): NavigationTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.tones.accent.text,
      background: colors.background.primary,
      card: colors.surface.navigation,
      border: colors.ui.divider,
    },
  };
}
