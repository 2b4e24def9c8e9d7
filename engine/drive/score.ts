import { MIN_TRIP_S } from '@/constants/drive';
import { clamp, sumBy } from '@/utils/numbers';

import type { Pillar, Pillars, ScoreFacts } from './types';

export const PILLARS: Pillar[] = ['smoothness', 'eco', 'anticipation', 'comfort', 'focus'];

/** Each pillar's share of the overall score, in percent. */
export const PILLAR_WEIGHTS: Pillars = { smoothness: 25, eco: 20, anticipation: 20, comfort: 20, focus: 15 };

/** The time that rates are taken over. Its floor stops one event from sinking a barely measured trip. */
export const ratingSeconds = (facts: ScoreFacts) => Math.max(facts.ratedS, MIN_TRIP_S);

export function scorePillars(facts: ScoreFacts): Pillars {
  const seconds = ratingSeconds(facts);
  const perTenMinutes = (count: number) => (count * 600) / seconds;
  const less = (penalty: number) => Math.round(clamp(100 - penalty, 0, 100));
  return {
    smoothness: less(perTenMinutes(8 * (facts.harshBrakes + facts.harshAccels))),
    eco: less((2 * 100 * facts.hardAccelS) / seconds),
    anticipation: less(perTenMinutes(10 * facts.harshBrakes)),
    comfort: less(perTenMinutes(5 * facts.jerks)),
    focus: less(10 * facts.unlocks),
  };
}

/** Summed in whole numbers, so that a half always rounds up. */
export const overallScore = (pillars: Pillars) =>
  Math.round(sumBy(PILLARS, (pillar) => PILLAR_WEIGHTS[pillar] * pillars[pillar]) / 100);
