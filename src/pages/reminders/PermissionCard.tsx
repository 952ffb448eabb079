import NotificationBing from 'iconsax-react-nativejs/dist/esm/NotificationBing';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconTile } from '../../components/graphics/IconTile';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useServices } from '../../hooks/useServices';
import { SIZES, SPACING } from '../../theme/metrics';

export function PermissionCard() {
  const { t } = useTranslation();
  const { reminderScheduler } = useServices();
  const { startTask } = useExclusiveTask();
  const title = t('reminders.blocked.title');

  // A screen reader's focus is on the switch, which gives no reason for staying off.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Card>
      <View style={styles.explanation}>
        <IconTile icon={NotificationBing} tone="danger" size={SIZES.control} />
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText isSecondary isCentered>
          {t('reminders.blocked.message')}
        </AppText>
      </View>
      <Button
        label={t('reminders.blocked.openSettings')}
        onPress={() =>
          startTask(() => reminderScheduler.openSystemSettings(), t('reminders.settingsFailed'))
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  explanation: { alignItems: 'center', gap: SPACING.tight, paddingVertical: 4 },
});
