import { randomUUID } from 'expo-crypto';

import { createDeviceAudio } from '@/services/audio/device';
import { deviceLocale } from '@/services/locale/device';
import { deviceStorage } from '@/services/storage/device';
import { createCore } from '@/store';
import { observe } from '@/store/listeners/observe';
import { selectWantsSpeed } from '@/store/selectors/speed';
import { stopDrive } from '@/store/thunks/drive';

import { createRoad } from './road';
import { createStandIns } from './stand-ins';
import { createBrowserFiles } from './stand-ins/files';
import { withFailures } from './stand-ins/storage';

export type Rig = ReturnType<typeof createRig>;

/** Kept for the tab's session, so that a failing read can be tried at launch. */
export const storageFaults = {
  has: (access: string) => sessionStorage.getItem(`fail-${access}`) === 'true',
  set: (access: string, fails: boolean) => sessionStorage.setItem(`fail-${access}`, String(fails)),
};

/** The app with real audio and real storage, and stand-ins for what a browser lacks. */
export function createRig() {
  const standIns = createStandIns(Date.now());
  const files = createBrowserFiles();
  const core = createCore({
    ...standIns,
    files,
    audio: createDeviceAudio(),
    storage: withFailures(deviceStorage, storageFaults.has),
    // A page mirrors at once, with no reload.
    locale: { ...deviceLocale, needsReload: () => false },
    newId: randomUUID,
  });

  const road = createRoad(standIns, () => core.store.dispatch(stopDrive()));
  observe(core.store, selectWantsSpeed, road.setRolling);
  return { ...standIns, files, core, road };
}
