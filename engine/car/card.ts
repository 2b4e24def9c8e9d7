import type { TFunction } from 'i18next';

import { weatherOf } from '@/engine/drive/calm';
import { secondsBetween } from '@/engine/drive/samples';

import type { CarItem, Connection, MediaCard } from './types';

const CALM_REFRESH_S = 10;

/** A calm value, and when in the drive it was taken. */
export type CalmReading = { calm: number; atMs: number };

type CardStatus = {
  playing: boolean;
  connection: Connection;
  /** A drive should be scored now, but there is no speed to be had. */
  scoringOff: boolean;
  /** Null when no trip runs. */
  calm: number | null;
  /** The last trip's score, when the car is known to be standing. */
  parkedScore: number | null;
};

/** Frequent updates disturb a car's screens, so the card's calm waits unless the weather has changed. */
export function calmForCard(shown: CalmReading | null, live: CalmReading): CalmReading {
  const holds =
    shown &&
    weatherOf(shown.calm) === weatherOf(live.calm) &&
    secondsBetween(shown.atMs, live.atMs) < CALM_REFRESH_S;
  return holds ? shown : live;
}

export const buildCard = (item: CarItem, status: CardStatus, t: TFunction): MediaCard => ({
  ...item,
  subtitle: statusLine(status, t) ?? item.subtitle,
  playing: status.playing,
});

function statusLine({ scoringOff, connection, calm, parkedScore }: CardStatus, t: TFunction): string | null {
  if (scoringOff) return t(connection === 'builtin' ? 'car.scoringOffBuiltIn' : 'car.scoringOff');
  if (calm !== null) return t('car.calm', { calm, weather: t(`weather.${weatherOf(calm)}.name`) });
  return parkedScore === null ? null : t('car.lastScore', { score: parkedScore });
}
