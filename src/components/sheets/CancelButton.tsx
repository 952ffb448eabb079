import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { useSheetControls } from './sheetContexts';

/** Closes the sheet that contains it. */
export function CancelButton({ label }: { label?: string }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheetControls();
  return <Button variant="secondary" label={label ?? t('common.cancel')} onPress={closeSheet} />;
}
