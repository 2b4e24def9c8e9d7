import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import SheetHost from '@/components/Sheet/host';
import { FONT_FILES } from '@/config/fonts';
import { ThemeProvider, useTheme } from '@/context/theme';
import { useAppSelector } from '@/hooks/use-store';
import type { Core } from '@/store';
import { selectLanguage } from '@/store/selectors/saved';

import CrashScreen from './screens/crash';
import ParkedScreen from './screens/parked';
import BackgroundSheet from './sections/background-sheet';
import Notices from './sections/notices';
import RootStack from './stack';

function Surface() {
  const { colors, dark, direction } = useTheme();
  const language = useAppSelector(selectLanguage);
  const builtIn = useAppSelector((state) => state.device.connection === 'builtin');
  useEffect(() => hideSplash(), []);

  return (
    <View dir={direction} lang={language} style={[styles.fill, { backgroundColor: colors.page }]}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <SheetHost>
          {builtIn ? <ParkedScreen /> : <RootStack />}
          <BackgroundSheet />
        </SheetHost>
      </ErrorBoundary>
      <Notices />
    </View>
  );
}

/** Leaves the splash screen up until the stored language and the fonts are there. A failed font costs only its look. */
function WhenReady() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = useAppSelector((state) => state.saved.ready);
  const language = useAppSelector(selectLanguage);
  if (!ready || !(fontsLoaded || fontError)) return null;

  return (
    <ThemeProvider language={language}>
      <Surface />
    </ThemeProvider>
  );
}

function AppLayout({ core }: { core: Core }) {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={core.store}>
          <I18nextProvider i18n={core.i18n}>
            <WhenReady />
          </I18nextProvider>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default AppLayout;
