import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DatePicker } from '../../../components/DatePicker';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Stack';
import { DOSHA_ICONS } from '../../../components/doshaIcons';
import {
  AGE_RANGE,
  CYCLE_LENGTH_RANGE,
  getSuggestedBedtime,
  listConditionOptions,
  listSymptomOptions,
  type AssessmentAnswers,
  type QuestionId,
} from '../../../domain/profile/assessment';
import { isQuizTopic, tallyDoshas } from '../../../domain/profile/doshaQuiz';
import { DOSHAS } from '../../../domain/profile/types';
import { tones } from '../../../theme';
import { listChoices } from '../questionText';
import { ChoiceAnswer } from './ChoiceAnswer';
import { MultipleChoiceAnswer } from './MultipleChoiceAnswer';
import { NumberAnswer } from './NumberAnswer';
import { TimeAnswer } from './TimeAnswer';

const DEFAULT_WAKE_TIME = '06:30';

interface AnswerInputProps {
  id: QuestionId;
  answers: AssessmentAnswers;
  /** Records a selection and stays on the question. */
  onChange: (answer: AssessmentAnswers) => void;
  /** Records the answer and moves to the next question. */
  onAnswer: (answer: AssessmentAnswers) => void;
}

function QuizTally({ answers }: { answers: AssessmentAnswers }): ReactNode {
  const { t } = useTranslation();
  const tally = tallyDoshas(answers);
  return (
    <Row gap={8} justify="center" isWrapping>
      {DOSHAS.map(dosha => (
        <Pill
          key={dosha}
          icon={DOSHA_ICONS[dosha]}
          tone={tones[dosha]}
          label={`${t(`common.doshas.${dosha}`)} ${tally[dosha]}`}
        />
      ))}
    </Row>
  );
}

export function AnswerInput({
  id,
  answers,
  onChange,
  onAnswer,
}: AnswerInputProps): ReactNode {
  const { t } = useTranslation();
  const lifeStage = answers.lifeStage ?? 'menstruating';

  switch (id) {
    case 'ageYears':
      return (
        <NumberAnswer
          label={t('onboarding.ageLabel')}
          initialValue={answers.ageYears}
          range={AGE_RANGE}
          rangeError={t('onboarding.errors.ageYears', AGE_RANGE)}
          onAnswer={ageYears => onAnswer({ ageYears })}
        />
      );
    case 'cycleLengthDays':
      return (
        <>
          <NumberAnswer
            label={t('onboarding.cycleLengthLabel')}
            initialValue={answers.cycleLengthDays}
            range={CYCLE_LENGTH_RANGE}
            rangeError={t(
              'onboarding.errors.cycleLengthDays',
              CYCLE_LENGTH_RANGE,
            )}
            onAnswer={cycleLengthDays => onAnswer({ cycleLengthDays })}
          />
          <Button
            label={t('onboarding.cycleLengthUnknown')}
            variant="secondary"
            isCompact
            onPress={() => onAnswer({ cycleLengthDays: null })}
          />
        </>
      );
    case 'wakeTime':
      return (
        <TimeAnswer
          initialTime={answers.wakeTime ?? DEFAULT_WAKE_TIME}
          onAnswer={wakeTime => onAnswer({ wakeTime })}
        />
      );
    case 'sleepTime':
      return (
        <TimeAnswer
          initialTime={
            answers.sleepTime ??
            getSuggestedBedtime(answers.wakeTime ?? DEFAULT_WAKE_TIME)
          }
          wakeTime={answers.wakeTime}
          onAnswer={sleepTime => onAnswer({ sleepTime })}
        />
      );
    case 'lastPeriodStart':
      return (
        <>
          <DatePicker
            selectedDate={answers.lastPeriodStart ?? null}
            onSelect={lastPeriodStart => onAnswer({ lastPeriodStart })}
          />
          {answers.lastPeriodStart ? (
            <Button
              label={t('common.continue')}
              isCompact
              onPress={() => onAnswer({})}
            />
          ) : (
            <Button
              label={t('onboarding.periodDateUnknown')}
              variant="secondary"
              isCompact
              onPress={() => onAnswer({ lastPeriodStart: null })}
            />
          )}
        </>
      );
    case 'conditions':
      return (
        <MultipleChoiceAnswer
          options={listConditionOptions(lifeStage)}
          getLabel={condition => t(`common.conditions.${condition}`)}
          selectedValues={answers.conditions}
          onChange={conditions => onChange({ conditions })}
        />
      );
    case 'symptoms':
      return (
        <MultipleChoiceAnswer
          options={listSymptomOptions(lifeStage)}
          getLabel={symptom => t(`common.symptoms.${symptom}`)}
          selectedValues={answers.symptoms}
          onChange={symptoms => onChange({ symptoms })}
        />
      );
    default:
      return (
        <>
          {isQuizTopic(id) && <QuizTally answers={answers} />}
          <ChoiceAnswer
            choices={listChoices(id, answers, t)}
            selectedValue={answers[id]}
            onAnswer={value => onAnswer({ [id]: value })}
          />
        </>
      );
  }
}
