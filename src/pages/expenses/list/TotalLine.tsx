import { StyleSheet, View } from 'react-native';
import { getRowLabel } from '../../../components/rows/RowContent';
import { AppText, type AppTextProps } from '../../../components/text/AppText';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import type { MinorUnits } from '../../../models/fieldSchemas';
import { SPACING } from '../../../theme/metrics';

interface TotalLineProps extends Pick<AppTextProps, 'variant' | 'isSecondary'> {
  title: string;
  total: MinorUnits;
}

/** A heading whose total lines up with the amounts of the rows below it. */
export function TotalLine({ title, total, ...textProps }: TotalLineProps) {
  const figure = useLocalization().formatMoney(total);
  return (
    <View accessible role="heading" aria-label={getRowLabel({ title, figure })} style={styles.line}>
      <AppText {...textProps} style={styles.title}>
        {title}
      </AppText>
      <AppText {...textProps} isTabular>
        {figure}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.gap,
    paddingHorizontal: SPACING.card,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
});
