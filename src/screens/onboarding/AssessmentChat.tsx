import { usePreventRemove } from '@react-navigation/native';
import IconX from '@tabler/icons-react-native/IconX';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedProgress } from '../../components/SegmentedProgress';
import { Column } from '../../components/Stack';
import { showToast } from '../../components/ToastHost';
import {
  applyAnswer,
  isAssessmentComplete,
  listQuestions,
  type AssessmentAnswers,
  type AssessmentDraft,
} from '../../domain/profile/assessment';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { AssessmentStart } from '../../services/profile/loadAssessmentStart';
import { useSaveAssessmentDraftMutation } from '../../store/slices/profileSlice';
import { colors, gradients } from '../../theme';
import { AnswerPanel } from './AnswerPanel';
import { AnswerInput } from './answers/AnswerInput';
import { FinishButton } from './FinishButton';
import { listChoices } from './questionText';
import { Transcript } from './Transcript';

export function AssessmentChat({
  start,
}: {
  start: AssessmentStart;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [saveDraft] = useSaveAssessmentDraftMutation();
  const [draft, setDraft] = useState(start.draft);
  const [exitState, setExitState] = useState<'staying' | 'asking' | 'leaving'>(
    'staying',
  );

  const { isEditing } = start;
  const { answers, questionIndex } = draft;
  const questionIds = listQuestions(answers);
  const currentId = questionIds[questionIndex] ?? 'symptoms';
  const hasUnsavedEdits =
    isEditing &&
    JSON.stringify(answers) !== JSON.stringify(start.draft.answers);

  function updateDraft(nextDraft: AssessmentDraft): void {
    setDraft(nextDraft);
    if (!isEditing) {
      void saveDraft(nextDraft);
    }
  }

  function recordAnswer(answer: AssessmentAnswers, indexStep: 0 | 1): void {
    updateDraft({
      answers: applyAnswer(answers, answer),
      questionIndex: questionIndex + indexStep,
    });
  }

  // The header's button, Android's back button and the iOS swipe all arrive here.
  usePreventRemove(
    exitState !== 'leaving' && (questionIndex > 0 || hasUnsavedEdits),
    () => {
      if (questionIndex > 0) {
        updateDraft({ answers, questionIndex: questionIndex - 1 });
      } else {
        setExitState('asking');
      }
    },
  );

  useEffect(() => {
    if (exitState === 'leaving') {
      navigation.goBack();
    }
  }, [exitState, navigation]);

  // A first assessment needs no navigation: the new profile resets the navigator.
  function handleSaved(): void {
    if (isEditing) {
      showToast({ message: t('onboarding.saved') });
      setExitState('leaving');
    }
  }

  function renderFooter(): ReactNode {
    const isLast = currentId === 'symptoms';
    // Only a choice holds no half-entered value that saving would drop.
    const canSaveEarly =
      hasUnsavedEdits &&
      isAssessmentComplete(answers) &&
      listChoices(currentId, answers, t).length > 0;
    if (isLast || canSaveEarly) {
      return (
        <FinishButton
          answers={answers}
          start={start}
          variant={isLast ? 'primary' : 'secondary'}
          onSaved={handleSaved}
        />
      );
    }
    return (
      currentId === 'conditions' && (
        <Button
          label={t('common.continue')}
          onPress={() => recordAnswer({}, 1)}
        />
      )
    );
  }

  return (
    <Screen
      gradient={gradients.parchment}
      isScrollable={false}
      header={
        <Column>
          <ScreenHeader
            title={t(isEditing ? 'onboarding.editTitle' : 'onboarding.title')}
            subtitle={t('onboarding.progress', {
              number: questionIndex + 1,
              total: questionIds.length,
            })}
            onBack={navigation.goBack}
          >
            {isEditing && (
              <IconButton
                icon={IconX}
                label={t('onboarding.leaveEdit')}
                onPress={() =>
                  setExitState(hasUnsavedEdits ? 'asking' : 'leaving')
                }
              />
            )}
          </ScreenHeader>
          <SegmentedProgress
            segmentCount={questionIds.length}
            filledCount={questionIndex + 1}
            color={colors.primary}
            trackColor={colors.parchmentBorder}
          />
        </Column>
      }
    >
      <Transcript
        greeting={t(
          isEditing ? 'onboarding.editGreeting' : 'onboarding.greeting',
        )}
        answeredIds={questionIds.slice(0, questionIndex)}
        currentId={currentId}
        answers={answers}
      />
      <AnswerPanel key={currentId} footer={renderFooter()}>
        <AnswerInput
          id={currentId}
          answers={answers}
          onChange={answer => recordAnswer(answer, 0)}
          onAnswer={answer => recordAnswer(answer, 1)}
        />
      </AnswerPanel>
      {exitState === 'asking' && (
        <ConfirmSheet
          title={t('onboarding.discard.title')}
          message={t('onboarding.discard.message')}
          confirmLabel={t('onboarding.discard.confirm')}
          onConfirm={() => setExitState('leaving')}
          onClose={() => setExitState('staying')}
        />
      )}
    </Screen>
  );
}
