import type { ViewStyle } from 'react-native';

import { MAX_COLUMN_WIDTH, SCREEN_GUTTER } from '@/constants/dimensions';

/** The content column: full width between the gutters on a phone, centred on a wide window. */
export const COLUMN_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: MAX_COLUMN_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SCREEN_GUTTER,
};
