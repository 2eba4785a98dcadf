const light = {
  scheme: 'light' as 'light' | 'dark',
  colors: {
    band: '#4F46E5',
    onBand: '#FFFFFF',
    bandCard: 'rgba(255, 255, 255, 0.12)',
    bandRule: 'rgba(255, 255, 255, 0.25)',
    primaryFill: '#4F46E5',
    goodFill: '#047857',
    dangerFill: '#B91C1C',
    /** For lines and shapes. Text in this hue uses `link`, which has the contrast. */
    accent: '#6366F1',
    accentSoft: '#C7D2FE',
    link: '#4F46E5',
    page: '#F8FAFC',
    card: '#FFFFFF',
    rule: '#E5E7EB',
    text: '#1F2937',
    secondary: '#6B7280',
    good: '#047857',
    over: '#B91C1C',
    star: '#F59E0B',
    chartNeutral: '#9CA3AF',
    chartGood: '#10B981',
    chartGoodSoft: '#A7F3D0',
    chartOver: '#EF4444',
    scrim: 'rgba(17, 24, 39, 0.55)',
    toast: '#1F2937',
    toastAction: '#C7D2FE',
  },
  /** Green is blocked or good, red over or below zero, amber needs you or Pro, blue cooling. */
  tints: {
    indigo: {text: '#4338CA', fill: '#E0E7FF'},
    green: {text: '#047857', fill: '#DCFCE7'},
    red: {text: '#B91C1C', fill: '#FEE2E2'},
    amber: {text: '#92400E', fill: '#FEF3C7'},
    blue: {text: '#1D4ED8', fill: '#DBEAFE'},
    pink: {text: '#BE185D', fill: '#FCE7F3'},
    grey: {text: '#4B5563', fill: '#F3F4F6'},
  },
  shadows: {
    card: '0 1px 3px rgba(17, 24, 39, 0.08)',
    raised: '0 4px 14px rgba(49, 46, 129, 0.35)',
  },
};

export type Theme = typeof light;
export type ColorName = keyof Theme['colors'];
export type Tint = keyof Theme['tints'];
/** A colour by its meaning, or a tint's text colour. */
export type Ink = ColorName | Tint;

const dark: Theme = {
  scheme: 'dark',
  colors: {
    ...light.colors,
    band: '#312E81',
    accent: '#818CF8',
    accentSoft: '#5B58CF',
    link: '#A5B4FC',
    page: '#111827',
    card: '#1F2937',
    rule: '#374151',
    text: '#F3F4F6',
    secondary: '#9CA3AF',
    good: '#6EE7B7',
    over: '#FCA5A5',
    chartNeutral: '#6B7280',
    chartGood: '#34D399',
    chartGoodSoft: '#0B6B50',
    chartOver: '#F87171',
    scrim: 'rgba(0, 0, 0, 0.65)',
    toast: '#374151',
  },
  tints: {
    indigo: {text: '#C7D2FE', fill: '#312E81'},
    green: {text: '#6EE7B7', fill: '#064E3B'},
    red: {text: '#FCA5A5', fill: '#5B1A1A'},
    amber: {text: '#FCD34D', fill: '#54300B'},
    blue: {text: '#93C5FD', fill: '#1E3A6E'},
    pink: {text: '#F9A8D4', fill: '#5B1638'},
    grey: {text: '#D1D5DB', fill: '#374151'},
  },
  shadows: {
    card: '0 1px 3px rgba(0, 0, 0, 0.3)',
    raised: '0 4px 14px rgba(0, 0, 0, 0.5)',
  },
};

export const themes = {light, dark};

export function inkOf({colors, tints}: Theme, ink: Ink): string {
  return ink in colors ? colors[ink as ColorName] : tints[ink as Tint].text;
}
