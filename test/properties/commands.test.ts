import * as fc from 'fast-check';

import { SOUNDSCAPES } from '@/engine/soundscapes';
import { selectDriving } from '@/store/selectors/live';
import { selectSoundscape } from '@/store/selectors/saved';
import { selectWantsSound } from '@/store/selectors/sound';
import { paused, played, previewed, previewEnded } from '@/store/slices/playback';
import { requestDrive, stopDrive } from '@/store/thunks/drive';
import { askForBackground, declineBackground } from '@/store/thunks/location';
import { deleteMix, playMix } from '@/store/thunks/mixes';
import { deleteAllData } from '@/store/thunks/settings';
import { chooseSoundscape, switchCoach } from '@/store/thunks/soundscapes';

import { launch, settle, steady } from '../support/launch';
import { createMemoryStorage } from '../support/memory-storage';
import { makeMix } from '../support/records';

const MIX = makeMix('Night', { ice_creak: 90, seagulls: 10 });
const IDS = [...SOUNDSCAPES.map(({ id }) => id), MIX.id];
/** For each soundscape, which of these three it alone plays. */
const MARKERS = ['birds', 'gentle_waves', 'waterfall'];
const MARKER_OF = { forest: ['birds'], ocean: ['gentle_waves'], mountain: ['waterfall'] };

const TAPS = {
  played,
  paused,
  requestDrive,
  stopDrive,
  previewEnded,
  askForBackground,
  declineBackground,
  deleteAllData,
};
const tap = (app, action) => void app.core.store.dispatch(action);

const MOVES = {
  tap: [Object.keys(TAPS), (app, name) => tap(app, TAPS[name]())],
  start: [[null], (app) => tap(app, requestDrive())],
  choose: [IDS, (app, id) => tap(app, chooseSoundscape(id))],
  coach: [[true, false], (app, on) => tap(app, switchCoach(on))],
  mix: [[playMix, deleteMix], (app, act) => app.mixes().forEach((mix) => tap(app, act(mix)))],
  weather: [['storm'], (app, weather) => tap(app, previewed(weather))],
  button: [['play', 'pause', 'next', 'previous'], (app, type) => app.car.send({ type })],
  item: [IDS, (app, id) => app.car.send({ type: 'playItem', id })],
  connect: [['none', 'projected', 'builtin'], (app, connection) => app.car.connect(connection)],
  focus: [['duck', 'interrupt', 'regain', 'loss', 'outputLost'], (app, change) => app.focus.change(change)],
  front: [[true, false], (app, inFront) => app.lifecycle.setInFront(inFront)],
  answer: [
    ['granted', 'approximate', 'denied'],
    (app, foreground) => void Object.assign(app.location.answers, { foreground }),
  ],
  background: [
    ['granted', 'denied'],
    (app, background) => void Object.assign(app.location.answers, { background }),
  ],
  forget: [[null], (app) => app.location.forgetPrompts()],
  drive: [[0, 20, null], (app, speed) => app.drive(steady(speed, 35))],
};

const move = fc.oneof(
  ...Object.entries(MOVES).map(([name, [values]]) =>
    fc.tuple(fc.constant(name), fc.constantFrom(...values), fc.boolean()),
  ),
);

function expectAgreement(app) {
  const { playback, live, device } = app.core.store.getState();
  const [playing, driving, soundscape] = [selectWantsSound, selectDriving, selectSoundscape].map(app.select);

  expect(app.car.screen.get().card).toMatchObject({ id: soundscape.id, playing });
  expect(app.focus.held()).toBe(playing);
  expect(app.audio.layers !== null).toBe(playing && playback.focus !== 'interrupted');
  if (app.audio.layers) {
    expect(MARKERS.filter((sound) => sound in app.audio.layers)).toEqual(
      soundscape.mix ? [] : MARKER_OF[soundscape.world],
    );
  }

  const recording = (app.storage.json('trips') ?? []).filter(({ status }) => status === 'recording');
  expect(recording.filter(({ id }) => id !== live.recording?.id)).toEqual([]);
  const needsSpeed = driving || (playing && device.connection !== 'none');
  expect(Math.max(app.speed.watching().length, app.speed.holds())).toBeLessThanOrEqual(needsSpeed ? 1 : 0);
  if (!playing && !driving) expect(app.clock.ticking()).toBe(false);
}

test('any order of taps, car commands, focus events and answers leaves one trip, watch and soundscape, agreed on', async () => {
  const property = fc.asyncProperty(fc.array(move, { maxLength: 40, size: 'max' }), async (moves) => {
    const app = await launch({ storage: createMemoryStorage({ mixes: [MIX] }) });
    for (const [name, value, waits] of [...moves, ['front', true, true]]) {
      const done = MOVES[name][1](app, value);
      // Without a wait, the next move comes while this one's promises are still pending.
      if (!waits) continue;
      await Promise.all([done, settle()]);
      expectAgreement(app);
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 250 });
});
