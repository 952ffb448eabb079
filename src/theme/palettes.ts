export type ColorScheme = 'light' | 'dark';
export type Tone = 'accent' | 'success' | 'danger' | 'warning' | 'violet' | 'info' | 'neutral';

/** `foreground` has a contrast of at least 4.5:1 on `tint`, and on the surface colour. */
export interface ToneColors {
  foreground: string;
  tint: string;
}

/** The same in both colour schemes. */
export const BRAND_COLORS = {
  accent: '#F58A1F',
  onAccent: '#1C1917',
  /** For content on the dark surfaces: the hero card, the tab bar and toasts. */
  onDark: '#FFFFFF',
  onDarkSecondary: '#D6CFC9',
  onDarkAccent: '#FFA64D',
  onDarkCream: '#FFD9A8',
  onDarkMint: '#6EE7B7',
  onDarkOverlay: 'rgba(255, 255, 255, 0.14)',
  heroGradient: ['#3A2E28', '#29211D'],
  heroGlow: '#EA7600',
  errorToast: '#9F1239',
  incomeBar: '#16A34A',
  logoBackground: '#2B2421',
  backdrop: '#0C0A09',
} as const;

const LIGHT_PALETTE = {
  ...BRAND_COLORS,
  background: '#F4F2F0',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  field: '#F3F1EC',
  divider: '#ECE9E6',
  outline: '#938C86',
  text: '#1C1917',
  textSecondary: '#6B645F',
  tabBar: '#2B2421',
  headerGlow: '#F3B07A',
  headerGlowOpacity: 0.4,
  tones: {
    accent: { foreground: '#A84B05', tint: '#FDEEDD' },
    success: { foreground: '#047857', tint: '#DDF5E9' },
    danger: { foreground: '#BE123C', tint: '#FFE4E8' },
    warning: { foreground: '#92600A', tint: '#FDF0C4' },
    violet: { foreground: '#6D28D9', tint: '#EDE6FE' },
    info: { foreground: '#0369A1', tint: '#DFF1FC' },
    neutral: { foreground: '#6B645F', tint: '#F3F1EC' },
  } satisfies Record<Tone, ToneColors>,
};

export type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  ...BRAND_COLORS,
  background: '#141210',
  surface: '#211E1B',
  raisedSurface: '#48423D',
  field: '#2D2926',
  divider: '#332F2B',
  outline: '#78716C',
  text: '#FAFAF9',
  textSecondary: '#A8A29E',
  tabBar: '#37312C',
  headerGlow: '#C86800',
  headerGlowOpacity: 0.27,
  tones: {
    accent: { foreground: '#FDB469', tint: '#402A14' },
    success: { foreground: '#4ADEA5', tint: '#14352A' },
    danger: { foreground: '#FDA4AF', tint: '#451C24' },
    warning: { foreground: '#FBCF4E', tint: '#3C3112' },
    violet: { foreground: '#C4B5FD', tint: '#2F2550' },
    info: { foreground: '#7DD3FC', tint: '#133143' },
    neutral: { foreground: '#A8A29E', tint: '#2D2926' },
  },
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
