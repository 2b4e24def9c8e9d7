import { lightFormat } from 'date-fns/lightFormat';

import { MAX_BACKUP_MB, MAX_MIXES } from '@/constants/limits';
import { mergeMixes } from '@/engine/mix/library';
import { readBackup, writeBackup, type Backup } from '@/engine/records/backup';
import type { Salvaged } from '@/engine/records/salvage';
import { orderTrips } from '@/engine/records/trip-pages';

import { selectDraftMix, selectMixes, selectSettings, selectTrips } from '../selectors/saved';
import { mixLoaded } from '../slices/draft';
import { notify } from '../slices/notices';
import type { Thunk } from '../types';
import { readEverything } from './storage';

export const exportBackup =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { files, clock, i18n }) => {
    if (!(await dispatch(readEverything()))) return;
    const state = getState();
    const json = writeBackup({
      settings: selectSettings(state),
      mixes: selectMixes(state),
      trips: selectTrips(state),
    });
    try {
      await files.share(`stillroad-${lightFormat(clock.now(), 'yyyy-MM-dd')}.json`, json);
    } catch {
      dispatch(notify('error', i18n.t('backup.exportFailed')));
    }
  };

export const importBackup =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { files, i18n }) => {
    const openPicked = async () => {
      const file = await files.pick();
      if (!file) return null;
      return file.size > MAX_BACKUP_MB * 1e6
        ? 'tooLarge'
        : readBackup(await file.text(), selectSettings(getState()));
    };
    const backup = await openPicked().catch(() => 'unreadable' as const);

    if (typeof backup === 'string')
      dispatch(notify('error', i18n.t(`backup.${backup}`, { max: MAX_BACKUP_MB })));
    else if (backup && (await dispatch(readEverything()))) await dispatch(mergeBackup(backup));
  };

const mergeBackup =
  ({ value: backup, damaged }: Salvaged<Backup>): Thunk<Promise<void>> =>
  async (dispatch, getState, { vault, i18n }) => {
    const own = getState().saved;
    const known = new Set(own.trips.map(({ id }) => id));
    const newTrips = orderTrips(backup.trips).filter(
      ({ id, status }) => status === 'completed' && !known.has(id),
    );
    const { mixes: merged, added, updated, overLimit } = mergeMixes(own.mixes, backup.mixes);

    // Settings come along only into an empty app, as on a new phone, where they replace nothing of value.
    const { unit, coachVolume, sensitivity } = backup.settings;
    const restoresSettings = own.mixes.length + own.trips.length === 0 && added + newTrips.length > 0;

    const written = await vault.change(({ settings, mixes, archive }) => {
      if (restoresSettings) settings.edit((current) => ({ ...current, unit, coachVolume, sensitivity }));
      mixes.edit(() => merged);
      if (newTrips.length > 0) archive.put(newTrips);
    });
    const open = selectDraftMix(getState());
    if (open && !getState().draft.current.unsaved) dispatch(mixLoaded(open));
    if (!written) return;

    const report = [
      added > 0 && i18n.t('backup.mixesAdded', { count: added }),
      updated > 0 && i18n.t('backup.mixesUpdated', { count: updated }),
      newTrips.length > 0 && i18n.t('backup.tripsAdded', { count: newTrips.length }),
      restoresSettings && i18n.t('backup.settingsRestored'),
      overLimit > 0 && i18n.t('backup.overLimit', { count: overLimit, max: MAX_MIXES }),
      damaged > 0 && i18n.t('backup.damaged', { count: damaged }),
    ].filter(Boolean);
    dispatch(
      notify(
        overLimit + damaged > 0 ? 'warning' : 'success',
        report.join(' ') || i18n.t('backup.nothingNew'),
      ),
    );
  };
