import { useColorScheme, type TextStyle } from 'react-native';

export type Tone = 'neutral' | 'success' | 'info' | 'warning' | 'danger';
/** Each `foreground` has a contrast of at least 4.5 on its `background` and on cards. */
type ToneColors = Record<Tone, { foreground: string; background: string }>;

const lightColors = {
  page: '#F7F7F7',
  card: '#FFFFFF',
  control: '#EFEFEF',
  selectedRow: '#F2FAF5',
  divider: '#ECECEC',
  outline: '#8A8A8E',
  text: '#1A1A1C',
  textMuted: '#666663',
  primary: '#1B7A37',
  onPrimary: '#FFFFFF',
  /** For fills only: text on or in this color lacks contrast. */
  accent: '#34C759',
  track: '#D4D4D8',
  thumb: '#FFFFFF',
  selected: '#111827',
  onSelected: '#FFFFFF',
  backdrop: 'rgba(17, 24, 39, 0.45)',
  mapLand: '#EEF3EA',
  mapWater: '#CCE1F4',
  mapBorder: '#C5CFC4',
};

export interface Theme {
  isDark: boolean;
  colors: typeof lightColors;
  tones: ToneColors;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    neutral: { foreground: '#5C5C61', background: '#F1F1F1' },
    success: { foreground: '#1B7A37', background: '#E8F8EE' },
    info: { foreground: '#0055B3', background: '#E5F1FF' },
    warning: { foreground: '#8F5300', background: '#FFF2E5' },
    danger: { foreground: '#B22921', background: '#FFEBE9' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    page: '#0E1113',
    card: '#1A1E21',
    control: '#292E32',
    selectedRow: '#1C2B22',
    divider: '#2C3135',
    outline: '#80868B',
    text: '#F2F3F4',
    textMuted: '#A6ABB0',
    primary: '#5FD684',
    onPrimary: '#06240F',
    accent: '#30B857',
    track: '#474D52',
    thumb: '#FFFFFF',
    selected: '#F2F3F4',
    onSelected: '#111827',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    mapLand: '#293033',
    mapWater: '#142230',
    mapBorder: '#424A4F',
  },
  tones: {
    neutral: { foreground: '#BCC0C4', background: '#292E32' },
    success: { foreground: '#6FDD91', background: '#163322' },
    info: { foreground: '#8DC0FF', background: '#152A44' },
    warning: { foreground: '#FFC073', background: '#3A2911' },
    danger: { foreground: '#FF9C94', background: '#401D1A' },
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = { control: 14, card: 24, pill: 999 } as const;

export const shadows = {
  card: '0 4px 12px rgba(0, 0, 0, 0.03)',
  floating: '0 8px 24px rgba(0, 0, 0, 0.1)',
} as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

export const MIN_TOUCH_SIZE = 44;

/** The 200 % of WCAG. Above it, the header and footer of a sheet leave no room for its fields. */
export const MAX_FONT_SCALE = 2;

/** Each weight is a family of its own, so styles set `fontFamily` and never `fontWeight`. */
export const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.4 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 29, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  strong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
