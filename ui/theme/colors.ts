export const LIGHT_COLORS = {
  page: '#FFFBFE',
  card: '#F2F4F9',
  dialog: '#EBEFF7',
  pressed: '#E3EBF4',
  text: '#1C1B1F',
  outline: '#79747E',
  divider: '#CAC4D0',
  scrim: '#00000080',
  shadow: '#00000029',
  brand: '#007CBC',
  brandPressed: '#006AA1',
  onBrand: '#FFFFFF',
  /** Text on a solid fill of any tone. */
  onFill: '#FFFFFF',
  onPrimaryContainer: '#001955',
  muted: '#49454F',
  mutedContainer: '#E3E6EC',
  primary: '#006AA1',
  primaryContainer: '#D6E4FF',
  success: '#007A33',
  successContainer: '#DCF5E2',
  warning: '#935F00',
  warningContainer: '#FFF0D1',
  error: '#B3261E',
  errorContainer: '#F9DEDC',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

/** A meaning, with a colour for text and a `…Container` to set that text on. */
export type Tone = 'muted' | 'primary' | 'success' | 'warning' | 'error';

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  page: '#1C1B1F',
  card: '#1A2530',
  dialog: '#192936',
  pressed: '#182D3C',
  text: '#E6E1E5',
  outline: '#938F99',
  divider: '#49454F',
  scrim: '#000000A6',
  shadow: '#00000066',
  brand: '#005A89',
  brandPressed: '#00476C',
  onFill: '#001955',
  onPrimaryContainer: '#D6E4FF',
  muted: '#CAC4D0',
  mutedContainer: '#2F3944',
  primary: '#009DEE',
  primaryContainer: '#001955',
  success: '#00C853',
  successContainer: '#0B3319',
  warning: '#FFA500',
  warningContainer: '#3D2A00',
  error: '#F2B8B5',
  errorContainer: '#4A1512',
};
