import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { useEditTarget, type EditParams } from '../editor/useEditTarget';
import { NoProfileState } from '../NoProfileState';
import { EmployerRulesForm } from './EmployerRulesForm';

export function EmployerRulesScreen({
  route,
}: StaticScreenProps<Readonly<EditParams> | undefined>) {
  const { t } = useTranslation();
  const target = useEditTarget(route.params);

  if (target) return <EmployerRulesForm target={target} />;
  return (
    <Screen title={t('employerRules.title')}>
      <NoProfileState message={t('employerRules.noProfileMessage')} />
    </Screen>
  );
}
