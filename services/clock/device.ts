import sensors, { TICK_TASK } from '@/modules/drive-sensors';
import { registerPendingTask, removing } from '@/services/native';

import type { Clock } from './types';

export function createDeviceClock(): Clock {
  registerPendingTask(TICK_TASK);
  return {
    now: () => Date.now(),
    uptime: () => sensors.getUptime(),
    onTick: (listener) => removing(sensors.addListener('onTick', () => listener())),
  };
}
