import type { Direction } from '@/constants/languages';
import type { DevicePreferences } from '@/engine/settings';

export type DeviceLocale = {
  preferences(): DevicePreferences;
  /** Whether the layout can take this direction only by reloading the app. */
  needsReload(direction: Direction): boolean;
  /** Destroys everything that runs, the sound included. */
  reload(direction: Direction): void;
};
