import { MAX_NAME_LENGTH } from '@/constants/limits';

import type { Mix } from './types';

/** Composed first, so that an accent counts the same however it was typed. */
const codePoints = (name: string) => [...name.trim().normalize('NFC')];

/** Upper case comes in between so that "ß" meets "ss", and a final sigma its other form. */
const comparable = (name: string) =>
  name.trim().normalize('NFKD').toLowerCase().toUpperCase().normalize('NFKD');

export function nameProblem(name: string): 'nameMissing' | 'nameTooLong' | null {
  const { length } = codePoints(name);
  if (length === 0) return 'nameMissing';
  return length > MAX_NAME_LENGTH ? 'nameTooLong' : null;
}

export function findByName(mixes: Mix[], name: string): Mix | undefined {
  const wanted = comparable(name);
  return mixes.find((mix) => comparable(mix.name) === wanted);
}

/** The name itself if it is free, or else "Name (2)", "Name (3)" and so on, shortened to fit. */
export function freeName(mixes: Mix[], name: string): string {
  let candidate = name;
  for (let copy = 2; findByName(mixes, candidate); copy++) {
    const suffix = ` (${copy})`;
    candidate =
      codePoints(name)
        .slice(0, MAX_NAME_LENGTH - suffix.length)
        .join('') + suffix;
  }
  return candidate;
}
