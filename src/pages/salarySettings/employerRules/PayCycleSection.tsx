import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import { Section } from '../../../components/layout/Section';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { useOpenSheet } from '../../../components/sheets/sheetContexts';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import type { IsoMonth } from '../../../models/fieldSchemas';
import { useAppSelector } from '../../../redux/hooks';
import { selectPayCycleStartDay } from '../../../redux/selectors/payMonthSelectors';
import { describePayCycle } from './describePayCycle';
import { PayCycleSheet } from './PayCycleSheet';

export function PayCycleSection({ month }: { month: IsoMonth }) {
  const localization = useLocalization();
  const { t } = localization;
  const openSheet = useOpenSheet();
  const startDay = useAppSelector(selectPayCycleStartDay);

  return (
    <Section title={t('payCycle.title')}>
      <RowGroup>
        <ListRow
          icon={Calendar}
          title={
            startDay === 1
              ? t('payCycle.calendarMonth')
              : t('payCycle.startsOnDay', { day: startDay })
          }
          subtitle={describePayCycle(month, startDay, localization)}
          onPress={() => openSheet(<PayCycleSheet exampleMonth={month} />)}
        />
      </RowGroup>
    </Section>
  );
}
