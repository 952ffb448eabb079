import * as SplashScreen from 'expo-splash-screen';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenBackground } from '../../components/layout/ScreenBackground';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { useAppDispatch } from '../../redux/hooks';
import { viewChanged } from '../../redux/viewSlice';

export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  // An error on the first screen comes before the splash screen is hidden.
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  function restartScreens() {
    // The selected month may be what failed to render.
    dispatch(viewChanged({ selectedMonth: null, expenseMonth: null }));
    onRetry();
  }

  return (
    <ScreenBackground>
      <ScreenBody>
        <EmptyState
          icon={Warning2}
          tone="danger"
          title={t('crash.title')}
          message={t('crash.message')}
        >
          <Button label={t('crash.retry')} onPress={restartScreens} />
        </EmptyState>
      </ScreenBody>
    </ScreenBackground>
  );
}
