import * as z from 'zod';
import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/controls/ButtonRow';
import { AmountField } from '../../../components/fields/AmountField';
import { NoteField } from '../../../components/fields/NoteField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useSheetControls } from '../../../components/sheets/sheetContexts';
import { allowEmptyText, useNumberSchemas } from '../../../hooks/useNumberSchemas';
import { useOfferUndo } from '../../../hooks/useOfferUndo';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWrite } from '../../../hooks/useWrite';
import { useLocalization } from '../../../i18n/LocalizationProvider';
import { noteSchema, type IsoMonth } from '../../../models/fieldSchemas';
import type { IncomeEntry } from '../../../models/IncomeEntry';
import { deleteIncomeEntry, saveIncomeEntry } from '../../../redux/thunks/incomeThunks';

interface IncomeEntrySheetProps {
  month: IsoMonth;
  /** Omitted for a new entry. */
  entry?: IncomeEntry;
}

export function IncomeEntrySheet({ month, entry }: IncomeEntrySheetProps) {
  const { t, formatAmountInput, formatMonthTitle } = useLocalization();
  const { closeSheet } = useSheetControls();
  const { positiveAmount } = useNumberSchemas();
  const runWrite = useWrite();
  const offerUndo = useOfferUndo();

  const form = useSchemaForm({
    initialValues: { amount: formatAmountInput(entry?.amount ?? null), note: entry?.note ?? '' },
    schema: z.object({ amount: positiveAmount, note: allowEmptyText(noteSchema) }),
    async onSubmit(values) {
      const draft = { ...values, id: entry?.id, month, source: 'manual' as const };
      const { ok } = await runWrite(saveIncomeEntry(draft));
      if (ok) closeSheet();
      return ok;
    },
  });

  async function deleteAndClose(storedEntry: IncomeEntry) {
    const { ok } = await runWrite(deleteIncomeEntry(storedEntry.id));
    if (!ok) return;
    closeSheet();
    offerUndo(t('income.deleted'), saveIncomeEntry(storedEntry));
  }

  const deleteButton = entry && (
    <Button
      variant="danger"
      label={t('common.delete')}
      onPress={() => void deleteAndClose(entry)}
    />
  );
  const saveButton = <Button label={t('common.save')} onPress={form.submit} />;
  return (
    <FormSheet
      title={t(entry ? 'income.edit' : 'income.add')}
      subtitle={formatMonthTitle(month)}
      isDirty={form.isDirty}
      footer={<ButtonRow secondary={deleteButton} primary={saveButton} />}
    >
      <AmountField
        {...form.bindTextField('amount')}
        label={t('common.amount')}
        hint={t('income.amountHint')}
        onSubmitEditing={form.submit}
      />
      <NoteField {...form.bindTextField('note')} />
    </FormSheet>
  );
}
