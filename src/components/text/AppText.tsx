import type { Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { Typography } from '../../theme/createTypography';
import { useTheme } from '../../theme/ThemeProvider';
import { isolateLatinText } from './isolateLatinText';

export interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: keyof Typography;
  /** Overrides `isSecondary`. */
  color?: string;
  isSecondary?: boolean;
  isCentered?: boolean;
  /** Digits of equal width, for amounts. */
  isTabular?: boolean;
}

const MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  color,
  isSecondary,
  isCentered,
  isTabular,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { colors, typography, isRtl, startTextAlign } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        {
          color: color ?? (isSecondary ? colors.textSecondary : colors.text),
          textAlign: isCentered ? 'center' : startTextAlign,
          writingDirection: isRtl ? 'rtl' : 'ltr',
        },
        isTabular && styles.tabular,
        style,
      ]}
    >
      {isRtl && typeof children === 'string' ? isolateLatinText(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
