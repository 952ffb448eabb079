import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { IconTile } from '../../components/graphics/IconTile';
import { Section } from '../../components/layout/Section';
import { FittedText } from '../../components/text/FittedText';
import { FittedTextGroup } from '../../components/text/FittedTextGroup';
import { REPORT_TYPES, type ReportType } from '../../models/ReportRequest';
import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING } from '../../theme/metrics';
import { SUBJECT_ICONS } from './subjectIcons';

const CSV_TYPES = ['salaryCsv', 'attendanceCsv', 'expenseCsv'] as const;

export function CsvSection({ onSelect }: { onSelect: (type: ReportType) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Section title={t('reports.csv')}>
      <View style={styles.tiles}>
        <FittedTextGroup>
          {CSV_TYPES.map((type) => {
            const { subject } = REPORT_TYPES[type];
            return (
              <Touchable
                key={type}
                label={t(`reports.titles.csv.${subject}`)}
                onPress={() => onSelect(type)}
                style={styles.tile}
              >
                <IconTile {...SUBJECT_ICONS[subject]} />
                <FittedText variant="bodyStrong" isCentered>
                  {t(`reports.subjects.${subject}`)}
                </FittedText>
              </Touchable>
            );
          })}
        </FittedTextGroup>
      </View>
    </Section>
  );
}

const useStyles = defineStyles((colors) => ({
  tiles: { flexDirection: 'row', gap: 10 },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.tight,
    paddingHorizontal: SPACING.tight,
    paddingVertical: SPACING.card,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
