import { shallowEqual } from 'react-redux';

import { directionOf } from '@/constants/languages';
import { defaultSettings } from '@/engine/settings';

import { selectLanguage, selectSettings } from '../selectors/saved';
import { selectWantsSpeed } from '../selectors/speed';
import { changeSettings } from '../thunks/settings';
import type { AppStore, RootState, Tools } from '../types';
import { observe, runWhile } from './observe';

export function listenForLanguage(store: AppStore, { i18n }: Tools): void {
  observe(store, selectLanguage, (language) => void i18n.changeLanguage(language));
}

/**
 * A phone mirrors its layout only by reloading: once for each change, and after saving. A change made during a drive
 * waits until the app next comes to the front, so that neither the drive nor its summary is lost.
 */
export function listenForDirection(store: AppStore, { locale, vault }: Tools): void {
  const selectDirection = (state: RootState) => directionOf(selectLanguage(state));
  const selectDue = (state: RootState) =>
    state.device.inFront && locale.needsReload(selectDirection(state)) && selectDirection(state);
  const atLaunch = selectDirection(store.getState());
  const driving = () => selectWantsSpeed(store.getState());

  runWhile(store, selectDue, (direction) => {
    if (driving()) return;
    locale.setDirection(direction);

    const settings = selectSettings(store.getState());
    if (settings.reloadedFor === direction) return;
    const justWiped = direction !== atLaunch && shallowEqual(settings, defaultSettings(locale.preferences()));
    const saving = justWiped ? vault.flush() : store.dispatch(changeSettings({ reloadedFor: direction }));
    void saving.then((saved) => saved && !driving() && locale.reload());
  });
}
