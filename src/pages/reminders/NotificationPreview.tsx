import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/graphics/Logo';
import { AppText } from '../../components/text/AppText';
import { FittedText } from '../../components/text/FittedText';
import { buildReminderContent } from '../../i18n/buildReminderContent';
import { REMINDER_STATUSES } from '../../models/ReminderAnswer';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { BRAND_COLORS } from '../../theme/palettes';

/** A picture of the notification, with its real text. Its buttons do nothing. */
export function NotificationPreview() {
  const { t } = useTranslation();
  const { title, body, actionLabels } = buildReminderContent(t);

  return (
    <View accessible style={styles.notification}>
      <View style={styles.summary}>
        <Logo size={SIZES.iconTile} />
        <View style={styles.column}>
          <AppText variant="label" color={BRAND_COLORS.onDarkAccent}>
            {t('reminders.preview')}
          </AppText>
          <AppText variant="bodyStrong" color={BRAND_COLORS.onDark}>
            {title}
          </AppText>
          <AppText variant="caption" color={BRAND_COLORS.onDarkSecondary}>
            {body}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        {REMINDER_STATUSES.map((status) => (
          <View key={status} style={styles.column}>
            <FittedText variant="captionStrong" color={BRAND_COLORS.onDark} isCentered>
              {actionLabels[status]}
            </FittedText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notification: {
    marginTop: SPACING.tight,
    borderRadius: RADII.control,
    backgroundColor: BRAND_COLORS.onDarkOverlay,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, padding: SPACING.gap },
  column: { flex: 1 },
  actions: {
    flexDirection: 'row',
    gap: SPACING.tight,
    padding: SPACING.gap,
    borderTopWidth: 1,
    borderTopColor: BRAND_COLORS.onDarkOverlay,
  },
});
