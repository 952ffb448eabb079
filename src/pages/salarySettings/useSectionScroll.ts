import { useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

export type SalarySettingsSection = 'leave' | 'contributions' | 'components';

/** Scrolls to `initialSection` on its first layout. A section is a direct child of the scroll view. */
export function useSectionScroll(initialSection: SalarySettingsSection | undefined) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const pendingSectionRef = useRef(initialSection);

  function scrollIfPending(section: SalarySettingsSection, event: LayoutChangeEvent) {
    if (section !== pendingSectionRef.current) return;
    pendingSectionRef.current = undefined;
    scrollRef.current?.scrollTo({ y: event.nativeEvent.layout.y, animated: false });
  }

  return { scrollRef, scrollIfPending };
}
