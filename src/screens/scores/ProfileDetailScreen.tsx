import IconMoon from '@tabler/icons-react-native/IconMoon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AddReadingCard } from '../../components/AddReadingCard';
import { AdviceSection } from '../../components/AdviceSection';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { HeroScreen } from '../../components/HeroScreen';
import { InfoNote } from '../../components/InfoNote';
import { Pill } from '../../components/Pill';
import { QueryFallback } from '../../components/QueryFallback';
import { SafetyNoticeCard } from '../../components/SafetyNoticeCard';
import { ScoreRing } from '../../components/ScoreRing';
import { getScoreTone } from '../../components/scoreStyles';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Column, Row } from '../../components/Stack';
import { isAdviceWithheld } from '../../domain/advice/dailyFocus';
import {
  getScoreState,
  type DailyReport,
} from '../../domain/advice/scoreState';
import { PROFILE_INPUTS } from '../../domain/scores/scoreDay';
import type { ScoreProfile } from '../../domain/scores/types';
import { useFormats } from '../../hooks/useFormats';
import { useLanguage } from '../../hooks/useLanguage';
import { describeScore } from '../../i18n/describeScore';
import { formatMeasurement } from '../../i18n/formatMeasurement';
import type { StackScreenProps } from '../../navigation/routes';
import { useDailyReportQuery } from '../../store/slices/reportSlice';
import { colors, shadows, tones } from '../../theme';
import { InputRow } from './InputRow';
import { RecentScores } from './RecentScores';

const PROFILES_WITH_MANUAL_INPUTS: readonly ScoreProfile[] = [
  'cardiac',
  'respiratory',
  'circulatory',
];

interface SectionProps {
  report: DailyReport;
  profile: ScoreProfile;
}

function ScoreSummary({ report, profile }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const state = getScoreState(report, profile);
  const { status, explanation } = describeScore(useLanguage(), report, profile);
  // The notice's own card follows directly, with the same title as `explanation`.
  const reading = state.kind === 'notice' && state.notice.reading;
  return (
    <Row gap={16} isWrapping>
      <ScoreRing state={state} variant="hero" />
      <Column gap={8} style={styles.summary}>
        <Pill label={status} tone={getScoreTone(state)} />
        <AppText variant="cardTitle" weight="medium" color={colors.white}>
          {reading ? formatMeasurement(reading, t, formats) : explanation}
        </AppText>
      </Column>
    </Row>
  );
}

function ScoreDetails({ report, profile }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const state = getScoreState(report, profile);
  const isLuteal = report.snapshot.scores[profile].inputs.some(
    ({ comparison }) => comparison?.isLutealBaseline,
  );
  return (
    <>
      {state.kind === 'notice' && <SafetyNoticeCard kind={state.notice.kind} />}
      <Card style={styles.inputs}>
        {PROFILE_INPUTS[profile].map(inputKey => (
          <InputRow
            key={inputKey}
            report={report}
            profile={profile}
            inputKey={inputKey}
          />
        ))}
      </Card>
      {isLuteal && (
        <InfoNote
          icon={IconMoon}
          tone={tones.luteal}
          text={t('advice.lutealNote')}
        />
      )}
      {state.kind === 'scored' && !isAdviceWithheld(report) && (
        <AdviceSection report={report} finding={state.finding} />
      )}
      {state.kind !== 'notice' && (
        <RecentScores snapshot={report.snapshot} profile={profile} />
      )}
      {PROFILES_WITH_MANUAL_INPUTS.includes(profile) && <AddReadingCard />}
      <InfoNote
        text={`${t(`home.detail.about.${profile}`)}\n\n${t('home.detail.meaning')}`}
      />
    </>
  );
}

export function ProfileDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ProfileDetail'>): ReactNode {
  const { t } = useTranslation();
  const { profile } = route.params;
  const query = useDailyReportQuery();
  const report = query.data;
  return (
    <HeroScreen
      hero={
        <>
          <ScreenHeader
            title={t(`common.scoreProfiles.${profile}`)}
            isOnGreen
            onBack={navigation.goBack}
          />
          {report && <ScoreSummary report={report} profile={profile} />}
        </>
      }
    >
      {report ? (
        <ScoreDetails report={report} profile={profile} />
      ) : (
        <QueryFallback query={query} />
      )}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  inputs: { gap: 18, boxShadow: shadows.card },
});
