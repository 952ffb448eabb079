import AddCircle from 'iconsax-react-nativejs/dist/esm/AddCircle';
import { StyleSheet } from 'react-native';
import { SIZES } from '../../theme/metrics';
import { LinkButton } from '../controls/LinkButton';

/** The row of a `RowGroup` that adds to it. */
export function AddRow({ label, onPress }: { label: string; onPress: () => void }) {
  return <LinkButton icon={AddCircle} label={label} onPress={onPress} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.control },
});
