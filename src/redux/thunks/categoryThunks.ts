import { findDuplicateCategory } from '../../domain/expenses/findDuplicateCategory';
import { categorySchema, type Category } from '../../models/Category';
import type { Draft } from '../../services/Repository';
import type { AppThunk } from '../createStore';
import { commitWrite } from './commitWrite';

const categoryDraftSchema = categorySchema.partial({ id: true });

/** Returns the category's id. Rejects if another category has its name. */
export function saveCategory(category: Draft<Category>): AppThunk<number> {
  return commitWrite('category_saved', async ({ categories }) => {
    const draft = categoryDraftSchema.parse(category);
    const duplicate = findDuplicateCategory(await categories.listAll(), draft);
    if (duplicate) throw new Error(`category.name duplicates the name of category ${duplicate.id}`);

    await categories.upsert([draft]);
    // An assigned id is higher than every earlier one.
    return draft.id ?? Math.max(...(await categories.listAll()).map(({ id }) => id));
  });
}

/** Archives a category that has expenses, and deletes one that has none. */
export function removeCategory(category: Category): AppThunk<'archived' | 'deleted'> {
  return commitWrite('category_deleted', async ({ categories, expenses }) => {
    if (await expenses.hasCategory(category.id)) {
      await categories.upsert([{ ...category, archived: true }]);
      return 'archived';
    }
    await categories.delete([category.id]);
    return 'deleted';
  });
}
