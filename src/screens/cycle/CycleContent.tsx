import IconCalendarHeart from '@tabler/icons-react-native/IconCalendarHeart';
import IconWaveSine from '@tabler/icons-react-native/IconWaveSine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateCard } from '../../components/StateCard';
import {
  adjustPatternForAge,
  type CycleOverview,
} from '../../domain/cycle/cycleOverview';
import type { IsoDate } from '../../domain/dates';
import type { Profile } from '../../domain/profile/types';
import { useToday } from '../../hooks/useToday';
import { CalendarCard } from './CalendarCard';
import { DelayPromptCard, MissedLogCard } from './CyclePrompts';
import { EvidenceSection } from './EvidenceSection';
import { GuidanceSection } from './GuidanceSection';
import { HistorySection } from './HistorySection';
import { PhaseCard } from './PhaseCard';
import { PromptCard } from './PromptCard';

interface CycleContentProps {
  overview: CycleOverview;
  profile: Profile;
  onLogDay: (date: IsoDate) => void;
  onLogPeriod: (date: IsoDate) => void;
}

/** The Cycle tab in a life stage with cycles. */
export function CycleContent({
  overview,
  profile,
  onLogDay,
  onLogPeriod,
}: CycleContentProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { cycle, nextPeriod, delayPrompt, suspectedMissedLog } = overview;
  const pattern =
    overview.pattern && adjustPatternForAge(overview.pattern, profile.ageYears);
  const topic = overview.status ?? 'between';
  const isPhase = topic !== 'between' && topic !== 'late';
  return (
    <>
      {cycle ? (
        <PhaseCard state={overview} />
      ) : (
        <StateCard
          icon={IconCalendarHeart}
          title={t('cycle.noPeriod.title')}
          message={t('cycle.noPeriod.message')}
          action={{
            label: t('cycle.logPeriod'),
            onPress: () => onLogPeriod(today),
          }}
        />
      )}
      {delayPrompt && (
        <DelayPromptCard prompt={delayPrompt} onLogPeriod={onLogPeriod} />
      )}
      {suspectedMissedLog && (
        <MissedLogCard cycle={suspectedMissedLog} onLogPeriod={onLogPeriod} />
      )}
      {pattern && !delayPrompt && (
        <PromptCard
          icon={IconWaveSine}
          title={t(`cycle.patterns.${pattern}.title`)}
          message={t(`cycle.patterns.${pattern}.message`)}
        />
      )}
      <CalendarCard hasPrediction={nextPeriod !== null} onDayPress={onLogDay} />
      <GuidanceSection
        title={t(
          isPhase ? 'cycle.guidance.phaseTitle' : 'cycle.guidance.generalTitle',
        )}
        topic={topic}
        dosha={profile.dosha}
      />
      <EvidenceSection overview={overview} />
      <HistorySection overview={overview} />
      {profile.lifeStage === 'perimenopause' && (
        <GuidanceSection
          title={t('cycle.guidance.perimenopauseTitle')}
          topic="perimenopause"
          dosha={profile.dosha}
        />
      )}
    </>
  );
}
