import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { suggestSettings } from '../domain/settings/suggestSettings';
import { useServices } from '../hooks/useServices';
import { LocalizationProvider } from '../i18n/LocalizationProvider';
import { getDirection } from '../models/Language';
import { useAppSelector } from '../redux/hooks';
import { ThemeProvider, useTheme } from '../theme/ThemeProvider';

function ThemedStatusBar() {
  return <StatusBar style={useTheme().colorScheme === 'dark' ? 'light' : 'dark'} />;
}

/** Applies the stored language, direction and appearance, or the device's if none has loaded. */
export function PresentationProvider({ children }: PropsWithChildren) {
  const { deviceSettings, layoutDirection } = useServices();
  const configuration = useAppSelector((state) => state.records.configuration);
  const deviceLocale = configuration?.deviceLocale ?? deviceSettings.getLocale();
  const { language, currency, dateFormat, appearance } =
    configuration?.settings ?? suggestSettings(deviceLocale);
  const direction = getDirection(language);

  useEffect(() => deviceSettings.applyAppearance(appearance), [deviceSettings, appearance]);

  return (
    <LocalizationProvider
      language={language}
      currency={currency}
      dateFormat={dateFormat}
      regionCode={deviceLocale.regionCode}
      firstWeekday={deviceLocale.firstWeekday}
    >
      <ThemeProvider
        appearance={appearance}
        language={language}
        startTextAlign={layoutDirection.getStartTextAlign(direction)}
      >
        <ThemedStatusBar />
        <layoutDirection.Root direction={direction}>{children}</layoutDirection.Root>
      </ThemeProvider>
    </LocalizationProvider>
  );
}
