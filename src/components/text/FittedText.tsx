import { use, useId, useRef, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText, type AppTextProps } from './AppText';
import { GroupScaleContext } from './FittedTextGroup';

/**
 * One line that shrinks to the width of its parent, which must not size itself by this text.
 * `adjustsFontSizeToFit` is unreliable for text with a `lineHeight` or nested sizes.
 */
export function FittedText({ style, ...textProps }: AppTextProps) {
  const { isRtl } = useTheme();
  const widthsRef = useRef({ available: 0, text: 0 });
  const memberId = useId();
  const group = use(GroupScaleContext);
  const [ownScale, setOwnScale] = useState(1);
  const scale = group?.scale ?? ownScale;

  function updateWidth(name: 'available' | 'text', event: LayoutChangeEvent) {
    const widths = widthsRef.current;
    widths[name] = event.nativeEvent.layout.width;
    if (widths.available === 0 || widths.text === 0) return;
    const fittingScale = Math.min(1, widths.available / widths.text);
    if (group) group.setMemberScale(memberId, fittingScale);
    else setOwnScale(fittingScale);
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
