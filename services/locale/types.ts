import type { Direction } from '@/constants/languages';
import type { DevicePreferences } from '@/engine/settings';

export type DeviceLocale = {
  preferences(): DevicePreferences;
  /** Whether the layout can take this direction only by reloading the app. */
  needsReload(direction: Direction): boolean;
  /** Takes effect at the next reload or launch. */
  setDirection(direction: Direction): void;
  /** Destroys everything that runs, the sound included. */
  reload(): void;
};
