import type { Icon } from 'iconsax-react-nativejs';
import { defineStyles } from '../../theme/defineStyles';
import { RADII, SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: Icon;
  onPress: () => void;
  /** Omits the round background. */
  isPlain?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon: ButtonIcon,
  onPress,
  isPlain,
  isDisabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, !isPlain && styles.filled]}
    >
      <ButtonIcon size={20} color={colors.text} />
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  filled: { backgroundColor: colors.surface },
}));
