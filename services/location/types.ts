import type { LocationProblem, LocationStatus } from '@/engine/drive/access';

/** None of these rejects. */
export type LocationAccess = {
  /** Shows no prompt, so it is safe with no screen. */
  status(): Promise<LocationStatus>;
  /** In a built-in car this also asks for the car's speed. */
  requestForeground(): Promise<void>;
  requestBackground(): Promise<void>;
  /** Opens the system page on which this problem is mended. */
  openSettings(problem: LocationProblem): void;
};
