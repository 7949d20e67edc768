import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TAB_BAR_HEIGHT } from '@/constants/dimensions';

export type ContentInsets = { paddingTop: number; paddingBottom: number };

/** Distance from the bottom of the window to the bottom of the tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACING.x1, SPACING.x4);
}

/** Padding that keeps content clear of the status bar, the home indicator and the tab bar. */
export function useContentInsets(hasTabBar: boolean): ContentInsets {
  const { top } = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  return {
    paddingTop: Math.max(top + SPACING.x3, SPACING.x8),
    paddingBottom: tabBarOffset + (hasTabBar ? TAB_BAR_HEIGHT + SPACING.x4 : SPACING.x2),
  };
}
