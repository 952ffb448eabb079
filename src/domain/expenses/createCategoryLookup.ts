import type { Category } from '../../models/Category';

export function createCategoryLookup(categories: Category[]): (categoryId: number) => Category {
  const categoriesById = new Map(categories.map((category) => [category.id, category]));
  return (categoryId) => {
    const category = categoriesById.get(categoryId);
    if (!category) throw new Error(`No category has categoryId ${categoryId}`);
    return category;
  };
}
