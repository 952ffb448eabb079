import { StyleSheet } from 'react-native';
import { useCategoryTile } from '../../../components/categories/useCategoryTile';
import { Touchable } from '../../../components/controls/Touchable';
import { IconTile } from '../../../components/graphics/IconTile';
import { AppText } from '../../../components/text/AppText';
import { FittedText } from '../../../components/text/FittedText';
import type { Category } from '../../../models/Category';

interface CategoryOptionProps {
  category: Category;
  isSelected: boolean;
  onSelect: () => void;
}

/** A longer name would shrink too far in one column, so it takes two columns and wraps. */
const MAX_SHORT_NAME_LENGTH = 13;

export function CategoryOption({ category, isSelected, onSelect }: CategoryOptionProps) {
  const tile = useCategoryTile(category, isSelected);
  const hasLongName = category.name.length > MAX_SHORT_NAME_LENGTH;
  const NameText = hasLongName ? AppText : FittedText;
  return (
    <Touchable
      role="radio"
      label={category.name}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, hasLongName && styles.wideOption]}
    >
      <IconTile {...tile} size={52} />
      <NameText variant={isSelected ? 'captionStrong' : 'caption'} isCentered style={styles.name}>
        {category.name}
      </NameText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { width: '25%', alignItems: 'center', gap: 5, paddingHorizontal: 2 },
  wideOption: { width: '50%' },
  name: { maxWidth: '100%' },
});
