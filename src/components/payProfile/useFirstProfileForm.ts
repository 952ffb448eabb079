import { useTranslation } from 'react-i18next';
import { createFirstProfile } from '../../domain/revisions/createFirstProfile';
import { useNumberSchemas } from '../../hooks/useNumberSchemas';
import { useSchemaForm, type SchemaForm } from '../../hooks/useSchemaForm';
import { DEFAULT_SALARY_PROFILE, type SalaryProfile } from '../../models/SalaryProfile';
import { createBasicPaySchema, type BasicPayValues } from './createBasicPaySchema';

export interface FirstProfileForm extends SchemaForm<BasicPayValues> {
  /** Undefined while a field is invalid. */
  draftProfile: SalaryProfile | undefined;
}

const INITIAL_VALUES: BasicPayValues = {
  mode: DEFAULT_SALARY_PROFILE.mode,
  weeklyOffs: DEFAULT_SALARY_PROFILE.weeklyOffs,
  basicMonthly: '',
  dailyRate: '',
  otRatePerHour: '',
};

export function useFirstProfileForm(
  onSubmit: (profile: SalaryProfile) => Promise<boolean>,
): FirstProfileForm {
  const { t } = useTranslation();
  const schema = createBasicPaySchema(useNumberSchemas(), t).transform(createFirstProfile);
  const form = useSchemaForm({ initialValues: INITIAL_VALUES, schema, onSubmit });
  return { ...form, draftProfile: schema.safeParse(form.values).data };
}
