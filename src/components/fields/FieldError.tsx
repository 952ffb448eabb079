import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText, type AppTextProps } from '../text/AppText';

interface FieldErrorProps extends Pick<AppTextProps, 'isCentered' | 'style'> {
  message: string;
}

export function FieldError({ message, ...textProps }: FieldErrorProps) {
  const { colors } = useTheme();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText {...textProps} role="alert" variant="caption" color={colors.tones.danger.foreground}>
      {message}
    </AppText>
  );
}
