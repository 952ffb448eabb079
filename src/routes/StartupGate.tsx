import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useRecordRefresh } from '../hooks/useRecordRefresh';
import { useServices } from '../hooks/useServices';
import { DatabaseFailureScreen } from '../pages/recovery/DatabaseFailureScreen';
import { useAppSelector } from '../redux/hooks';
import { selectLoadError } from '../redux/selectors/configurationSelectors';
import { FONT_ASSETS } from '../theme/fontAssets';
import { AppNavigation } from './AppNavigation';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the first records have loaded or failed. */
export function StartupGate() {
  const { telemetry } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoaded = useAppSelector((state) => state.records.configuration !== null);
  const loadError = useAppSelector(selectLoadError);
  const isReady = (areFontsLoaded || fontError !== null) && (isLoaded || loadError !== null);
  useRecordRefresh();

  useEffect(() => {
    // The app stays usable in the system font.
    if (fontError) telemetry.recordError(fontError);
  }, [fontError, telemetry]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return isLoaded ? <AppNavigation /> : <DatabaseFailureScreen />;
}
