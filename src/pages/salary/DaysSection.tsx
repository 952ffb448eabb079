import { StyleSheet, View } from 'react-native';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';
import type { ClassifiedDay } from '../../domain/attendance/classifyDays';
import { groupPayableDays } from '../../domain/salary/groupPayableDays';
import { reconcilePaidDays } from '../../domain/salary/reconcilePaidDays';
import type { SalaryEstimate } from '../../domain/salary/summarizePayMonth';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { SPACING } from '../../theme/metrics';
import { DayGroupRow } from './DayGroupRow';
import { TotalRow } from './TotalRow';

interface DaysSectionProps {
  days: ClassifiedDay[];
  estimate: SalaryEstimate;
}

/** Adds up the payable days, and from them the days that another day-rate basis pays. */
export function DaysSection({ days, estimate: { input, breakdown } }: DaysSectionProps) {
  const { t, formatSignedNumber } = useLocalization();
  const { payableDayCount, workingDayCount } = breakdown;
  const { paidDayCount, divisor } = breakdown.paidFraction;
  const terms = reconcilePaidDays(input.profile, breakdown);

  return (
    <Section
      title={t('salary.days.title')}
      footnote={input.profile.mode === 'fixed' ? t('salary.days.fixedFootnote') : undefined}
    >
      <RowGroup>
        <View style={styles.groups}>
          {groupPayableDays(days).map((group) => (
            <DayGroupRow key={group.type} group={group} />
          ))}
        </View>
        <TotalRow
          title={t('pay.payableDays')}
          figure={t('salary.days.share', { part: payableDayCount, total: workingDayCount })}
        />
        {terms && terms.paidOffDayCount > 0 && (
          <ListRow
            title={t('salary.days.paidOffDays')}
            subtitle={t('salary.days.paidOffDaysHint')}
            figure={formatSignedNumber(terms.paidOffDayCount)}
          />
        )}
        {terms && terms.lengthCorrection !== 0 && (
          <ListRow
            title={t('salary.days.fixedLength', { count: divisor })}
            subtitle={t('salary.days.fixedLengthHint')}
            figure={formatSignedNumber(terms.lengthCorrection)}
          />
        )}
        {terms && (
          <TotalRow
            title={t('salary.days.paid')}
            figure={t('salary.days.share', { part: paidDayCount, total: divisor })}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACING.gap, paddingVertical: 14 },
});
