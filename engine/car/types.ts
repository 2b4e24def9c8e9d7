import type { World } from '@/constants/sounds';

export type Connection = 'none' | 'projected' | 'builtin';

export type CarItem = {
  id: string;
  title: string;
  subtitle: string;
  artwork: World;
};

export type CarTab = {
  id: 'worlds' | 'mixes';
  title: string;
  /** Tiles rather than rows. */
  grid: boolean;
  /** Shown when the tab has no items. */
  emptyText: string;
  items: CarItem[];
};

/** The browse tree, already in the app's language. */
export type CarCatalogue = { tabs: CarTab[] };

/** What the car's media card, the lock screen and the notification show. */
export type MediaCard = CarItem & { playing: boolean };

/** A button or a spoken request, from the car, the lock screen or a headset. */
export type CarCommand =
  | { type: 'play' | 'pause' | 'next' | 'previous' }
  | { type: 'playItem'; id: string }
  | { type: 'search'; query: string };
