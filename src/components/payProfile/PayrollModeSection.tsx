import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import Sun1 from 'iconsax-react-nativejs/dist/esm/Sun1';
import { useTranslation } from 'react-i18next';
import { PAYROLL_MODES, type SalaryProfile } from '../../models/SalaryProfile';
import { Section } from '../layout/Section';
import { RadioRow } from '../rows/RadioRow';
import { RowGroup } from '../rows/RowGroup';

interface PayrollModeSectionProps {
  mode: SalaryProfile['mode'];
  onChange: (mode: SalaryProfile['mode']) => void;
}

export const PAYROLL_MODE_ICONS = { monthly: Calendar, daily: Sun1, fixed: Lock };

export function PayrollModeSection({ mode, onChange }: PayrollModeSectionProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('payProfile.mode')}>
      <RowGroup>
        {PAYROLL_MODES.map((option) => (
          <RadioRow
            key={option}
            icon={PAYROLL_MODE_ICONS[option]}
            title={t(`payrollMode.${option}`)}
            subtitle={t(`payProfile.modeHints.${option}`)}
            isSelected={option === mode}
            onSelect={() => onChange(option)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
