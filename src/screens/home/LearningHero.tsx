import IconDeviceWatch from '@tabler/icons-react-native/IconDeviceWatch';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { HeroPanel } from '../../components/HeroPanel';
import { Icon } from '../../components/Icon';
import { InfoNote } from '../../components/InfoNote';
import { SegmentedProgress } from '../../components/SegmentedProgress';
import { Row } from '../../components/Stack';
import {
  QUALIFYING_WEAR_MINUTES,
  REQUIRED_BASELINE_DAYS,
} from '../../domain/baseline/baselineWindow';
import type { BaselineProgress } from '../../domain/scores/types';
import { useFormats } from '../../hooks/useFormats';
import { colors } from '../../theme';
import { HeroText } from './HeroText';

export function LearningHero({
  baseline,
}: {
  baseline: BaselineProgress;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormats();
  const { qualifyingDayCount, todayWearMinutes, uncountedDay } = baseline;

  return (
    <>
      <HeroPanel>
        <HeroText
          eyebrow={t('home.learning.day', {
            day: qualifyingDayCount + 1,
            total: REQUIRED_BASELINE_DAYS,
          })}
          title={t('home.learning.title')}
          message={t('home.learning.message')}
        />
        <SegmentedProgress
          segmentCount={REQUIRED_BASELINE_DAYS}
          filledCount={
            qualifyingDayCount +
            Math.min(1, todayWearMinutes / QUALIFYING_WEAR_MINUTES)
          }
          color={colors.goldOnGreen}
          trackColor={colors.glassStrong}
        />
        <Row gap={6}>
          <Icon icon={IconDeviceWatch} size={16} color={colors.onGreen} />
          <AppText variant="small" color={colors.onGreen}>
            {t(
              todayWearMinutes > 0
                ? 'home.learning.worn'
                : 'home.learning.notWorn',
              { duration: formatDuration(todayWearMinutes) },
            )}
          </AppText>
        </Row>
      </HeroPanel>
      {uncountedDay && (
        <InfoNote
          text={t(
            uncountedDay.wearMinutes > 0
              ? 'home.learning.uncounted'
              : 'home.learning.uncountedUnworn',
            {
              duration: formatDuration(uncountedDay.wearMinutes),
            },
          )}
        />
      )}
    </>
  );
}
