import { convertDevanagariDigits } from '../numberInput';
import { transliterateWord } from './transliterate';

const NUKTA = /\u093c/g;
const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const ZERO_WIDTH_CHARACTERS = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;

/** `\b` and `\p{L}` both split Devanagari at its vowel signs. Dandas are excluded. */
const TOKEN = /spo2|vo2|\d+|[a-z]+|[\u0900-\u0963]+/g;

/** Frequent Hindi words whose short or nasal spellings no general rule covers. */
const CANONICAL_SPELLINGS = new Map(
  Object.entries({
    me: ['m', 'mein', 'main', 'mei'],
    hai: ['h', 'hain', 'hein'],
    hu: ['hun', 'hoon'],
    nahi: ['nahin', 'nhin', 'ni', 'nai', 'nahe', 'nh'],
    bahut: ['bohot', 'bahot', 'bhot', 'bht', 'bohut', 'boht', 'बहोत'],
    zyada: ['jada', 'jaada', 'zada', 'zaada', 'ziada', 'jiyada', 'जादा'],
    kyu: ['kyun', 'kyon', 'kyo', 'q', 'kiu', 'क्यों'],
    ke: ['k'],
    gaya: ['gya'],
    gayi: ['gyi'],
    gaye: ['gye'],
  }).flatMap(([canonical, variants]) =>
    variants.map(variant => [variant, canonical] as const),
  ),
);

/** Applied in order. */
const SPELLING_FOLDS: readonly (readonly [RegExp, string])[] = [
  [/c+h+/g, 'C'],
  [/c(?=[ei])/g, 's'],
  [/[cq]/g, 'k'],
  [/C/g, 'c'],
  [/ph/g, 'f'],
  [/sh/g, 's'],
  [/z/g, 'j'],
  [/w/g, 'v'],
  [/x/g, 'ks'],
  [/m(?=[bp])/g, 'n'],
  [/ee/g, 'i'],
  [/oo/g, 'u'],
  [/([aeiou])y(?=[aei])/g, '$1'],
  [/y$/, 'i'],
  [/([a-z])\1+/g, '$1'],
  [/[ae]i/g, 'e'],
  [/[ao]u/g, 'o'],
  [/ehe?(?=.)|eh$/g, 'ah'],
];

/**
 * Lower-cases `text`, converts its digits, drops nukta, accents, apostrophes
 * and zero-width characters, and folds ँ to ं. Punctuation stays.
 */
export function normalizeText(text: string): string {
  return convertDevanagariDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(NUKTA, '')
    .replace(LATIN_ACCENTS, '')
    .replace(ZERO_WIDTH_CHARACTERS, '')
    .replace(/['’‘`]/g, '')
    .replace(/ँ/g, 'ं')
    .normalize('NFC');
}

/** Returns the normalised words and whole numbers of `text`. */
export function tokenizeText(text: string): string[] {
  return normalizeText(text).match(TOKEN) ?? [];
}

/** Returns a token in Latin letters, with one spelling for each sound. */
export function foldSpelling(token: string): string {
  return SPELLING_FOLDS.reduce(
    (folded, [pattern, replacement]) => folded.replace(pattern, replacement),
    transliterateWord(CANONICAL_SPELLINGS.get(token) ?? token),
  );
}

/**
 * Returns the spelling-insensitive form of a token: नींद, "neend" and "nind"
 * share one key. Distinct short words can share one too ("feet" and "fit").
 */
export function toPhoneticKey(token: string): string {
  // Devanagari leaves the short "a" unwritten, and typists often omit it.
  return foldSpelling(token).replace(/(?!^)a(?!$)/g, '');
}
