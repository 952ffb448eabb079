import AddCircle from 'iconsax-react-nativejs/dist/esm/AddCircle';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/controls/LinkButton';
import { useOpenSheet } from '../../components/sheets/sheetContexts';
import type { Adjustment } from '../../models/Adjustment';
import { AdjustmentSheet } from './AdjustmentSheet';

export function AddAdjustmentButton({ month, kind }: Pick<Adjustment, 'month' | 'kind'>) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  return (
    <LinkButton
      icon={AddCircle}
      label={t(`adjustment.add.${kind}`)}
      onPress={() => openSheet(<AdjustmentSheet month={month} initialKind={kind} />)}
    />
  );
}
