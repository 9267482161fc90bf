import { findKnowledgeEntry, KNOWLEDGE_ENTRIES } from '../../content/knowledge';
import type { LifeStage } from '../profile/types';
import {
  buildRuleIndex,
  rankCandidates,
  type Candidate,
  type RuleIndex,
} from './answerRules';
import { extractConcepts } from './extractConcepts';
import type { QuestionMatch } from './matchTypes';
import { findRefusalReason, isOutOfScope } from './refusals';
import { buildTermIndex, type TermIndex } from './termIndex';

const RELATED_ENTRY_COUNT = 3;

const DEFAULT_RELATED_ENTRY_IDS: Record<LifeStage, readonly string[]> = {
  menstruating: ['period-cramps', 'poor-sleep', 'iron-foods'],
  pregnant: ['pregnancy-food', 'pregnancy-exercise', 'pregnancy-sleep'],
  postpartum: ['postpartum-recovery', 'breastfeeding', 'postpartum-sleep'],
  perimenopause: ['perimenopause', 'hot-flashes', 'poor-sleep'],
  menopause: ['hot-flashes', 'bone-health', 'menopause-sleep'],
};

/** A life stage that the question names replaces the one in her profile. */
const LIFE_STAGE_CONCEPTS: readonly (readonly [string, LifeStage])[] = [
  ['postpartum', 'postpartum'],
  ['pregnancy', 'pregnant'],
  ['menopause', 'menopause'],
];

/** Built by the first question, so that start-up does not pay for it. */
let indexes: { terms: TermIndex; rules: RuleIndex } | undefined;

/** Resolves a question that the red-flag detector has already passed. */
export function matchQuestion(
  question: string,
  lifeStage: LifeStage,
): QuestionMatch {
  // A suggested topic is asked by its title.
  const titledEntry = KNOWLEDGE_ENTRIES.find(
    ({ title }) => title.hi === question || title.en === question,
  );
  if (titledEntry) {
    return { kind: 'entry', entryId: titledEntry.id };
  }

  indexes ??= { terms: buildTermIndex(), rules: buildRuleIndex() };
  const questionConcepts = extractConcepts(question, indexes.terms);
  const { concepts } = questionConcepts;
  const reason = findRefusalReason(concepts);
  if (reason) {
    return { kind: 'refusal', reason };
  }

  const stage =
    LIFE_STAGE_CONCEPTS.find(([concept]) => concepts.has(concept))?.[1] ??
    lifeStage;
  const candidates = rankCandidates(questionConcepts, indexes.rules).map(
    candidate => ({
      ...candidate,
      match: selectStageVariant(candidate.match, stage),
    }),
  );
  const answer = candidates.find(candidate => candidate.isConfident);
  return answer && !isOutOfScope(concepts)
    ? answer.match
    : {
        kind: 'noAnswer',
        relatedEntryIds: listRelatedEntryIds(candidates, stage),
      };
}

function selectStageVariant(
  match: QuestionMatch,
  lifeStage: LifeStage,
): QuestionMatch {
  const variantId =
    match.kind === 'entry' &&
    findKnowledgeEntry(match.entryId)?.stageVariants?.[lifeStage];
  return variantId ? { kind: 'entry', entryId: variantId } : match;
}

function listRelatedEntryIds(
  candidates: Candidate[],
  lifeStage: LifeStage,
): string[] {
  const entryIds = new Set([
    ...candidates.flatMap(({ match }) =>
      match.kind === 'entry' ? match.entryId : [],
    ),
    ...DEFAULT_RELATED_ENTRY_IDS[lifeStage],
  ]);
  return [...entryIds].slice(0, RELATED_ENTRY_COUNT);
}
