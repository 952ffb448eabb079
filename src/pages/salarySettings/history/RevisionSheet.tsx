import { useNavigation } from '@react-navigation/native';
import CalendarEdit from 'iconsax-react-nativejs/dist/esm/CalendarEdit';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { Sheet } from '../../../components/sheets/Sheet';
import { useOpenSheet, useSheetControls } from '../../../components/sheets/sheetContexts';
import type { RevisionSpan } from '../../../domain/revisions/getRevisionSpan';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { useTheme } from '../../../theme/ThemeProvider';
import { describeRate, describeSpan } from '../describeRevision';
import { useExampleInput } from '../editor/useExampleInput';
import { FullMonthNetNotice } from '../FullMonthNetNotice';
import { ChangedTerms } from './ChangedTerms';
import { DeleteRevisionSheet } from './DeleteRevisionSheet';
import { MoveRevisionSheet } from './MoveRevisionSheet';

export function RevisionSheet({ span }: { span: RevisionSpan }) {
  const localization = useLocalization();
  const { t } = localization;
  const { colors } = useTheme();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { closeSheet } = useSheetControls();
  const exampleInput = useExampleInput(span.firstMonth, span.revision);

  function openCorrection() {
    closeSheet();
    navigation.navigate('SalarySettings', { month: span.firstMonth, isCorrection: true });
  }

  function replaceSheet(sheet: ReactElement) {
    closeSheet();
    openSheet(sheet);
  }

  return (
    <Sheet
      title={describeRate(span.revision, localization)}
      subtitle={describeSpan(span, localization)}
    >
      <FullMonthNetNotice exampleInput={exampleInput} />
      {span.previous && <ChangedTerms before={span.previous} after={span.revision} />}
      <RowGroup isPlain>
        <ListRow icon={Edit2} title={t('payHistory.correct')} onPress={openCorrection} />
        <ListRow
          icon={CalendarEdit}
          tone="info"
          title={t('payHistory.move')}
          onPress={() => replaceSheet(<MoveRevisionSheet span={span} />)}
        />
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('common.delete')}
          titleColor={colors.tones.danger.foreground}
          onPress={() => replaceSheet(<DeleteRevisionSheet span={span} />)}
        />
      </RowGroup>
    </Sheet>
  );
}
