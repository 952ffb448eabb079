import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../../components/fields/Field';
import { Badge } from '../../../components/graphics/Badge';
import { diffPayTerms, listChangedFields } from '../../../domain/revisions/payTermChanges';
import type { PayTerms } from '../../../domain/revisions/PayTerms';

const FIELD_LABEL_KEYS = {
  basicMonthly: 'payProfile.basicMonthly',
  dailyRate: 'payProfile.dailyRate',
  otRatePerHour: 'payProfile.otRate',
  weeklyOffs: 'payProfile.weeklyOffs',
  paidLeave: 'salarySettings.paidLeave',
  pfEnabled: 'pay.pf',
  pfPercent: 'pay.pf',
  pfWageCeiling: 'pay.pf',
  esicEnabled: 'pay.esic',
  esicPercent: 'pay.esic',
  esicGrossLimit: 'pay.esic',
  esicEligibilityBasis: 'pay.esic',
  contributionRoundingEnabled: 'contributions.rounding',
  dayRateBasis: 'employerRules.title',
  alternateOffDayRule: 'employerRules.title',
  joinDate: 'employerRules.title',
  offDayWorkPolicy: 'employerRules.title',
  offDayOtRatePerHour: 'employerRules.title',
} as const;

/** Names each setting and component in which two revisions differ. */
export function ChangedTerms({ before, after }: { before: PayTerms; after: PayTerms }) {
  const { t } = useTranslation();
  const { savedComponents, deletedComponentIds } = diffPayTerms(before, after);
  const deletedComponents = before.components.filter(({ id }) => deletedComponentIds.includes(id));
  const fieldLabels = listChangedFields(before.profile, after.profile).map((field) =>
    t(field === 'mode' ? `payrollMode.${after.profile.mode}` : FIELD_LABEL_KEYS[field]),
  );
  const componentNames = [...savedComponents, ...deletedComponents].map(({ name }) => name);
  const labels = [...new Set([...fieldLabels, ...componentNames])];

  if (labels.length === 0) return null;
  return (
    <Field label={t('payHistory.changed')}>
      <View style={styles.badges}>
        {labels.map((label) => (
          <View key={label} style={styles.badge}>
            <Badge text={label} tone="neutral" />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  badge: { maxWidth: '100%' },
});
