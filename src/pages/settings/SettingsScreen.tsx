import { useNavigation } from '@react-navigation/native';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { AnalyticsRow } from './AnalyticsRow';
import { BackupRow } from './BackupRow';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { DisplaySection } from './DisplaySection';
import { FeatureRows } from './FeatureRows';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={t('tabs.Settings')}>
      <FeatureRows />
      <DisplaySection />
      <Section title={t('settings.yourData')}>
        <RowGroup>
          <BackupRow />
          <AnalyticsRow />
          <ListRow
            icon={InfoCircle}
            tone="neutral"
            title={t('settings.about')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <DeleteAllDataRow />
      </RowGroup>
    </Screen>
  );
}
