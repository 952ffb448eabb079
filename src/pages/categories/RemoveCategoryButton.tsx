import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { useSheetControls } from '../../components/sheets/sheetContexts';
import { useOfferUndo } from '../../hooks/useOfferUndo';
import { useWrite } from '../../hooks/useWrite';
import type { Category } from '../../models/Category';
import { removeCategory, saveCategory } from '../../redux/thunks/categoryThunks';

/** For the footer of the category's sheet. */
export function RemoveCategoryButton({ category }: { category: Category }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheetControls();
  const runWrite = useWrite();
  const offerUndo = useOfferUndo();

  async function removeAndClose() {
    const result = await runWrite(removeCategory(category));
    if (!result.ok) return;
    closeSheet();
    offerUndo(t(`categories.outcome.${result.value}`), saveCategory(category));
  }

  return (
    <Button variant="danger" label={t('categories.remove')} onPress={() => void removeAndClose()} />
  );
}
