import { AppText, type AppTextProps } from './AppText';

interface RichTextProps extends Omit<AppTextProps, 'children' | 'variant'> {
  variant: 'body' | 'caption';
  /** A translated sentence in which `<b>…</b>` marks emphasis. It must hold no user text. */
  children: string;
  emphasisColor?: string;
}

export function RichText({ children, emphasisColor, ...textProps }: RichTextProps) {
  // Splitting at the tags leaves the emphasized segments at the odd indexes.
  const segments = children.split(/<\/?b>/);
  return (
    <AppText {...textProps}>
      {segments.map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <AppText
            key={index}
            variant={`${textProps.variant}Strong`}
            color={emphasisColor ?? textProps.color}
          >
            {segment}
          </AppText>
        ),
      )}
    </AppText>
  );
}
