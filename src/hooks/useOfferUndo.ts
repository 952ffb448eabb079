import { useTranslation } from 'react-i18next';
import { showToast } from '../components/feedback/showToast';
import type { AppThunk } from '../redux/createStore';
import { useWrite } from './useWrite';

/** Shows `message` in a toast whose Undo button writes `undoThunk`. */
export function useOfferUndo() {
  const { t } = useTranslation();
  const runWrite = useWrite();

  return (message: string, undoThunk: AppThunk<unknown>) => {
    const action = { label: t('common.undo'), onPress: () => void runWrite(undoThunk) };
    showToast({ type: 'success', message, action });
  };
}
