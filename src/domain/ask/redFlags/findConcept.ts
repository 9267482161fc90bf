import {
  foldSpelling,
  normalizeText,
  tokenize,
  toPhoneticKey,
} from '../normalizeText';
import { memoize } from './memoize';
import type { Concept } from './types';
import { findEdit, isMinorTypo } from './typos';

export interface Word {
  text: string;
  folded: string;
  key: string;
  clauseIndex: number;
}

const CLAUSE_BOUNDARY = /[.,;?!।\n]/;

const GAP = '..';
const MAX_GAP_WORDS = 3;

/** A shorter key is the prefix of too many unrelated words. */
const MIN_KEY_PREFIX_LENGTH = 4;

type WordTest = (word: Word) => boolean;
type Phrase = readonly (WordTest | typeof GAP)[];

interface CompiledConcept {
  phrases: Phrase[];
  excludedPhrases: Phrase[];
}

export function parseWords(text: string): Word[] {
  return text.split(CLAUSE_BOUNDARY).flatMap((clause, clauseIndex) =>
    tokenize(clause).map(token => ({
      text: token,
      folded: foldSpelling(token),
      key: toPhoneticKey(token),
      clauseIndex,
    })),
  );
}

function compileSpelling(spelling: string): WordTest {
  const range = /^(\d+)-(\d+)$/.exec(spelling);
  if (range) {
    const [minimum, maximum] = [Number(range[1]), Number(range[2])];
    return ({ text }) => Number(text) >= minimum && Number(text) <= maximum;
  }
  const text = normalizeText(spelling.replace(/[=~*]/g, ''));
  if (spelling.startsWith('=')) {
    return spelling.endsWith('*')
      ? word => word.text.startsWith(text)
      : word => word.text === text;
  }
  const folded = foldSpelling(text);
  const key = toPhoneticKey(text);
  if (spelling.endsWith('*')) {
    return word =>
      word.text.startsWith(text) ||
      word.folded.startsWith(folded) ||
      (key.length < MIN_KEY_PREFIX_LENGTH
        ? word.key === key
        : word.key.startsWith(key));
  }
  if (spelling.startsWith('~')) {
    return word =>
      word.key === key ||
      findEdit(word.folded, folded) !== null ||
      findEdit(word.text, text) !== null;
  }
  return word => word.key === key || isMinorTypo(word.text, text);
}

const compileAlternatives = memoize((source): WordTest => {
  const tests = source.split('|').map(compileSpelling);
  return word => tests.some(test => test(word));
});

function compilePhrase(source: string): Phrase {
  return source
    .replace(/\|\s+/g, '|')
    .split(/\s+/)
    .map(part => (part === GAP ? GAP : compileAlternatives(part)));
}

/** Compiles on first use, which keeps the work out of start-up. */
const compileConcept = memoize((concept): CompiledConcept => {
  const sources = concept.split(',').map(source => source.trim());
  return {
    phrases: sources.filter(source => source[0] !== '!').map(compilePhrase),
    excludedPhrases: sources
      .filter(source => source[0] === '!')
      .map(source => compilePhrase(source.slice(1))),
  };
});

/** Returns the indexes of the matched words, or null. `words` has holes at excluded words. */
function matchPhrase(
  phrase: Phrase,
  words: readonly (Word | undefined)[],
  wordIndex: number,
  partIndex = 0,
): number[] | null {
  const part = phrase[partIndex];
  if (!part) {
    return [];
  }
  if (part === GAP) {
    for (let gap = 0; gap <= MAX_GAP_WORDS; gap += 1) {
      const rest = matchPhrase(phrase, words, wordIndex + gap, partIndex + 1);
      if (rest) {
        return rest;
      }
    }
    return null;
  }
  const word = words[wordIndex];
  const rest =
    word && part(word)
      ? matchPhrase(phrase, words, wordIndex + 1, partIndex + 1)
      : null;
  return rest && [wordIndex, ...rest];
}

/** Returns the word indexes of each occurrence of a phrase. */
function findPhrases(
  phrases: readonly Phrase[],
  words: readonly (Word | undefined)[],
): number[][] {
  const matches: number[][] = [];
  for (const phrase of phrases) {
    for (let index = 0; index < words.length; index += 1) {
      const match = matchPhrase(phrase, words, index);
      if (match) {
        matches.push(match);
      }
    }
  }
  return matches;
}

/** Returns the indexes of the words that express `concept`. */
export function findConcept(
  concept: Concept,
  words: readonly Word[],
): number[] {
  const { phrases, excludedPhrases } = compileConcept(concept);
  // An exclusion stays within its clause, so that it cannot hide the next one.
  const excludedIndexes = findPhrases(excludedPhrases, words)
    .filter(
      match =>
        new Set(match.map(index => words[index]?.clauseIndex)).size === 1,
    )
    .flat();
  const remainingWords = words.map((word, index) =>
    excludedIndexes.includes(index) ? undefined : word,
  );
  return findPhrases(phrases, remainingWords).flat();
}
