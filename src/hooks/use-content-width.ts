import { useWindowDimensions } from 'react-native';

import { MAX_COLUMN_WIDTH, SCREEN_GUTTER } from '@/constants/dimensions';

/** Width between a screen's gutters. Deriving it avoids the second render that `onLayout` costs. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH) - 2 * SCREEN_GUTTER;
}
