import { createCarEmulator } from './car';
import { createSteppedClock } from './clock';
import { createAnsweredLocation } from './location';
import { createContestedFocus, createManualUnlocks, createSwitchedLifecycle } from './phone';
import { createScriptedSpeed } from './speed';

export type StandIns = ReturnType<typeof createStandIns>;

/** The services that neither a browser nor a test has, each with the controls that play its part. */
export const createStandIns = (startMs: number) => ({
  car: createCarEmulator(),
  clock: createSteppedClock(startMs),
  focus: createContestedFocus(),
  lifecycle: createSwitchedLifecycle(),
  location: createAnsweredLocation(),
  speed: createScriptedSpeed(),
  unlocks: createManualUnlocks(),
});
