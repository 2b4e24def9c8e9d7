import native from '@/modules/car-media';
import { removing } from '@/services/native';

import type { AudioFocus } from './types';

/** Android. Our module asks for focus, since the audio library drops the answer and merges the kinds of loss. */
export function createServiceFocus(): AudioFocus {
  return {
    request: () => native.requestFocus().catch(() => false),
    release: () => void native.releaseFocus(),
    onChange: (listener) => removing(native.addListener('onFocusChange', ({ change }) => listener(change))),
  };
}
