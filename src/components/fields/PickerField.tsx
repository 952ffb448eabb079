import type { Icon } from 'iconsax-react-nativejs';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Touchable } from '../controls/Touchable';
import { ForwardChevron } from '../graphics/chevrons';
import { AppText } from '../text/AppText';
import { Field, type FieldProps } from './Field';
import { useFieldBoxStyles } from './useFieldBoxStyles';

interface PickerFieldProps extends FieldProps {
  icon: Icon;
  valueText: string;
  onPress: () => void;
}

/** A field whose value is chosen in a picker or a sheet. */
export function PickerField({
  icon: LeadingIcon,
  valueText,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const { colors } = useTheme();
  const boxStyles = useFieldBoxStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}, ${valueText}`}
        onPress={onPress}
        style={[boxStyles.box, fieldProps.error !== undefined && boxStyles.invalid]}
      >
        <LeadingIcon size={20} color={colors.text} />
        <AppText style={styles.value}>{valueText}</AppText>
        <ForwardChevron size={16} color={colors.textSecondary} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
