const LIGHT_COLORS = {
  page: '#ffffff',
  panel: '#ffffff',
  featuredPanel: '#fbf7e9',
  recessed: '#f2eee3',
  hairline: '#e7e2d3',
  fieldBorder: '#8b9188',
  primaryText: '#1f352b',
  secondaryText: '#52645a',
  accent: '#2f5a47',
  onAccent: '#ffffff',
  accentTint: '#dfeadf',
  destructive: '#94531f',
  chartBar: '#8ab39a',
  backdrop: '#1f352b66',
  shadow: '#1f352b1a',
  shade1: '#dfeadf',
  shade2: '#b9d3bf',
  shade3: '#8ab39a',
  shade4: '#47785f',
  shade5: '#24493a',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ColorSet = Record<ColorName, string>;

const DARK_COLORS: ColorSet = {
  page: '#0c0d0c',
  panel: '#171917',
  featuredPanel: '#171917',
  recessed: '#232623',
  hairline: '#2d302d',
  fieldBorder: '#6e746d',
  primaryText: '#f1f3ef',
  secondaryText: '#a3a8a2',
  accent: '#a9cbb4',
  onAccent: '#0c0d0c',
  accentTint: '#1f3028',
  destructive: '#e3a877',
  chartBar: '#8ab39a',
  backdrop: '#000000b3',
  shadow: '#00000000',
  shade1: '#1f3028',
  shade2: '#2e4d3e',
  shade3: '#437259',
  shade4: '#8ab39a',
  shade5: '#c9e0cf',
};

/** The light scheme, with a hairline that is dark enough for a greyscale printer. */
export const PRINT_COLORS: ColorSet = { ...LIGHT_COLORS, hairline: '#cfcaba' };

export const COLOR_SCHEMES: Record<'light' | 'dark', ColorSet> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};
