import IconPlant2 from '@tabler/icons-react-native/IconPlant2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { selectPlanType } from '../../domain/plan/selectPlanType';
import { PLAN_LENGTH_DAYS } from '../../domain/plan/types';
import type { Profile, Symptom } from '../../domain/profile/types';

export function PlanReasonCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const planType = selectPlanType(profile);
  const { symptoms } = profile;
  const hasPoorSleepRating =
    selectPlanType({ ...profile, symptoms: [] }) === 'reversal42';
  const reasons = [
    ...new Set<Symptom>(
      hasPoorSleepRating ? ['poorSleep', ...symptoms] : symptoms,
    ),
  ]
    .map(symptom => t(`common.symptoms.${symptom}`).toLowerCase())
    .join(', ');

  return (
    <Card>
      <ListRow
        icon={IconPlant2}
        title={t(`plan.names.${planType}`)}
        subtitle={t('onboarding.result.planLength', {
          count: PLAN_LENGTH_DAYS[planType],
        })}
      />
      <AppText>
        {planType === 'reversal42'
          ? t('onboarding.result.reversalReason', { reasons })
          : t('onboarding.result.enhancementReason')}
      </AppText>
      <AppText variant="caption">{t('plan.disclaimer')}</AppText>
    </Card>
  );
}
