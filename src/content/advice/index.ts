import type { Finding } from '../../domain/advice/findings';
import type { DailyReport } from '../../domain/advice/scoreState';
import {
  selectSteadyAdvice,
  selectTopicAdvice,
  type Advice,
} from '../../domain/advice/selectAdvice';
import { STEADY_ADVICE } from './steadyAdvice';
import { TOPIC_ADVICE } from './topicAdvice';

export function getAdvice(
  { user, snapshot }: DailyReport,
  finding: Finding | null,
): Advice {
  return finding
    ? selectTopicAdvice(TOPIC_ADVICE[finding.topic], user)
    : selectSteadyAdvice(STEADY_ADVICE, user, snapshot.date);
}
