import type { Direction } from '../../models/Language';
import type { AppThunk } from '../createStore';

/** Restarts the app if native views are laid out in another direction, at most once per change. */
export function applyLayoutDirection(direction: Direction): AppThunk {
  return async (_dispatch, _getState, { layoutDirection, flagStore }) => {
    layoutDirection.setNativeDirection(direction);
    const pendingDirection =
      layoutDirection.getNativeDirection() === direction ? undefined : direction;
    const { restartedForDirection } = await flagStore.read();
    if (restartedForDirection === pendingDirection) return;

    await flagStore.update((flags) => ({ ...flags, restartedForDirection: pendingDirection }));
    if (pendingDirection) await layoutDirection.restartApp();
  };
}
