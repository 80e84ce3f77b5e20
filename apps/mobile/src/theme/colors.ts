const DARK_COLORS = {
  background: '#071530',
  barBackground: '#0E2544',
  surface: '#152E52',
  surfaceRaised: '#1C3A63',
  negativeSurface: '#3D3A56',
  border: '#263D5E',
  inputBorder: '#5F7BA3',
  textPrimary: '#F2F5FA',
  textSecondary: '#A9B8D0',
  accent: '#E8C96A',
  onAccent: '#0E2544',
  accentText: '#E8C96A',
  positive: '#5BDB91',
  negative: '#FF9494',
  info: '#86B9F7',
  warning: '#F7B267',
  backdrop: '#020814B8',
  shadow: '#00000066',
};

export type Colors = typeof DARK_COLORS;
export type ColorScheme = 'dark' | 'light';

/** The colours that text and icons may have. Each keeps 4.5:1 on every surface, except `onAccent`. */
export type Tone = keyof Pick<
  Colors,
  'textPrimary' | 'textSecondary' | 'accentText' | 'onAccent' | 'positive' | 'negative' | 'info' | 'warning'
>;

const LIGHT_COLORS: Colors = {
  background: '#F3F5F9',
  barBackground: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceRaised: '#E8EDF5',
  negativeSurface: '#FAEAEA',
  border: '#D9E0EB',
  inputBorder: '#7D8CA5',
  textPrimary: '#0E2544',
  textSecondary: '#4F607C',
  accent: '#E8C96A',
  onAccent: '#0E2544',
  accentText: '#7A5C10',
  positive: '#14703C',
  negative: '#B92727',
  info: '#1F5FA8',
  warning: '#8F5000',
  backdrop: '#0E254480',
  shadow: '#0E254433',
};

export const COLORS: Record<ColorScheme, Colors> = { dark: DARK_COLORS, light: LIGHT_COLORS };

// The summary card and the logo look the same in both themes.
export const SUMMARY_GRADIENT = ['#1E4976', '#152E52'] as const;
export const LOGO_COLORS = ['#F5D77F', '#E8C96A', '#C9A84C'] as const;
export const GOLD_BORDER = '#E8C96A47';

/** Returns a `#RRGGBB` colour at 14% opacity, the background of icon tiles and badges. */
export function getTint(color: string): string {
  return `${color}24`;
}
