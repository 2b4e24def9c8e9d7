import { AudioContext, decodeAudioData } from 'react-native-audio-api';
import { SOUND_FILES } from '@/assets/sounds';
import { VOICE_CLIPS } from '@/assets/voice';
import { SAMPLE_RATE } from '@/constants/sounds';
import { createAudioGraph } from './graph';
import type { AudioPlayer } from './types';

/**
 * A required MP3 is an asset id on a phone and a URL in a browser, which is what each one's decoder
 * takes. This decoder needs no context, so preloading leaves the audio session alone.
 */
const decode = (file: number) => decodeAudioData(file, SAMPLE_RATE);

export function createDeviceAudio(): AudioPlayer {
  return createAudioGraph({
    createContext: () => new AudioContext({ sampleRate: SAMPLE_RATE }),
    loadSound: (sound) => decode(SOUND_FILES[sound]),
    loadClip: ({ language, line }) => decode(VOICE_CLIPS[language][line]),
    random: Math.random,
  });
}
