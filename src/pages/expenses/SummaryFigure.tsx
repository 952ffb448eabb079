import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { ForwardChevron } from '../../components/graphics/chevrons';
import { getRowLabel } from '../../components/rows/RowContent';
import { FittedText } from '../../components/text/FittedText';
import { SIZES } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';

interface SummaryFigureProps {
  title: string;
  value: string;
  tone?: Tone;
  onPress?: () => void;
}

export function SummaryFigure({ title, value, tone, onPress }: SummaryFigureProps) {
  const { colors } = useTheme();
  const label = getRowLabel({ title, value });
  const texts = (
    <View style={styles.texts}>
      <FittedText variant="caption" isSecondary>
        {title}
      </FittedText>
      <FittedText variant="bodyStrong" color={tone && colors.tones[tone].foreground} isTabular>
        {value}
      </FittedText>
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
