import { useWindowDimensions } from 'react-native';
import { Badge } from '../../components/graphics/Badge';
import { ListRow } from '../../components/rows/ListRow';
import type { RowContentProps } from '../../components/rows/RowContent';

/** In points at normal text size. A narrower screen shows the row's chevron instead. */
const MIN_WIDTH_FOR_BADGE = 375;

interface PromptRowProps extends RowContentProps {
  actionLabel: string;
  onPress: () => void;
}

export function PromptRow({ actionLabel, ...rowProps }: PromptRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const hasBadge = width / fontScale >= MIN_WIDTH_FOR_BADGE;
  return (
    <ListRow
      {...rowProps}
      trailing={hasBadge ? <Badge tone="accent" text={actionLabel} /> : undefined}
    />
  );
}
