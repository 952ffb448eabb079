import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { ScreenBackground } from './ScreenBackground';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps, ScreenBodyProps {
  /** Stays below the header while the content scrolls. */
  pinnedContent?: ReactNode;
  /** For a list or a WebView, which scrolls, pads and insets itself. `footer` is then unused. */
  hasCustomBody?: boolean;
}

export function Screen({
  pinnedContent,
  hasCustomBody,
  footer,
  scrollRef,
  children,
  ...headerProps
}: ScreenProps) {
  return (
    <ScreenBackground>
      <View style={styles.top}>
        <ScreenHeader {...headerProps} />
        {pinnedContent}
      </View>
      {hasCustomBody ? (
        children
      ) : (
        <ScreenBody footer={footer} scrollRef={scrollRef}>
          {children}
        </ScreenBody>
      )}
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  top: { gap: 10, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap, paddingBottom: 10 },
});
