import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { defineStyles } from '../../theme/defineStyles';
import { ANIMATION_DURATION_MS, RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Touchable } from '../controls/Touchable';
import { getRowLabel, RowContent, type RowContentProps } from './RowContent';

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_TRAVEL = 18;

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps) {
  const styles = useStyles();
  const endOffset = useTheme().isRtl ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? endOffset : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      label={getRowLabel(content)}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...content}>
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </RowContent>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  track: { width: 46, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: colors.onDark },
}));
