import Fuse from 'fuse.js';
import { tokenize } from './normalizeText';
import type { TermIndex } from './termIndex';
import { toPhraseKey, toRomanSpelling, toWordKey } from './termKeys';

const MAX_PHRASE_WORD_COUNT = 5;

/** English and Hindi inflections, as they appear in a phonetic key. */
const SUFFIXES = ['s', 'es', 'ing', 'ed', 'on', 'en', 'o', 'e'];

/** Below these lengths, unrelated words share a key or differ by one letter. */
const MIN_KEY_LENGTH = 4;
const MIN_FUZZY_KEY_LENGTH = 6;

const MAX_FUZZY_LENGTH_DIFFERENCE = 1;
/** One error in five letters. */
const FUSE_OPTIONS = { threshold: 0.2, ignoreLocation: true };

export interface QuestionConcepts {
  concepts: Set<string>;
  /** Words that are neither in the vocabulary nor numbers. */
  unknownWordCount: number;
}

interface PhraseMatch {
  term: string;
  lastWordIndex: number;
}

/** Reads `question` from left to right, taking the longest known term at each word. */
export function extractConcepts(
  question: string,
  index: TermIndex,
): QuestionConcepts {
  const words = tokenize(question).filter(word => !index.particles.has(word));
  const wordKeys = words.map(toWordKey);
  const concepts = new Set<string>();
  let unknownWordCount = 0;
  let lastWordIndex = -1;

  words.forEach((word, wordIndex) => {
    if (wordIndex <= lastWordIndex) {
      return;
    }
    const phrase = findPhrase(wordKeys, wordIndex, index);
    const term = phrase?.term ?? findWordTerm(word, index);
    lastWordIndex = phrase?.lastWordIndex ?? wordIndex;
    if (term !== undefined) {
      index.conceptsByTerm.get(term)?.forEach(concept => concepts.add(concept));
    } else if (!/^\d/.test(word)) {
      unknownWordCount += 1;
    }
  });
  return { concepts, unknownWordCount };
}

/** Finds the longest phrase that starts at `firstWordIndex`, with or without its inserted words. */
function findPhrase(
  wordKeys: string[],
  firstWordIndex: number,
  index: TermIndex,
): PhraseMatch | undefined {
  const windowKeys = wordKeys.slice(
    firstWordIndex,
    firstWordIndex + MAX_PHRASE_WORD_COUNT,
  );
  for (let wordCount = windowKeys.length; wordCount > 1; wordCount--) {
    const keys = windowKeys.slice(0, wordCount);
    const keysWithoutInsertions = keys.filter(
      (key, keyIndex) =>
        keyIndex === 0 ||
        keyIndex === wordCount - 1 ||
        !index.insertedWordKeys.has(key),
    );
    const term =
      index.termByKey.get(toPhraseKey(keys)) ??
      index.termByKey.get(toPhraseKey(keysWithoutInsertions));
    if (term !== undefined) {
      return { term, lastWordIndex: firstWordIndex + wordCount - 1 };
    }
  }
  return undefined;
}

/** Tries the strictest form first, because distinct words can share a key ("sleep", "slip"). */
function findWordTerm(word: string, index: TermIndex): string | undefined {
  if (index.conceptsByTerm.has(word)) {
    return word;
  }
  return (
    index.termBySpelling.get(toRomanSpelling(word)) ??
    findTermByKey(toWordKey(word), index)
  );
}

function findTermByKey(key: string, index: TermIndex): string | undefined {
  const stems = SUFFIXES.filter(suffix => key.endsWith(suffix)).map(suffix =>
    key.slice(0, -suffix.length),
  );
  const knownKey =
    [key, ...stems].find(
      form => form.length >= MIN_KEY_LENGTH && index.termByKey.has(form),
    ) ?? findSimilarKey(key, index);
  return knownKey === undefined ? undefined : index.termByKey.get(knownKey);
}

/** Fuse sees only the few keys of the same first letter and a similar length. */
function findSimilarKey(key: string, index: TermIndex): string | undefined {
  if (key.length < MIN_FUZZY_KEY_LENGTH) {
    return undefined;
  }
  const candidates = (index.fuzzyKeysByInitial.get(key.charAt(0)) ?? []).filter(
    candidate =>
      Math.abs(candidate.length - key.length) <= MAX_FUZZY_LENGTH_DIFFERENCE,
  );
  return new Fuse(candidates, FUSE_OPTIONS).search(key)[0]?.item;
}
