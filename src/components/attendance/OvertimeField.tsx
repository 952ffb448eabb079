import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Minus from 'iconsax-react-nativejs/dist/esm/Minus';
import { View } from 'react-native';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { MAX_OT_HOURS, OT_HOUR_STEP } from '../../models/AttendanceDay';
import type { MinorUnits } from '../../models/fieldSchemas';
import { defineStyles } from '../../theme/defineStyles';
import { RADII, SPACING } from '../../theme/metrics';
import { IconButton } from '../controls/IconButton';
import { Field } from '../fields/Field';
import { InputBox } from '../fields/InputBox';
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
  const styles = useStyles();
  const binding = form.bindTextField('otHours');
  const rateText =
    ratePerHour === undefined
      ? undefined
      : t('daySheet.overtimeRate', { amount: formatMoney(ratePerHour, { decimals: 'auto' }) });

  function changeHours(text: string) {
    // Overtime on a day without a status implies that the day was worked.
    if (form.values.status === null) form.setValue('status', 'present');
    binding.onChangeText(text);
  }

  return (
    <Field label={t('daySheet.overtimeHours')} counter={rateText} error={binding.error}>
      <View style={styles.stepper}>
        <IconButton
          label={t('daySheet.decreaseOvertime')}
          icon={Minus}
          isDisabled={hours === 0}
          onPress={() => changeHours(formatNumber(hours - OT_HOUR_STEP))}
        />
        <View style={styles.input}>
          <InputBox
            {...binding}
            label={t('daySheet.overtimeHours')}
            hint={rateText}
            isProminent
            inputMode="decimal"
            selectTextOnFocus
            onChangeText={changeHours}
          />
        </View>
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

const useStyles = defineStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.tight,
    paddingVertical: 4,
    borderRadius: RADII.control,
    backgroundColor: colors.field,
  },
  input: { flex: 1 },
}));
