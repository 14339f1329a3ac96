import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { useSession } from '../session/context.js';
import { oncePer } from '../session/oncePer.js';
import { ThemeContext, themeFor } from './index.js';

const withColors = (base, colors) => ({ ...base, colors: { ...base.colors, ...colors } });

const libraryThemesOf = oncePer(({ dark, colors }) => ({
  paper: withColors(dark ? MD3DarkTheme : MD3LightTheme, {
    primary: colors.accent,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.inset,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondary,
    outline: colors.border,
    outlineVariant: colors.softBorder,
    error: colors.error,
  }),
  navigation: withColors(dark ? DarkTheme : DefaultTheme, { background: colors.page }),
}));

export function AppTheme({ children }) {
  const chosen = useSession((state) => state.user?.preferences.theme);
  const system = useColorScheme();
  const theme = themeFor(chosen, system);
  const { paper, navigation } = libraryThemesOf(theme);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paper}>
        <ThemeProvider value={navigation}>{children}</ThemeProvider>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
      </PaperProvider>
    </ThemeContext>
  );
}
