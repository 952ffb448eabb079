import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Category from 'iconsax-react-nativejs/dist/esm/Category';
import { useTranslation } from 'react-i18next';
import { CategorySheet } from '../../components/categories/CategorySheet';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { RowGroup } from '../../components/rows/RowGroup';
import { useOpenSheet } from '../../components/sheets/sheetContexts';
import { useAppSelector } from '../../redux/hooks';
import { selectCategories } from '../../redux/selectors/configurationSelectors';
import { ActiveCategoryRow } from './ActiveCategoryRow';
import { ArchivedCategoryRow } from './ArchivedCategoryRow';

export function CategoriesScreen() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const categories = useAppSelector(selectCategories);
  const activeCategories = categories.filter((category) => !category.archived);
  const archivedCategories = categories.filter((category) => category.archived);

  return (
    <Screen
      title={t('categories.title')}
      footer={
        <Button
          icon={Add}
          label={t('categories.new')}
          onPress={() => openSheet(<CategorySheet />)}
        />
      }
    >
      {activeCategories.length === 0 ? (
        <EmptyState
          icon={Category}
          title={t('categories.emptyTitle')}
          message={t('categories.emptyMessage')}
        />
      ) : (
        <Section title={t('categories.active')} footnote={t('categories.activeFootnote')}>
          <RowGroup>
            {activeCategories.map((category) => (
              <ActiveCategoryRow key={category.id} category={category} />
            ))}
          </RowGroup>
        </Section>
      )}
      {archivedCategories.length > 0 && (
        <Section title={t('categories.archived')} footnote={t('categories.archivedFootnote')}>
          <RowGroup>
            {archivedCategories.map((category) => (
              <ArchivedCategoryRow key={category.id} category={category} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
