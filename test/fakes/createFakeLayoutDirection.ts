import { createElement } from 'react';

export function createFakeLayoutDirection(nativeDirection = 'ltr') {
  return {
    nextNativeDirection: nativeDirection,
    restartCount: 0,
    Root: ({ direction, children }) =>
      createElement('View', { testID: 'directionRoot', style: { direction } }, children),
    getStartTextAlign: () => 'left',
    getNativeDirection: () => nativeDirection,
    setNativeDirection(direction) {
      this.nextNativeDirection = direction;
    },
    async restartApp() {
      this.restartCount += 1;
    },
  };
}
