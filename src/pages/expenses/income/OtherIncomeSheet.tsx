import Add from 'iconsax-react-nativejs/dist/esm/Add';
import WalletAdd1 from 'iconsax-react-nativejs/dist/esm/WalletAdd1';
import { Button } from '../../../components/controls/Button';
import { RecordsPlaceholder } from '../../../components/feedback/RecordsPlaceholder';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { Sheet } from '../../../components/sheets/Sheet';
import { useOpenSheet } from '../../../components/sheets/sheetContexts';
import { AppText } from '../../../components/text/AppText';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import type { IsoMonth } from '../../../models/fieldSchemas';
import { useAppSelector } from '../../../redux/hooks';
import { selectMonthBalance } from '../../../redux/selectors/expenseSelectors';
import { IncomeEntrySheet } from './IncomeEntrySheet';

export function OtherIncomeSheet({ month }: { month: IsoMonth }) {
  const { t, formatMoney, formatMonthTitle } = useLocalization();
  const openSheet = useOpenSheet();
  const entries = useAppSelector((state) => selectMonthBalance(state, month)?.otherIncomeEntries);

  return (
    <Sheet
      title={t('income.title')}
      subtitle={formatMonthTitle(month)}
      footer={
        <Button
          icon={Add}
          label={t('income.add')}
          onPress={() => openSheet(<IncomeEntrySheet month={month} />)}
        />
      }
    >
      <RowGroup isPlain>
        {!entries && <RecordsPlaceholder />}
        {entries?.length === 0 && <AppText isSecondary>{t('income.empty')}</AppText>}
        {entries?.map((entry) => (
          <ListRow
            key={entry.id}
            icon={WalletAdd1}
            tone="success"
            title={formatMoney(entry.amount)}
            subtitle={entry.note ?? undefined}
            onPress={() => openSheet(<IncomeEntrySheet month={month} entry={entry} />)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
