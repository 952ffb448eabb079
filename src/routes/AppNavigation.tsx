import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAnalyticsSync } from '../hooks/useAnalyticsSync';
import { useDirectionSync } from '../hooks/useDirectionSync';
import { useReminderAnswers } from '../hooks/useReminderAnswers';
import { useReminderSync } from '../hooks/useReminderSync';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useTheme } from '../theme/ThemeProvider';
import { RootStack } from './RootStack';
import { useScreenTracking } from './useScreenTracking';

const Navigation = createStaticNavigation(RootStack);

/** Mounted once the stored configuration has loaded. */
export function AppNavigation() {
  const { direction } = useLocalization();
  const { colorScheme, colors } = useTheme();
  const screenTrackingProps = useScreenTracking();
  useAnalyticsSync();
  useDirectionSync();
  useReminderSync();
  useReminderAnswers();

  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colorScheme, colors]);

  return <Navigation {...screenTrackingProps} direction={direction} theme={navigationTheme} />;
}
