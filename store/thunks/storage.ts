import { savedChanged } from '../slices/saved';
import type { Thunk } from '../types';

/** Reads the settings and the mixes, unless that has succeeded before. */
export const readEssentials =
  (): Thunk<Promise<boolean>> =>
  async (dispatch, _getState, { vault }) => {
    const read = await vault.read(
      ({ settings }) => settings.read(),
      ({ mixes }) => mixes.read(),
    );
    dispatch(savedChanged({ unread: !read }));
    return read;
  };

export const readRecentTrips =
  (): Thunk<Promise<boolean>> =>
  (_dispatch, _getState, { vault }) =>
    vault.read(({ archive }) => archive.read());

export const readEverything =
  (): Thunk<Promise<boolean>> =>
  async (dispatch, _getState, { vault }) =>
    (await dispatch(readEssentials())) && vault.read(({ archive }) => archive.readSince(-Infinity));
