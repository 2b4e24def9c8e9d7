import { AppState } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import { createChannel } from '@/utils/channel';

import type { AudioFocus, FocusChange } from './types';

/** After a call or Siri, the app can be back in front a moment before the interruption ends. */
const LATE_END_MS = 3000;

/** iOS. The audio library owns the session, and the system does the ducking. */
export function createSessionFocus(): AudioFocus {
  const changes = createChannel<FocusChange>();
  let state: 'released' | 'held' | 'interrupted' = 'released';
  let lateEnd: ReturnType<typeof setTimeout> | undefined;

  function enter(next: typeof state, change?: FocusChange) {
    clearTimeout(lateEnd);
    state = next;
    if (change) changes.emit(change);
  }

  AudioManager.observeAudioInterruptions(true);
  AudioManager.addSystemEventListener('interruption', ({ type, shouldResume }) => {
    if (type === 'began' && state === 'held') enter('interrupted', 'interrupt');
    if (type === 'ended' && state === 'interrupted') {
      if (shouldResume) enter('held', 'regain');
      else enter('released', 'loss');
    }
  });
  AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (reason === 'OldDeviceUnavailable' && state !== 'released') enter('released', 'outputLost');
  });
  // An interruption by another music app never ends, and must not leave Home showing Pause in silence.
  AppState.addEventListener('change', (appState) => {
    clearTimeout(lateEnd);
    if (appState === 'active' && state === 'interrupted') {
      lateEnd = setTimeout(() => enter('released', 'loss'), LATE_END_MS);
    }
  });

  return {
    request() {
      enter('held');
      return AudioManager.setAudioSessionActivity(true).then(
        () => true,
        () => false,
      );
    },
    // The session stays active: ending it would cut the fade short and give up the car's Play button.
    release: () => enter('released'),
    onChange: changes.subscribe,
  };
}
