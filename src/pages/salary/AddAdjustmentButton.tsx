import { useTranslation } from 'react-i18next';
import { AddRow } from '../../components/rows/AddRow';
import { useOpenSheet } from '../../components/sheets/sheetContexts';
import type { Adjustment } from '../../models/Adjustment';
import { AdjustmentSheet } from './AdjustmentSheet';

export function AddAdjustmentButton({ month, kind }: Pick<Adjustment, 'month' | 'kind'>) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (
    <AddRow
      label={t(`adjustment.add.${kind}`)}
      onPress={() => openSheet(<AdjustmentSheet month={month} initialKind={kind} />)}
    />
  );
}
