import * as z from 'zod';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { AmountField } from '../../components/fields/AmountField';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useSheetControls } from '../../components/sheets/sheetContexts';
import { useNumberSchemas } from '../../hooks/useNumberSchemas';
import { useOfferUndo } from '../../hooks/useOfferUndo';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWrite } from '../../hooks/useWrite';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { Adjustment } from '../../models/Adjustment';
import type { IsoMonth } from '../../models/fieldSchemas';
import {
  MAX_PAY_ITEM_NAME_LENGTH,
  payItemKindSchema,
  payItemNameSchema,
  type PayItemKind,
} from '../../models/PayComponent';
import { deleteAdjustment, saveAdjustment } from '../../redux/thunks/adjustmentThunks';
import { NameSuggestions } from './NameSuggestions';

interface AdjustmentSheetProps {
  month: IsoMonth;
  initialKind: PayItemKind;
  /** The item to edit. Without it, the sheet adds one. */
  adjustment?: Adjustment;
}

export function AdjustmentSheet({ month, initialKind, adjustment }: AdjustmentSheetProps) {
  const { t, formatMonthTitle, formatAmountInput } = useLocalization();
  const { positiveAmount } = useNumberSchemas();
  const { closeSheet } = useSheetControls();
  const runWrite = useWrite();
  const offerUndo = useOfferUndo();

  const form = useSchemaForm({
    initialValues: {
      kind: initialKind,
      name: adjustment?.name ?? '',
      amount: formatAmountInput(adjustment?.amount ?? null),
    },
    schema: z.object({ kind: payItemKindSchema, name: payItemNameSchema, amount: positiveAmount }),
    async onSubmit(fields) {
      const { ok } = await runWrite(saveAdjustment({ ...adjustment, ...fields, month }));
      if (ok) closeSheet();
      return ok;
    },
  });

  async function deleteAndOfferUndo(storedAdjustment: Adjustment) {
    const { ok } = await runWrite(deleteAdjustment(storedAdjustment.id));
    if (!ok) return;
    closeSheet();
    offerUndo(t('adjustment.deleted'), saveAdjustment(storedAdjustment));
  }

  return (
    <FormSheet
      title={t(adjustment ? 'adjustment.editTitle' : 'adjustment.addTitle')}
      subtitle={formatMonthTitle(month)}
      isDirty={form.isDirty}
      footer={
        <ButtonRow
          secondary={
            adjustment && (
              <Button
                variant="danger"
                label={t('common.delete')}
                onPress={() => void deleteAndOfferUndo(adjustment)}
              />
            )
          }
          primary={
            <Button label={t('common.save')} isBusy={form.isSubmitting} onPress={form.submit} />
          }
        />
      }
    >
      <SegmentedControl
        label={t('adjustment.kindLabel')}
        options={payItemKindSchema.options.map((value) => ({
          value,
          label: t(`adjustment.kind.${value}`),
        }))}
        value={form.values.kind}
        onChange={(kind) => form.setValue('kind', kind)}
      />
      <TextField
        {...form.bindTextField('name')}
        label={t('common.name')}
        characterLimit={MAX_PAY_ITEM_NAME_LENGTH}
      />
      <NameSuggestions kind={form.values.kind} onSelect={(name) => form.setValue('name', name)} />
      <AmountField
        {...form.bindTextField('amount')}
        label={t('common.amount')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
