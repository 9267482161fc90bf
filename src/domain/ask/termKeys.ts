import { toPhoneticKey } from './normalizeText';
import { transliterateWord } from './transliterate';

/** Shorter keys collide too often without a final "a" or a word break. */
const MIN_TRIMMED_KEY_LENGTH = 4;
const MIN_JOINED_KEY_LENGTH = 6;

const EQUIVALENT_LETTERS: Record<string, string> = {
  aa: 'a',
  ee: 'i',
  oo: 'u',
  aye: 'ae',
  ayi: 'ai',
  iye: 'ie',
  chchh: 'ch',
  cchh: 'ch',
  cch: 'ch',
  chh: 'ch',
  ph: 'f',
  w: 'v',
  z: 'j',
};
const VARIANT_LETTERS = new RegExp(
  Object.keys(EQUIVALENT_LETTERS).join('|'),
  'g',
);

/** सामान्य is typed "samanya" but transliterates to "samany". */
const SILENT_FINAL_A = /([^aeiou]y)a$/;

/**
 * Returns one spelling for वज़न, "wazan" and "vajan". It keeps every vowel, so
 * it separates short words that share a phonetic key (बहाव, भाव).
 */
export function toRomanSpelling(word: string): string {
  return transliterateWord(word)
    .replace(VARIANT_LETTERS, letters => EQUIVALENT_LETTERS[letters] ?? letters)
    .replace(SILENT_FINAL_A, '$1');
}

/** Returns the phonetic key without a final "a", so "tadasan" equals "tadasana". */
export function toWordKey(word: string): string {
  const key = toPhoneticKey(word);
  return key.length > MIN_TRIMMED_KEY_LENGTH && key.endsWith('a')
    ? key.slice(0, -1)
    : key;
}

/** Joins word keys, so "kapal bhati" equals "kapalbhati" and "bhujang asan" equals "bhujangasan". */
export function toPhraseKey(wordKeys: readonly string[]): string {
  const spacedKey = wordKeys.join(' ');
  const joinedKey = spacedKey.replace(/a? a?|a$/g, '');
  return joinedKey.length >= MIN_JOINED_KEY_LENGTH ? joinedKey : spacedKey;
}
