import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { shiftMonth } from '../../domain/dates/isoMonths';
import type { IsoMonth } from '../../models/fieldSchemas';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

interface MonthSwipeAreaProps extends PropsWithChildren {
  month: IsoMonth;
  onChange: (month: IsoMonth) => void;
}

const MIN_SWIPE_DISTANCE = 56;

/** A swipe toward the start edge shows the next month. Vertical drags are left to scrolling. */
export function MonthSwipeArea({ month, onChange, children }: MonthSwipeAreaProps) {
  const { isRtl } = useTheme();
  const swipeGesture = Gesture.Pan()
    .withTestId('monthSwipe')
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-14, 14])
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      const isTowardStart = isRtl ? translationX > 0 : translationX < 0;
      onChange(shiftMonth(month, isTowardStart ? 1 : -1));
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, gap: SPACING.gap },
});
