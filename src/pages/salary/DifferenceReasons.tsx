import Calculator from 'iconsax-react-nativejs/dist/esm/Calculator';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import ReceiptText from 'iconsax-react-nativejs/dist/esm/ReceiptText';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/graphics/IconTile';
import { AppText } from '../../components/text/AppText';
import { SPACING } from '../../theme/metrics';

const REASONS = [
  { name: 'records', icon: Calendar },
  { name: 'rules', icon: Calculator },
  { name: 'items', icon: ReceiptText },
] as const;

export function DifferenceReasons() {
  const { t } = useTranslation();
  return (
    <>
      <AppText role="heading" variant="heading">
        {t('estimateGuide.differencesTitle')}
      </AppText>
      {REASONS.map(({ name, icon }) => (
        <View key={name} style={styles.reason}>
          <IconTile icon={icon} tone="neutral" />
          <AppText variant="caption" isSecondary style={styles.text}>
            {t(`estimateGuide.differences.${name}`)}
          </AppText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
});
