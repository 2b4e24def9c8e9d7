import { PILLAR_WEIGHTS, PILLARS } from '@/engine/drive/score';
import type { Pillar, Pillars, ScoreFacts } from '@/engine/drive/types';

type Verdict = 'serene' | 'smooth' | 'mixed' | 'stormy';

export function verdictOf(score: number): Verdict {
  if (score >= 90) return 'serene';
  if (score >= 75) return 'smooth';
  return score >= 50 ? 'mixed' : 'stormy';
}

/** How many there were of the thing that a pillar loses points for. */
export const faultCount = (facts: ScoreFacts, pillar: Pillar): number =>
  ({
    smoothness: facts.harshBrakes + facts.harshAccels,
    eco: Math.ceil(facts.hardAccelS),
    anticipation: facts.harshBrakes,
    comfort: facts.jerks,
    focus: facts.unlocks,
  })[pillar];

/** The pillar that took most off the overall score, or null if none took anything. */
export function costliestPillar(pillars: Pillars): Pillar | null {
  const cost = (pillar: Pillar) => (100 - pillars[pillar]) * PILLAR_WEIGHTS[pillar];
  const costliest = PILLARS.reduce((worst, pillar) => (cost(pillar) > cost(worst) ? pillar : worst));
  return cost(costliest) > 0 ? costliest : null;
}
