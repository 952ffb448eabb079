import type { Icon } from 'iconsax-react-nativejs';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SIZES, SPACING } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../text/AppText';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  icon?: Icon;
  tone?: Tone;
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function LinkButton({
  label,
  onPress,
  icon: LeadingIcon,
  tone = 'accent',
  isCentered,
  style,
}: LinkButtonProps) {
  const color = useTheme().colors.tones[tone].foreground;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.link, isCentered && styles.centered, style]}
    >
      {LeadingIcon && <LeadingIcon size={20} color={color} />}
      <AppText variant="bodyStrong" color={color} isCentered={isCentered} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
    paddingVertical: SPACING.tight,
  },
  centered: { justifyContent: 'center' },
  label: { flexShrink: 1 },
});
