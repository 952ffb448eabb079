import { useNavigation } from '@react-navigation/native';
import type { Icon } from 'iconsax-react-nativejs';
import CalendarEdit from 'iconsax-react-nativejs/dist/esm/CalendarEdit';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import type { ReportError } from '../../redux/thunks/reportThunks';
import { describeReportError } from './describeReportError';
import { SUBJECT_ICONS } from './subjectIcons';

const ERROR_ICONS: Record<ReportError, Icon> = {
  noProfile: SUBJECT_ICONS.salary.icon,
  noAttendance: SUBJECT_ICONS.attendance.icon,
  noExpenses: SUBJECT_ICONS.expenses.icon,
  tooManyExpenses: SUBJECT_ICONS.expenses.icon,
  reversedRange: CalendarEdit,
  pdfRangeTooLong: CalendarEdit,
  csvRangeTooLong: CalendarEdit,
};

export function UnavailableReport({ error }: { error: ReportError }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState icon={ERROR_ICONS[error]} {...describeReportError(error, t)}>
      {error === 'noProfile' ? (
        <Button
          label={t('pay.setUpSalary')}
          onPress={() => navigation.navigate('SalarySettings')}
        />
      ) : (
        <Button
          label={t('reportPreview.changePeriod')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Reports' }, { pop: true })}
        />
      )}
    </EmptyState>
  );
}
