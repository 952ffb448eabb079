import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useSheetControls } from '../../components/sheets/sheetContexts';
import { allowEmptyText } from '../../hooks/useNumberSchemas';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWrite } from '../../hooks/useWrite';
import { appSettingsSchema, MAX_SLIP_NAME_LENGTH } from '../../models/AppSettings';
import { useAppSelector } from '../../redux/hooks';
import { selectSettings } from '../../redux/selectors/configurationSelectors';
import { updateSettings } from '../../redux/thunks/settingsThunks';

const namesSchema = z.object({
  employeeName: allowEmptyText(appSettingsSchema.shape.employeeName.unwrap()),
  employerName: allowEmptyText(appSettingsSchema.shape.employerName.unwrap()),
});

export function NamesSheet() {
  const { t } = useTranslation();
  const { closeSheet } = useSheetControls();
  const runWrite = useWrite();
  const { employeeName, employerName } = useAppSelector(selectSettings);

  const form = useSchemaForm({
    initialValues: { employeeName: employeeName ?? '', employerName: employerName ?? '' },
    schema: namesSchema,
    async onSubmit(names) {
      const { ok } = await runWrite(updateSettings(names));
      if (ok) closeSheet();
      return ok;
    },
  });

  return (
    <FormSheet
      title={t('reportNames.title')}
      subtitle={t('reportNames.subtitle')}
      isDirty={form.isDirty}
      footer={<Button label={t('common.done')} onPress={form.submit} />}
    >
      <TextField
        {...form.bindTextField('employeeName')}
        label={t('reportNames.employee')}
        characterLimit={MAX_SLIP_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
      />
      <TextField
        {...form.bindTextField('employerName')}
        label={t('reportNames.employer')}
        characterLimit={MAX_SLIP_NAME_LENGTH}
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
