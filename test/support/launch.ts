import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { createStandIns } from '@/dev/stand-ins';
import { createCore } from '@/store';
import { selectMixes, selectTrips } from '@/store/selectors/saved';

import { createMemoryStorage } from './memory-storage';
import { createRecordingAudio } from './recording-audio';

/** A Thursday, at noon wherever the tests run. */
export const NOW = new Date(2027, 0, 7, 12).getTime();

/** Lets every pending promise run. */
export const settle = () => setImmediate();

export const steady = (speed, seconds) => Array(seconds).fill(speed);

export function createServices({
  storage = createMemoryStorage(),
  languageTags = ['en-IE'],
  region = 'IE',
} = {}) {
  const files = {
    shared: null,
    picked: null,
    share: async (name, text) => void (files.shared = { name, text }),
    forgetShared: () => void (files.shared = null),
    pick: async () => files.picked,
    offer: (text) => void (files.picked = { size: text.length, text: async () => text }),
  };
  const locale = {
    direction: 'ltr',
    reloads: [],
    preferences: () => ({ languageTags, region }),
    needsReload: (direction) => direction !== locale.direction,
    setDirection: (direction) => void (locale.next = direction),
    reload: () => void locale.reloads.push({ direction: locale.next, stored: storage.json('settings') }),
  };
  return { ...createStandIns(NOW), audio: createRecordingAudio(), storage, files, locale, newId: randomUUID };
}

/** Starts the app with stand-ins and no screen, as a car does. */
export async function launch(options = {}, services = createServices(options)) {
  const core = createCore(services);
  await core.started;
  const { clock, speed } = services;
  const select = (selector) => selector(core.store.getState());

  return {
    ...services,
    core,
    select,
    mixes: () => select(selectMixes),
    trips: () => select(selectTrips),
    notices: () => select((state) => state.notices.map(({ text }) => text)),
    async run(action) {
      const result = core.store.dispatch(action);
      await settle();
      return result;
    },
    /** A second passes for each speed. Null is a second with no fix. */
    async drive(...speeds) {
      for (const speedMps of speeds.flat()) {
        clock.advance(1000);
        if (speedMps !== null) speed.emit({ t: clock.now(), speedMps, accuracyM: 5 });
        clock.tick();
      }
      await settle();
    },
  };
}
