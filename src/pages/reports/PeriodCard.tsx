import { StyleSheet } from 'react-native';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Card } from '../../components/layout/Card';
import { PayMonthSwitcher } from '../../components/months/PayMonthSwitcher';
import { AppText } from '../../components/text/AppText';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAppSelector } from '../../redux/hooks';
import { selectPayCycleStartDay } from '../../redux/selectors/payMonthSelectors';
import { SPACING } from '../../theme/metrics';
import { RangeFields } from './RangeFields';
import type { PeriodSelection } from './usePeriodSelection';

export function PeriodCard({ selection }: { selection: PeriodSelection }) {
  const { mode, setMode, range, setRange } = selection;
  const { t } = useLocalization();
  const hasPayCycle = useAppSelector(selectPayCycleStartDay) > 1;

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('reports.period')}
        options={[
          { value: 'month', label: t('reports.month') },
          { value: 'range', label: t('reports.range') },
        ]}
        value={mode}
        onChange={setMode}
      />
      {mode === 'month' ? <PayMonthSwitcher /> : <RangeFields range={range} onChange={setRange} />}
      {mode === 'month' && hasPayCycle && (
        <AppText variant="caption" isSecondary isCentered style={styles.hint}>
          {t('reports.payCycleHint')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: SPACING.gap, paddingBottom: 6 },
  hint: { paddingBottom: SPACING.tight },
});
