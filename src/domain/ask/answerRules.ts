import { KNOWLEDGE_ENTRIES } from '../../content/knowledge';
import { PERSONAL_QUESTIONS } from '../../content/knowledge/personalQuestions';
import { PRACTICE_DESCRIPTIONS } from '../../content/knowledge/practiceDescriptions';
import {
  CONCEPT_GROUPS,
  type ConceptGroup,
} from '../../content/knowledge/vocabulary';
import { PRACTICE_IDS } from '../practice/types';
import {
  matchPattern,
  parsePattern,
  type ConceptPattern,
} from './conceptPattern';
import type { QuestionConcepts } from './extractConcepts';
import type { QuestionMatch } from './matchTypes';

/** An off-topic word counts as this many unknown words. */
const OFF_TOPIC_PENALTY = 10;

/** A corrected word may be an unrelated one: "reverse" is one edit from "reversal". */
const GUESSED_CONCEPT_EVIDENCE = 1;

interface AnswerRule {
  pattern: ConceptPattern;
  match: QuestionMatch;
}

export interface RuleIndex {
  /** On equal scores the earlier rule wins. */
  rules: AnswerRule[];
  groupByConcept: Map<string, ConceptGroup>;
}

export function buildRuleIndex(): RuleIndex {
  return {
    rules: [
      ...KNOWLEDGE_ENTRIES.flatMap(({ id, patterns }) =>
        createRules(patterns, { kind: 'entry', entryId: id }),
      ),
      ...PERSONAL_QUESTIONS.flatMap(({ intent, entryId, patterns }) =>
        createRules(patterns, { kind: 'personal', intent, entryId }),
      ),
      ...PRACTICE_IDS.flatMap(practiceId =>
        createRules(
          [
            practiceId,
            `${practiceId} yama|niyama|yoga`,
            `${practiceId} yama niyama`,
            ...(PRACTICE_DESCRIPTIONS[practiceId] ?? []),
          ],
          { kind: 'practice', practiceId },
        ),
      ),
    ],
    groupByConcept: new Map(
      CONCEPT_GROUPS.flatMap(group =>
        Object.keys(group.terms).map(concept => [concept, group] as const),
      ),
    ),
  };
}

function createRules(
  patterns: readonly string[],
  match: QuestionMatch,
): AnswerRule[] {
  return patterns.map(source => ({ pattern: parsePattern(source), match }));
}

export interface Candidate {
  match: QuestionMatch;
  score: number;
  isConfident: boolean;
}

/** Returns the rules that the question satisfies, by descending total concept weight. */
export function rankCandidates(
  { concepts, guessedConcepts, unknownWordCount }: QuestionConcepts,
  { rules, groupByConcept }: RuleIndex,
): Candidate[] {
  const penalty =
    unknownWordCount + (concepts.has('offTopic') ? OFF_TOPIC_PENALTY : 0);
  const candidates: Candidate[] = [];
  for (const { pattern, match } of rules) {
    const matchedConcepts = matchPattern(pattern, concepts);
    if (matchedConcepts) {
      let score = 0;
      let evidence = 0;
      for (const concept of matchedConcepts) {
        const group = groupByConcept.get(concept);
        score += group?.weight ?? 0;
        evidence += guessedConcepts.has(concept)
          ? GUESSED_CONCEPT_EVIDENCE
          : (group?.evidence ?? 0);
      }
      candidates.push({ match, score, isConfident: evidence > penalty });
    }
  }
  return candidates.sort((first, second) => second.score - first.score);
}
