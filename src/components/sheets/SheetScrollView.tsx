import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type PropsWithChildren } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type HostInstance,
  type LayoutChangeEvent,
} from 'react-native';
import { SPACING } from '../../theme/metrics';

interface SheetScrollViewProps extends PropsWithChildren {
  /** The height at the bottom of the viewport that the footer and the safe area cover. */
  bottomInset: number;
}

/**
 * Keeps the focused input centred above the footer. `BottomSheet` shrinks the viewport for the
 * keyboard, but does not scroll it.
 */
export function SheetScrollView({ bottomInset, children }: SheetScrollViewProps) {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  function scrollToFocusedInput() {
    // The declared return type omits the documented null.
    const input = TextInput.State.currentlyFocusedInput() as HostInstance | null;
    if (!input || !contentRef.current) return;
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const visibleHeight = viewportHeightRef.current - bottomInset;
      // An input taller than `visibleHeight` shows its last line.
      const clearance = Math.max(0, (visibleHeight - height) / 2);
      const offset = top + height + clearance - visibleHeight;
      scrollRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
    });
  }

  function updateViewportHeight(event: LayoutChangeEvent) {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    scrollToFocusedInput();
  }

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      onLayout={updateViewportHeight}
    >
      <View
        ref={contentRef}
        onFocus={scrollToFocusedInput}
        onLayout={scrollToFocusedInput}
        style={[styles.content, { paddingBottom: bottomInset + SPACING.tight }]}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: SPACING.gutter, paddingTop: 4 },
});
