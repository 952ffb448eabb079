import ArrowCircleUp2 from 'iconsax-react-nativejs/dist/esm/ArrowCircleUp2';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { ScreenBackground } from '../../components/layout/ScreenBackground';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectLoadError } from '../../redux/selectors/configurationSelectors';
import { loadRecords } from '../../redux/thunks/loadRecords';

const ARTWORK_BY_ERROR = {
  unreadable: { icon: Warning2, tone: 'danger' },
  newerDatabase: { icon: ArrowCircleUp2, tone: 'info' },
} as const;

/** Replaces the app when the first load fails. It offers no reset, which would lose the records. */
export function DatabaseFailureScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const loadError = useAppSelector(selectLoadError) ?? 'unreadable';
  const [retryStatus, setRetryStatus] = useState<'idle' | 'running' | 'failed'>('idle');

  async function retryLoad() {
    setRetryStatus('running');
    await dispatch(loadRecords());
    // A successful load has unmounted this screen.
    setRetryStatus('failed');
  }

  return (
    <ScreenBackground>
      <ScreenBody>
        <EmptyState
          {...ARTWORK_BY_ERROR[loadError]}
          title={t(`recovery.${loadError}.title`)}
          message={t(
            `recovery.${loadError}.${retryStatus === 'failed' ? 'retryFailed' : 'message'}`,
          )}
        >
          <Button
            label={t('common.retry')}
            isBusy={retryStatus === 'running'}
            onPress={() => void retryLoad()}
          />
        </EmptyState>
        <Notice tone="warning" icon={Warning2} message={t('recovery.uninstallWarning')} />
      </ScreenBody>
    </ScreenBackground>
  );
}
