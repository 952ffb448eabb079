import { View } from 'react-native';
import { shiftMonth } from '../../domain/dates/isoMonths';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { defineStyles } from '../../theme/defineStyles';
import { RADII, SIZES } from '../../theme/metrics';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { BackChevron, ForwardChevron } from '../graphics/chevrons';
import { useOpenSheet } from '../sheets/sheetContexts';
import { FittedText } from '../text/FittedText';
import { MonthPickerSheet, type MonthPickerProps } from './MonthPickerSheet';

interface MonthSwitcherProps extends MonthPickerProps {
  caption?: string;
}

export function MonthSwitcher({ caption, ...pickerProps }: MonthSwitcherProps) {
  const { month, onChange } = pickerProps;
  const { t, formatMonth, formatMonthTitle } = useLocalization();
  const styles = useStyles();
  const openSheet = useOpenSheet();

  return (
    <View style={styles.switcher}>
      <IconButton
        isPlain
        label={t('monthPicker.previousMonth')}
        icon={BackChevron}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Touchable
        label={t('monthPicker.open', { month: formatMonth(month) })}
        accessibilityHint={caption}
        onPress={() => openSheet(<MonthPickerSheet {...pickerProps} />)}
        style={styles.monthButton}
      >
        <FittedText variant="heading" isCentered>
          {formatMonthTitle(month)}
        </FittedText>
        {caption !== undefined && (
          <FittedText variant="caption" isSecondary isCentered>
            {caption}
          </FittedText>
        )}
      </Touchable>
      <IconButton
        isPlain
        label={t('monthPicker.nextMonth')}
        icon={ForwardChevron}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  monthButton: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingVertical: 6,
  },
}));
