import { useNavigation } from '@react-navigation/native';
import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RestartNotice } from '../../components/backup/RestartNotice';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { LinkButton } from '../../components/controls/LinkButton';
import { TextField } from '../../components/fields/TextField';
import { CancelButton } from '../../components/sheets/CancelButton';
import { Sheet } from '../../components/sheets/Sheet';
import { useOpenSheet, useSheetControls } from '../../components/sheets/sheetContexts';
import { useCloseWithToast } from '../../components/sheets/useCloseWithToast';
import { AppText } from '../../components/text/AppText';
import { DELETION_KEYWORD, isDeletionConfirmed } from '../../domain/backup/isDeletionConfirmed';
import { suggestSettings } from '../../domain/settings/suggestSettings';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectDeviceLocale } from '../../redux/selectors/configurationSelectors';
import { deleteAllData } from '../../redux/thunks/deleteAllData';
import { CleanupFailureSheet } from './CleanupFailureSheet';

export function DeleteAllDataSheet() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { closeSheet } = useSheetControls();
  const closeWithToast = useCloseWithToast(t('deleteAllData.succeeded'), { isRaised: true });
  const { isRunning, startTask } = useExclusiveTask();
  const deviceLocale = useAppSelector(selectDeviceLocale);
  const [text, setText] = useState('');
  const translatedKeyword = t('deleteAllData.keyword');
  const isConfirmed = isDeletionConfirmed(text, translatedKeyword);

  async function deleteAndClose() {
    if ((await dispatch(deleteAllData())) === 'deleted') {
      closeWithToast();
      return;
    }
    closeSheet();
    openSheet(<CleanupFailureSheet />);
  }

  function openBackupScreen() {
    if (isRunning) return;
    closeSheet();
    navigation.navigate('Backup');
  }

  return (
    <Sheet
      title={t('deleteAllData.title')}
      // The deletion cannot be cancelled, so the sheet stays until it ends.
      onDismissRequest={isRunning ? () => undefined : undefined}
      footer={
        <ButtonRow
          secondary={!isRunning && <CancelButton />}
          primary={
            <Button
              variant="danger"
              label={t('deleteAllData.confirm')}
              isDisabled={!isConfirmed}
              isBusy={isRunning}
              onPress={() => startTask(deleteAndClose, t('deleteAllData.failed'))}
            />
          }
        />
      }
    >
      <AppText isSecondary>{t('deleteAllData.message')}</AppText>
      <LinkButton
        icon={DocumentDownload}
        label={t('deleteAllData.backUpFirst')}
        onPress={openBackupScreen}
      />
      <RestartNotice nextLanguage={suggestSettings(deviceLocale).language} />
      <TextField
        label={t('deleteAllData.fieldLabel', { keyword: DELETION_KEYWORD })}
        hint={
          translatedKeyword === DELETION_KEYWORD
            ? undefined
            : t('deleteAllData.fieldHint', { keyword: translatedKeyword })
        }
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Sheet>
  );
}
