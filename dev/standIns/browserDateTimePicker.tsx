import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { DateTimePicker, InlinePickerProps } from '../../src/services/DateTimePicker';
import { PALETTES } from '../../src/theme/palettes';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function InlinePicker({ mode, value, label, colorScheme, onPick }: InlinePickerProps) {
  const { field, text } = PALETTES[colorScheme];
  return (
    <input
      type={mode}
      aria-label={label}
      max={mode === 'date' ? '9999-12-31' : undefined}
      defaultValue={format(value, INPUT_PATTERNS[mode])}
      onChange={({ target }) => {
        if (target.value) onPick(parse(target.value, INPUT_PATTERNS[mode], value));
      }}
      style={{
        colorScheme,
        padding: 18,
        border: 0,
        borderRadius: 16,
        font: '22px Inter-semibold',
        color: text,
        background: field,
      }}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = { presentation: 'inline', InlinePicker };
