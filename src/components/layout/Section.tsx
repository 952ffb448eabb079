import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../text/AppText';
import { Footnote } from '../text/Footnote';

interface SectionProps extends PropsWithChildren {
  title: string;
  footnote?: string;
}

export function Section({ title, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="captionStrong" isSecondary style={styles.title}>
        {title}
      </AppText>
      {children}
      {footnote !== undefined && <Footnote>{footnote}</Footnote>}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6, marginTop: 4 },
  title: { paddingHorizontal: SPACING.card },
});
