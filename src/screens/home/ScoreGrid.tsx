import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardGrid } from '../../components/CardGrid';
import {
  getScoreState,
  type DailyReport,
} from '../../domain/advice/scoreState';
import { SCORE_PROFILES } from '../../domain/scores/types';
import { ScoreCard, SCORE_TITLE_INSET } from './ScoreCard';

/** Shows every card except those that only a band can fill. */
export function ScoreGrid({ report }: { report: DailyReport }): ReactNode {
  const { t } = useTranslation();
  const cells = SCORE_PROFILES.filter(
    profile => getScoreState(report, profile).kind !== 'needsBand',
  ).map(profile => ({
    title: t(`common.scoreProfiles.${profile}`),
    card: <ScoreCard report={report} profile={profile} />,
  }));
  return (
    cells.length > 0 && (
      <CardGrid
        cells={cells}
        titleVariant="cardTitle"
        titleInset={SCORE_TITLE_INSET}
      />
    )
  );
}
