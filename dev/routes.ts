import { clamp } from '@/utils/numbers';

/** Change speed to `to` m/s at `rate` m/s², then stay there for `hold` seconds. */
export type Leg = { to: number; rate: number; hold: number; tunnel?: boolean };

/** One second of a route. */
type Second = { speedMps: number; tunnel: boolean };

const GENTLE = 0.9;

export const ease = (to: number, hold: number): Leg => ({ to, rate: GENTLE, hold });
export const stamp = (to: number, hold: number): Leg => ({ to, rate: 4, hold });
export const brisk = (to: number, hold: number): Leg => ({ to, rate: 2, hold });

export const ROUTES = {
  tour: {
    title: 'Four weathers',
    legs: [
      ease(18, 15),
      stamp(10, 9),
      stamp(18, 9),
      stamp(10, 8),
      stamp(22, 6),
      stamp(10, 4),
      stamp(22, 3),
      stamp(10, 3),
      ease(25, 600),
      ease(0, 5),
    ],
  },
  calm: { title: 'Calm', legs: [ease(14, 70), ease(22, 90), ease(30, 240), ease(12, 40)] },
  hurried: {
    title: 'Hurried',
    legs: [stamp(20, 9), stamp(8, 3), brisk(28, 12), stamp(12, 4), stamp(24, 8), brisk(4, 4)],
  },
  stopAndGo: {
    title: 'Stop-and-go',
    legs: [brisk(10, 12), brisk(0, 10), ease(12, 16), stamp(4, 2), ease(0, 14)],
  },
  tunnel: { title: 'Tunnel', legs: [ease(20, 15), { ...ease(20, 45), tunnel: true }, ease(24, 120)] },
} satisfies Record<string, { title: string; legs: Leg[] }>;

export type RouteName = keyof typeof ROUTES;

/** Drives the legs a second at a time. `speed` is asked each second, so that a brake from outside is taken in. */
export function* follow(legs: Leg[], speed: () => number): Generator<Second, undefined> {
  for (const { to, rate, hold, tunnel = false } of legs) {
    const toward = (limit: number) => ({ speedMps: clamp(to, speed() - limit, speed() + limit), tunnel });
    while (speed() !== to) yield toward(rate);
    for (let held = 0; held < hold; held++) yield toward(GENTLE);
  }
}
