import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ANIMATION_DURATION_MS } from '../../theme/metrics';
import { hideToast } from '../feedback/showToast';
import { OpenSheetContext, SheetContext } from './sheetContexts';

interface SheetEntry {
  id: number;
  element: ReactElement;
  isClosing: boolean;
}

/** Stacks open sheets above `children`, and hides all but the top layer from screen readers. */
export function SheetHost({ children }: PropsWithChildren) {
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const nextIdRef = useRef(0);

  const openSheet = useCallback((element: ReactElement) => {
    Keyboard.dismiss();
    hideToast();
    const id = nextIdRef.current++;
    setEntries((current) => {
      // A double tap must not open the same sheet twice.
      const isOpen = current.some(
        (entry) => !entry.isClosing && entry.element.type === element.type,
      );
      return isOpen ? current : [...current, { id, element, isClosing: false }];
    });
  }, []);

  function closeSheet(id: number) {
    Keyboard.dismiss();
    setEntries((current) =>
      current.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
    );
  }

  // A closing sheet stays mounted until it has slid out.
  useEffect(() => {
    if (!entries.some((entry) => entry.isClosing)) return;
    const removeClosedSheets = () =>
      setEntries((current) => current.filter((entry) => !entry.isClosing));
    const timer = setTimeout(removeClosedSheets, ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [entries]);

  const topId = entries.findLast((entry) => !entry.isClosing)?.id;
  return (
    <OpenSheetContext value={openSheet}>
      <View aria-hidden={topId !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {entries.map(({ id, element, isClosing }) => (
        <View
          key={id}
          aria-hidden={id !== topId}
          style={[styles.layer, isClosing && styles.closingLayer]}
        >
          <SheetContext value={{ isClosing, closeSheet: () => closeSheet(id) }}>
            {element}
          </SheetContext>
        </View>
      ))}
    </OpenSheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  // Absorbs the second half of a double tap, which would otherwise reach the screen below.
  closingLayer: { pointerEvents: 'box-only' },
});
