import { directionOf } from '@/constants/languages';

import { selectLanguage, selectSettings } from '../selectors/saved';
import { selectWantsSpeed } from '../selectors/speed';
import { changeSettings } from '../thunks/settings';
import type { AppStore, RootState, Tools } from '../types';
import { observe, runWhile } from './observe';

export function listenForLanguage(store: AppStore, { i18n }: Tools): void {
  observe(store, selectLanguage, (language) => void i18n.changeLanguage(language));
}

/** A phone mirrors its layout only by reloading: once for each change, after saving, and never during a drive. */
export function listenForDirection(store: AppStore, { locale }: Tools): void {
  function selectDue(state: RootState) {
    const direction = directionOf(selectLanguage(state));
    return state.device.inFront && !selectWantsSpeed(state) && locale.needsReload(direction) && direction;
  }

  let tried = selectSettings(store.getState()).reloadedFor;
  runWhile(store, selectDue, (direction) => {
    if (direction === tried) return;
    void store.dispatch(changeSettings({ reloadedFor: direction })).then((saved) => {
      if (!saved || selectDue(store.getState()) !== direction)
        return store.dispatch(changeSettings({ reloadedFor: tried }));
      tried = direction;
      locale.reload(direction);
    });
  });
}
