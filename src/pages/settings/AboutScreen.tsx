import Constants from 'expo-constants';
import Calculator from 'iconsax-react-nativejs/dist/esm/Calculator';
import ChartSquare from 'iconsax-react-nativejs/dist/esm/ChartSquare';
import Code from 'iconsax-react-nativejs/dist/esm/Code';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import People from 'iconsax-react-nativejs/dist/esm/People';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/graphics/Logo';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { useOpenSheet } from '../../components/sheets/sheetContexts';
import { AppText } from '../../components/text/AppText';
import { LicensesSheet } from './LicensesSheet';

export function AboutScreen() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();

  return (
    <Screen title={t('about.title')}>
      <View style={styles.identity}>
        <Logo size={72} />
        <AppText variant="subtitle" style={styles.name}>
          {t('common.appName')}
        </AppText>
        <AppText variant="caption" isSecondary>
          {t('about.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </View>
      <RowGroup>
        <ListRow icon={People} title={t('about.audienceTitle')} subtitle={t('about.audience')} />
      </RowGroup>
      <Section title={t('about.disclaimer')}>
        <RowGroup>
          <ListRow
            icon={InfoCircle}
            tone="info"
            title={t('about.utilityTitle')}
            subtitle={t('disclaimers.notAService')}
          />
          <ListRow
            icon={Calculator}
            tone="info"
            title={t('about.estimatesTitle')}
            subtitle={t('about.estimates')}
          />
          <ListRow
            icon={DocumentText}
            tone="info"
            title={t('about.documentsTitle')}
            subtitle={t('disclaimers.notOfficial')}
          />
        </RowGroup>
      </Section>
      <Section title={t('about.privacy')}>
        <RowGroup>
          <ListRow
            icon={ShieldTick}
            tone="success"
            title={t('about.storedTitle')}
            subtitle={t('about.stored')}
          />
          <ListRow
            icon={ChartSquare}
            tone="success"
            title={t('about.sentTitle')}
            subtitle={t('about.sent')}
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <ListRow
          icon={Code}
          tone="neutral"
          title={t('about.licenses')}
          onPress={() => openSheet(<LicensesSheet />)}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: 12 },
  name: { marginTop: 10 },
});
