import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../theme/metrics';
import { IconTile, type IconTileProps } from '../graphics/IconTile';
import { AppText } from '../text/AppText';

export interface RowContentProps extends Partial<Pick<IconTileProps, 'icon' | 'tone'>> {
  title: string;
  titleColor?: string;
  subtitle?: string;
  /** A setting's current value. */
  value?: string;
  /** A formatted figure. It never breaks: the row stacks instead. */
  figure?: string;
}

export function getRowLabel({ title, subtitle, value, figure }: RowContentProps): string {
  return [title, subtitle, value, figure].filter(Boolean).join(', ');
}

/** The layout that all rows share. `children` go at the end of the row. */
export function RowContent({
  icon,
  tone,
  title,
  titleColor,
  subtitle,
  value,
  figure,
  children,
}: PropsWithChildren<RowContentProps>) {
  // Beside a figure, a formula or a note would wrap in a narrow column.
  const isSubtitleFullWidth = figure !== undefined && !children;
  const subtitleText = subtitle !== undefined && (
    <AppText variant="caption" isSecondary style={isSubtitleFullWidth && styles.fullWidth}>
      {subtitle}
    </AppText>
  );

  return (
    <View style={styles.row}>
      {icon && (
        <View style={!children && styles.topAligned}>
          <IconTile icon={icon} tone={tone} />
        </View>
      )}
      <View style={styles.texts}>
        <View style={[styles.titles, figure !== undefined && styles.titlesBesideFigure]}>
          <AppText variant="bodyStrong" color={titleColor}>
            {title}
          </AppText>
          {!isSubtitleFullWidth && subtitleText}
        </View>
        {value !== undefined && (
          <AppText variant="caption" isSecondary style={styles.value}>
            {value}
          </AppText>
        )}
        {figure !== undefined && (
          <AppText variant="bodyStrong" isTabular>
            {figure}
          </AppText>
        )}
        {isSubtitleFullWidth && subtitleText}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.tight,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.gap,
    paddingVertical: 2,
  },
  // With `flexShrink`, Yoga would give the only flexible child no basis, and the row would never wrap.
  titles: { flexGrow: 1, maxWidth: '100%' },
  titlesBesideFigure: { width: 110 },
  value: { flexShrink: 1 },
  fullWidth: { width: '100%' },
  topAligned: { alignSelf: 'flex-start' },
});
