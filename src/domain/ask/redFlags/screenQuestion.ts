import type { LifeStage } from '../../profile/types';
import { findReadingNotice } from '../../safety/findReadingNotice';
import { isUrgentNotice, type ReadingNoticeKind } from '../../safety/types';
import { findConcept } from './findConcept';
import { findTypedReadings } from './findTypedReadings';
import { memoizeByText } from './memoizeByText';
import { parseWords } from './parseWords';
import { FALLBACK_RULES, LIFE_STAGE_CONCEPTS, RED_FLAG_RULES } from './rules';
import type { Concept, RedFlagKind, RedFlagRule } from './types';

export interface Screening {
  redFlag: RedFlagKind | null;
  /** A weaker sign, which counts only when the question has no answer. */
  fallbackRedFlag: RedFlagKind | null;
  /** The notice that a reading typed in the question would raise if she saved it. */
  readingNotice: ReadingNoticeKind | null;
}

function isRuleMet(
  { concepts, maxDistance = Infinity, unless }: RedFlagRule,
  findIndexes: (concept: Concept) => number[],
): boolean {
  const [firstConcept, ...otherConcepts] = concepts;
  return (
    findIndexes(firstConcept).some(firstIndex =>
      otherConcepts.every(concept =>
        findIndexes(concept).some(
          index => Math.abs(index - firstIndex) <= maxDistance,
        ),
      ),
    ) && !(unless && findIndexes(unless).length > 0)
  );
}

/** Checks the whole of `question` for red flags, in any of the three scripts. */
export function screenQuestion(
  question: string,
  lifeStage: LifeStage,
): Screening {
  const words = parseWords(question);
  const findIndexes = memoizeByText(concept => findConcept(concept, words));
  const lifeStages = [
    lifeStage,
    ...LIFE_STAGE_CONCEPTS.filter(
      ([, concept]) => findIndexes(concept).length > 0,
    ).map(([stage]) => stage),
  ];

  const notices = findTypedReadings(question, words).flatMap(reading =>
    lifeStages.flatMap(stage => findReadingNotice(reading, stage) ?? []),
  );
  const urgentNotice = notices.find(isUrgentNotice);

  function findRedFlag(rules: readonly RedFlagRule[]): RedFlagKind | null {
    const rule = rules.find(
      candidate =>
        lifeStages.includes(candidate.lifeStage ?? lifeStage) &&
        isRuleMet(candidate, findIndexes),
    );
    return rule?.kind ?? null;
  }

  return {
    redFlag:
      findRedFlag(RED_FLAG_RULES) ?? (urgentNotice ? 'urgentReading' : null),
    fallbackRedFlag: findRedFlag(FALLBACK_RULES),
    readingNotice: urgentNotice ?? notices[0] ?? null,
  };
}
