import { configureStore } from '@reduxjs/toolkit';
import type { i18n as I18n } from 'i18next';

import { createI18n } from '@/config/i18n';
import { defaultSettings } from '@/engine/settings';
import type { Services } from '@/services/types';

import { listenForCar } from './listeners/car';
import { listenForDrive } from './listeners/drive';
import { listenForDirection, listenForLanguage } from './listeners/language';
import { listenForCoach, listenForFocus, listenForSound } from './listeners/sound';
import { listenForSpeed } from './listeners/speed';
import { listenForStorage } from './listeners/storage';
import { createVault } from './persistence/vault';
import { rootReducer } from './slices';
import { deviceChanged } from './slices/device';
import { notify } from './slices/notices';
import { savedChanged } from './slices/saved';
import { changeConnection, obeyCar } from './thunks/car';
import { readEssentials, readRecentTrips } from './thunks/storage';
import type { AppStore, Tools } from './types';

/** The whole app but its screens. `started` resolves once stored data has been read. */
export type Core = { store: AppStore; i18n: I18n; started: Promise<void> };

/** Called by an entry point, never by a component: a car can start the app with no screen at all. */
export function createCore(services: Services): Core {
  const defaults = defaultSettings(services.locale.preferences());
  const i18n = createI18n(defaults.language);
  const vault = createVault(services, defaults, {
    onData: (data) => store.dispatch(savedChanged(data)),
    onProblem: (problem) => store.dispatch(notify('error', i18n.t(`notices.${problem}`))),
  });
  const tools: Tools = { ...services, vault, i18n };

  const store: AppStore = configureStore({
    reducer: rootReducer,
    // The two development checks walk the whole state on every action, and a drive makes several a second.
    middleware: (standard) =>
      standard({ thunk: { extraArgument: tools }, immutableCheck: false, serializableCheck: false }),
  });
  return { store, i18n, started: start(store, tools) };
}

async function start(store: AppStore, tools: Tools): Promise<void> {
  const { dispatch } = store;
  const { car, lifecycle, vault } = tools;

  dispatch(deviceChanged({ connection: car.connection(), inFront: lifecycle.inFront() }));
  lifecycle.onChange((inFront) => dispatch(deviceChanged({ inFront })));
  car.onConnection((connection) => dispatch(changeConnection(connection)));
  listenForLanguage(store, tools);

  await dispatch(readEssentials());

  // The car comes before focus: Android grants focus only to a media session that already says it is playing.
  const listeners = [
    listenForCar,
    listenForFocus,
    listenForSound,
    listenForCoach,
    listenForSpeed,
    listenForDrive,
    listenForStorage,
    listenForDirection,
  ];
  listeners.forEach((listen) => listen(store, tools));
  dispatch(savedChanged({ ready: true }));
  car.onCommand((command) => dispatch(obeyCar(command)));

  await dispatch(readRecentTrips());
  dispatch(savedChanged({ tripsReady: true }));
  await vault.flush();
}
