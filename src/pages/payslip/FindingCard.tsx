import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../components/controls/LinkButton';
import { IconTile, type IconTileProps } from '../../components/graphics/IconTile';
import { Card } from '../../components/layout/Card';
import type { CauseLink } from '../../components/payslip/describeCause';
import type { Finding } from '../../components/payslip/describeFindings';
import { AppText } from '../../components/text/AppText';
import type { IsoMonth } from '../../models/fieldSchemas';

interface FindingCardProps {
  finding: Finding;
  tile: IconTileProps;
  month: IsoMonth;
}

export function FindingCard({ finding: { title, details, links }, tile, month }: FindingCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openLink(link: CauseLink) {
    if (link === 'days' || link === 'overtime') {
      navigation.navigate('Tabs', { screen: 'Calendar' }, { pop: true });
    } else if (link === 'employerRules') {
      navigation.navigate('EmployerRules', { month });
    } else {
      navigation.navigate('SalarySettings', { month, section: link });
    }
  }

  return (
    <Card style={[styles.card, links.length > 0 && styles.cardWithLinks]}>
      <IconTile {...tile} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          {details.map((detail) => (
            <AppText key={detail} variant="caption" isSecondary>
              {detail}
            </AppText>
          ))}
        </View>
        {links.map((link) => (
          <LinkButton
            key={link}
            label={t(`payslip.links.${link}`)}
            onPress={() => openLink(link)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  // A link's touch target brings its own space.
  cardWithLinks: { paddingBottom: 4 },
  content: { flex: 1 },
  texts: { gap: 4 },
});
