import Bank from 'iconsax-react-nativejs/dist/esm/Bank';
import Health from 'iconsax-react-nativejs/dist/esm/Health';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../components/fields/AmountField';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { DEFAULT_SALARY_PROFILE } from '../../../models/SalaryProfile';
import { FieldGroup } from '../FieldGroup';
import { PercentField } from '../PercentField';
import type { SalarySettingsFieldsProps } from '../useSalarySettingsForm';
import { ContributionExample } from './ContributionExample';

const CONTRIBUTIONS = {
  pf: { icon: Bank, limitName: 'pfWageCeiling' },
  esic: { icon: Health, limitName: 'esicGrossLimit' },
} as const;

interface ContributionFieldsProps extends SalarySettingsFieldsProps, PropsWithChildren {
  contribution: keyof typeof CONTRIBUTIONS;
}

/** The switch of PF or ESIC, and its fields while it is on. `children` follow the limit. */
export function ContributionFields({
  contribution,
  form,
  exampleInput,
  children,
}: ContributionFieldsProps) {
  const { t } = useTranslation();
  const { icon, limitName } = CONTRIBUTIONS[contribution];
  const switchName = `${contribution}Enabled` as const;
  const percentName = `${contribution}Percent` as const;
  const hasError = (form.getError(percentName) ?? form.getError(limitName)) !== undefined;

  return (
    <>
      <SwitchRow
        icon={icon}
        tone="info"
        title={t(`pay.${contribution}`)}
        subtitle={t(`contributions.${contribution}Hint`)}
        isOn={form.values[switchName]}
        onChange={(isOn) => form.setValue(switchName, isOn)}
      />
      {form.values[switchName] && (
        <FieldGroup>
          <PercentField
            {...form.bindTextField(percentName)}
            label={t(`contributions.${percentName}`)}
            hint={t('contributions.defaultPercent', {
              percent: DEFAULT_SALARY_PROFILE[percentName],
            })}
          />
          <AmountField
            {...form.bindTextField(limitName)}
            label={t(`contributions.${limitName}`)}
            hint={t(`contributions.${limitName}Hint`)}
            placeholder={t('common.optional')}
          />
          {children}
          {!hasError && (
            <ContributionExample contribution={contribution} exampleInput={exampleInput} />
          )}
        </FieldGroup>
      )}
    </>
  );
}
