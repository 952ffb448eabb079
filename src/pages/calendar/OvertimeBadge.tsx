import { View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { defineStyles } from '../../theme/defineStyles';
import { RADII } from '../../theme/metrics';
import { BRAND_COLORS } from '../../theme/palettes';

/** Overlaps the top end corner of a calendar cell. */
export function OvertimeBadge({ hours }: { hours: number }) {
  const { t } = useLocalization();
  const styles = useStyles();
  return (
    <View style={styles.anchor}>
      <View style={styles.badge}>
        <AppText
          variant="label"
          color={BRAND_COLORS.onAccent}
          allowFontScaling={false}
          style={styles.text}
        >
          {t('calendar.overtimeBadge', { hours })}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  // Wider than the cell, so that the text never wraps.
  anchor: {
    position: 'absolute',
    top: -8,
    start: -24,
    end: -5,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  badge: {
    paddingHorizontal: 3,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
  text: { lineHeight: 14 },
}));
