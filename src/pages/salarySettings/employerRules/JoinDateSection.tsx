import { LinkButton } from '../../../components/controls/LinkButton';
import { DateField } from '../../../components/fields/DateField';
import { Card } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { calculateJoiningMonth } from '../../../domain/revisions/payExamples';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import type { EmployerRulesFieldsProps } from './useEmployerRulesForm';

export function JoinDateSection({ form, exampleInput }: EmployerRulesFieldsProps) {
  const { t, formatDate, formatMoney, formatMonth } = useLocalization();
  const { joinDate } = form.values;

  function describeJoinDate(): string {
    if (joinDate === null || exampleInput.profile.mode === 'fixed') {
      return t('employerRules.joinDateHint');
    }
    const { month, earnedBasic } = calculateJoiningMonth(exampleInput, joinDate);
    return t('employerRules.joinDateExample', {
      date: formatDate(joinDate, 'dayShortMonth'),
      amount: formatMoney(earnedBasic, { decimals: 'auto' }),
      month: formatMonth(month, 'month'),
    });
  }

  return (
    <Section title={t('employerRules.joining')}>
      <Card>
        <DateField
          label={t('employerRules.joinDate')}
          hint={describeJoinDate()}
          date={joinDate}
          onChange={(date) => form.setValue('joinDate', date)}
        />
        {joinDate !== null && (
          <LinkButton
            label={t('employerRules.removeJoinDate')}
            isCentered
            onPress={() => form.setValue('joinDate', null)}
          />
        )}
      </Card>
    </Section>
  );
}
