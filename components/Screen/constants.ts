import type { ViewStyle } from 'react-native';

import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from '@/constants/layout';

/** The padded column that a screen's content sits in. */
export const COLUMN: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  padding: SCREEN_PADDING,
};
