import type { AudioPlayer } from './audio/types';
import type { CarMedia } from './car/types';
import type { Clock } from './clock/types';
import type { FileExchange } from './files/types';
import type { AudioFocus } from './focus/types';
import type { Lifecycle } from './lifecycle/types';
import type { DeviceLocale } from './locale/types';
import type { LocationAccess } from './location/types';
import type { SpeedFeeds } from './speed/types';
import type { KeyValueStorage } from './storage/types';
import type { UnlockListener } from './unlocks/types';

/** Everything outside the app. An entry point hands these in. */
export type Services = {
  audio: AudioPlayer;
  car: CarMedia;
  clock: Clock;
  files: FileExchange;
  focus: AudioFocus;
  lifecycle: Lifecycle;
  locale: DeviceLocale;
  location: LocationAccess;
  speed: SpeedFeeds;
  storage: KeyValueStorage;
  unlocks: UnlockListener;
  newId(): string;
};
