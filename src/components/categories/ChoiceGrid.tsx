import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { Field } from '../fields/Field';

interface ChoiceGridProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  renderOption: (value: Value, isSelected: boolean) => ReactNode;
}

/** A field of pictured choices, six in a row. */
export function ChoiceGrid<Value extends string>({
  label,
  options,
  value,
  onChange,
  renderOption,
}: ChoiceGridProps<Value>) {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.cell}
          >
            {renderOption(option.value, option.value === value)}
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4 },
  cell: { width: '16.66%', height: 50, alignItems: 'center', justifyContent: 'center' },
});
