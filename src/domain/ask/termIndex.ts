import { CONCEPT_GROUPS } from '../../content/knowledge/vocabulary';
import { BROADER_CONCEPTS } from '../../content/knowledge/vocabulary/broaderConcepts';
import {
  INSERTED_WORDS,
  NEUTRAL_WORDS,
  PARTICLES,
} from '../../content/knowledge/vocabulary/commonWords';
import { normalizeText, tokenizeText } from './normalizeText';
import { toPhraseKey, toRomanSpelling, toWordKey } from './termKeys';

/** A typing error is corrected only towards a word with this much evidence. */
const MIN_FUZZY_EVIDENCE = 10;

export interface TermIndex {
  particles: Set<string>;
  insertedWordKeys: Set<string>;
  /** A neutral word has an empty list. */
  conceptsByTerm: Map<string, readonly string[]>;
  termBySpelling: Map<string, string>;
  termByKey: Map<string, string>;
  fuzzyKeysByInitial: Map<string, string[]>;
}

export function buildTermIndex(): TermIndex {
  const index: TermIndex = {
    particles: new Set(tokenizeText(PARTICLES)),
    insertedWordKeys: new Set(tokenizeText(INSERTED_WORDS).map(toWordKey)),
    conceptsByTerm: new Map(),
    termBySpelling: new Map(),
    termByKey: new Map(),
    fuzzyKeysByInitial: new Map(),
  };
  const wordKeyCache = new Map<string, string>();

  function getWordKey(word: string): string {
    const key = wordKeyCache.get(word) ?? toWordKey(word);
    wordKeyCache.set(word, key);
    return key;
  }

  function addTerm(
    words: string[],
    concepts: string[],
    isFuzzy: boolean,
  ): void {
    const term = words.join(' ');
    const key = toPhraseKey(words.map(getWordKey));
    index.conceptsByTerm.set(
      term,
      index.conceptsByTerm.get(term)?.concat(concepts) ?? concepts,
    );
    setIfAbsent(index.termByKey, key, term);
    if (words.length > 1) {
      return;
    }
    setIfAbsent(index.termBySpelling, toRomanSpelling(term), term);
    if (isFuzzy) {
      setIfAbsent(index.fuzzyKeysByInitial, key.charAt(0), []).push(key);
    }
  }

  // Neutral words go first, so that an inexact form of one is never read as a topic.
  for (const word of tokenizeText(NEUTRAL_WORDS)) {
    addTerm([word], [], false);
  }
  for (const { terms, evidence } of CONCEPT_GROUPS) {
    for (const [concept, termList] of Object.entries(terms)) {
      const concepts = [concept, ...(BROADER_CONCEPTS[concept] ?? [])];
      for (const words of expandTerms(termList)) {
        addTerm(words, concepts, evidence >= MIN_FUZZY_EVIDENCE);
      }
    }
  }
  return index;
}

/** Expands `a, b c|d` to `[[a], [b, c], [b, d]]`. */
export function expandTerms(termList: string): string[][] {
  return normalizeText(termList)
    .split(',')
    .flatMap(term => expandAlternatives(term.trim()));
}

function expandAlternatives(term: string): string[][] {
  if (!term.includes('|')) {
    return [term.split(' ')];
  }
  let phrases: string[][] = [[]];
  for (const alternatives of term.split(' ')) {
    phrases = phrases.flatMap(words =>
      alternatives.split('|').map(word => [...words, word]),
    );
  }
  return phrases;
}

/** Returns the value that `map` holds for `key` afterwards. */
function setIfAbsent<Value>(
  map: Map<string, Value>,
  key: string,
  value: Value,
): Value {
  const storedValue = map.get(key) ?? value;
  map.set(key, storedValue);
  return storedValue;
}
