import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/rows/ListRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { REPORT_TYPES, type ReportType } from '../../models/ReportRequest';
import { SUBJECT_ICONS } from './subjectIcons';

const PDF_TYPES = ['salarySlip', 'attendanceReport', 'expenseReport'] as const;

export function PdfSection({ onSelect }: { onSelect: (type: ReportType) => void }) {
  const { t } = useTranslation();
  return (
    <Section title={t('reports.pdf')}>
      <RowGroup>
        {PDF_TYPES.map((type) => {
          const { subject } = REPORT_TYPES[type];
          return (
            <ListRow
              key={type}
              {...SUBJECT_ICONS[subject]}
              title={t(`reports.titles.pdf.${subject}`)}
              subtitle={t(`reports.descriptions.${subject}`)}
              onPress={() => onSelect(type)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
