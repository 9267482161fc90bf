import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SaveError } from '../../components/SaveError';
import { Sheet } from '../../components/Sheet';
import { selectPlanType } from '../../domain/plan/selectPlanType';
import {
  buildProfileFields,
  type AssessmentAnswers,
} from '../../domain/profile/assessment';
import type { AssessmentStart } from '../../services/profile/loadAssessmentStart';
import { useSaveProfileMutation } from '../../store/slices/profileSlice';

interface FinishButtonProps {
  answers: AssessmentAnswers;
  start: AssessmentStart;
  variant: 'primary' | 'secondary';
  onSaved: () => void;
}

/** Saves the profile, after asking when her edit would select another plan. */
export function FinishButton({
  answers,
  start,
  variant,
  onSaved,
}: FinishButtonProps): ReactNode {
  const { t } = useTranslation();
  const [saveProfile, { isLoading, error }] = useSaveProfileMutation();
  const [isAsking, setIsAsking] = useState(false);
  const fields = buildProfileFields(answers);
  const planType = selectPlanType(fields);
  const needsConfirmation =
    start.activePlanType !== null && start.activePlanType !== planType;

  async function saveAnswers(shouldReplacePlan: boolean): Promise<void> {
    setIsAsking(false);
    const result = await saveProfile({
      fields,
      lastPeriodStart: answers.lastPeriodStart ?? null,
      shouldReplacePlan,
    });
    if (!result.error) {
      onSaved();
    }
  }

  return (
    <>
      <SaveError error={error} />
      <Button
        label={t(
          start.isEditing ? 'onboarding.saveChanges' : 'onboarding.finish',
        )}
        variant={variant}
        isBusy={isLoading}
        onPress={() =>
          needsConfirmation ? setIsAsking(true) : saveAnswers(false)
        }
      />
      {isAsking && (
        <Sheet
          title={t('onboarding.replacePlan.title')}
          onClose={() => setIsAsking(false)}
          footer={
            <>
              <Button
                label={t('onboarding.replacePlan.confirm')}
                onPress={() => saveAnswers(true)}
              />
              <Button
                label={t('onboarding.replacePlan.keep')}
                variant="secondary"
                onPress={() => saveAnswers(false)}
              />
            </>
          }
        >
          <AppText>
            {t('onboarding.replacePlan.message', {
              plan: t(`plan.names.${planType}`),
            })}
          </AppText>
        </Sheet>
      )}
    </>
  );
}
