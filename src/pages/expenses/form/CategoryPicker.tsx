import { useNavigation } from '@react-navigation/native';
import AddCircle from 'iconsax-react-nativejs/dist/esm/AddCircle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CategorySheet } from '../../../components/categories/CategorySheet';
import { Button } from '../../../components/controls/Button';
import { LinkButton } from '../../../components/controls/LinkButton';
import { FieldError } from '../../../components/fields/FieldError';
import { Card } from '../../../components/layout/Card';
import { useOpenSheet } from '../../../components/sheets/sheetContexts';
import { AppText } from '../../../components/text/AppText';
import { useAppSelector } from '../../../redux/hooks';
import { selectCategories } from '../../../redux/selectors/configurationSelectors';
import { SPACING } from '../../../theme/metrics';
import { CategoryOption } from './CategoryOption';

interface CategoryPickerProps {
  categoryId: number | null;
  /** The category of the expense being edited. It is offered even if it is archived. */
  storedCategoryId: number | undefined;
  error: string | undefined;
  onChange: (categoryId: number) => void;
}

export function CategoryPicker({
  categoryId,
  storedCategoryId,
  error,
  onChange,
}: CategoryPickerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const categories = useAppSelector(selectCategories);
  const options = categories.filter(({ id, archived }) => !archived || id === storedCategoryId);
  const areAllArchived = options.length === 0 && categories.length > 0;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="captionStrong" isSecondary>
          {t('expenseForm.category')}
        </AppText>
        <LinkButton
          icon={AddCircle}
          label={t('categories.new')}
          onPress={() => openSheet(<CategorySheet onSaved={onChange} />)}
          style={styles.newButton}
        />
      </View>
      {options.length === 0 ? (
        <AppText isSecondary>{t('categories.emptyMessage')}</AppText>
      ) : (
        <View role="radiogroup" aria-label={t('expenseForm.category')} style={styles.grid}>
          {options.map((category) => (
            <CategoryOption
              key={category.id}
              category={category}
              isSelected={category.id === categoryId}
              onSelect={() => onChange(category.id)}
            />
          ))}
        </View>
      )}
      {areAllArchived && (
        <Button
          variant="secondary"
          label={t('expenseForm.restoreCategory')}
          onPress={() => navigation.navigate('Categories')}
        />
      )}
      {error !== undefined && <FieldError message={error} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 2 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.gap,
    marginBottom: -SPACING.tight,
  },
  newButton: { flexShrink: 1, gap: 6 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.gap,
    marginHorizontal: -SPACING.tight,
  },
});
