import sensors from '@/modules/drive-sensors';
import { removing } from '@/services/native';

import type { SpeedSource } from './types';

/** A car that has said nothing for this many ticks offers no speed. */
const PATIENCE_TICKS = 5;

/** Turns the car's readings, which come in bursts or not at all, into one sample a tick. */
export const speedometer: SpeedSource = {
  watch(onSample, onUnavailable) {
    const bootTime = Date.now() - sensors.getUptime();
    let speedMps: number | null = null;
    let readAt: number | null = null;
    let silentTicks = 0;

    function handleTick() {
      if (speedMps === null) {
        if (++silentTicks === PATIENCE_TICKS) giveUp();
        return;
      }
      const t = bootTime + (readAt ?? sensors.getUptime());
      readAt = null;
      onSample({ t, speedMps, accuracyM: null });
    }

    function giveUp() {
      stop();
      onUnavailable();
    }

    const stop = removing(
      sensors.addListener('onCarSpeedUnavailable', giveUp),
      sensors.addListener('onCarSpeed', (reading) => {
        speedMps = Math.abs(reading.speedMps);
        readAt = reading.uptimeMs;
      }),
      sensors.addListener('onTick', handleTick),
    );
    return stop;
  },
};
