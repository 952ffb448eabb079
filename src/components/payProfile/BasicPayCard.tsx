import { useTranslation } from 'react-i18next';
import type { SchemaForm } from '../../hooks/useSchemaForm';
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
  const isDaily = form.values.mode === 'daily';
  const rateName = isDaily ? 'dailyRate' : 'basicMonthly';

  return (
    <Card>
      <AmountField
        {...form.bindTextField(rateName)}
        label={t(`payProfile.${rateName}`)}
        suffix={t(isDaily ? 'payProfile.perDay' : 'payProfile.perMonth')}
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
          weekdays={form.values.weeklyOffs}
          onChange={(weekdays) => form.setValue('weeklyOffs', weekdays)}
        />
      </Field>
    </Card>
  );
}
