import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { showToast } from '../../components/feedback/showToast';
import { Sheet } from '../../components/sheets/Sheet';
import { useSheetControls } from '../../components/sheets/sheetContexts';
import { useCloseWithToast } from '../../components/sheets/useCloseWithToast';
import { AppText } from '../../components/text/AppText';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useAppDispatch } from '../../redux/hooks';
import { deleteAllData } from '../../redux/thunks/deleteAllData';
import { loadRecords } from '../../redux/thunks/loadRecords';

/** Follows a Delete All Data that removed the records but failed in a later step. */
export function CleanupFailureSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { closeSheet } = useSheetControls();
  const closeWithToast = useCloseWithToast(t('deleteAllData.succeeded'), { isRaised: true });
  const { isRunning, startTask } = useExclusiveTask();
  const failureMessage = t('deleteAllData.cleanup.failed');

  async function retryDeletion() {
    if ((await dispatch(deleteAllData())) === 'deleted') closeWithToast();
    else showToast({ type: 'error', message: failureMessage });
  }

  function skipCleanup() {
    closeSheet();
    void dispatch(loadRecords());
  }

  return (
    <Sheet
      title={t('deleteAllData.cleanup.title')}
      onDismissRequest={skipCleanup}
      footer={
        <ButtonRow
          secondary={
            <Button
              variant="secondary"
              label={t('deleteAllData.cleanup.skip')}
              onPress={skipCleanup}
            />
          }
          primary={
            <Button
              label={t('common.retry')}
              isBusy={isRunning}
              onPress={() => startTask(retryDeletion, failureMessage)}
            />
          }
        />
      }
    >
      <AppText isSecondary>{t('deleteAllData.cleanup.message')}</AppText>
    </Sheet>
  );
}
