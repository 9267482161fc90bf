import { normalizeText } from '../normalizeText';
import { memoizeByText } from './memoizeByText';
import { createWord, type Word } from './parseWords';
import type { Concept } from './types';
import { findEdit, isMinorTypo } from './typos';

const DIGITS = [...'0123456789'];

const GAP = '..';
const MAX_GAP_WORDS = 3;

/** A shorter key is the prefix of too many unrelated words. */
const MIN_KEY_PREFIX_LENGTH = 4;
const MIN_LOOSE_KEY_LENGTH = 5;
/** A plural or possessive counts as its stem; "as" and "his" are neither. */
const MIN_PLURAL_STEM_LENGTH = 3;

type WordTest = (word: Word) => boolean;
/** Tests by the first letter of the key, so that a word meets only the few that can pass. */
type Alternatives = ReadonlyMap<string, readonly WordTest[]>;
type Phrase = readonly (Alternatives | typeof GAP)[];
/** Phrases by the first letter of their first word's key. */
type PhraseIndex = ReadonlyMap<string, readonly Phrase[]>;

interface CompiledConcept {
  phrases: PhraseIndex;
  excludedPhrases: PhraseIndex;
}

function groupByInitial<Item>(
  entries: readonly (readonly [initials: Iterable<string>, item: Item])[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const [initials, item] of entries) {
    for (const initial of initials) {
      groups.set(initial, [...(groups.get(initial) ?? []), item]);
    }
  }
  return groups;
}

function compileWordTest(spelling: string, expected: Word): WordTest {
  const { text, folded, key, looseKey } = expected;
  const isLong = looseKey.length >= MIN_LOOSE_KEY_LENGTH;
  if (spelling.startsWith('=')) {
    return spelling.endsWith('*')
      ? word => word.text.startsWith(text)
      : word => word.text === text;
  }
  if (spelling.endsWith('*')) {
    return word =>
      word.text.startsWith(text) ||
      word.folded.startsWith(folded) ||
      (isLong && word.looseKey.startsWith(looseKey)) ||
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
  return word =>
    word.key === key ||
    (isLong && word.looseKey === looseKey) ||
    (text.length >= MIN_PLURAL_STEM_LENGTH && word.text === `${text}s`) ||
    isMinorTypo(word.text, text);
}

/** Returns the initials that a matching word's key can have, and the test itself. */
const compileSpelling = memoizeByText((spelling): [string[], WordTest] => {
  const range = /^(\d+)-(\d+)$/.exec(spelling);
  if (range) {
    const [minimum, maximum] = [Number(range[1]), Number(range[2])];
    return [
      DIGITS,
      ({ text }) => Number(text) >= minimum && Number(text) <= maximum,
    ];
  }
  const expected = createWord(normalizeText(spelling.replace(/[=~*]/g, '')), 0);
  return [[expected.key.charAt(0)], compileWordTest(spelling, expected)];
});

const compileAlternatives = memoizeByText((source): Alternatives =>
  groupByInitial(source.split('|').map(compileSpelling)),
);

function compilePhrases(sources: readonly string[]): PhraseIndex {
  return groupByInitial(
    sources.map(source => {
      const parts = source.replace(/\|\s+/g, '|').split(/\s+/);
      return [
        compileAlternatives(parts[0] ?? '').keys(),
        parts.map(part => (part === GAP ? GAP : compileAlternatives(part))),
      ];
    }),
  );
}

/** Compiles on first use, which keeps the work out of start-up. */
const compileConcept = memoizeByText((concept): CompiledConcept => {
  const sources = concept.split(',').map(source => source.trim());
  return {
    phrases: compilePhrases(sources.filter(source => source[0] !== '!')),
    excludedPhrases: compilePhrases(
      sources
        .filter(source => source[0] === '!')
        .map(source => source.slice(1)),
    ),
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
    word && part.get(word.key.charAt(0))?.some(test => test(word))
      ? matchPhrase(phrase, words, wordIndex + 1, partIndex + 1)
      : null;
  return rest && [wordIndex, ...rest];
}

/** Returns the word indexes of each occurrence of a phrase. */
function findPhrases(
  phrases: PhraseIndex,
  words: readonly (Word | undefined)[],
): number[][] {
  const matches: number[][] = [];
  words.forEach((word, index) => {
    for (const phrase of phrases.get(word?.key.charAt(0) ?? '') ?? []) {
      const match = matchPhrase(phrase, words, index);
      if (match) {
        matches.push(match);
      }
    }
  });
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
