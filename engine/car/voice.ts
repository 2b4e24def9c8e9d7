import type { TFunction } from 'i18next';

import { APP_NAME } from '@/constants/app';
import { WORLDS } from '@/constants/sounds';
import type { Mix } from '@/engine/mix/types';
import { worldSoundscape, type Soundscape } from '@/engine/soundscapes';

/** Chinese and Japanese put no spaces between words, so each of their characters counts as one. */
const UNSPACED = /[\u3040-\u30ff\u3400-\u9fff]/g;

/** Arabic joins its article to the noun, and a name is said with it or without. */
const ARABIC_ARTICLE = /^ال(?=..)/;

/** A recogniser may write a final ة as ه, and a final ى as ي. */
const bareWord = (word: string) => word.replace(ARABIC_ARTICLE, '').replace(/ة$/, 'ه').replace(/ى$/, 'ي');

/** Text as a recogniser might give it: lower-case words with no accents or punctuation, each between spaces. */
function wordsOf(text: string): string[] {
  const plain = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().replace(UNSPACED, ' $& ');
  return (plain.match(/[\p{L}\p{N}]+/gu) ?? []).map((word) => ` ${bareWord(word)} `);
}

const spoken = (text: string) => wordsOf(text).join('');

const longestFirst = (a: string, b: string) => b.length - a.length;

const phrases = (list: string) => list.split(',').map(spoken).sort(longestFirst);

const without = (words: string, unwanted: string[]) =>
  unwanted.reduce((rest, phrase) => rest.replaceAll(phrase, ''), words);

/**
 * The soundscape that a spoken request names, or null if it names an unknown one.
 * A request that names none gets the current mix, or the current world with the coach as asked.
 */
export function matchVoice(query: string, current: Soundscape, mixes: Mix[], t: TFunction): string | null {
  const heard = spoken(query);
  const says = (phrase: string) => heard.includes(phrase);

  const noCoach = phrases(`${t('soundscape.soundOnly')},${t('car.voiceNoCoach')}`);
  // Word by word, since "with coach" is also said as "with the coach".
  const withCoach = wordsOf(t('soundscape.withCoach'));
  const wantsCoach = withCoach.every(says);
  const coach = !noCoach.some(says) && (current.coachEnabled || wantsCoach);
  const candidates = [
    ...mixes.map(({ id, name }) => ({ id, name: spoken(name) })).filter(({ name }) => name !== ''),
    // The car's assistant may speak English while the app does not.
    ...WORLDS.flatMap((world) =>
      phrases([t(`worlds.${world}.name`), t(`car.voiceWorlds.${world}`), world].join()).map((name) => ({
        id: worldSoundscape(world, coach).id,
        name,
      })),
    ),
  ];

  const [named] = candidates.filter(({ name }) => says(name)).sort((a, b) => longestFirst(a.name, b.name));
  if (named) return named.id;

  const fillers = phrases(`${APP_NAME},${t('car.voiceFillers')}`);
  const rest = without(heard, [...noCoach, ...fillers, ...(wantsCoach ? withCoach : [])]);
  if (rest === '') return current.mix ? current.id : worldSoundscape(current.world, coach).id;
  return candidates.find(({ name }) => name.includes(rest))?.id ?? null;
}
