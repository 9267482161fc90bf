import Fuse from 'fuse.js';
import { PARTICLE_IDIOMS } from '../../content/knowledge/vocabulary/commonWords';
import { normalizeText, tokenizeText } from './normalizeText';
import type { TermIndex } from './termIndex';
import { toPhraseKey, toRomanSpelling, toWordKey } from './termKeys';

const MAX_PHRASE_WORD_COUNT = 5;

/** English and Hindi inflections, as they appear in a Roman spelling. */
const SUFFIXES = [
  /e?s$/,
  /(ing|ed|ness|ly)$/,
  /[oe]n?$/,
  /y[oa]n?$/,
  /a?([tn][aei]|kar|eg[ai])$/,
];

/** Below these lengths, unrelated words share a key or differ by one letter. */
const MIN_KEY_LENGTH = 4;
const MIN_STEM_LENGTH = 4;
const MIN_FUZZY_KEY_LENGTH = 6;

const MAX_FUZZY_LENGTH_DIFFERENCE = 1;
/** One error in five letters. */
const FUSE_OPTIONS = { threshold: 0.2, ignoreLocation: true };

export interface QuestionConcepts {
  concepts: Set<string>;
  /** The concepts that rest only on a corrected typing error. */
  guessedConcepts: Set<string>;
  /** Words that are neither in the vocabulary nor numbers. */
  unknownWordCount: number;
}

interface PhraseMatch {
  term: string;
  wordCount: number;
}

/** Reads `question` from left to right, taking the longest known term at each word. */
export function extractConcepts(
  question: string,
  index: TermIndex,
): QuestionConcepts {
  const words = tokenizeText(
    normalizeText(question).replace(PARTICLE_IDIOMS, ''),
  ).filter(word => !index.particles.has(word));
  const wordKeys = words.map(toWordKey);
  const concepts = new Set<string>();
  const certainConcepts = new Set<string>();
  let unknownWordCount = 0;
  let nextWordIndex = 0;

  words.forEach((word, wordIndex) => {
    if (wordIndex < nextWordIndex) {
      return;
    }
    const endIndex = wordIndex + MAX_PHRASE_WORD_COUNT;
    const phrase = findPhrase(
      words.slice(wordIndex, endIndex),
      wordKeys.slice(wordIndex, endIndex),
      index,
    );
    const certainTerm = phrase?.term ?? findWordTerm(word, index);
    const term = certainTerm ?? findSimilarTerm(toWordKey(word), index);
    nextWordIndex = wordIndex + (phrase?.wordCount ?? 1);
    if (term !== undefined) {
      for (const concept of index.conceptsByTerm.get(term) ?? []) {
        concepts.add(concept);
        if (certainTerm !== undefined) {
          certainConcepts.add(concept);
        }
      }
    } else if (!/^\d/.test(word)) {
      unknownWordCount += 1;
    }
  });
  const guessedConcepts = new Set(
    [...concepts].filter(concept => !certainConcepts.has(concept)),
  );
  return { concepts, guessedConcepts, unknownWordCount };
}

/** Finds the longest phrase at the start of `words`, whose keys are `wordKeys`. */
function findPhrase(
  words: string[],
  wordKeys: string[],
  index: TermIndex,
): PhraseMatch | undefined {
  for (let wordCount = words.length; wordCount > 1; wordCount--) {
    const text = words.slice(0, wordCount).join(' ');
    const term = index.conceptsByTerm.has(text)
      ? text
      : findPhraseTerm(wordKeys.slice(0, wordCount), index);
    if (term !== undefined) {
      return { term, wordCount };
    }
  }
  return undefined;
}

function findPhraseTerm(
  wordKeys: string[],
  index: TermIndex,
): string | undefined {
  const keysWithoutInsertions = wordKeys.filter(
    (key, keyIndex) =>
      keyIndex === 0 ||
      keyIndex === wordKeys.length - 1 ||
      !index.insertedWordKeys.has(key),
  );
  return (
    index.termByKey.get(toPhraseKey(wordKeys)) ??
    index.termByKey.get(toPhraseKey(keysWithoutInsertions))
  );
}

/** Tries the strictest form first, because distinct words can share a key ("sleep", "slip"). */
function findWordTerm(word: string, index: TermIndex): string | undefined {
  if (index.conceptsByTerm.has(word)) {
    return word;
  }
  const spelling = toRomanSpelling(word);
  const key = toWordKey(word);
  return (
    index.termBySpelling.get(spelling) ??
    (key.length >= MIN_KEY_LENGTH ? index.termByKey.get(key) : undefined) ??
    findStemTerm(spelling, index)
  );
}

function findStemTerm(spelling: string, index: TermIndex): string | undefined {
  return SUFFIXES.map(suffix => spelling.replace(suffix, ''))
    .filter(stem => stem.length >= MIN_STEM_LENGTH)
    .map(stem => index.termBySpelling.get(stem))
    .find(term => term !== undefined);
}

/** Fuse sees only the few keys of the same first letter and a similar length. */
function findSimilarTerm(key: string, index: TermIndex): string | undefined {
  if (key.length < MIN_FUZZY_KEY_LENGTH) {
    return undefined;
  }
  const candidates = (index.fuzzyKeysByInitial.get(key.charAt(0)) ?? []).filter(
    candidate =>
      Math.abs(candidate.length - key.length) <= MAX_FUZZY_LENGTH_DIFFERENCE,
  );
  const [nearest] = new Fuse(candidates, FUSE_OPTIONS).search(key);
  return nearest && index.termByKey.get(nearest.item);
}
