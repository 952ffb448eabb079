import { BRAND_COLORS } from './palettes';

const RAY_COUNT = 12;
const LIT_RAY_COUNT = 9;

interface LogoOptions {
  /** Null leaves the background transparent. */
  background?: string | null;
  cornerRadius?: number;
  sunColor?: string;
  rayColor?: string;
  /** The size of the sun relative to its size in the app icon. */
  scale?: number;
}

/** The logo on a 100 × 100 canvas. Screens, reports and the icon files are all drawn from it. */
export function buildLogoSvg({
  background = BRAND_COLORS.logoBackground,
  cornerRadius = 26,
  sunColor = BRAND_COLORS.accent,
  rayColor = BRAND_COLORS.onDarkCream,
  scale = 1,
}: LogoOptions = {}): string {
  const rays = Array.from({ length: RAY_COUNT }, (_, index) => {
    const opacity = index < LIT_RAY_COUNT ? 1 : 0.28;
    const angle = (index * 360) / RAY_COUNT;
    return `<rect x="-2.3" y="-38" width="4.6" height="10" rx="2.3" fill="${rayColor}" opacity="${opacity}" transform="rotate(${angle})"/>`;
  });
  const disc = 'M0-21.5a21.5 21.5 0 1 0 0 43a21.5 21.5 0 1 0 0-43Z';
  // The tick is a hole in the disc, so that it also shows in single-colour icons.
  const tick =
    'M-10.9 2.4a2.7 2.7 0 0 1 3.8-3.8L-2.8 2.9 7.3-7.9a2.7 2.7 0 0 1 3.9 3.7L-0.8 8.6a2.7 2.7 0 0 1-3.9 0Z';

  return [
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">',
    background ? `<rect width="100" height="100" rx="${cornerRadius}" fill="${background}"/>` : '',
    `<g transform="translate(50 50) scale(${scale})">`,
    ...rays,
    `<path d="${disc}${tick}" fill="${sunColor}" fill-rule="evenodd"/>`,
    '</g></svg>',
  ].join('');
}
