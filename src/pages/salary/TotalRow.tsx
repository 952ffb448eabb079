import { StyleSheet, View } from 'react-native';
import { getRowLabel } from '../../components/rows/RowContent';
import { AppText } from '../../components/text/AppText';
import { SPACING } from '../../theme/metrics';

/** The sum of the rows above it. The figure never breaks: the row stacks instead. */
export function TotalRow({ title, figure }: { title: string; figure: string }) {
  return (
    <View accessible aria-label={getRowLabel({ title, figure })} style={styles.row}>
      <AppText variant="heading">{title}</AppText>
      <AppText variant="heading" isTabular>
        {figure}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    paddingVertical: SPACING.card,
  },
});
