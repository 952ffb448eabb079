import { ListRow } from '../../../components/rows/ListRow';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import type { PayComponent } from '../../../models/PayComponent';
import { useTheme } from '../../../theme/ThemeProvider';

interface PayComponentRowProps {
  component: PayComponent;
  onPress: () => void;
}

export function PayComponentRow({ component, onPress }: PayComponentRowProps) {
  const { t, formatMoney } = useLocalization();
  const { colors } = useTheme();
  const figure =
    component.calc === 'fixed'
      ? formatMoney(component.amount, { decimals: 'auto' })
      : t('common.percent', { percent: component.percent });

  const details = component.active
    ? { subtitle: t(`payComponents.calcs.${component.calc}`), figure }
    : { subtitle: t('payComponents.inactive'), value: figure, titleColor: colors.textSecondary };
  return <ListRow title={component.name} {...details} onPress={onPress} />;
}
