import IconZzz from '@tabler/icons-react-native/IconZzz';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoNote } from '../../components/InfoNote';
import { hasCarriedOverScores } from '../../domain/advice/carryOver';
import { hasBandScore } from '../../domain/advice/scoreState';
import type { DailySnapshot } from '../../domain/scores/types';

/** Says when today's band scores arrive, until they have. */
export function ScoreTimingNote({
  snapshot,
}: {
  snapshot: DailySnapshot;
}): ReactNode {
  const { t } = useTranslation();
  if (hasCarriedOverScores(snapshot)) {
    return <InfoNote icon={IconZzz} text={t('home.carriedOver')} />;
  }
  return (
    snapshot.baseline.isReady &&
    !snapshot.isSleepPending &&
    !hasBandScore(snapshot) && (
      <InfoNote icon={IconZzz} text={t('home.waitingForSleep')} />
    )
  );
}
