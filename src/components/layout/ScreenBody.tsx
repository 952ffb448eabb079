import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles } from '../../theme/defineStyles';
import { SPACING } from '../../theme/metrics';

export interface ScreenBodyProps extends PropsWithChildren {
  /** The main action. It stays below the content, and above the keyboard and the tab bar. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Keeps the rest of a focused field, and its error, in view below the caret. */
const FOCUSED_FIELD_CLEARANCE = 56;

/** Scrolling content that stays clear of the keyboard, the tab bar and the home indicator. */
export function ScreenBody({ footer, scrollRef, children }: ScreenBodyProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = use(TabBarLayoutContext)?.height ?? insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.card + (footer ? 0 : bottomInset) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }} style={{ paddingBottom: bottomInset }}>
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
  footer: {
    gap: 4,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.tight,
    paddingBottom: SPACING.gap,
    backgroundColor: colors.background,
  },
}));
