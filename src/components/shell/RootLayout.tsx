import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useMemo, type ReactNode } from 'react';
import { createFormatter } from '../../store/domain/format';
import { useSettings } from '../../store/queries/settingsQueries';
import { useStorageStartup } from '../../store/queries/startupQueries';
import { FormatterContext } from '../ui/formatterContext';
import { RootErrorBoundary } from './RootErrorBoundary';
import { StorageFailureScreen } from './StorageFailureScreen';
import { ThemeProvider } from './ThemeProvider';

function RootStack(): ReactNode {
  const { numberFormat, currency } = useSettings();
  const formatter = useMemo(() => createFormatter(numberFormat, currency), [numberFormat, currency]);
  return (
    <FormatterContext value={formatter}>
      {/* On iOS 26 a rightward slide anywhere, such as on the keypad, would otherwise close the screen. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
    </FormatterContext>
  );
}

/** Holds the splash screen until the fonts, the settings and the database are ready. */
export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    IBMPlexSans_400Regular,
    IBMPlexSans_500Medium,
    IBMPlexSans_600SemiBold,
  });
  const startup = useStorageStartup();
  const isLoading = startup.status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <ThemeProvider preference={startup.theme}>
      {startup.status === 'ready' ? (
        <RootErrorBoundary>
          <RootStack />
        </RootErrorBoundary>
      ) : (
        <StorageFailureScreen
          isNewerVersion={startup.status === 'newerVersion'}
          onRetry={startup.retryStartup}
        />
      )}
    </ThemeProvider>
  );
}
