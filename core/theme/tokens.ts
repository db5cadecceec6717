export type ColorScheme = 'light' | 'dark';

/** Green is paid, amber is waiting, red is late. */
export type Tone = 'success' | 'warning' | 'danger' | 'info' | 'neutral';

interface ToneColors {
  /** Reaches 4.5:1 on `fill` and on `card`. */
  text: string;
  fill: string;
  /** For bars and status edges, which carry no text. */
  accent: string;
}

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<
    'primary' | 'background' | 'card' | 'text' | 'muted' | 'border' | 'onPrimary' | 'scrim' | 'shadow',
    string
  >;
  tones: Record<Tone, ToneColors>;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    colorScheme: 'light',
    colors: {
      primary: '#2563eb',
      background: '#f5f7fb',
      card: '#ffffff',
      text: '#111827',
      muted: '#566479',
      border: '#dbe3ee',
      onPrimary: '#ffffff',
      scrim: '#11182773',
      shadow: '#11182733',
    },
    tones: {
      success: { text: '#15803d', fill: '#dcfce7', accent: '#22c55e' },
      warning: { text: '#b45309', fill: '#fef3c7', accent: '#f59e0b' },
      danger: { text: '#b91c1c', fill: '#fee2e2', accent: '#ef4444' },
      info: { text: '#1d4ed8', fill: '#e6eefe', accent: '#2563eb' },
      neutral: { text: '#566479', fill: '#eaeff6', accent: '#94a3b8' },
    },
  },
  dark: {
    colorScheme: 'dark',
    colors: {
      primary: '#60a5fa',
      background: '#18202c',
      card: '#222b38',
      text: '#e5e7eb',
      muted: '#a8b4c7',
      border: '#334155',
      onPrimary: '#18202c',
      scrim: '#00000099',
      shadow: '#00000066',
    },
    tones: {
      success: { text: '#4ade80', fill: '#274141', accent: '#22c55e' },
      warning: { text: '#fbbf24', fill: '#3d3e35', accent: '#f59e0b' },
      danger: { text: '#fca5a5', fill: '#3d3a46', accent: '#ef4444' },
      info: { text: '#93c5fd', fill: '#303e51', accent: '#60a5fa' },
      neutral: { text: '#a8b4c7', fill: '#2d3848', accent: '#64748b' },
    },
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADII = { badge: 6, input: 10, card: 12, chip: 18, sheet: 20 } as const;
export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 48;
export const PRESSED_OPACITY = 0.65;
export const MOTION_MILLISECONDS = 200;

/** Above this, amounts no longer fit beside names on a 320-point screen. */
export const MAXIMUM_FONT_SCALE = 1.5;

/** Each weight is its own family: Android does not pick a custom font's file by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'IBMPlexSansArabic_400Regular',
  semibold: 'IBMPlexSansArabic_600SemiBold',
  bold: 'IBMPlexSansArabic_700Bold',
} as const;

export const TYPOGRAPHY = {
  hero: { fontSize: 32, lineHeight: 48, fontFamily: FONT_FAMILIES.bold },
  title: { fontSize: 22, lineHeight: 34, fontFamily: FONT_FAMILIES.bold },
  figure: { fontSize: 20, lineHeight: 30, fontFamily: FONT_FAMILIES.bold },
  heading: { fontSize: 17, lineHeight: 26, fontFamily: FONT_FAMILIES.bold },
  rowTitle: { fontSize: 15, lineHeight: 24, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 14, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 13, lineHeight: 20, fontFamily: FONT_FAMILIES.semibold },
  caption: { fontSize: 13, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  badge: { fontSize: 12, lineHeight: 20, fontFamily: FONT_FAMILIES.semibold },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;
export type ForegroundColor = 'text' | 'muted' | 'primary' | 'onPrimary' | Tone;

export function getForegroundColor({ colors, tones }: Theme, color: ForegroundColor): string {
  return color in tones ? tones[color as Tone].text : colors[color as Exclude<ForegroundColor, Tone>];
}
