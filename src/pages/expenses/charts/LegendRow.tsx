import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable, type TouchableProps } from '../../../components/controls/Touchable';
import { getRowLabel } from '../../../components/rows/RowContent';
import { AppText } from '../../../components/text/AppText';
import { RADII, SIZES, SPACING } from '../../../theme/metrics';

interface LegendRowProps extends Omit<TouchableProps, 'label' | 'children'> {
  marker: ReactNode;
  title: string;
  /** A formatted amount. */
  value: string;
  /** A formatted percentage. A screen reader says it even if it is not visible. */
  share: string;
  isShareVisible?: boolean;
}

export function LegendRow({
  marker,
  title,
  value,
  share,
  isShareVisible,
  style,
  ...touchableProps
}: LegendRowProps) {
  return (
    <Touchable
      {...touchableProps}
      label={getRowLabel({ title, value, figure: share })}
      style={[styles.row, style]}
    >
      <View style={styles.marker}>{marker}</View>
      <View style={styles.texts}>
        <AppText variant="caption" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="captionStrong" isTabular>
          {value}
        </AppText>
      </View>
      {isShareVisible && (
        <View style={styles.share}>
          <AppText variant="caption" isSecondary isTabular>
            {share}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.tight,
    paddingVertical: 4,
    borderRadius: RADII.tile,
  },
  marker: { width: 14, alignItems: 'center' },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.tight },
  title: { flexGrow: 1, maxWidth: '100%' },
  share: { minWidth: 40, alignItems: 'flex-end' },
});
