import type { IconProps } from 'iconsax-react-nativejs';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import { useTheme } from '../../theme/ThemeProvider';

// SVG content is not mirrored in a right-to-left layout.

export function BackChevron(props: IconProps) {
  return useTheme().isRtl ? <ArrowRight2 {...props} /> : <ArrowLeft2 {...props} />;
}

export function ForwardChevron(props: IconProps) {
  return useTheme().isRtl ? <ArrowLeft2 {...props} /> : <ArrowRight2 {...props} />;
}
