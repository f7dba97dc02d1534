import type { RegionType } from '@/lib/plan/area-breakdown';

export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'danger';

export interface Theme {
  isDark: boolean;
  page: string;
  card: string;
  inset: string;
  border: string;
  fieldBorder: string;
  text: string;
  placeholder: string;
  scrim: string;
  /** Text on a filled brand or danger surface. */
  onFill: string;
  /** `ink` has a contrast of at least 4.5 on its `tint`, on the page and on a card. */
  tones: Record<Tone, { ink: string; tint: string }>;
  gradients: Record<'brand' | 'danger', [string, string]>;
  drawing: Record<RegionType | 'hatch' | 'outline' | 'label', string>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  page: '#F5F7FB',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  border: '#E2E8F0',
  fieldBorder: '#8493A8',
  text: '#0F172A',
  placeholder: '#64748B',
  scrim: 'rgba(15, 23, 42, 0.5)',
  onFill: '#FFFFFF',
  tones: {
    neutral: { ink: '#475569', tint: '#E9EEF5' },
    brand: { ink: '#0F766E', tint: '#DDF6F1' },
    success: { ink: '#166534', tint: '#DCFCE7' },
    warning: { ink: '#92400E', tint: '#FEF3C7' },
    danger: { ink: '#B91C1C', tint: '#FEE2E2' },
  },
  gradients: { brand: ['#12817A', '#0D675F'], danger: ['#CF2525', '#A81919'] },
  drawing: {
    part: '#F2D9AE',
    keepable: '#CBEFE6',
    scrap: '#E6EBF2',
    kerf: '#6B4A1F',
    trim: '#94A3B8',
    hatch: '#A9B5C6',
    outline: '#6B4A1F',
    label: '#2E2110',
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  page: '#0B1120',
  card: '#151C2C',
  inset: '#1E2740',
  border: '#26304A',
  fieldBorder: '#5B6B88',
  text: '#F1F5F9',
  placeholder: '#94A3B8',
  scrim: 'rgba(0, 0, 0, 0.65)',
  onFill: '#06201E',
  tones: {
    neutral: { ink: '#CBD5E1', tint: '#232D47' },
    brand: { ink: '#2DD4BF', tint: '#10353A' },
    success: { ink: '#4ADE80', tint: '#14331F' },
    warning: { ink: '#FBBF24', tint: '#3A2A08' },
    danger: { ink: '#FCA5A5', tint: '#3B1416' },
  },
  gradients: { brand: ['#3DDCC8', '#1FC0AC'], danger: ['#FCA5A5', '#F87171'] },
  drawing: {
    part: '#75582F',
    keepable: '#14504B',
    scrap: '#1E2740',
    kerf: '#0B1120',
    trim: '#5B6B88',
    hatch: '#46536F',
    outline: '#C9A56B',
    label: '#FFF7E8',
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

/** IBM Plex Sans, whose figures are tabular by default. */
export const FONTS = {
  regular: 'IBMPlexSans_400Regular',
  semibold: 'IBMPlexSans_600SemiBold',
  bold: 'IBMPlexSans_700Bold',
} as const;

export const TEXT_STYLES = {
  micro: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 15 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 22 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 24 },
  figure: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  display: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  /** Read from the saw, an arm's length or more away. */
  measurement: { fontFamily: FONTS.bold, fontSize: 64, lineHeight: 72 },
} as const;

/** Large enough for a gloved hand. */
export const TOUCH_TARGET = 48;
export const COLUMN_MAX_WIDTH = 640;
export const CARD_SHADOW = '0 2px 6px rgba(15, 23, 42, 0.06)';
export const OVERLAY_SHADOW = '0 8px 24px rgba(15, 23, 42, 0.22)';
