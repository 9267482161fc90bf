import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Pill } from '../../components/Pill';
import { ScoreRing } from '../../components/ScoreRing';
import { getScoreTone, PROFILE_ICONS } from '../../components/scoreStyles';
import { Row } from '../../components/Stack';
import {
  getScoreState,
  type DailyReport,
} from '../../domain/advice/scoreState';
import type { ScoreProfile } from '../../domain/scores/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { describeScore } from '../../i18n/describeScore';
import { colors } from '../../theme';

const CARD_PADDING = 14;
/** The padding and border on both sides of the title. */
export const SCORE_TITLE_INSET = 2 * (CARD_PADDING + 1);

interface ScoreCardProps {
  report: DailyReport;
  profile: ScoreProfile;
}

export function ScoreCard({ report, profile }: ScoreCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const state = getScoreState(report, profile);
  const { status, summary } = describeScore(useLanguage(), report, profile);
  const title = t(`common.scoreProfiles.${profile}`);
  const tone = getScoreTone(state);
  const isLearning = state.kind === 'learning';
  const label = [
    title,
    state.kind === 'scored' && String(state.score),
    status,
    !isLearning && summary,
  ];

  return (
    <Card
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ProfileDetail', { profile })}
      style={[
        styles.card,
        state.kind === 'notice' && { borderColor: tone.mark },
      ]}
    >
      <Row gap={4} align="flex-start" justify="space-between">
        <IconTile icon={PROFILE_ICONS[profile]} />
        <ScoreRing state={state} variant="card" />
      </Row>
      <AppText variant="cardTitle">{title}</AppText>
      {!isLearning && <Pill label={status} tone={tone} />}
      <AppText
        variant="small"
        {...(state.kind === 'needsEntry' && {
          weight: 'semiBold',
          color: colors.primary,
        })}
      >
        {isLearning ? status : summary}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 6, padding: CARD_PADDING },
});
