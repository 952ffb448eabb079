import { Touchable } from '../../components/controls/Touchable';
import { IconTile, type IconTileProps } from '../../components/graphics/IconTile';
import { getRowLabel } from '../../components/rows/RowContent';
import { AppText } from '../../components/text/AppText';
import { FittedText } from '../../components/text/FittedText';
import { defineStyles } from '../../theme/defineStyles';
import { RADII } from '../../theme/metrics';

export interface FigureTileProps extends Pick<IconTileProps, 'icon' | 'tone'> {
  figure: string;
  caption: string;
  onPress: () => void;
}

export function FigureTile({ icon, tone, figure, caption, onPress }: FigureTileProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={getRowLabel({ title: caption, figure })}
      onPress={onPress}
      style={styles.tile}
    >
      <IconTile icon={icon} tone={tone} />
      <FittedText variant="heading" style={styles.figure}>
        {figure}
      </FittedText>
      <AppText variant="caption" isSecondary style={styles.caption}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  tile: {
    flex: 1,
    paddingVertical: 14,
    paddingStart: 14,
    paddingEnd: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  figure: { marginTop: 10 },
  caption: { fontSize: 12 },
}));
