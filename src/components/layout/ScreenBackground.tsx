import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeProvider';
import { CornerGlow } from '../graphics/CornerGlow';

/** Keeps its children below the status bar. */
export function ScreenBackground({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.background }}>
      <CornerGlow
        color={colors.headerGlow}
        opacity={colors.headerGlowOpacity}
        width="100%"
        height={480}
      />
      {children}
    </View>
  );
}
