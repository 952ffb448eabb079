import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { ForwardChevron } from '../../components/graphics/chevrons';
import { getRowLabel } from '../../components/rows/RowContent';
import { AppText } from '../../components/text/AppText';
import { FittedText } from '../../components/text/FittedText';
import { SIZES } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';

interface SummaryFigureProps {
  title: string;
  value: string;
  /** A phrase wraps, whereas an amount shrinks. */
  isPhrase?: boolean;
  tone?: Tone;
  onPress?: () => void;
}

export function SummaryFigure({ title, value, isPhrase, tone, onPress }: SummaryFigureProps) {
  const { colors } = useTheme();
  const label = getRowLabel({ title, value });
  const ValueText = isPhrase ? AppText : FittedText;
  const texts = (
    <View style={styles.texts}>
      <FittedText variant="caption" isSecondary>
        {title}
      </FittedText>
      <ValueText variant="bodyStrong" color={tone && colors.tones[tone].foreground} isTabular>
        {value}
      </ValueText>
    </View>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={label} style={styles.figure}>
        {texts}
      </View>
    );
  }
  return (
    <Touchable label={label} onPress={onPress} style={styles.figure}>
      {texts}
      <ForwardChevron size={16} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figure: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  texts: { flex: 1 },
});
