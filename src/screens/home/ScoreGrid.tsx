import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { FadeInView } from '../../components/FadeInView';
import { Row } from '../../components/Stack';
import {
  getScoreState,
  type DailyReport,
} from '../../domain/advice/scoreState';
import { SCORE_PROFILES } from '../../domain/scores/types';
import { ScoreCard } from './ScoreCard';

/** Below this width in text-scaled points, two columns would break words. */
const MIN_TWO_COLUMN_WIDTH = 270;

/** Shows every card except those that only a band can fill. */
export function ScoreGrid({ report }: { report: DailyReport }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const cellStyle =
    width / fontScale < MIN_TWO_COLUMN_WIDTH
      ? styles.fullCell
      : styles.halfCell;
  const profiles = SCORE_PROFILES.filter(
    profile => getScoreState(report, profile).kind !== 'needsBand',
  );
  if (profiles.length === 0) {
    return null;
  }
  return (
    <Row align="stretch" isWrapping>
      {profiles.map((profile, index) => (
        <FadeInView key={profile} index={index} style={cellStyle}>
          <ScoreCard report={report} profile={profile} />
        </FadeInView>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  halfCell: { flexGrow: 1, flexBasis: '40%' },
  fullCell: { width: '100%' },
});
