import { createContext, use } from 'react';
import type { ViewStyle } from 'react-native';

import { COLOR_SCHEMES, type ColorSet } from '@/constants/colors';

/** The root subscribes to the system's scheme once and provides it here. */
export const ColorSchemeContext = createContext<keyof typeof COLOR_SCHEMES>('light');

export function useColors(): ColorSet {
  return COLOR_SCHEMES[use(ColorSchemeContext)];
}

export function useElevationStyle(): ViewStyle {
  return { boxShadow: `0 6px 20px ${useColors().shadow}` };
}
