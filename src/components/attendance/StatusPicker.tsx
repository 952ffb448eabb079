import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Coffee from 'iconsax-react-nativejs/dist/esm/Coffee';
import SunFog from 'iconsax-react-nativejs/dist/esm/SunFog';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listAllowedStatuses } from '../../domain/attendance/futureDateRule';
import { ATTENDANCE_STATUSES, type AttendanceStatus } from '../../models/AttendanceDay';
import { RADII } from '../../theme/metrics';
import { STATUS_TONES } from '../../theme/statusTones';
import { useTheme } from '../../theme/ThemeProvider';
import { Touchable } from '../controls/Touchable';
import { FittedText } from '../text/FittedText';
import { FittedTextGroup } from '../text/FittedTextGroup';

interface StatusPickerProps {
  /** Omitted where the tiles are actions, which hold no value. */
  value?: AttendanceStatus | null;
  isFuture?: boolean;
  isDisabled?: boolean;
  onSelect: (status: AttendanceStatus) => void;
}

const STATUS_ICONS = { present: TickCircle, absent: CloseCircle, half: SunFog, leave: Coffee };

export function StatusPicker({
  value,
  isFuture = false,
  isDisabled = false,
  onSelect,
}: StatusPickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isRadioGroup = value !== undefined;
  const allowedStatuses = listAllowedStatuses(isFuture);

  return (
    <View
      role={isRadioGroup ? 'radiogroup' : 'toolbar'}
      aria-label={t('daySheet.status')}
      style={styles.row}
    >
      <FittedTextGroup>
        {ATTENDANCE_STATUSES.map((status) => {
          const StatusIcon = STATUS_ICONS[status];
          const { foreground, tint } = colors.tones[STATUS_TONES[status]];
          const isSelected = status === value;
          const color = isSelected ? colors.surface : foreground;
          return (
            <Touchable
              key={status}
              role={isRadioGroup ? 'radio' : 'button'}
              label={t(`status.${status}`)}
              aria-checked={isRadioGroup ? isSelected : undefined}
              disabled={isDisabled || !allowedStatuses.includes(status)}
              onPress={() => onSelect(status)}
              style={[styles.tile, { backgroundColor: isSelected ? foreground : tint }]}
            >
              <StatusIcon size={24} variant={isSelected ? 'Bold' : 'Linear'} color={color} />
              <FittedText variant="captionStrong" color={color} isCentered>
                {t(`status.${status}`)}
              </FittedText>
            </Touchable>
          );
        })}
      </FittedTextGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: '2%',
    paddingVertical: 4,
    borderRadius: RADII.control,
  },
});
