import type { AdviceTopic } from '../../domain/advice/findings';
import type { DailyReport } from '../../domain/advice/scoreState';
import {
  selectSteadyAdvice,
  selectSymptomAdvice,
  selectTopicAdvice,
  type Advice,
} from '../../domain/advice/selectAdvice';
import { STEADY_ADVICE } from './steadyAdvice';
import { SYMPTOM_ADVICE } from './symptomAdvice';
import { TOPIC_ADVICE } from './topicAdvice';

/** `subject` is a finding or the day's focus; null when nothing stands out. */
export function getAdvice(
  report: DailyReport,
  subject: { topic: AdviceTopic } | null,
): Advice {
  return subject
    ? selectTopicAdvice(TOPIC_ADVICE, subject.topic, report)
    : (selectSymptomAdvice(SYMPTOM_ADVICE, report) ??
        selectSteadyAdvice(STEADY_ADVICE, report));
}
