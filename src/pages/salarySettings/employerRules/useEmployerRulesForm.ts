import type { TFunction } from 'i18next';
import * as z from 'zod';
import { suggestAlternateOffDayRule } from '../../../domain/revisions/alternateOffs';
import { allowEmptyText, useNumberSchemas } from '../../../hooks/useNumberSchemas';
import type { Localization } from '../../../i18n/createLocalization';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { weekdaySchema } from '../../../models/fieldSchemas';
import {
  MAX_ALTERNATE_OFF_COUNT,
  salaryProfileSchema,
  type SalaryProfile,
} from '../../../models/SalaryProfile';
import type { EditTarget } from '../editor/useEditTarget';
import { useExampleInput } from '../editor/useExampleInput';
import { usePayTermsForm } from '../editor/usePayTermsForm';

function getInitialValues(profile: SalaryProfile, { formatAmountInput }: Localization) {
  return {
    dayRateBasis: profile.dayRateBasis,
    hasAlternateOffs: profile.alternateOffDayRule !== null,
    ...(profile.alternateOffDayRule ?? suggestAlternateOffDayRule(profile.weeklyOffs)),
    offDayWorkPolicy: profile.offDayWorkPolicy,
    offDayOtRatePerHour: formatAmountInput(profile.offDayOtRatePerHour),
    joinDate: profile.joinDate,
  };
}

function createAlternateOffsSchema(t: TFunction) {
  const limitMessage = t('employerRules.occurrencesLimit', { limit: MAX_ALTERNATE_OFF_COUNT });
  return z
    .discriminatedUnion('hasAlternateOffs', [
      z.object({ hasAlternateOffs: z.literal(false) }),
      z.object({
        hasAlternateOffs: z.literal(true),
        weekday: weekdaySchema,
        occurrences: z
          .array(z.int())
          .min(1, t('employerRules.occurrencesRequired'))
          .max(MAX_ALTERNATE_OFF_COUNT, limitMessage),
      }),
    ])
    .transform((fields) => ({
      alternateOffDayRule: fields.hasAlternateOffs
        ? { weekday: fields.weekday, occurrences: fields.occurrences }
        : null,
    }));
}

const choicesSchema = salaryProfileSchema.pick({
  dayRateBasis: true,
  offDayWorkPolicy: true,
  joinDate: true,
});

export function useEmployerRulesForm(target: EditTarget) {
  const localization = useLocalization();
  const { amount } = useNumberSchemas();
  const { profile, components } = target.revision;

  const alternateOffsSchema = createAlternateOffsSchema(localization.t);
  const otRateSchema = z.object({ offDayOtRatePerHour: allowEmptyText(amount) });
  const schema = choicesSchema
    .and(alternateOffsSchema)
    .and(otRateSchema)
    .transform((fields) => ({ profile: { ...profile, ...fields }, components }));
  const form = usePayTermsForm(target, getInitialValues(profile, localization), schema);

  // In examples, a field that is invalid keeps its stored value.
  const exampleInput = useExampleInput(target.month, {
    profile: {
      ...profile,
      ...choicesSchema.parse(form.values),
      ...alternateOffsSchema.safeParse(form.values).data,
      ...otRateSchema.safeParse(form.values).data,
    },
    components,
  });

  return { form, exampleInput };
}

export type EmployerRulesFieldsProps = ReturnType<typeof useEmployerRulesForm>;
