import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { SheetContext } from '../sheets/sheetContexts';
import { AppText } from '../text/AppText';
import type { FieldProps } from './Field';
import { useFieldBoxStyles } from './useFieldBoxStyles';

export interface InputBoxProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'maxLength' | 'onFocus'> {
  ref?: (input: TextInput | null | undefined) => void;
  value: string;
  prefix?: string;
  suffix?: string;
  /** For a column of figures. */
  isEndAligned?: boolean;
  /** Large centred text, for the value of a stepper. */
  isProminent?: boolean;
}

/** A text input in its box. It gives `label`, `hint` and `error` to screen readers only. */
export function InputBox({
  label,
  hint,
  error,
  prefix,
  suffix,
  isEndAligned = false,
  isProminent,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const { colors, typography, isRtl } = useTheme();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own kind of input.
  const Input = use(SheetContext) ? BottomSheetTextInput : TextInput;
  // iOS misaligns a single-line input that has a `lineHeight`.
  const { lineHeight, ...font } = isProminent ? typography.subtitle : typography.bodyStrong;
  // Unlike Text, TextInput does not swap `left` and `right` in a right-to-left layout.
  const textAlign = isRtl === isEndAligned ? 'left' : 'right';

  return (
    <View
      style={[
        boxStyles.box,
        isFocused && boxStyles.focused,
        error !== undefined && boxStyles.invalid,
      ]}
    >
      {prefix !== undefined && <AppText variant="bodyStrong">{prefix}</AppText>}
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          font,
          styles.input,
          { color: colors.text, textAlign },
          inputProps.multiline && { lineHeight },
          isProminent && styles.centered,
        ]}
      />
      {suffix !== undefined && (
        <AppText variant="caption" isSecondary>
          {suffix}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The box's border shows focus, so the input has no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: 12,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  centered: { textAlign: 'center' },
});
