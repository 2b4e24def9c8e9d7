import * as Location from 'expo-location';

import type { SpeedSource } from './types';

/** Left to its defaults, Android waits for the car to move 25 m, and so never reports a stop. */
const EVERY_SECOND: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

export const foregroundSpeed: SpeedSource = {
  watch(onSample, onUnavailable) {
    let watching = true;
    const handleFix = ({ timestamp, coords }: Location.LocationObject) => {
      if (watching)
        onSample({ t: timestamp, speedMps: coords.speed ?? NaN, accuracyM: coords.accuracy ?? -1 });
    };
    const handleFailure = () => {
      if (watching) onUnavailable();
    };
    const started = Location.watchPositionAsync(EVERY_SECOND, handleFix, handleFailure).catch(handleFailure);

    return () => {
      watching = false;
      void started.then((subscription) => subscription?.remove());
    };
  },
};
