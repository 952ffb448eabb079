import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastContent {
  type: 'success' | 'info' | 'error';
  message: string;
  /** Clears a footer that is taller than one button. */
  isRaised?: boolean;
  action?: { label: string; onPress: () => void };
}

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

export function showToast(content: ToastContent): void {
  const isError = content.type === 'error';
  Toast.show({
    type: 'app',
    props: content,
    // A failed save can leave the keyboard open over the bottom of the screen.
    position: isError ? 'top' : 'bottom',
    visibilityTime: isError || content.action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function hideToast(): void {
  Toast.hide();
}
