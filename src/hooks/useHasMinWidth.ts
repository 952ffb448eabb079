import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS } from '../theme/metrics';

/** Whether the window reaches `breakpoint`. Larger text counts as a narrower window. */
export function useHasMinWidth(breakpoint: keyof typeof BREAKPOINTS): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= BREAKPOINTS[breakpoint];
}
