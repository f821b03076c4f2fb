const light = {
  // Backgrounds: the screen, what lies on it, and tracks and quiet fills
  page: '#F5F6F8',
  card: '#FFFFFF',
  well: '#E9ECF0',
  // The chosen segment, on its track
  raised: '#FFFFFF',
  // Lines: between rows, and around what can be typed in or ticked
  rule: '#E2E5EA',
  outline: '#838A95',
  // Text and icons
  plain: '#14171C',
  quiet: '#5A616C',
  action: '#27588F',
  good: '#1B6B45',
  caution: '#835500',
  warning: '#AE2A20',
  // Text on a solid action or warning fill
  inverse: '#FFFFFF',
  // The soft fill behind text of the same name
  'action-wash': '#E1EBF7',
  'good-wash': '#DDF1E5',
  'caution-wash': '#FCEDC8',
  'warning-wash': '#FBE3E0',
  // Dims the screen behind a sheet
  scrim: '#0B0D1073',
};

export type ColourName = keyof typeof light;
export type Colours = Record<ColourName, string>;
export type Scheme = 'light' | 'dark';

// No pure white or black, to spare night vision.
const dark: Colours = {
  page: '#101216',
  card: '#1A1D23',
  well: '#262A32',
  raised: '#3B424E',
  rule: '#2A2F37',
  outline: '#6B7380',
  plain: '#E3E6EA',
  quiet: '#9AA1AC',
  action: '#8DB5E6',
  good: '#7CCBA0',
  caution: '#E8B95A',
  warning: '#F49489',
  inverse: '#0E1620',
  'action-wash': '#1D2C40',
  'good-wash': '#172F24',
  'caution-wash': '#362B13',
  'warning-wash': '#3D1F1C',
  scrim: '#000000A6',
};

export const COLOURS: Record<Scheme, Colours> = { light, dark };

export const LIFTS: Record<Scheme, string> = {
  light: '0 1px 2px rgba(20, 23, 28, 0.06), 0 4px 12px rgba(20, 23, 28, 0.05)',
  dark: '0 1px 3px rgba(0, 0, 0, 0.4)',
};
