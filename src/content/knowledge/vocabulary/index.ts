import { PRACTICE_CUE_TERMS, TOPIC_CUE_TERMS } from './descriptions';
import { QUALIFIER_TERMS, SUBJECT_TERMS } from './everyday';
import { TECHNIQUE_TERMS, VIRTUE_TERMS } from './practices';
import { SCOPE_TERMS } from './scope';
import {
  CONTEXT_TERMS,
  LIFESTYLE_TERMS,
  SEASON_TERMS,
  TOPIC_TERMS,
} from './topics';

export interface ConceptGroup {
  /**
   * Comma-separated terms by concept. `a b|c` stands for the phrases "a b" and
   * "a c". One spelling of a Hindi word covers both scripts; an English word
   * needs its Devanagari spelling too.
   */
  terms: Record<string, string>;
  /** What each concept adds to the score of a pattern. */
  weight: number;
  /** How many unknown words each concept of a pattern outweighs. */
  evidence: number;
}

/** A word that fits terms of two groups only inexactly goes to the earlier group. */
export const CONCEPT_GROUPS: readonly ConceptGroup[] = [
  { terms: TECHNIQUE_TERMS, weight: 20, evidence: 20 },
  { terms: TOPIC_TERMS, weight: 7, evidence: 20 },
  { terms: VIRTUE_TERMS, weight: 5, evidence: 4 },
  { terms: CONTEXT_TERMS, weight: 4, evidence: 10 },
  { terms: LIFESTYLE_TERMS, weight: 3, evidence: 4 },
  { terms: SEASON_TERMS, weight: 5, evidence: 2 },
  { terms: SUBJECT_TERMS, weight: 3, evidence: 2 },
  { terms: QUALIFIER_TERMS, weight: 1, evidence: 1 },
  { terms: SCOPE_TERMS, weight: 1, evidence: 0 },
  { terms: PRACTICE_CUE_TERMS, weight: 9, evidence: 6 },
  { terms: TOPIC_CUE_TERMS, weight: 5, evidence: 3 },
];
