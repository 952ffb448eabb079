import { BRAND_COLORS } from '../../theme/palettes';
import { RichText } from '../text/RichText';

/** A line of small text in a `HeroCard`. `<b>…</b>` marks emphasis. */
export function HeroCaption({ children }: { children: string }) {
  return (
    <RichText
      variant="caption"
      color={BRAND_COLORS.onDarkSecondary}
      emphasisColor={BRAND_COLORS.onDark}
    >
      {children}
    </RichText>
  );
}
