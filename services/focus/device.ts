import { Platform } from 'react-native';

import { createSessionFocus } from './audio-session';
import { createServiceFocus } from './media-service';
import type { AudioFocus } from './types';

export function createDeviceFocus(): AudioFocus {
  return Platform.OS === 'android' ? createServiceFocus() : createSessionFocus();
}
