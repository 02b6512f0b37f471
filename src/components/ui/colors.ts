const lightColors = {
  background: '#F6F3EE',
  surface: '#FFFFFF',
  surfaceMuted: '#EDE8DF',
  text: '#1F1B16',
  textMuted: '#6B6257',
  border: '#E2DBD0',
  inputBorder: '#948A7C',
  primary: '#0F5C5A',
  onPrimary: '#FFFFFF',
  primarySurface: '#E0EEEC',
  diagramStroke: '#A9743A',
  diagramFill: '#EBD3B0',
  error: '#B3261E',
  errorSurface: '#FBE9E7',
  warning: '#8A5A00',
  warningSurface: '#FBF0D9',
  scrim: 'rgba(20, 18, 15, 0.5)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#14120F',
  surface: '#1F1C18',
  surfaceMuted: '#2A2621',
  text: '#F2EDE6',
  textMuted: '#A89F93',
  border: '#37322B',
  inputBorder: '#776E62',
  primary: '#6CCBC3',
  onPrimary: '#06302E',
  primarySurface: '#17302E',
  diagramStroke: '#D9A868',
  diagramFill: '#4A3822',
  error: '#F2B8B5',
  errorSurface: '#3A1F1C',
  warning: '#E8C06A',
  warningSurface: '#332914',
  scrim: 'rgba(0, 0, 0, 0.66)',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** The mark and the Carton tile keep these colours in both schemes. */
export const brandColors = {
  teal: '#0F5C5A',
  kraft: '#EBC48F',
  onTeal: '#FFFFFF',
  onTealMuted: '#D3E6E4',
} as const;

/** Mid tones that stand out on both surfaces. */
export const chartColors = {
  kraft: '#D9A868',
  brown: '#B4733A',
  coral: '#DE8A78',
  blue: '#8FA6CB',
  violet: '#A88BC4',
  olive: '#A3AE63',
  grey: '#948A7C',
  rose: '#C9709A',
  teal: '#4DB3AA',
} as const;
