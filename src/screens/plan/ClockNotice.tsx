import IconClockExclamation from '@tabler/icons-react-native/IconClockExclamation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SaveError } from '../../components/SaveError';
import type { IsoDate } from '../../domain/dates';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import { useAcceptPhoneDateMutation } from '../../store/slices/planSlice';
import { tones } from '../../theme';
import { PlanNotice } from './PlanNotice';

export function ClockNotice({ planDate }: { planDate: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const today = useToday();
  const [acceptPhoneDate, mutation] = useAcceptPhoneDateMutation();
  return (
    <PlanNotice
      icon={IconClockExclamation}
      tone={tones.warning}
      title={t('plan.clockBehind.title')}
      message={t('plan.clockBehind.message', {
        planDate: formatDate(planDate, 'dayMonthYear'),
        phoneDate: formatDate(today, 'dayMonthYear'),
      })}
    >
      <Button
        label={t('plan.clockBehind.action')}
        variant="secondary"
        isCompact
        isBusy={mutation.isLoading}
        onPress={() => acceptPhoneDate()}
      />
      <SaveError error={mutation.error} />
    </PlanNotice>
  );
}
