import type { Category } from '../../models/Category';
import { getCategoryNameKey } from './getCategoryNameKey';

/** Another category, active or archived, that has `name`. A new category has no `id`. */
export function findDuplicateCategory(
  categories: Category[],
  { id, name }: { id?: number; name: string },
): Category | undefined {
  const nameKey = getCategoryNameKey(name);
  return categories.find(
    (category) => category.id !== id && getCategoryNameKey(category.name) === nameKey,
  );
}
