import { CategorySheet } from '../../components/categories/CategorySheet';
import { useCategoryTile } from '../../components/categories/useCategoryTile';
import { ListRow } from '../../components/rows/ListRow';
import { useOpenSheet } from '../../components/sheets/sheetContexts';
import type { Category } from '../../models/Category';
import { RemoveCategoryButton } from './RemoveCategoryButton';

export function ActiveCategoryRow({ category }: { category: Category }) {
  const openSheet = useOpenSheet();
  const tile = useCategoryTile(category);

  function editCategory() {
    const removeButton = <RemoveCategoryButton category={category} />;
    openSheet(<CategorySheet category={category} secondaryButton={removeButton} />);
  }

  return <ListRow {...tile} title={category.name} onPress={editCategory} />;
}
