import type { Icon } from 'iconsax-react-nativejs';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import type { Palette } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../text/AppText';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `secondary` is for cards and sheets, and `surface` for the screen's background. */
  variant?: keyof ReturnType<typeof getVariantColors>;
  icon?: Icon;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getVariantColors(colors: Palette) {
  return {
    primary: { tint: colors.accent, foreground: colors.onAccent },
    secondary: { tint: colors.field, foreground: colors.text },
    surface: { tint: colors.surface, foreground: colors.text },
    danger: colors.tones.danger,
  };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: LeadingIcon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { tint, foreground } = getVariantColors(useTheme().colors)[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, { backgroundColor: tint }, style]}
    >
      {isBusy && <ActivityIndicator color={foreground} />}
      {!isBusy && LeadingIcon && <LeadingIcon size={20} color={foreground} />}
      <AppText variant="bodyStrong" color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tight,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 6,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});
