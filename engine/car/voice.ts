import type { TFunction } from 'i18next';

import { APP_NAME } from '@/constants/app';
import { WORLDS } from '@/constants/sounds';
import type { Mix } from '@/engine/mix/types';
import { worldSoundscape, type Soundscape } from '@/engine/soundscapes';

/** Chinese and Japanese put no spaces between words, so each of their characters counts as one. */
const UNSPACED = /[\u3040-\u30ff\u3400-\u9fff]/g;

/** Text as a recogniser might give it: lower-case words with no accents or punctuation, each between spaces. */
function spoken(text: string): string {
  const plain = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().replace(UNSPACED, ' $& ');
  return ` ${plain} `.replace(/[^\p{L}\p{N}]+/gu, ' ');
}

const isBlank = (words: string) => words.trim() === '';

const longestFirst = (a: string, b: string) => b.length - a.length;

const phrases = (list: string) => list.split(',').map(spoken).sort(longestFirst);

/** The soundscape that a spoken request names, the current one if it names none, or null if it names an unknown one. */
export function matchVoice(query: string, current: Soundscape, mixes: Mix[], t: TFunction): string | null {
  const heard = spoken(query);
  const says = (phrase: string) => heard.includes(phrase);

  const wantsQuiet = phrases(`${t('soundscape.soundOnly')},${t('car.voiceNoCoach')}`).some(says);
  const coach = !wantsQuiet && (current.coachEnabled || says(spoken(t('soundscape.withCoach'))));
  const candidates = [
    ...mixes.map(({ id, name }) => ({ id, name: spoken(name) })).filter(({ name }) => !isBlank(name)),
    // The car's assistant may speak English while the app does not.
    ...WORLDS.flatMap((world) =>
      [t(`worlds.${world}.name`), world].map((name) => ({
        id: worldSoundscape(world, coach).id,
        name: spoken(name),
      })),
    ),
  ];

  const [named] = candidates.filter(({ name }) => says(name)).sort((a, b) => longestFirst(a.name, b.name));
  if (named) return named.id;

  const fillers = phrases(`${APP_NAME},${t('car.voiceFillers')}`);
  const rest = fillers.reduce((words, filler) => words.replaceAll(filler, ' '), heard);
  return isBlank(rest) ? current.id : (candidates.find(({ name }) => name.includes(rest))?.id ?? null);
}
