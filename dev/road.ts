import type { SpeedSample } from '@/engine/drive/types';
import { clamp } from '@/utils/numbers';

import { follow, ROUTES, type RouteName } from './routes';
import { createSignal } from './signal';
import type { StandIns } from './stand-ins';

const PEDAL_FORCES = { light: 0.9, firm: 2, hard: 3.8 } as const;

const HARSH_BRAKE_MPS = 5;
const TOP_SPEED = 55;
const ACCURACY_M = 5;

type Pedal = 1 | -1 | 0;

type RoadState = {
  source: RouteName | 'pedals' | 'file';
  file: { name: string; samples: SpeedSample[] } | null;
  /** Simulated seconds in a real one. */
  rate: number;
  force: keyof typeof PEDAL_FORCES;
  pedal: Pedal;
  signalLost: boolean;
  /** The car moves only while the app has a use for its speed. */
  rolling: boolean;
  speedMps: number;
};

export type Road = ReturnType<typeof createRoad>;

/** Runs the clock and drives the car: along a scripted route, by the pedals, or as a recorded file says. */
export function createRoad({ clock, speed }: StandIns, onFileEnd: () => void) {
  const state = createSignal<RoadState>({
    source: 'tour',
    file: null,
    rate: 1,
    force: 'light',
    pedal: 0,
    signalLost: false,
    rolling: false,
    speedMps: 0,
  });
  let route: ReturnType<typeof follow> | undefined;
  let playhead: { index: number; shiftMs: number } | undefined;
  /** A press shorter than a second still counts for one. */
  let tapped: Pedal = 0;
  let stamped = false;
  let timer: ReturnType<typeof setInterval>;

  function emit(sample: SpeedSample) {
    if (!state.get().signalLost) speed.emit(sample);
  }

  function nextSecond(source: RouteName | 'pedals'): { speedMps: number; tunnel?: boolean } {
    const { speedMps, pedal, force } = state.get();
    // Short of a standstill, since a phone's sudden 0 means "unknown" and is ignored.
    if (stamped) return { speedMps: Math.max(speedMps - HARSH_BRAKE_MPS, Math.min(speedMps, 0.1)) };
    if (source === 'pedals')
      return { speedMps: clamp(speedMps + (pedal || tapped) * PEDAL_FORCES[force], 0, TOP_SPEED) };

    const second = route?.next().value;
    if (second) return second;
    route = follow(ROUTES[source].legs, () => state.get().speedMps);
    return nextSecond(source);
  }

  function driveSecond(source: RouteName | 'pedals') {
    const { speedMps, tunnel } = nextSecond(source);
    clock.advance(1000);
    state.set({ speedMps });
    if (!tunnel) emit({ t: clock.now(), speedMps, accuracyM: ACCURACY_M });
  }

  /** Plays up to a second of the file, and says whether that was the last of it. */
  function playSecond(samples: SpeedSample[]): boolean {
    playhead ??= { index: 0, shiftMs: clock.now() - (samples[0]?.t ?? 0) };
    const { shiftMs } = playhead;
    clock.advance(clamp((samples.at(-1)?.t ?? 0) + shiftMs - clock.now(), 0, 1000));

    for (let sample; (sample = samples[playhead.index]); playhead.index++) {
      // One wild timestamp must not hold up the rows after it.
      if (Math.min(sample.t, samples[playhead.index + 1]?.t ?? Infinity) + shiftMs > clock.now())
        return false;
      emit({ ...sample, t: sample.t + shiftMs });
      state.set({ speedMps: sample.speedMps || 0 });
    }
    return true;
  }

  function step() {
    const { source, file, rolling } = state.get();
    let fileEnded = false;

    if (!rolling) clock.advance(1000);
    else if (source !== 'file') driveSecond(source);
    else fileEnded = playSecond(file?.samples ?? []);
    clock.tick();

    if (fileEnded) onFileEnd();
    // Fast time would otherwise date the next trip in the future.
    if (!state.get().rolling) clock.set(Date.now());
  }

  function setRate(rate: number) {
    state.set({ rate });
    clearInterval(timer);
    timer = setInterval(() => {
      step();
      tapped = 0;
      stamped = false;
    }, 1000 / rate);
  }
  setRate(1);

  return {
    state,
    setRate,
    /** Sets off from the start of the route, or stops. */
    setRolling(rolling: boolean) {
      route = playhead = undefined;
      state.set({ rolling, speedMps: 0 });
    },
    choose(source: RoadState['source'], file = state.get().file) {
      route = playhead = undefined;
      state.set({ source, file });
    },
    press(pedal: Pedal) {
      tapped = pedal || tapped;
      state.set(pedal ? { pedal, source: 'pedals' } : { pedal });
    },
    brakeHarshly: () => void (stamped = true),
  };
}
