import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/rows/ListRow';
import { useOpenSheet } from '../../components/sheets/sheetContexts';
import { useTheme } from '../../theme/ThemeProvider';
import { DeleteAllDataSheet } from './DeleteAllDataSheet';

export function DeleteAllDataRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openSheet = useOpenSheet();

  return (
    <ListRow
      icon={Trash}
      tone="danger"
      title={t('deleteAllData.action')}
      titleColor={colors.tones.danger.foreground}
      onPress={() => openSheet(<DeleteAllDataSheet />)}
    />
  );
}
