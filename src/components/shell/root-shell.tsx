import Ionicons from '@expo/vector-icons/Ionicons';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { ThemeContext } from '@/hooks/use-theme';

import { DialogHost } from '../nav/dialog-host';
import { ToastHost } from '../ui/toast-host';

void SplashScreen.preventAutoHideAsync();

const FONT_ASSETS = { IBMPlexSans_400Regular, IBMPlexSans_600SemiBold, IBMPlexSans_700Bold, ...Ionicons.font };

/** What every screen needs, whether or not the database opens: fonts, theme, gestures, keyboard, dialogs and toasts. */
export function RootShell({ children }: PropsWithChildren): ReactElement | null {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = areFontsLoaded || fontError !== null;
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  const navigationTheme = theme.isDark ? DarkTheme : DefaultTheme;
  return (
    <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden', backgroundColor: theme.page }}>
      <KeyboardProvider>
        <ThemeContext value={theme}>
          <ThemeProvider value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background: theme.page } }}>
            <StatusBar style="auto" />
            <DialogHost>{children}</DialogHost>
            <ToastHost />
          </ThemeProvider>
        </ThemeContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
