import { reloadAppAsync } from 'expo';
import { I18nManager, View } from 'react-native';
import type { DirectionRootProps, LayoutDirection } from '../../services/LayoutDirection';

function DirectionRoot({ direction, children }: DirectionRootProps) {
  return <View style={{ flex: 1, direction }}>{children}</View>;
}

export const deviceLayoutDirection: LayoutDirection = {
  Root: DirectionRoot,
  // React Native swaps `left` and `right` for a Text in a right-to-left layout.
  getStartTextAlign: () => 'left',
  getNativeDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),
  setNativeDirection(direction) {
    // Without allowRTL(false), an Arabic phone would mirror every language.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
  restartApp: () => reloadAppAsync('Layout direction changed'),
};
