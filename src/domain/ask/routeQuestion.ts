import type { LifeStage } from '../profile/types';
import type { ReadingNoticeKind } from '../safety/types';
import { matchQuestion } from './matchQuestion';
import type { QuestionMatch } from './matchTypes';
import { screenQuestion } from './redFlags/screenQuestion';
import type { RedFlagKind } from './redFlags/types';

export const MAX_QUESTION_LENGTH = 300;

export type QuestionRoute =
  | { kind: 'redFlag'; redFlag: RedFlagKind }
  | { kind: 'tooLong' }
  | QuestionMatch;

const UNANSWERED_KINDS: readonly QuestionRoute['kind'][] = [
  'noAnswer',
  'refusal',
  'tooLong',
];

interface RoutedQuestion {
  route: QuestionRoute;
  readingNotice: ReadingNoticeKind | null;
}

/** Red flags come before the length limit and the search, so neither can hide one. */
export function routeQuestion(
  question: string,
  lifeStage: LifeStage,
): RoutedQuestion {
  const { redFlag, fallbackRedFlag, readingNotice } = screenQuestion(
    question,
    lifeStage,
  );
  if (redFlag) {
    return { route: { kind: 'redFlag', redFlag }, readingNotice };
  }
  const route: QuestionRoute =
    question.length > MAX_QUESTION_LENGTH
      ? { kind: 'tooLong' }
      : matchQuestion(question, lifeStage);
  if (fallbackRedFlag && UNANSWERED_KINDS.includes(route.kind)) {
    return {
      route: { kind: 'redFlag', redFlag: fallbackRedFlag },
      readingNotice,
    };
  }
  return { route, readingNotice };
}
