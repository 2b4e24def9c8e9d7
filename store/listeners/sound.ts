import { shallowEqual } from 'react-redux';

import { CROSSFADE_S, SLIDER_FADE_S, SOUND_IDS } from '@/constants/sounds';
import { swellTarget } from '@/engine/sound/swell';

import { selectSpeed } from '../selectors/live';
import { selectAudible, selectCoachMaySpeak, selectGains, selectWantsSound } from '../selectors/sound';
import { notify } from '../slices/notices';
import { focusChanged, focusGranted, paused } from '../slices/playback';
import { speakLine } from '../thunks/settings';
import { giveUpSound } from '../thunks/soundscapes';
import type { AppStore, RootState, Tools } from '../types';
import { observe, runWhile } from './observe';

/** Longer than a call. An interruption that lasts so long is another music app, and must not keep GPS running. */
const LONGEST_INTERRUPTION_MS = 60 * 60_000;

export function listenForFocus(store: AppStore, { focus, clock }: Tools): void {
  focus.onChange((change) => store.dispatch(focusChanged(change)));

  const selectAttempt = (state: RootState) => selectWantsSound(state) && state.playback.focusAttempt;
  runWhile(store, selectAttempt, () => {
    let wanted = true;
    void focus.request().then((granted) => {
      if (!wanted) return;
      if (granted) store.dispatch(focusGranted());
      else store.dispatch(giveUpSound());
    });
    return () => {
      wanted = false;
      focus.release();
    };
  });

  const selectInterrupted = (state: RootState) => state.playback.focus === 'interrupted';
  runWhile(store, selectInterrupted, () => {
    const untilMs = clock.uptime() + LONGEST_INTERRUPTION_MS;
    return clock.onTick(() => clock.uptime() >= untilMs && store.dispatch(paused()));
  });
}

const selectOutput = (state: RootState) => ({
  gains: selectGains(state),
  audible: selectAudible(state),
  draft: state.draft.current.layers,
});

export function listenForSound(store: AppStore, { audio, clock, i18n }: Tools): void {
  observe(
    store,
    (state) => swellTarget(selectSpeed(state)),
    (gain) => audio.setSwell(gain),
  );

  observe(
    store,
    (state) => state.playback.focus === 'ducked',
    (ducked) => audio.setDucked(ducked),
  );

  let lastDraft = selectOutput(store.getState()).draft;
  observe(
    store,
    selectOutput,
    ({ gains, audible, draft }) => {
      const sliderMoved = draft !== lastDraft && store.getState().playback.preview === 'draft';
      lastDraft = draft;
      if (audible) audio.play(gains, sliderMoved ? SLIDER_FADE_S : CROSSFADE_S);
    },
    shallowEqual,
  );

  runWhile(store, selectAudible, () => {
    const stopTicking = clock.onTick(() => audio.tick());
    return () => {
      stopTicking();
      audio.pause();
    };
  });

  const selectSoundsInUse = (state: RootState) => {
    const gains = selectGains(state);
    return SOUND_IDS.filter((sound) => sound in gains);
  };
  observe(store, selectSoundsInUse, (sounds) => audio.preload(sounds), shallowEqual);

  audio.onLoadError((id) => {
    if (id === 'output') return store.dispatch(giveUpSound());
    const sound = i18n.t(id === 'coach' ? 'soundscape.coach' : `sounds.${id}`);
    store.dispatch(notify('error', i18n.t('notices.soundFailed', { sound })));
  });
}

export function listenForCoach(store: AppStore, { audio }: Tools): void {
  runWhile(
    store,
    (state) => state.live.recording?.coach.cue ?? null,
    ({ line }) => store.dispatch(speakLine(line)),
  );
  runWhile(store, selectCoachMaySpeak, () => () => audio.hush());
}
