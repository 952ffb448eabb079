import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { defineStyles } from '../../theme/defineStyles';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { BRAND_COLORS, PALETTES } from '../../theme/palettes';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { hideToast, type ToastContent } from './showToast';

// A toast is dark in both colour schemes.
const { tones } = PALETTES.dark;
const TOAST_ICONS = {
  success: { ToastIcon: TickCircle, color: tones.success.foreground },
  info: { ToastIcon: InfoCircle, color: tones.info.foreground },
  error: { ToastIcon: Warning2, color: tones.danger.foreground },
};

function ToastView({ type, message, isRaised, action }: ToastContent) {
  const styles = useStyles();
  const { ToastIcon, color } = TOAST_ICONS[type];

  function runAction() {
    hideToast();
    action?.onPress();
  }

  return (
    <View
      style={[styles.toast, type === 'error' && styles.errorToast, isRaised && styles.raisedToast]}
    >
      <ToastIcon variant="Bold" size={20} color={color} />
      <AppText variant="captionStrong" color={BRAND_COLORS.onDark} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          // The toast's swipe handler would otherwise take over a tap that moves by 2 points.
          cancelable={false}
          label={action.label}
          onPress={runAction}
          style={styles.action}
        >
          <AppText variant="bodyStrong" color={BRAND_COLORS.onDarkAccent}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  app: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastView {...props} />,
};

/** Toasts stay clear of the header's controls, the tab bar and a screen's main button. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + SIZES.touchTarget + 2 * SPACING.gap}
      bottomOffset={insets.bottom + SIZES.tabBar + 2 * SPACING.gap}
    />
  );
}

const useStyles = defineStyles((colors) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: SPACING.gutter,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.control,
    backgroundColor: colors.tabBar,
    boxShadow: '0 8px 24px rgba(12, 10, 9, 0.28)',
  },
  errorToast: { backgroundColor: colors.errorToast },
  raisedToast: { marginBottom: 32 },
  message: { flex: 1, paddingVertical: SPACING.gap },
  action: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
}));
