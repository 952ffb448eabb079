import { Touchable } from '../../components/controls/Touchable';
import { IconTile, type IconTileProps } from '../../components/graphics/IconTile';
import { AppText } from '../../components/text/AppText';
import { defineStyles } from '../../theme/defineStyles';
import { RADII } from '../../theme/metrics';

interface FigureTileProps extends Pick<IconTileProps, 'icon' | 'tone'> {
  figure: string;
  caption: string;
  onPress: () => void;
}

/** At least as wide as its text, so a long figure or caption wraps the row and never breaks. */
export function FigureTile({ icon, tone, figure, caption, onPress }: FigureTileProps) {
  const styles = useStyles();
  return (
    <Touchable label={`${caption}, ${figure}`} onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} tone={tone} />
      <AppText variant="heading" style={styles.figure}>
        {figure}
      </AppText>
      <AppText variant="caption" isSecondary style={styles.caption}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    paddingVertical: 14,
    paddingStart: 14,
    paddingEnd: 4,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  figure: { marginTop: 10 },
  caption: { fontSize: 12 },
}));
