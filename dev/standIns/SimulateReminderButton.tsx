import { useEffect, type CSSProperties } from 'react';
import { useWindowDimensions } from 'react-native';

/** The narrowest window that has room for the button beside the phone frame. */
const MIN_WINDOW_WIDTH = 860;

/** Delivers a reminder without waiting for its time. Alt+R does so at any window width. */
export function SimulateReminderButton({ onPress }: { onPress: () => void }) {
  const { width } = useWindowDimensions();

  useEffect(() => {
    function pressOnShortcut({ altKey, code }: KeyboardEvent) {
      if (altKey && code === 'KeyR') onPress();
    }
    document.addEventListener('keydown', pressOnShortcut);
    return () => document.removeEventListener('keydown', pressOnShortcut);
  }, [onPress]);

  if (width < MIN_WINDOW_WIDTH) return null;
  return (
    <button type="button" onClick={onPress} style={buttonStyle}>
      Simulate reminder (Alt+R)
    </button>
  );
}

const buttonStyle: CSSProperties = {
  position: 'fixed',
  top: 16,
  right: 16,
  padding: '14px 16px',
  border: 0,
  borderRadius: 16,
  font: '600 14px system-ui',
  color: '#1C1917',
  background: '#FFFFFF',
  cursor: 'pointer',
};
