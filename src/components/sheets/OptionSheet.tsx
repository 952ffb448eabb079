import type { PropsWithChildren } from 'react';
import { RadioRow } from '../rows/RadioRow';
import type { RowContentProps } from '../rows/RowContent';
import { RowGroup } from '../rows/RowGroup';
import { Sheet } from './Sheet';
import { useSheetControls } from './sheetContexts';

interface OptionSheetProps<Key> extends PropsWithChildren {
  title: string;
  subtitle?: string;
  options: (RowContentProps & { key: Key })[];
  selectedKey: Key | null;
  onSelect: (key: Key) => void;
}

/** A list of choices that closes when one is tapped. `children` follow the list. */
export function OptionSheet<Key extends string | number>({
  title,
  subtitle,
  options,
  selectedKey,
  onSelect,
  children,
}: OptionSheetProps<Key>) {
  const { closeSheet } = useSheetControls();

  function selectAndClose(key: Key) {
    closeSheet();
    onSelect(key);
  }

  return (
    <Sheet title={title} subtitle={subtitle}>
      <RowGroup isPlain>
        {options.map(({ key, ...content }) => (
          <RadioRow
            key={key}
            {...content}
            isSelected={key === selectedKey}
            onSelect={() => selectAndClose(key)}
          />
        ))}
        {children}
      </RowGroup>
    </Sheet>
  );
}
