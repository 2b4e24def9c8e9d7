import sensors from '@/modules/drive-sensors';
import { removing } from '@/services/native';

import { foregroundSpeed } from './foreground';
import { speedometer } from './speedometer';
import type { SpeedFeeds, SpeedSource } from './types';

const rawGps: SpeedSource = {
  // Listening for fixes starts the GPS, so its failure is listened for first.
  watch: (onSample, onUnavailable) =>
    removing(sensors.addListener('onGpsUnavailable', onUnavailable), sensors.addListener('onFix', onSample)),
};

export function createDeviceSpeed(): SpeedFeeds {
  const holds = new Set<symbol>();
  return {
    foreground: foregroundSpeed,
    background: rawGps,
    car: speedometer,
    holdBackground(notice) {
      const hold = Symbol();
      holds.add(hold);
      sensors.holdBackground(notice);
      return () => {
        if (holds.delete(hold) && holds.size === 0) sensors.releaseBackground();
      };
    },
  };
}
