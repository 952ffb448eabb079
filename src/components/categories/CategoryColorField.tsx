import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_COLORS } from '../../models/Category';
import { RADII, SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { ChoiceGrid } from './ChoiceGrid';
import { deriveCategoryColors } from './deriveCategoryColors';

interface CategoryColorFieldProps {
  color: string;
  /** Offered as well if it is none of `CATEGORY_COLORS`, as after a restore. */
  initialColor: string;
  onChange: (color: string) => void;
}

export function CategoryColorField({ color, initialColor, onChange }: CategoryColorFieldProps) {
  const { t } = useTranslation();
  const options: { value: string; label: string }[] = CATEGORY_COLORS.map(({ name, value }) => ({
    value,
    label: t(`categoryColors.${name}`),
  }));
  if (!options.some(({ value }) => value === initialColor)) {
    options.push({ value: initialColor, label: t('categoryColors.custom') });
  }

  return (
    <ChoiceGrid
      label={t('categories.color')}
      options={options}
      value={color}
      onChange={onChange}
      renderOption={(value, isSelected) => <Swatch color={value} isSelected={isSelected} />}
    />
  );
}

function Swatch({ color, isSelected }: { color: string; isSelected: boolean }) {
  const { colors, colorScheme } = useTheme();
  const { fill } = deriveCategoryColors(color, colorScheme);
  return (
    <View style={[styles.ring, { borderColor: isSelected ? colors.text : colors.surface }]}>
      <View style={[styles.swatch, { backgroundColor: fill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 2,
  },
  swatch: { flex: 1, borderRadius: RADII.pill },
});
