import { View } from 'react-native';
import { getDirection, type Language } from '../../src/models/Language';
import type { DirectionRootProps, LayoutDirection } from '../../src/services/LayoutDirection';

const STORAGE_KEY = 'preview.direction';

function DirectionRoot({ direction, children }: DirectionRootProps) {
  // `dir` is a prop of react-native-web that React Native's types do not list.
  const browserProps = { dir: direction };
  return (
    <View {...browserProps} style={{ flex: 1 }}>
      {children}
    </View>
  );
}

/** A page reload stands in for the restart. A `language` parameter starts in its own direction. */
export function createBrowserLayoutDirection(
  initialLanguage: Language | undefined,
): LayoutDirection {
  if (initialLanguage) localStorage.setItem(STORAGE_KEY, getDirection(initialLanguage));
  const directionAtStart = localStorage.getItem(STORAGE_KEY) === 'rtl' ? 'rtl' : 'ltr';
  return {
    Root: DirectionRoot,
    getStartTextAlign: (direction) => (direction === 'rtl' ? 'right' : 'left'),
    getNativeDirection: () => directionAtStart,
    setNativeDirection: (direction) => localStorage.setItem(STORAGE_KEY, direction),
    restartApp() {
      location.reload();
      return Promise.resolve();
    },
  };
}
