import { StyleSheet, Text } from 'react-native';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { MinorUnits } from '../../models/fieldSchemas';
import { BRAND_COLORS } from '../../theme/palettes';
import { FittedText } from '../text/FittedText';

export function HeroAmount({ amount }: { amount: MinorUnits }) {
  const { leading, fraction, trailing } = useLocalization().formatMoneyParts(amount);
  return (
    <FittedText variant="amount" color={BRAND_COLORS.onDark} isTabular>
      {leading}
      <Text style={styles.fraction}>{fraction}</Text>
      {trailing}
    </FittedText>
  );
}

const styles = StyleSheet.create({
  fraction: { fontSize: 22, letterSpacing: 0, color: BRAND_COLORS.onDarkSecondary },
});
