import { AudioManager } from 'react-native-audio-api';

import { createChannel } from '@/utils/channel';

import type { AudioFocus, FocusChange } from './types';

/** iOS. The audio library owns the session, and the system does the ducking. */
export function createSessionFocus(): AudioFocus {
  const changes = createChannel<FocusChange>();
  let state: 'released' | 'held' | 'interrupted' = 'released';

  function enter(next: typeof state, change?: FocusChange) {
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
