import CloseSquare from 'iconsax-react-nativejs/dist/esm/CloseSquare';
import TickSquare from 'iconsax-react-nativejs/dist/esm/TickSquare';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/text/AppText';
import { defineStyles } from '../../theme/defineStyles';
import { RADII, SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import type { DaySelection } from './useDaySelection';

/** The header's button that enters and leaves selection mode. */
export function SelectionToggle({ selection }: { selection: DaySelection }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { label, ToggleIcon, onPress } = selection.dates
    ? { label: t('common.cancel'), ToggleIcon: CloseSquare, onPress: selection.endSelection }
    : {
        label: t('bulkMarking.selectDays'),
        ToggleIcon: TickSquare,
        onPress: () => selection.selectDates([]),
      };

  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <ToggleIcon size={18} color={colors.text} />
      <AppText variant="captionStrong" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  button: {
    maxWidth: '55%',
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
}));
