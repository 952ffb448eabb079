import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MAX_PHONE_WIDTH = 500;

/** Centres the app at phone size in a wide window. */
export function PhoneFrame({ children }: PropsWithChildren) {
  const isWideWindow = useWindowDimensions().width > MAX_PHONE_WIDTH;
  return (
    <View style={styles.page}>
      <View style={[styles.screen, isWideWindow && styles.framedScreen]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#DCD9D4' },
  screen: { flex: 1, width: '100%', overflow: 'hidden' },
  framedScreen: {
    width: 390,
    maxHeight: 844,
    borderRadius: 28,
    boxShadow: '0 16px 48px rgba(28, 25, 23, 0.2)',
  },
});
