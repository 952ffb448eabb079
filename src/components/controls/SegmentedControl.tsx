import { View } from 'react-native';
import { defineStyles } from '../../theme/defineStyles';
import { RADII, SIZES } from '../../theme/metrics';
import { FittedText } from '../text/FittedText';
import { FittedTextGroup } from '../text/FittedTextGroup';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <FittedTextGroup>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.touchArea}
            >
              <View
                // Android drops the radius of a view that is flattened until it gets a background.
                collapsable={false}
                style={[styles.segment, isSelected && styles.selectedSegment]}
              >
                <FittedText variant="captionStrong" isSecondary={!isSelected} isCentered>
                  {option.label}
                </FittedText>
              </View>
            </Touchable>
          );
        })}
      </FittedTextGroup>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADII.control, backgroundColor: colors.field },
  touchArea: { flex: 1, minHeight: SIZES.touchTarget, padding: 4 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: 4, borderRadius: 12 },
  selectedSegment: {
    backgroundColor: colors.raisedSurface,
    boxShadow: '0 1px 3px rgba(28, 25, 23, 0.16)',
  },
}));
