import { useNavigation } from '@react-navigation/native';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Logo } from '../../components/graphics/Logo';
import { ScreenBackground } from '../../components/layout/ScreenBackground';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { AppText } from '../../components/text/AppText';
import { SPACING } from '../../theme/metrics';
import { PreferenceRows } from './PreferenceRows';
import { RestoreBackupLink } from './RestoreBackupLink';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScreenBackground>
      <ScreenBody
        footer={
          <>
            <Button label={t('welcome.continue')} onPress={() => navigation.navigate('Setup')} />
            <RestoreBackupLink />
          </>
        }
      >
        <View style={styles.introduction}>
          <Logo size={68} />
          <AppText role="heading" variant="display" style={styles.title}>
            {t('welcome.title')}
          </AppText>
          <AppText isSecondary>{t('welcome.message')}</AppText>
        </View>
        <PreferenceRows />
        <View style={styles.disclaimers}>
          <RowGroup isPlain>
            <ListRow
              icon={ShieldTick}
              tone="success"
              title={t('welcome.privacyTitle')}
              subtitle={t('welcome.privacyMessage')}
            />
            <ListRow
              icon={InfoCircle}
              tone="info"
              title={t('welcome.estimatesTitle')}
              subtitle={t('disclaimers.notAService')}
            />
          </RowGroup>
        </View>
      </ScreenBody>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.tight, paddingHorizontal: 4, paddingTop: 36, paddingBottom: 10 },
  title: { marginTop: SPACING.card },
  disclaimers: { paddingHorizontal: SPACING.card },
});
