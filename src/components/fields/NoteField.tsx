import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';
import { MAX_NOTE_LENGTH } from '../../models/fieldSchemas';

export function NoteField(props: Omit<TextFieldProps, 'label'>) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('common.note')}
      placeholder={t('common.optional')}
      characterLimit={MAX_NOTE_LENGTH}
      enterKeyHint="done"
    />
  );
}
