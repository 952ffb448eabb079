import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { View } from 'react-native';
import { defineStyles } from '../../theme/defineStyles';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Touchable } from '../controls/Touchable';
import { getRowLabel, RowContent, type RowContentProps } from './RowContent';

interface RadioRowProps extends Omit<RowContentProps, 'tone'> {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...content }: RadioRowProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={getRowLabel(content)}
      aria-checked={isSelected}
      onPress={onSelect}
    >
      <RowContent {...content} tone={isSelected ? 'accent' : 'neutral'}>
        {isSelected ? (
          <TickCircle variant="Bold" size={24} color={colors.tones.accent.foreground} />
        ) : (
          <View style={styles.ring} />
        )}
      </RowContent>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  ring: {
    width: 20,
    height: 20,
    margin: 2,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
}));
