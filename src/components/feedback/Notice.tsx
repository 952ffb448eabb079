import type { Icon } from 'iconsax-react-nativejs';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../text/AppText';

interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: Icon;
  /** A formatted figure at the end of the line. */
  figure?: string;
}

export function Notice({ tone, message, icon: LeadingIcon, figure }: NoticeProps) {
  const { foreground, tint } = useTheme().colors.tones[tone];
  return (
    <View accessible style={[styles.notice, { backgroundColor: tint }]}>
      {LeadingIcon && <LeadingIcon variant="Bold" size={18} color={foreground} />}
      <AppText variant="caption" color={foreground} style={styles.message}>
        {message}
      </AppText>
      {figure !== undefined && (
        <AppText variant="captionStrong" color={foreground} isTabular>
          {figure}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.control,
  },
  message: { flex: 1 },
});
