import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { FittedText } from '../../components/text/FittedText';
import { getDayOfMonth } from '../../domain/dates/isoDates';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { IsoDate } from '../../models/fieldSchemas';
import { defineStyles } from '../../theme/defineStyles';
import { RADII } from '../../theme/metrics';
import type { Palette, ToneColors } from '../../theme/palettes';
import { STATUS_TONES } from '../../theme/statusTones';
import { useTheme } from '../../theme/ThemeProvider';
import { describeDayCell, type DayCellContent } from './describeDayCell';
import { OvertimeBadge } from './OvertimeBadge';

interface DayCellProps extends DayCellContent {
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: (date: IsoDate) => void;
  onLongPress: (date: IsoDate) => void;
}

/** Two digits at a larger scale do not fit a seventh of a 320-point screen. */
const MAX_FONT_SCALE = 1.3;

function getCellColors(
  { isSelected, status, isOffDay }: DayCellProps,
  colors: Palette,
): ToneColors {
  if (isSelected) return { foreground: colors.onAccent, tint: colors.accent };
  if (status) return colors.tones[STATUS_TONES[status]];
  return isOffDay ? colors.tones.neutral : { foreground: colors.text, tint: colors.surface };
}

/** A plain `Pressable`: `Touchable` would add an animated value for each of a month's 31 cells. */
export const DayCell = memo(function DayCell(props: DayCellProps) {
  const { date, status, otHours, isSelected, onPress, onLongPress } = props;
  const localization = useLocalization();
  const styles = useStyles();
  const { foreground, tint } = getCellColors(props, useTheme().colors);
  const textProps = { color: foreground, isCentered: true, maxFontSizeMultiplier: MAX_FONT_SCALE };

  function renderSymbol() {
    const { t } = localization;
    if (isSelected) return <TickCircle variant="Bold" size={14} color={foreground} />;
    if (props.isHoliday) return <Flag variant="Bold" size={13} color={foreground} />;
    if (status) {
      return (
        <AppText variant="label" {...textProps}>
          {t(`statusLetter.${status}`)}
        </AppText>
      );
    }
    return (
      props.isOffDay && (
        <FittedText variant="label" {...textProps}>
          {t('statusLetter.off')}
        </FittedText>
      )
    );
  }

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={describeDayCell(props, localization)}
      hitSlop={2}
      onPress={() => onPress(date)}
      onLongPress={() => onLongPress(date)}
      style={({ pressed }) => [
        styles.cell,
        { backgroundColor: tint, borderColor: tint },
        props.isUnmarked && !isSelected && styles.unmarked,
        props.isToday && styles.today,
        pressed && styles.pressed,
      ]}
    >
      <AppText variant="bodyStrong" {...textProps}>
        {getDayOfMonth(date)}
      </AppText>
      {renderSymbol()}
      {props.hasNote && <View style={[styles.noteDot, { backgroundColor: foreground }]} />}
      {otHours > 0 && <OvertimeBadge hours={otHours} />}
    </Pressable>
  );
});

const useStyles = defineStyles((colors) => ({
  cell: {
    flexGrow: 1,
    minHeight: 54,
    alignItems: 'center',
    paddingTop: 8,
    paddingBottom: 2,
    borderRadius: RADII.tile,
    borderWidth: 2,
    borderStyle: 'solid',
  },
  unmarked: { paddingTop: 9, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  today: { borderColor: colors.text },
  pressed: { opacity: 0.6, transform: [{ scale: 0.97 }] },
  noteDot: { position: 'absolute', end: 4, bottom: 4, width: 4, height: 4, borderRadius: 2 },
}));
