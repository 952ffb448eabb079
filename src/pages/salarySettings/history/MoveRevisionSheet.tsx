import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import * as z from 'zod';
import { Button } from '../../../components/controls/Button';
import { PickerField } from '../../../components/fields/PickerField';
import { MonthPickerSheet } from '../../../components/months/MonthPickerSheet';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useOpenSheet, useSheetControls } from '../../../components/sheets/sheetContexts';
import { findStartMonthConflict } from '../../../domain/revisions/findStartMonthConflict';
import type { RevisionSpan } from '../../../domain/revisions/getRevisionSpan';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWrite } from '../../../hooks/useWrite';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { monthSchema } from '../../../models/fieldSchemas';
import { useAppSelector } from '../../../redux/hooks';
import { selectCurrentMonth } from '../../../redux/selectors/payMonthSelectors';
import { moveRevision } from '../../../redux/thunks/revisionThunks';
import { describeRate } from '../describeRevision';

export function MoveRevisionSheet({ span }: { span: RevisionSpan }) {
  const localization = useLocalization();
  const { t, formatMonth, formatMonthTitle } = localization;
  const openSheet = useOpenSheet();
  const { closeSheet } = useSheetControls();
  const runWrite = useWrite();
  const currentMonth = useAppSelector(selectCurrentMonth);

  const startMonthSchema = monthSchema.superRefine((month, context) => {
    const conflict = findStartMonthConflict(span, month);
    if (!conflict) return;
    context.addIssue(
      t(`payHistory.moveErrors.${conflict.type}`, { month: formatMonth(conflict.limitMonth) }),
    );
  });

  const form = useSchemaForm({
    initialValues: { startMonth: span.firstMonth },
    schema: z.object({ startMonth: startMonthSchema }),
    async onSubmit({ startMonth }) {
      const { ok } = await runWrite(moveRevision(span.revision, startMonth));
      if (ok) closeSheet();
      return ok;
    },
  });

  function pickMonth() {
    openSheet(
      <MonthPickerSheet
        month={form.values.startMonth}
        currentMonth={currentMonth}
        onChange={(month) => form.setValue('startMonth', month)}
      />,
    );
  }

  return (
    <FormSheet
      title={t('payHistory.move')}
      subtitle={describeRate(span.revision, localization)}
      isDirty={form.isDirty}
      footer={<Button label={t('common.save')} isBusy={form.isSubmitting} onPress={form.submit} />}
    >
      <PickerField
        icon={Calendar}
        label={t('payHistory.moveField')}
        valueText={formatMonthTitle(form.values.startMonth)}
        hint={t('payHistory.moveHint')}
        error={form.getError('startMonth')}
        onPress={pickMonth}
      />
    </FormSheet>
  );
}
