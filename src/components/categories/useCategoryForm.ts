import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findDuplicateCategory } from '../../domain/expenses/findDuplicateCategory';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWrite } from '../../hooks/useWrite';
import { CATEGORY_COLORS, categorySchema, type Category } from '../../models/Category';
import { useAppSelector } from '../../redux/hooks';
import { selectCategories } from '../../redux/selectors/configurationSelectors';
import { saveCategory } from '../../redux/thunks/categoryThunks';

type CategoryValues = Pick<Category, 'name' | 'color' | 'icon'>;

function getInitialValues(category: Category | undefined, categories: Category[]): CategoryValues {
  if (category) {
    return { name: category.name, color: category.color.toUpperCase(), icon: category.icon };
  }
  const usedColors = categories.map(({ color }) => color.toUpperCase());
  const unusedColor = CATEGORY_COLORS.find(({ value }) => !usedColors.includes(value));
  return { name: '', color: (unusedColor ?? CATEGORY_COLORS[0]).value, icon: 'other' };
}

/** Edits `category`, or creates a category if it is undefined. */
export function useCategoryForm(category: Category | undefined, onSaved: (id: number) => void) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const storedCategories = useAppSelector(selectCategories);
  // A snapshot, because a new category would be its own duplicate while its sheet closes.
  const [categories] = useState(storedCategories);
  const initialValues = getInitialValues(category, categories);

  const uniqueNameSchema = categorySchema.shape.name.superRefine((name, context) => {
    const duplicate = findDuplicateCategory(categories, { id: category?.id, name });
    if (!duplicate) return;
    context.addIssue(t(duplicate.archived ? 'categories.nameArchived' : 'categories.nameTaken'));
  });

  const form = useSchemaForm({
    initialValues,
    schema: categorySchema.pick({ color: true, icon: true }).extend({ name: uniqueNameSchema }),
    async onSubmit(values) {
      const result = await runWrite(saveCategory({ archived: false, ...category, ...values }));
      if (result.ok) onSaved(result.value);
      return result.ok;
    },
  });

  return { ...form, initialValues };
}
