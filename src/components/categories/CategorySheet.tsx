import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_CATEGORY_NAME_LENGTH, type Category } from '../../models/Category';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { TextField } from '../fields/TextField';
import { FormSheet } from '../sheets/FormSheet';
import { useSheetControls } from '../sheets/sheetContexts';
import { CategoryColorField } from './CategoryColorField';
import { CategoryIconField } from './CategoryIconField';
import { useCategoryForm } from './useCategoryForm';

interface CategorySheetProps {
  /** Omitted for a new category. */
  category?: Category;
  secondaryButton?: ReactNode;
  onSaved?: (id: number) => void;
}

export function CategorySheet({ category, secondaryButton, onSaved }: CategorySheetProps) {
  const { t } = useTranslation();
  const { closeSheet } = useSheetControls();
  const form = useCategoryForm(category, (id) => {
    closeSheet();
    onSaved?.(id);
  });

  return (
    <FormSheet
      title={t(category ? 'categories.edit' : 'categories.new')}
      isDirty={form.isDirty}
      footer={
        <ButtonRow
          secondary={secondaryButton}
          primary={<Button label={t('common.save')} onPress={form.submit} />}
        />
      }
    >
      <TextField
        {...form.bindTextField('name')}
        label={t('common.name')}
        characterLimit={MAX_CATEGORY_NAME_LENGTH}
        enterKeyHint="done"
      />
      <CategoryColorField
        color={form.values.color}
        initialColor={form.initialValues.color}
        onChange={(color) => form.setValue('color', color)}
      />
      <CategoryIconField
        icon={form.values.icon}
        color={form.values.color}
        onChange={(icon) => form.setValue('icon', icon)}
      />
    </FormSheet>
  );
}
