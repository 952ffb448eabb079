import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS, type Category } from '../../models/Category';
import { IconTile } from '../graphics/IconTile';
import { CATEGORY_ICON_COMPONENTS } from './categoryIcons';
import { ChoiceGrid } from './ChoiceGrid';
import { useCategoryTile } from './useCategoryTile';

interface CategoryIconFieldProps extends Pick<Category, 'icon' | 'color'> {
  onChange: (icon: Category['icon']) => void;
}

export function CategoryIconField({ icon, color, onChange }: CategoryIconFieldProps) {
  const { t } = useTranslation();
  const selectedTile = useCategoryTile({ icon, color }, true);
  return (
    <ChoiceGrid
      label={t('categories.icon')}
      options={CATEGORY_ICONS.map((value) => ({ value, label: t(`categoryIcons.${value}`) }))}
      value={icon}
      onChange={onChange}
      renderOption={(value, isSelected) => (
        <IconTile
          icon={CATEGORY_ICON_COMPONENTS[value]}
          tone={isSelected ? selectedTile.tone : 'neutral'}
          size={42}
        />
      )}
    />
  );
}
