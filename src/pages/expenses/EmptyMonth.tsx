import { useNavigation } from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Receipt1 from 'iconsax-react-nativejs/dist/esm/Receipt1';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { LinkButton } from '../../components/controls/LinkButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Card } from '../../components/layout/Card';
import { useOpenSheet } from '../../components/sheets/sheetContexts';
import type { MonthBalance } from '../../domain/expenses/calculateMonthBalance';
import { IncomeEntrySheet } from './income/IncomeEntrySheet';
import { MonthSummary } from './MonthSummary';

/** A month without expenses. It has no charts, but it can have income. */
export function EmptyMonth({ balance }: { balance: MonthBalance }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const hasIncome = balance.estimatedSalary !== null || balance.otherIncomeEntries.length > 0;

  return (
    <>
      {hasIncome && (
        <Card>
          <MonthSummary balance={balance} />
        </Card>
      )}
      <EmptyState
        icon={Receipt1}
        title={t('expenses.emptyTitle')}
        message={t('expenses.emptyMessage')}
      >
        <Button
          icon={Add}
          label={t('expenses.add')}
          onPress={() => navigation.navigate('ExpenseForm')}
        />
        <LinkButton
          isCentered
          label={t('income.add')}
          onPress={() => openSheet(<IncomeEntrySheet month={balance.month} />)}
        />
      </EmptyState>
    </>
  );
}
