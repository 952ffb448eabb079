import { useRef, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText, type AppTextProps } from './AppText';

/**
 * One line that shrinks to the width of its parent, which must not size itself by this text.
 * `adjustsFontSizeToFit` is unreliable for text with a `lineHeight` or nested sizes.
 */
export function FittedText({ style, ...textProps }: AppTextProps) {
  const { isRtl } = useTheme();
  const widthsRef = useRef({ available: 0, text: 0 });
  const [scale, setScale] = useState(1);

  function updateWidth(name: 'available' | 'text', event: LayoutChangeEvent) {
    const widths = widthsRef.current;
    widths[name] = event.nativeEvent.layout.width;
    if (widths.available > 0 && widths.text > 0)
      setScale(Math.min(1, widths.available / widths.text));
  }

  const startOrigin = isRtl ? 'right' : 'left';
  const transformOrigin = textProps.isCentered ? 'center' : startOrigin;
  return (
    <View style={styles.frame} onLayout={(event) => updateWidth('available', event)}>
      <View style={textProps.isCentered ? styles.centeredLine : styles.startLine}>
        <AppText
          {...textProps}
          onLayout={(event) => updateWidth('text', event)}
          style={[style, scale < 1 && { transform: [{ scale }], transformOrigin }]}
        />
      </View>
    </View>
  );
}

// The negative margins widen the line, so that the text is measured without wrapping.
const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', overflow: 'hidden' },
  startLine: { marginEnd: -1000, alignItems: 'flex-start' },
  centeredLine: { marginHorizontal: -500, alignItems: 'center' },
});
