import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { BRAND_COLORS } from '../../theme/palettes';

interface SheetBackdropProps {
  /** From -1 when the sheet is closed to 0 when it is open. */
  animatedIndex: SharedValue<number>;
  onPress: () => void;
}

export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps) {
  const { t } = useTranslation();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 0.55], 'clamp'),
  }));

  return (
    <Pressable
      role="button"
      aria-label={t('common.close')}
      onPress={onPress}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[styles.backdrop, opacityStyle]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: BRAND_COLORS.backdrop },
});
