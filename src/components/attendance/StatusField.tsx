import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { FieldError } from '../fields/FieldError';
import { AppText } from '../text/AppText';
import { StatusPicker } from './StatusPicker';
import type { DayFormValues } from './useDayForm';

interface StatusFieldProps {
  form: SchemaForm<DayFormValues>;
  isFuture: boolean;
}

export function StatusField({ form, isFuture }: StatusFieldProps) {
  const { t } = useTranslation();
  const { status } = form.values;
  // When overtime sets the status in the same event, Formik validates the previous status.
  const error = status === null ? form.getError('status') : undefined;

  return (
    <View style={styles.field}>
      <StatusPicker
        value={status}
        isFuture={isFuture}
        onSelect={(value) => form.setValue('status', value)}
      />
      {error !== undefined && <FieldError message={error} style={styles.inset} />}
      {isFuture && (
        <AppText variant="caption" isSecondary style={styles.inset}>
          {t('attendance.futureLeaveOnly')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inset: { paddingHorizontal: 2 },
});
