import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../text/AppText';

interface SectionProps extends PropsWithChildren {
  title: string;
  footnote?: string;
}

export function Section({ title, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="captionStrong" isSecondary style={styles.text}>
        {title}
      </AppText>
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" isSecondary style={styles.text}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6, marginTop: 4 },
  text: { paddingHorizontal: SPACING.card },
});
