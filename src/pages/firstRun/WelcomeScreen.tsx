import { useNavigation } from '@react-navigation/native';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ScreenBackground } from '../../components/layout/ScreenBackground';
import { ScreenBody } from '../../components/layout/ScreenBody';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { SPACING } from '../../theme/metrics';
import { PreferenceRows } from './PreferenceRows';
import { RestoreBackupLink } from './RestoreBackupLink';
import { WelcomeHeader } from './WelcomeHeader';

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
        <WelcomeHeader />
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
  disclaimers: { paddingHorizontal: SPACING.card },
});
