import * as z from 'zod';
import { createBasicPaySchema } from '../../components/payProfile/createBasicPaySchema';
import { isLeavePaidByDefault } from '../../domain/revisions/createFirstProfile';
import { allowEmptyText, useNumberSchemas, type NumberSchemas } from '../../hooks/useNumberSchemas';
import type { Localization } from '../../i18n/createLocalization';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { payComponentSchema } from '../../models/PayComponent';
import { salaryProfileSchema, type SalaryProfile } from '../../models/SalaryProfile';
import type { SalaryRevision } from '../../models/SalaryRevision';
import type { EditTarget } from './editor/useEditTarget';
import { useExampleInput } from './editor/useExampleInput';
import { usePayTermsForm } from './editor/usePayTermsForm';

function getInitialValues(
  { profile, components }: SalaryRevision,
  { formatAmountInput, formatNumber }: Localization,
) {
  const isDaily = profile.mode === 'daily';
  // A rate that was never entered is stored as 0.
  const formatRate = (rate: number, isRequired: boolean) =>
    isRequired || rate > 0 ? formatAmountInput(rate) : '';

  return {
    mode: profile.mode,
    basicMonthly: formatRate(profile.basicMonthly, !isDaily),
    dailyRate: formatRate(profile.dailyRate, isDaily),
    otRatePerHour: formatRate(profile.otRatePerHour, false),
    weeklyOffs: profile.weeklyOffs,
    paidLeave: profile.paidLeave,
    pfEnabled: profile.pfEnabled,
    pfPercent: formatNumber(profile.pfPercent),
    pfWageCeiling: formatAmountInput(profile.pfWageCeiling),
    esicEnabled: profile.esicEnabled,
    esicPercent: formatNumber(profile.esicPercent),
    esicGrossLimit: formatAmountInput(profile.esicGrossLimit),
    esicEligibilityBasis: profile.esicEligibilityBasis,
    contributionRoundingEnabled: profile.contributionRoundingEnabled,
    components,
  };
}

/** The fields behind a switch that is off are neither validated nor part of the output. */
function createContributionSchemas({ amount, percent }: NumberSchemas) {
  return {
    pfSchema: z.discriminatedUnion('pfEnabled', [
      z.object({ pfEnabled: z.literal(false) }),
      z.object({
        pfEnabled: z.literal(true),
        pfPercent: percent,
        pfWageCeiling: allowEmptyText(amount),
      }),
    ]),
    esicSchema: z.discriminatedUnion('esicEnabled', [
      z.object({ esicEnabled: z.literal(false) }),
      z.object({
        esicEnabled: z.literal(true),
        esicPercent: percent,
        esicGrossLimit: allowEmptyText(amount),
      }),
    ]),
  };
}

const choicesSchema = salaryProfileSchema.pick({
  paidLeave: true,
  esicEligibilityBasis: true,
  contributionRoundingEnabled: true,
});
const componentsSchema = z.object({ components: payComponentSchema.array() });

export function useSalarySettingsForm(target: EditTarget) {
  const localization = useLocalization();
  const numberSchemas = useNumberSchemas();
  const storedProfile = target.revision.profile;

  const basicPaySchema = createBasicPaySchema(numberSchemas, localization.t);
  const { pfSchema, esicSchema } = createContributionSchemas(numberSchemas);
  const schema = basicPaySchema
    .and(pfSchema)
    .and(esicSchema)
    .and(choicesSchema)
    .and(componentsSchema)
    .transform(({ components, ...fields }) => ({
      profile: { ...storedProfile, ...fields },
      components,
    }));
  const form = usePayTermsForm(target, getInitialValues(target.revision, localization), schema);

  // In examples, a group of fields that is invalid keeps its stored values.
  const { values } = form;
  const basicPay = basicPaySchema.safeParse(values);
  const exampleInput = useExampleInput(target.month, {
    profile: {
      ...storedProfile,
      ...basicPay.data,
      ...pfSchema.safeParse(values).data,
      ...esicSchema.safeParse(values).data,
      ...choicesSchema.parse(values),
    },
    components: values.components,
  });

  /** Paid leave follows the default of a new mode, and is restored on return to the stored mode. */
  function changeMode(mode: SalaryProfile['mode']) {
    const isPaidByDefault = isLeavePaidByDefault(mode);
    if (isPaidByDefault !== isLeavePaidByDefault(values.mode)) {
      const isRestored = isPaidByDefault === isLeavePaidByDefault(storedProfile.mode);
      form.setValue('paidLeave', isRestored ? storedProfile.paidLeave : isPaidByDefault);
    }
    form.setValue('mode', mode);
  }

  return { form, exampleInput, isBasicPayValid: basicPay.success, changeMode };
}

export type SalarySettingsFieldsProps = Pick<
  ReturnType<typeof useSalarySettingsForm>,
  'form' | 'exampleInput'
>;
