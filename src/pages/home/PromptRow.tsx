import { Badge } from '../../components/graphics/Badge';
import { ListRow } from '../../components/rows/ListRow';
import type { RowContentProps } from '../../components/rows/RowContent';
import { useHasMinWidth } from '../../hooks/useHasMinWidth';

interface PromptRowProps extends RowContentProps {
  actionLabel: string;
  onPress: () => void;
}

/** A narrow screen shows a chevron instead of `actionLabel`. */
export function PromptRow({ actionLabel, ...rowProps }: PromptRowProps) {
  const hasBadge = useHasMinWidth('wide');
  return (
    <ListRow
      {...rowProps}
      trailing={hasBadge ? <Badge tone="accent" text={actionLabel} /> : undefined}
    />
  );
}
