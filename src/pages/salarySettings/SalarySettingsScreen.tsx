import type { StaticScreenProps } from '@react-navigation/native';
import { useEditTarget, type EditParams } from './editor/useEditTarget';
import { FirstRevisionForm } from './FirstRevisionForm';
import { SalarySettingsForm } from './SalarySettingsForm';
import type { SalarySettingsSection } from './useSectionScroll';

type SalarySettingsScreenProps = StaticScreenProps<
  Readonly<EditParams & { section?: SalarySettingsSection }> | undefined
>;

export function SalarySettingsScreen({ route: { params } }: SalarySettingsScreenProps) {
  const target = useEditTarget(params);
  return target ? (
    <SalarySettingsForm target={target} initialSection={params?.section} />
  ) : (
    <FirstRevisionForm month={params?.month} />
  );
}
