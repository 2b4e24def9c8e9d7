import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import native from '@/modules/car-media';
import { createDeviceFocus } from '@/services/focus/device';

jest.mock('expo', () => jest.requireActual('./expo-stand-in'));
jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener: jest.fn(),
    setAudioSessionActivity: jest.fn(),
  },
}));

let focus;
let heard;

function launch(os) {
  jest.resetAllMocks();
  Platform.OS = os;
  heard = [];
  focus = createDeviceFocus();
  focus.onChange((change) => heard.push(change));
}

describe('on Android', () => {
  test("the module decides, and the audio library, which would stop the user's music, is left alone", async () => {
    launch('android');
    native.requestFocus.mockResolvedValueOnce(true).mockRejectedValueOnce(new Error('Context lost'));
    expect([await focus.request(), await focus.request()]).toEqual([true, false]);
    native.emit('onFocusChange', { change: 'duck' });
    expect(heard).toEqual(['duck']);
    expect(AudioManager.observeAudioInterruptions).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  const system = (name, event) => new Map(AudioManager.addSystemEventListener.mock.calls).get(name)(event);
  const begin = () => system('interruption', { type: 'began', shouldResume: false });
  const end = (shouldResume) => system('interruption', { type: 'ended', shouldResume });

  beforeEach(async () => {
    launch('ios');
    AudioManager.setAudioSessionActivity.mockResolvedValue();
    expect(await focus.request()).toBe(true);
  });

  test('a session that cannot start is a refusal', async () => {
    AudioManager.setAudioSessionActivity.mockRejectedValue(new Error('Insufficient priority'));
    expect(await focus.request()).toBe(false);
  });

  test.each([
    [true, 'regain'],
    [false, 'loss'],
  ])('an interruption that ends with shouldResume %s is a %s', (shouldResume, change) => {
    begin();
    end(shouldResume);
    expect(heard).toEqual(['interrupt', change]);
  });

  test('a pause during a call outlasts the call', () => {
    begin();
    focus.release();
    end(true);
    begin();
    expect(heard).toEqual(['interrupt']);
  });

  test('only a route that went away is a lost output', () => {
    system('routeChange', { reason: 'NewDeviceAvailable' });
    expect(heard).toEqual([]);
    system('routeChange', { reason: 'OldDeviceUnavailable' });
    expect(heard).toEqual(['outputLost']);
  });

  test('asking again takes the session back from an interruption that never ends', async () => {
    begin();
    focus.release();
    expect(await focus.request()).toBe(true);
    expect(AudioManager.setAudioSessionActivity.mock.calls).toEqual([[true], [true]]);
    end(false);
    begin();
    expect(heard).toEqual(['interrupt', 'interrupt']);
  });
});
