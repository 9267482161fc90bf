import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePlanDayQuery } from '../../store/slices/planSlice';
import { ActivePlan } from './ActivePlan';
import { ClockNotice } from './ClockNotice';
import { CompletedPlan } from './CompletedPlan';
import { WalletPills } from './WalletPills';

export function PlanScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePlanDayQuery();
  // After a failed reload the cached tasks may be outdated or no longer safe.
  const planDay = query.isError ? null : query.data;
  const header = (
    <ScreenHeader title={t('plan.title')}>
      {planDay && <WalletPills wallet={planDay.wallet} />}
    </ScreenHeader>
  );
  if (!planDay) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const { plan } = planDay;
  return (
    // A new day or plan resets the scroll position and the selected day.
    <Screen key={`${plan.id} ${plan.currentDate}`} header={header}>
      {planDay.isClockBehind && <ClockNotice planDate={plan.currentDate} />}
      {plan.status === 'active' ? (
        <ActivePlan planDay={planDay} />
      ) : (
        <CompletedPlan planDay={planDay} />
      )}
    </Screen>
  );
}
