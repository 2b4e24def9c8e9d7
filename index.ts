import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import AppLayout from '@/app/layout';
import { createDeviceAudio } from '@/services/audio/device';
import { createDeviceCar } from '@/services/car/device';
import { createDeviceClock } from '@/services/clock/device';
import { deviceFiles } from '@/services/files/device';
import { createDeviceFocus } from '@/services/focus/device';
import { deviceLifecycle } from '@/services/lifecycle/device';
import { deviceLocale } from '@/services/locale/device';
import { createDeviceLocation } from '@/services/location/device';
import { createDeviceSpeed } from '@/services/speed/device';
import { deviceStorage } from '@/services/storage/device';
import { createDeviceUnlocks } from '@/services/unlocks/device';
import { createCore } from '@/store';

void preventAutoHideAsync();

const core = createCore({
  audio: createDeviceAudio(),
  car: createDeviceCar(),
  clock: createDeviceClock(),
  files: deviceFiles,
  focus: createDeviceFocus(),
  lifecycle: deviceLifecycle,
  locale: deviceLocale,
  location: createDeviceLocation(),
  speed: createDeviceSpeed(),
  storage: deviceStorage,
  unlocks: createDeviceUnlocks(),
  newId: randomUUID,
});

registerRootComponent(() => createElement(AppLayout, { core }));
