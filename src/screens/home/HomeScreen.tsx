import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { AddReadingCard } from '../../components/AddReadingCard';
import { AdviceSection } from '../../components/AdviceSection';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import {
  findUrgentAlert,
  isAdviceWithheld,
} from '../../domain/advice/dailyFocus';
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
import { PairBandCard } from './PairBandCard';
import { ScoreGrid } from './ScoreGrid';
import { ScoreTimingNote } from './ScoreTimingNote';
import { StepsCard } from './StepsCard';

function BandSections({ report }: { report: DailyReport }): ReactNode {
  const { t } = useTranslation();
  const { snapshot } = report;
  const { isReady } = snapshot.baseline;
  const hasAdvice = !isAdviceWithheld(report);
  return (
    <>
      {!isReady && <LearningHero baseline={snapshot.baseline} />}
      {isReady && hasAdvice && <AdviceHero report={report} />}
      <BandNotices />
      <SectionHeader title={t('home.snapshot')}>
        <SyncStatus />
      </SectionHeader>
      <ScoreTimingNote snapshot={snapshot} />
      <ScoreGrid report={report} />
      <StepsCard steps={snapshot.steps} usualSteps={snapshot.usualSteps} />
      <NotificationPrompt />
      {!isReady && hasAdvice && (
        <AdviceSection report={report} finding={null} />
      )}
      {!(isReady && hasAdvice) && <CycleSummaryCard />}
      <TodayTasksSection />
    </>
  );
}

function NoBandSections({ report }: { report: DailyReport }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {!isAdviceWithheld(report) && <AdviceHero report={report} />}
      <CycleSummaryCard />
      <TodayTasksSection />
      <SectionHeader title={t('home.snapshot')} />
      <ScoreGrid report={report} />
      <PairBandCard />
    </>
  );
}

/** Changes when the top of Home has something new to say. */
function getHeadlineKey(report: DailyReport): string {
  return [
    report.snapshot.date,
    findUrgentAlert(report)?.id,
    ...report.notices.map(({ kind }) => kind),
  ].join();
}

export function HomeScreen(): ReactNode {
  const query = useDailyReportQuery();
  const [syncBand, { isLoading: isSyncing }] = useSyncBandMutation();
  const report = query.data;

  return (
    <Screen
      header={<HomeHeader user={report?.user} />}
      scrollResetKey={report && getHeadlineKey(report)}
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
          <HomeNotices report={report} />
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
