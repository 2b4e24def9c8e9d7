import { startOfDay } from 'date-fns/startOfDay';
import { subWeeks } from 'date-fns/subWeeks';

import { CHECKPOINT_S, MIN_TRIP_S } from '@/constants/drive';
import { PROGRESS_WEEKS } from '@/constants/limits';
import { closeTrip } from '@/engine/drive/trip';
import type { Trip } from '@/engine/drive/types';

import { deviceChanged } from '../slices/device';
import { notify } from '../slices/notices';
import type { Thunk } from '../types';

/** Stores a trip in place of its last checkpoint, or removes that if the trip is discarded. Says whether it is kept. */
export const storeTrip =
  (trip: Trip): Thunk<boolean> =>
  (_dispatch, _getState, { vault }) => {
    const kept = trip.status !== 'discarded';
    // A full disk is reported at a drive's first checkpoint and at its end, not twice a minute in between.
    const quietly = trip.status === 'recording' && trip.durationS >= 2 * CHECKPOINT_S;
    void vault.change(({ archive }) => (kept ? archive.put([trip]) : archive.remove(trip)), { quietly });
    return kept;
  };

export const finishTrip =
  (trip: Trip): Thunk<boolean> =>
  (dispatch, _getState, { i18n }) => {
    if (dispatch(storeTrip(closeTrip(trip)))) return true;
    const unmeasured = trip.durationS >= MIN_TRIP_S && trip.ratedS === 0;
    dispatch(notify('warning', i18n.t(unmeasured ? 'notices.tripUnmeasured' : 'notices.tripTooShort')));
    return false;
  };

/** Closes a trip that was still recording when the app died. */
export const recoverTrip =
  (trip: Trip): Thunk =>
  (dispatch, _getState, { i18n }) => {
    const kept = dispatch(storeTrip(closeTrip(trip)));
    dispatch(notify('warning', i18n.t(kept ? 'notices.tripRecovered' : 'notices.recoveredTooShort')));
  };

export const deleteTrip =
  (trip: Trip): Thunk<Promise<void>> =>
  async (dispatch, _getState, { vault, i18n }) => {
    const written = await vault.change(({ archive }) => archive.remove(trip));
    if (written) dispatch(notify('success', i18n.t('notices.tripDeleted')));
  };

/** Brings the progress chart up to today, and reads the trips that it needs. */
export const readRecentWeeks =
  (): Thunk =>
  (dispatch, _getState, { vault, clock }) => {
    const todayMs = startOfDay(clock.now()).getTime();
    dispatch(deviceChanged({ todayMs }));
    void vault.read(({ archive }) => archive.readSince(subWeeks(todayMs, PROGRESS_WEEKS).getTime()));
  };

export const readOlderTrips =
  (): Thunk<Promise<boolean>> =>
  (_dispatch, _getState, { vault }) =>
    vault.read(({ archive }) => archive.readOlder());
