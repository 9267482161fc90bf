import IconAward from '@tabler/icons-react-native/IconAward';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/QueryFallback';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePlanDayQuery } from '../../store/slices/planSlice';
import { tones } from '../../theme';
import { ClockNotice } from './ClockNotice';
import { CurrentTasks } from './CurrentTasks';
import { PlanNotice } from './PlanNotice';
import { WalletPills } from './WalletPills';

/** Memoised, because Home renders with every new reading. */
export const TodayTasksSection = memo(function TodayTasksSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = usePlanDayQuery();
  const planDay = query.data;
  if (!planDay || query.isError) {
    return <QueryFallback query={query} />;
  }
  return (
    <>
      <SectionHeader title={t('plan.todayTasks')}>
        <WalletPills wallet={planDay.wallet} />
      </SectionHeader>
      {planDay.isClockBehind && (
        <ClockNotice planDate={planDay.plan.currentDate} />
      )}
      {planDay.plan.status === 'active' ? (
        <CurrentTasks planDay={planDay} />
      ) : (
        <PlanNotice
          icon={IconAward}
          tone={tones.coins}
          title={t('plan.next.homeTitle')}
          message={t('plan.next.homeMessage')}
        >
          <Button
            label={t('plan.next.homeAction')}
            isCompact
            onPress={() => navigation.navigate('Tabs', { screen: 'Plan' })}
          />
        </PlanNotice>
      )}
    </>
  );
});
