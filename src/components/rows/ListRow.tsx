import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Touchable } from '../controls/Touchable';
import { ForwardChevron } from '../graphics/chevrons';
import { getRowLabel, RowContent, type RowContentProps } from './RowContent';

interface ListRowProps extends RowContentProps {
  /** What a screen reader says. Defaults to the row's texts in order. */
  label?: string;
  onPress?: () => void;
  /** Replaces the chevron of a pressable row; null removes it. It must not be a control. */
  trailing?: ReactNode;
}

export function ListRow({ label, onPress, trailing, ...content }: ListRowProps) {
  const { colors } = useTheme();
  const rowLabel = label ?? getRowLabel(content);
  if (!onPress) {
    return (
      <View accessible aria-label={rowLabel}>
        <RowContent {...content}>{trailing}</RowContent>
      </View>
    );
  }
  return (
    <Touchable label={rowLabel} onPress={onPress}>
      <RowContent {...content}>
        {trailing === undefined ? (
          <ForwardChevron size={16} color={colors.textSecondary} />
        ) : (
          trailing
        )}
      </RowContent>
    </Touchable>
  );
}
