import { StyleSheet, View } from 'react-native';
import { AppText } from '../text/AppText';
import { LegendDot } from './LegendDot';

interface LegendItemProps {
  name: string;
  color: string;
  textColor?: string;
}

export function LegendItem({ name, color, textColor }: LegendItemProps) {
  return (
    <View style={styles.item}>
      <LegendDot color={color} />
      <AppText variant="caption" isSecondary color={textColor}>
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
