import { duration, readLoop, rms, times, type Signal } from '../dsp/signal';

const OPENINGS = 8;
const STEPS_PER_S = 20;
/** So many steps in a row must all be loud, to outlast a fade-in and a decoder's padding. */
const SUSTAINED_STEPS = 3;

/** The moment in each part of a loop at which it is most plainly heard. */
export function findOpenings(loop: Signal): number[] {
  const stepsEach = Math.floor((duration(loop) * STEPS_PER_S) / OPENINGS);
  const levelFrom = (step: number) =>
    Math.min(
      ...times(SUSTAINED_STEPS, (ahead) =>
        rms(readLoop(loop, (step + ahead) / STEPS_PER_S, 1 / STEPS_PER_S)),
      ),
    );

  return times(OPENINGS, (part) => {
    const levels = times(stepsEach, (step) => levelFrom(part * stepsEach + step));
    return (part * stepsEach + levels.indexOf(Math.max(...levels))) / STEPS_PER_S;
  });
}
