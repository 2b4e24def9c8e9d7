import * as Location from 'expo-location';
import { Linking, type Permission, PermissionsAndroid, Platform } from 'react-native';

import type { LocationStatus } from '@/engine/drive/access';
import car from '@/modules/car-media';

import type { LocationAccess } from './types';

/** React Native's type lists only a phone's permissions. */
const CAR_SPEED = 'android.car.permission.CAR_SPEED' as Permission;
const LOCATION_SWITCH = 'android.settings.LOCATION_SOURCE_SETTINGS';
const NO_ACCESS: LocationStatus = {
  foreground: 'denied',
  background: 'denied',
  precise: false,
  enabled: false,
};

async function readStatus(): Promise<LocationStatus> {
  const [foreground, background, enabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  const precise = foreground.android?.accuracy === 'fine' || foreground.ios?.accuracy === 'full';
  // Android reports an expired "Only this time" as a refusal that may be asked about again.
  const askable = foreground.status === 'denied' && foreground.canAskAgain;
  return {
    foreground: askable ? 'undetermined' : foreground.status,
    background: background.status,
    precise,
    enabled,
  };
}

/** A prompt or a page that fails to open grants nothing, which the next `status()` shows. */
async function attempt(action: Promise<unknown>): Promise<void> {
  await action.catch((error: unknown) => console.warn('Location access could not be asked for', error));
}

export function createDeviceLocation(): LocationAccess {
  return {
    status: () => readStatus().catch(() => NO_ACCESS),
    async requestForeground() {
      await attempt(Location.requestForegroundPermissionsAsync());
      if (car.getConnection() === 'builtin') await attempt(PermissionsAndroid.request(CAR_SPEED));
    },
    requestBackground: () => attempt(Location.requestBackgroundPermissionsAsync()),
    openSettings(problem) {
      // iOS lets an app open no page but its own.
      const hasOwnPage = problem === 'switchedOff' && Platform.OS === 'android';
      void attempt(hasOwnPage ? Linking.sendIntent(LOCATION_SWITCH) : Linking.openSettings());
    },
  };
}
