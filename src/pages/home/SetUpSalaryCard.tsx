import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { HeroCaption } from '../../components/hero/HeroCaption';
import { HeroCard } from '../../components/hero/HeroCard';
import { AppText } from '../../components/text/AppText';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { IsoMonth } from '../../models/fieldSchemas';
import { SPACING } from '../../theme/metrics';
import { BRAND_COLORS } from '../../theme/palettes';

/** Replaces the estimate while there is no salary profile. */
export function SetUpSalaryCard({ month }: { month: IsoMonth }) {
  const { t, formatMonth } = useLocalization();
  const navigation = useNavigation();

  return (
    <HeroCard caption={t('home.takeHome', { month: formatMonth(month, 'month') })}>
      <AppText variant="subtitle" color={BRAND_COLORS.onDark}>
        {t('home.setUpTitle')}
      </AppText>
      <HeroCaption>{t('home.setUpMessage')}</HeroCaption>
      <Button
        label={t('pay.setUpSalary')}
        onPress={() => navigation.navigate('SalarySettings')}
        style={styles.button}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.gap },
});
