import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/rows/ListRow';
import { getRowLabel } from '../../components/rows/RowContent';
import { RowGroup } from '../../components/rows/RowGroup';
import { useHasMinWidth } from '../../hooks/useHasMinWidth';
import { FigureTile, type FigureTileProps } from './FigureTile';

/** A longer figure would shrink too far in a tile. */
const MAX_TILE_FIGURE_LENGTH = 12;

/** One row of equal tiles, or a list where tiles would be too narrow. */
export function FigureGroup({ items }: { items: FigureTileProps[] }) {
  const hasRegularWidth = useHasMinWidth('regular');

  if (hasRegularWidth && items.every(({ figure }) => figure.length <= MAX_TILE_FIGURE_LENGTH)) {
    return (
      <View style={styles.tiles}>
        {items.map((item, index) => (
          <FigureTile key={index} {...item} />
        ))}
      </View>
    );
  }

  return (
    <RowGroup>
      {items.map(({ figure, caption, ...rowProps }, index) => (
        <ListRow
          key={index}
          {...rowProps}
          label={getRowLabel({ title: caption, figure })}
          title={figure}
          subtitle={caption}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 10 },
});
