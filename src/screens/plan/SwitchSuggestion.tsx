import IconMoonStars from '@tabler/icons-react-native/IconMoonStars';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SaveError } from '../../components/SaveError';
import { Column } from '../../components/Stack';
import {
  useDeclinePlanSwitchMutation,
  useSwitchPlanMutation,
} from '../../store/slices/planSlice';
import { tones } from '../../theme';
import { PlanNotice } from './PlanNotice';

export function SwitchSuggestion({
  restlessNightCount,
}: {
  restlessNightCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const [switchPlan, switchMutation] = useSwitchPlanMutation();
  const [declineSwitch, declineMutation] = useDeclinePlanSwitchMutation();
  return (
    <PlanNotice
      icon={IconMoonStars}
      tone={tones.kapha}
      title={t('plan.switch.title')}
      message={t('plan.switch.message', { count: restlessNightCount })}
    >
      <Column gap={8}>
        <Button
          label={t('plan.switch.accept')}
          isCompact
          isBusy={switchMutation.isLoading}
          onPress={() => switchPlan('reversal42')}
        />
        <Button
          label={t('plan.switch.decline')}
          variant="secondary"
          isCompact
          isBusy={declineMutation.isLoading}
          onPress={() => declineSwitch()}
        />
      </Column>
      <SaveError error={switchMutation.error ?? declineMutation.error} />
    </PlanNotice>
  );
}
