import ChartSquare from 'iconsax-react-nativejs/dist/esm/ChartSquare';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { useWrite } from '../../hooks/useWrite';
import { useAppSelector } from '../../redux/hooks';
import { selectIsAnalyticsEnabled } from '../../redux/selectors/analyticsSelectors';
import { saveAnalyticsChoice } from '../../redux/thunks/analyticsThunks';

export function AnalyticsRow() {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const isEnabled = useAppSelector(selectIsAnalyticsEnabled);

  return (
    <SwitchRow
      icon={ChartSquare}
      tone="success"
      title={t('analytics.switch')}
      subtitle={t('analytics.hint')}
      isOn={isEnabled}
      onChange={(isOn) => void runWrite(saveAnalyticsChoice(isOn))}
    />
  );
}
