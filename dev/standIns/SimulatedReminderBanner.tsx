import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Logo } from '../../src/components/graphics/Logo';
import { REMINDER_STATUSES, type ReminderStatus } from '../../src/models/ReminderAnswer';
import type { ReminderContent } from '../../src/models/ReminderContent';
import { RADII, SIZES, SPACING } from '../../src/theme/metrics';
import { PALETTES } from '../../src/theme/palettes';

interface SimulatedReminderBannerProps {
  content: ReminderContent;
  onAnswer: (status: ReminderStatus) => void;
  onDismiss: () => void;
}

/** Looks like a system notification, so it is outside the app's theme. */
export function SimulatedReminderBanner({
  content,
  onAnswer,
  onDismiss,
}: SimulatedReminderBannerProps) {
  return (
    <View role="alertdialog" aria-label="Simulated reminder" style={styles.banner}>
      <Pressable role="button" onPress={onDismiss} style={styles.body}>
        <Logo size={SIZES.iconTile} />
        <View style={styles.texts}>
          <Text style={styles.title}>{content.title}</Text>
          <Text style={styles.message}>{content.body}</Text>
        </View>
      </Pressable>
      <View style={styles.actions}>
        {REMINDER_STATUSES.map((status) => (
          <Pressable
            key={status}
            role="button"
            onPress={() => onAnswer(status)}
            style={styles.action}
          >
            <Text style={styles.actionLabel}>{content.actionLabels[status]}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const colors = PALETTES.dark;

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: SPACING.tight,
    start: SPACING.tight,
    end: SPACING.tight,
    gap: SPACING.gap,
    padding: SPACING.gap,
    borderRadius: RADII.card,
    backgroundColor: colors.raisedSurface,
    boxShadow: '0 12px 32px rgba(0, 0, 0, 0.35)',
  },
  body: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  texts: { flex: 1, gap: 2 },
  title: { fontSize: 15, fontWeight: '600', color: colors.onDark },
  message: { fontSize: 14, color: colors.onDarkSecondary },
  actions: { flexDirection: 'row', gap: SPACING.tight },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: colors.onDarkOverlay,
  },
  actionLabel: { fontSize: 14, fontWeight: '600', textAlign: 'center', color: colors.onDark },
});
