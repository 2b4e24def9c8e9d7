import { MAX_MIXES } from '@/constants/limits';

import { freeName } from './names';
import type { Mix } from './types';

export const withoutMix = (mixes: Mix[], id: string) => mixes.filter((mix) => mix.id !== id);

/** Puts a mix first, in place of any with its id, under a name that no other has. */
export function withMix(mixes: Mix[], mix: Mix): Mix[] {
  const others = withoutMix(mixes, mix.id);
  return [{ ...mix, name: freeName(others, mix.name) }, ...others];
}

/** Changes a mix where it stands. */
export const withMixChanged = (mixes: Mix[], id: string, change: Partial<Mix>) =>
  mixes.map((mix) => (mix.id === id ? { ...mix, ...change } : mix));

type MixMerge = { mixes: Mix[]; added: number; updated: number; overLimit: number };

/** Merges by id. Of two versions of one mix the later wins; two mixes that share a name are both kept. */
export function mergeMixes(own: Mix[], incoming: Mix[]): MixMerge {
  const merge = { mixes: own, added: 0, updated: 0, overLimit: 0 };
  for (const mix of incoming) {
    const known = merge.mixes.find(({ id }) => id === mix.id);
    if (known && savedAt(known) >= savedAt(mix)) continue;
    if (!known && merge.mixes.length >= MAX_MIXES) {
      merge.overLimit++;
      continue;
    }
    merge[known ? 'updated' : 'added']++;
    merge.mixes = withMix(merge.mixes, mix).sort((a, b) => savedAt(b) - savedAt(a));
  }
  return merge;
}

const savedAt = (mix: Mix) => Date.parse(mix.updatedAt);
