import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../text/AppText';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  error?: string;
}

/** A label above a control, and its hint or error below. `counter` ends the label's line. */
export function Field({
  label,
  counter,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps & { counter?: string }>) {
  return (
    <View style={styles.field}>
      <View style={[styles.labelRow, styles.inset]}>
        <AppText variant="captionStrong" style={styles.label}>
          {label}
        </AppText>
        {counter !== undefined && (
          <AppText variant="captionStrong" isSecondary isTabular>
            {counter}
          </AppText>
        )}
      </View>
      {children}
      {error !== undefined && <FieldError message={error} style={styles.inset} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" isSecondary style={styles.inset}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', gap: SPACING.tight },
  label: { flex: 1 },
  inset: { paddingHorizontal: 2 },
});
