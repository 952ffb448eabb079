import { View } from 'react-native';
import { FittedText } from '../../components/text/FittedText';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { defineStyles } from '../../theme/defineStyles';
import { RADII } from '../../theme/metrics';
import { BRAND_COLORS } from '../../theme/palettes';

// In points. `FittedText` cannot size its parent, so the width is estimated from the text's length.
const CHARACTER_WIDTH = 6;
const EXTRA_WIDTH = 13;

/** Overlaps the top end corner of a calendar cell, and never reaches the next cell's badge. */
export function OvertimeBadge({ hours }: { hours: number }) {
  const styles = useStyles();
  const text = useLocalization().t('calendar.overtimeBadge', { hours });
  return (
    <View style={styles.anchor}>
      <View style={[styles.badge, { width: text.length * CHARACTER_WIDTH + EXTRA_WIDTH }]}>
        <FittedText
          variant="label"
          color={BRAND_COLORS.onAccent}
          isCentered
          allowFontScaling={false}
          style={styles.text}
        >
          {text}
        </FittedText>
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  anchor: {
    position: 'absolute',
    top: -8,
    start: -4,
    end: -5,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 2,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
  text: { lineHeight: 14 },
}));
