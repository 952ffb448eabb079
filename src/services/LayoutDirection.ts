import type { ComponentType, PropsWithChildren } from 'react';
import type { Direction } from '../models/Language';

export type DirectionRootProps = PropsWithChildren<{ direction: Direction }>;

export interface LayoutDirection {
  /** Lays out its children in `direction`. */
  Root: ComponentType<DirectionRootProps>;
  /** The `textAlign` value that puts a `Text` at the start of its line. */
  getStartTextAlign(direction: Direction): 'left' | 'right';
  /** The direction of native views. It is constant until the app restarts. */
  getNativeDirection(): Direction;
  /** Takes effect at the next start. */
  setNativeDirection(direction: Direction): void;
  restartApp(): Promise<void>;
}
