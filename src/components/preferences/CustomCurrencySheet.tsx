import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWrite } from '../../hooks/useWrite';
import { appSettingsSchema, CURRENCY_SYMBOL_PATTERN } from '../../models/AppSettings';
import { updateSettings } from '../../redux/thunks/settingsThunks';
import { Button } from '../controls/Button';
import { TextField } from '../fields/TextField';
import { FormSheet } from '../sheets/FormSheet';
import { useSheetControls } from '../sheets/sheetContexts';

export function CustomCurrencySheet({ initialSymbol }: { initialSymbol: string }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheetControls();
  const runWrite = useWrite();
  const symbolSchema = z
    .string()
    .trim()
    .regex(CURRENCY_SYMBOL_PATTERN, t('currency.symbolInvalid'));

  const form = useSchemaForm({
    initialValues: { currency: initialSymbol },
    schema: z.object({ currency: symbolSchema.pipe(appSettingsSchema.shape.currency) }),
    async onSubmit(changes) {
      const { ok } = await runWrite(updateSettings(changes));
      if (ok) closeSheet();
      return ok;
    },
  });

  return (
    <FormSheet
      title={t('currency.custom')}
      isDirty={form.isDirty}
      footer={<Button label={t('common.save')} onPress={form.submit} />}
    >
      <TextField
        {...form.bindTextField('currency')}
        label={t('currency.symbol')}
        hint={t('currency.symbolHint')}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
