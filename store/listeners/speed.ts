import { startAfresh } from '@/engine/drive/drive';

import { selectSignalLost } from '../selectors/live';
import {
  selectHoldsBackground,
  selectProvider,
  selectScoringOff,
  selectWantsSpeed,
} from '../selectors/speed';
import { deviceChanged, providerFailed } from '../slices/device';
import { stepDrive, takeSample } from '../thunks/drive';
import { checkLocation } from '../thunks/location';
import type { AppStore, Tools } from '../types';
import { runWhile } from './observe';

const RECHECK_TICKS = 5;

export function listenForSpeed(store: AppStore, { speed, clock, i18n }: Tools): void {
  const { dispatch } = store;

  runWhile(store, selectHoldsBackground, () =>
    speed.holdBackground({ title: i18n.t('system.trackingTitle'), text: i18n.t('system.trackingText') }),
  );

  runWhile(store, selectProvider, (provider) => {
    // Two providers disagree a little about speed and time, which must not look like a manoeuvre.
    dispatch(stepDrive(startAfresh));
    return speed[provider].watch(
      (sample) => dispatch(takeSample(sample)),
      () => dispatch(providerFailed(provider)),
    );
  });

  runWhile(
    store,
    (state) => state.device.inFront,
    () => void dispatch(checkLocation()),
  );

  runWhile(store, selectWantsSpeed, () => {
    void dispatch(checkLocation());
    return () => dispatch(deviceChanged({ unavailable: [] }));
  });

  // Location can be switched from the quick settings, which the app is never told about.
  runWhile(
    store,
    (state) => selectScoringOff(state) || selectSignalLost(state),
    () => {
      let ticks = 0;
      return clock.onTick(() => {
        if (ticks++ % RECHECK_TICKS === 0) void dispatch(checkLocation());
      });
    },
  );
}
