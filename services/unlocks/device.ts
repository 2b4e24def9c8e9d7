import sensors from '@/modules/drive-sensors';
import { removing } from '@/services/native';

import type { UnlockListener } from './types';

export function createDeviceUnlocks(): UnlockListener {
  return { onUnlock: (listener) => removing(sensors.addListener('onUnlock', () => listener())) };
}
