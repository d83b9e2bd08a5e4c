// tailwind.config.ts loads this file in Node, so it imports nothing from React Native.

const palette = {
  white: '#FFFFFF',
  black: '#000000',
  gray: {
    50: '#F3F4F6',
    100: '#F1F2F4',
    200: '#E4E6EA',
    300: '#B9BDC5',
    400: '#969BA4',
    500: '#6A6E76',
    600: '#4C5058',
    700: '#30333A',
    750: '#2A2D32',
    800: '#1E2024',
    900: '#17191C',
    950: '#15171A',
  },
  green: { 50: '#E9F6F0', 400: '#45C08A', 700: '#0E7C52', 900: '#12301F', 950: '#08231A' },
  pink: { 50: '#FDEEF4', 300: '#FF8DB8', 400: '#EE6C9F', 700: '#C2306B', 900: '#3A1826' },
  red: { 50: '#FEEFEC', 300: '#FF8672', 700: '#C5301C', 900: '#3A1A14' },
  amber: { 50: '#FFF5DB', 300: '#F2C55C', 500: '#D98A00', 700: '#8A5A00', 900: '#382D0E' },
  blue: { 50: '#EBF2FF', 300: '#82B1FF', 700: '#245FC4', 900: '#16243A' },
};

const lightColors = {
  background: palette.white,
  surface: palette.white,
  muted: palette.gray[50],
  border: palette.gray[200],
  primary: palette.gray[900],
  secondary: palette.gray[600],
  tertiary: palette.gray[500],
  brand: palette.green[700],
  'brand-subtle': palette.green[50],
  'on-brand': palette.white,
  saved: palette.pink[700],
  'saved-subtle': palette.pink[50],
  danger: palette.red[700],
  'danger-subtle': palette.red[50],
  warning: palette.amber[700],
  'warning-subtle': palette.amber[50],
  info: palette.blue[700],
  'info-subtle': palette.blue[50],
  /** Stars and the sun; too light for text. */
  gold: palette.amber[500],
  petal: palette.pink[400],
  /** Behind photos and videos in both schemes. */
  media: palette.black,
  'on-media': palette.white,
};

export type ColorRole = keyof typeof lightColors;
export type Colors = Record<ColorRole, string>;

const darkColors: Colors = {
  background: palette.gray[950],
  surface: palette.gray[800],
  muted: palette.gray[750],
  border: palette.gray[700],
  primary: palette.gray[100],
  secondary: palette.gray[300],
  tertiary: palette.gray[400],
  brand: palette.green[400],
  'brand-subtle': palette.green[900],
  'on-brand': palette.green[950],
  saved: palette.pink[300],
  'saved-subtle': palette.pink[900],
  danger: palette.red[300],
  'danger-subtle': palette.red[900],
  warning: palette.amber[300],
  'warning-subtle': palette.amber[900],
  info: palette.blue[300],
  'info-subtle': palette.blue[900],
  gold: palette.amber[300],
  petal: palette.pink[300],
  media: palette.black,
  'on-media': palette.white,
};

export const colorSchemes = { light: lightColors, dark: darkColors };
export type ColorScheme = keyof typeof colorSchemes;

export const GUTTER = 16;

export const radii = { tag: 8, control: 12, card: 16, sheet: 24, full: 9999 };

export const shadows = {
  card: '0 2px 12px rgba(23, 25, 28, 0.06)',
  segment: '0 1px 3px rgba(23, 25, 28, 0.14)',
  floating: '0 6px 20px rgba(23, 25, 28, 0.2)',
};

/** Android selects a font by file name, so each weight is its own family. */
export const fontFamilies = {
  regular: 'PretendardJP-Regular',
  semibold: 'PretendardJP-SemiBold',
  bold: 'PretendardJP-Bold',
};
export type FontWeight = keyof typeof fontFamilies;

export const typeScale = {
  headword: { fontSize: 44, lineHeight: 62, weight: 'semibold' },
  figure: { fontSize: 28, lineHeight: 40, weight: 'bold' },
  screenTitle: { fontSize: 22, lineHeight: 31, weight: 'bold' },
  word: { fontSize: 21, lineHeight: 30, weight: 'semibold' },
  sectionTitle: { fontSize: 18, lineHeight: 26, weight: 'bold' },
  rowTitle: { fontSize: 16, lineHeight: 23, weight: 'semibold' },
  prose: { fontSize: 16, lineHeight: 26, weight: 'regular' },
  body: { fontSize: 15, lineHeight: 22, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, weight: 'semibold' },
  caption: { fontSize: 13, lineHeight: 19, weight: 'regular' },
  tag: { fontSize: 12, lineHeight: 20, weight: 'semibold' },
  tab: { fontSize: 11, lineHeight: 16, weight: 'semibold' },
} satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;
export type TextVariant = keyof typeof typeScale;
