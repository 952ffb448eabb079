import { defineStyles } from '../../theme/defineStyles';
import { RADII, SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { FittedText } from '../text/FittedText';
import { Touchable } from './Touchable';

interface ChipProps {
  role: 'checkbox' | 'radio';
  text: string;
  /** The unabbreviated name, for a screen reader. */
  label: string;
  isSelected: boolean;
  isDisabled?: boolean;
  /** Smaller text, for a crowded row. */
  isCompact?: boolean;
  onPress: () => void;
}

/** One of several equally wide choices in a row. */
export function Chip({ role, text, label, isSelected, isDisabled, isCompact, onPress }: ChipProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <FittedText
        variant={isCompact ? 'label' : 'captionStrong'}
        color={isSelected ? colors.surface : colors.textSecondary}
        isCentered
      >
        {text}
      </FittedText>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  chip: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: RADII.tile,
    backgroundColor: colors.field,
  },
  selectedChip: { backgroundColor: colors.text },
}));
