import { useTranslation } from 'react-i18next';
import { getRateField } from '../../domain/revisions/getRateField';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { toggleNumber } from '../controls/toggleNumber';
import { WeekdayPicker } from '../controls/WeekdayPicker';
import { AmountField } from '../fields/AmountField';
import { Field } from '../fields/Field';
import { Card } from '../layout/Card';
import type { BasicPayValues } from './createBasicPaySchema';

interface BasicPayCardProps {
  form: Pick<SchemaForm<BasicPayValues>, 'values' | 'getError' | 'bindTextField'> & {
    setValue: (name: 'weeklyOffs', weekdays: number[]) => void;
  };
  weeklyOffsHint?: string;
}

export function BasicPayCard({ form, weeklyOffsHint }: BasicPayCardProps) {
  const { t } = useTranslation();
  const { mode, weeklyOffs } = form.values;
  const rateField = getRateField(mode);

  return (
    <Card>
      <AmountField
        {...form.bindTextField(rateField)}
        label={t(`payProfile.${rateField}`)}
        suffix={t(rateField === 'dailyRate' ? 'payProfile.perDay' : 'payProfile.perMonth')}
      />
      <AmountField
        {...form.bindTextField('otRatePerHour')}
        label={t('payProfile.otRate')}
        placeholder={t('common.optional')}
        suffix={t('payProfile.perHour')}
      />
      <Field
        label={t('payProfile.weeklyOffs')}
        hint={weeklyOffsHint}
        error={form.getError('weeklyOffs')}
      >
        <WeekdayPicker
          role="checkbox"
          selectedWeekdays={weeklyOffs}
          onSelect={(weekday) => form.setValue('weeklyOffs', toggleNumber(weeklyOffs, weekday))}
        />
      </Field>
    </Card>
  );
}
