import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Minus from 'iconsax-react-nativejs/dist/esm/Minus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { MAX_OT_HOURS, OT_HOUR_STEP } from '../../models/AttendanceDay';
import type { MinorUnits } from '../../models/fieldSchemas';
import { SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { IconButton } from '../controls/IconButton';
import { Field } from '../fields/Field';
import { useFieldBoxStyles } from '../fields/useFieldBoxStyles';
import type { DayFormValues } from './useDayForm';

interface OvertimeFieldProps {
  form: SchemaForm<DayFormValues>;
  /** The value from which the buttons step. */
  hours: number;
  ratePerHour: MinorUnits | undefined;
}

/** Hours that can be stepped or typed. */
export function OvertimeField({ form, hours, ratePerHour }: OvertimeFieldProps) {
  const { t, formatMoney, formatNumber } = useLocalization();
  const { colors, typography } = useTheme();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { error, onChangeText, onBlur, ...inputProps } = form.bindTextField('otHours');
  // iOS misaligns a single-line input that has a `lineHeight`.
  const { lineHeight, ...font } = typography.subtitle;
  const rateText =
    ratePerHour === undefined
      ? undefined
      : t('daySheet.overtimeRate', { amount: formatMoney(ratePerHour, { decimals: 'auto' }) });

  function changeHours(text: string) {
    // Overtime on a day without a status implies that the day was worked.
    if (form.values.status === null) form.setValue('status', 'present');
    onChangeText(text);
  }

  return (
    <Field label={t('daySheet.overtimeHours')} counter={rateText} error={error}>
      <View
        style={[
          boxStyles.box,
          styles.stepper,
          isFocused && boxStyles.focused,
          error !== undefined && boxStyles.invalid,
        ]}
      >
        <IconButton
          label={t('daySheet.decreaseOvertime')}
          icon={Minus}
          isDisabled={hours === 0}
          onPress={() => changeHours(formatNumber(hours - OT_HOUR_STEP))}
        />
        <BottomSheetTextInput
          {...inputProps}
          aria-label={t('daySheet.overtimeHours')}
          accessibilityHint={error ?? rateText}
          inputMode="decimal"
          selectTextOnFocus
          cursorColor={colors.accent}
          onChangeText={changeHours}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={[font, styles.input, { color: colors.text }]}
        />
        <IconButton
          label={t('daySheet.increaseOvertime')}
          icon={Add}
          isDisabled={hours === MAX_OT_HOURS}
          onPress={() => changeHours(formatNumber(hours + OT_HOUR_STEP))}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: 6, paddingVertical: 5 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: 0,
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
