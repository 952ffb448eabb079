import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, View, type Text } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { defineStyles } from '../../theme/defineStyles';
import { ANIMATION_DURATION_MS, RADII, SIZES, SPACING } from '../../theme/metrics';
import { AppText } from '../text/AppText';
import { SheetBackdrop } from './SheetBackdrop';
import { useSheetControls } from './sheetContexts';
import { SheetScrollView } from './SheetScrollView';

export interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** The sheet's buttons. They stay in view while long content scrolls. */
  footer?: ReactNode;
  /** Replaces closing on a backdrop tap or Android back, and disables closing by dragging. */
  onDismissRequest?: () => void;
  /** False for content that has vertical gestures of its own. */
  isContentDraggable?: boolean;
}

const ANIMATION = { duration: ANIMATION_DURATION_MS };

/** The frame of a component that is shown with `openSheet`. */
export function Sheet({
  title,
  subtitle,
  footer,
  onDismissRequest,
  isContentDraggable = true,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isClosing, closeSheet } = useSheetControls();
  const sheetRef = useRef<BottomSheet>(null);
  const titleRef = useRef<Text>(null);
  const animatedIndex = useSharedValue(-1);
  const [footerHeight, setFooterHeight] = useState<number>(footer ? SIZES.control : 0);
  const bottomPadding = insets.bottom + SPACING.card;
  const bottomInset = SPACING.tight + footerHeight + bottomPadding;
  const requestDismiss = onDismissRequest ?? closeSheet;

  useBackButton(!isClosing, requestDismiss);
  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose();
  }, [isClosing]);

  function focusTitle(index: number) {
    if (index === 0 && titleRef.current)
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }

  return (
    <View
      role="dialog"
      accessibilityViewIsModal
      collapsable={false}
      aria-label={title}
      onAccessibilityEscape={requestDismiss}
      style={styles.dialog}
    >
      <SheetBackdrop animatedIndex={animatedIndex} onPress={requestDismiss} />
      <BottomSheet
        ref={sheetRef}
        // By default the sheet is one accessibility element, which hides its controls on iOS.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        topInset={insets.top + SPACING.gutter}
        enablePanDownToClose={!onDismissRequest}
        enableContentPanningGesture={isContentDraggable}
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onChange={focusTitle}
        onClose={closeSheet}
      >
        <SheetScrollView bottomInset={bottomInset}>
          <View style={styles.titles}>
            <AppText ref={titleRef} role="heading" variant="subtitle">
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="caption" isSecondary>
                {subtitle}
              </AppText>
            )}
          </View>
          {children}
        </SheetScrollView>
        {footer && (
          <View style={[styles.footer, { paddingBottom: bottomPadding, marginTop: -bottomInset }]}>
            <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
              {footer}
            </View>
          </View>
        )}
      </BottomSheet>
    </View>
  );
}

// The library's own background and handle carry English accessibility labels.

function SheetBackground() {
  return <View style={useStyles().background} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = defineStyles((colors) => ({
  dialog: { flex: 1 },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  titles: { gap: 2 },
  // The sheet takes its height from the scroll content, so the footer overlaps that content's padding.
  footer: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.tight,
    backgroundColor: colors.surface,
  },
}));
