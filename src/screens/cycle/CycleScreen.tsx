import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/QueryFallback';
import { SafetyNoticeCard } from '../../components/SafetyNoticeCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { IsoDate } from '../../domain/dates';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import { useCycleOverviewQuery } from '../../store/slices/cycleSlice';
import { useProfileQuery } from '../../store/slices/profileSlice';
import { CycleContent } from './CycleContent';
import { LifeStageContent } from './LifeStageContent';
import { LogSheet, type LogRequest } from './log/LogSheet';
import { isStageWithoutCycles } from './stagesWithoutCycles';

export function CycleScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormats();
  const today = useToday();
  const overviewQuery = useCycleOverviewQuery();
  const { data: profile } = useProfileQuery();
  const [logRequest, setLogRequest] = useState<LogRequest | null>(null);
  const overview = overviewQuery.data;
  const logDay = (date: IsoDate): void =>
    setLogRequest({ date, isPeriod: false });
  const logPeriod = (date: IsoDate): void =>
    setLogRequest({ date, isPeriod: true });

  function renderContent(): ReactNode {
    if (!overview || !profile) {
      return <QueryFallback query={overviewQuery} />;
    }
    const { lifeStage, dosha } = profile;
    return isStageWithoutCycles(lifeStage) ? (
      <LifeStageContent
        overview={overview}
        lifeStage={lifeStage}
        dosha={dosha}
        onLogDay={logDay}
      />
    ) : (
      <CycleContent
        overview={overview}
        profile={profile}
        onLogDay={logDay}
        onLogPeriod={logPeriod}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(
            profile && isStageWithoutCycles(profile.lifeStage)
              ? 'cycle.logTitle'
              : 'cycle.title',
          )}
        >
          <Button
            isCompact
            icon={IconPlus}
            label={t('cycle.logToday')}
            onPress={() => logDay(today)}
          />
        </ScreenHeader>
      }
    >
      {overview?.notices.map(({ kind, date }) => (
        <SafetyNoticeCard
          key={kind}
          kind={kind}
          caption={
            kind === 'absentPeriod'
              ? undefined
              : formatRelativeDate(date, today)
          }
        />
      ))}
      {renderContent()}
      {logRequest && (
        <LogSheet request={logRequest} onClose={() => setLogRequest(null)} />
      )}
    </Screen>
  );
}
