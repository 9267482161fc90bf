import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { AddReadingCard } from '../../components/AddReadingCard';
import { PairBandCard } from '../../components/PairBandCard';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { lacksBand, type DailyReport } from '../../domain/advice/scoreState';
import { useSyncBandMutation } from '../../store/slices/bandSlice';
import { useDailyReportQuery } from '../../store/slices/reportSlice';
import { colors } from '../../theme';
import { NotificationPrompt } from '../alerts/NotificationPrompt';
import { BandNotices } from '../band/BandNotices';
import { SyncStatus } from '../band/SyncStatus';
import { CycleSummaryCard } from '../cycle/CycleSummaryCard';
import { TodayTasksSection } from '../plan/TodayTasksSection';
import { AdviceHero } from './AdviceHero';
import { HomeHeader } from './HomeHeader';
import { HomeNotices } from './HomeNotices';
import { LearningHero } from './LearningHero';
import { ScoreGrid } from './ScoreGrid';
import { StepsCard } from './StepsCard';

function BandSections({ report }: { report: DailyReport }): ReactNode {
  const { t } = useTranslation();
  const { snapshot, notices } = report;
  const { isReady } = snapshot.baseline;
  return (
    <>
      {!isReady && <LearningHero baseline={snapshot.baseline} />}
      {/* A safety notice is the day's advice; a second one could contradict it. */}
      {isReady && notices.length === 0 && <AdviceHero report={report} />}
      <BandNotices />
      <SectionHeader title={t('home.snapshot')}>
        <SyncStatus />
      </SectionHeader>
      <ScoreGrid report={report} />
      <StepsCard steps={snapshot.steps} usualSteps={snapshot.usualSteps} />
      <NotificationPrompt />
      {(!isReady || notices.length > 0) && <CycleSummaryCard />}
      <TodayTasksSection />
    </>
  );
}

function NoBandSections({ report }: { report: DailyReport }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <CycleSummaryCard />
      <TodayTasksSection />
      <SectionHeader title={t('home.snapshot')} />
      <ScoreGrid report={report} />
      <PairBandCard />
    </>
  );
}

export function HomeScreen(): ReactNode {
  const query = useDailyReportQuery();
  const [syncBand, { isLoading: isSyncing }] = useSyncBandMutation();
  const report = query.data;

  return (
    <Screen
      header={<HomeHeader dosha={report?.user.dosha} />}
      refreshControl={
        <RefreshControl
          refreshing={isSyncing}
          onRefresh={() => syncBand()}
          colors={[colors.primary]}
          tintColor={colors.primary}
        />
      }
    >
      {report ? (
        <>
          <HomeNotices notices={report.notices} />
          {lacksBand(report) ? (
            <NoBandSections report={report} />
          ) : (
            <BandSections report={report} />
          )}
          <AddReadingCard />
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
