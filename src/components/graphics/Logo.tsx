import { SvgXml } from 'react-native-svg';
import { buildLogoSvg } from '../../theme/buildLogoSvg';

const LOGO_SVG = buildLogoSvg();

export function Logo({ size }: { size: number }) {
  return <SvgXml xml={LOGO_SVG} width={size} height={size} />;
}
