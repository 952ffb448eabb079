import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/layout/Section';
import { RowGroup } from '../../../components/rows/RowGroup';
import type { SalarySettingsFieldsProps } from '../useSalarySettingsForm';
import { ContributionFields } from './ContributionFields';
import { EsicBasisField } from './EsicBasisField';
import { RoundingRow } from './RoundingRow';

export function ContributionsSection(props: SalarySettingsFieldsProps) {
  const { t } = useTranslation();
  const { pfEnabled, esicEnabled, esicGrossLimit } = props.form.values;

  return (
    <Section title={t('contributions.title')} footnote={t('contributions.disclaimer')}>
      <RowGroup>
        <ContributionFields {...props} contribution="pf" />
        <ContributionFields {...props} contribution="esic">
          {esicGrossLimit.trim() !== '' && <EsicBasisField {...props} />}
        </ContributionFields>
        {(pfEnabled || esicEnabled) && <RoundingRow {...props} />}
      </RowGroup>
    </Section>
  );
}
