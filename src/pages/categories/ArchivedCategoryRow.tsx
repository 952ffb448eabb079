import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCategoryTile } from '../../components/categories/useCategoryTile';
import { Touchable } from '../../components/controls/Touchable';
import { showToast } from '../../components/feedback/showToast';
import { Badge } from '../../components/graphics/Badge';
import { RowContent } from '../../components/rows/RowContent';
import { useWrite } from '../../hooks/useWrite';
import type { Category } from '../../models/Category';
import { saveCategory } from '../../redux/thunks/categoryThunks';
import { SIZES } from '../../theme/metrics';

export function ArchivedCategoryRow({ category }: { category: Category }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const tile = useCategoryTile(category);

  async function restoreCategory() {
    const { ok } = await runWrite(saveCategory({ ...category, archived: false }));
    if (ok) showToast({ type: 'success', message: t('categories.outcome.restored') });
  }

  return (
    <RowContent {...tile} title={category.name}>
      <Touchable
        label={t('categories.restoreNamed', { name: category.name })}
        onPress={() => void restoreCategory()}
        style={styles.restoreButton}
      >
        <Badge tone="accent" text={t('categories.restore')} />
      </Touchable>
    </RowContent>
  );
}

const styles = StyleSheet.create({
  restoreButton: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
  },
});
