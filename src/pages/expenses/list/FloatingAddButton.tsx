import Add from 'iconsax-react-nativejs/dist/esm/Add';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/controls/Button';
import { RADII, SPACING } from '../../../theme/metrics';
import { BRAND_COLORS } from '../../../theme/palettes';

export function FloatingAddButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Button
      icon={Add}
      label={t('expenses.add')}
      onPress={onPress}
      style={[styles.button, { bottom: insets.bottom + SPACING.card }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: SPACING.gutter,
    maxWidth: '85%',
    paddingEnd: 22,
    borderRadius: RADII.pill,
    boxShadow: `0 8px 20px ${BRAND_COLORS.heroGlow}59`,
  },
});
