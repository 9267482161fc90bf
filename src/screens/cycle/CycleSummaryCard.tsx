import IconCalendarHeart from '@tabler/icons-react-native/IconCalendarHeart';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Column, Row } from '../../components/Stack';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCycleSummaryQuery } from '../../store/slices/cycleSlice';
import { useProfileQuery } from '../../store/slices/profileSlice';
import { colors, tones } from '../../theme';
import { CycleOutlook } from './CycleOutlook';
import { PhaseRing } from './PhaseRing';
import { isStageWithoutCycles, STAGE_ICONS } from './stagesWithoutCycles';
import { STATUS_APPEARANCE } from './statusAppearance';

/** Home's link to the Cycle tab, for every life stage. */
export function CycleSummaryCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: summary } = useCycleSummaryQuery();
  const { data: profile } = useProfileQuery();
  if (!summary || !profile) {
    return null;
  }
  const { cycle, today, status, nextPeriod } = summary;
  const { lifeStage } = profile;

  function renderContent(): ReactNode {
    if (isStageWithoutCycles(lifeStage)) {
      return (
        <ListRow
          icon={STAGE_ICONS[lifeStage]}
          title={t(`cycle.stages.${lifeStage}.label`)}
          subtitle={t('cycle.stages.summary')}
          hasChevron
        />
      );
    }
    if (!cycle || !today || !status) {
      return (
        <ListRow
          icon={IconCalendarHeart}
          tone={tones.menstruation}
          title={t('cycle.noPeriod.title')}
          subtitle={t('cycle.noPeriod.summary')}
          hasChevron
        />
      );
    }
    const { tone } = STATUS_APPEARANCE[status];
    // Home has no room to explain these two names, so it uses their plain words.
    const isTechnicalName = status === 'follicular' || status === 'luteal';
    return (
      <Row>
        <PhaseRing
          cycle={cycle}
          cycleDay={today.cycleDay}
          nextPeriod={nextPeriod}
          markerColor={tone.text}
          size={84}
        />
        <Column gap={2} isFlexible>
          <AppText variant="cardTitle" color={tone.text}>
            {t(`cycle.status.${status}.${isTechnicalName ? 'hint' : 'title'}`)}
          </AppText>
          <CycleOutlook
            status={status}
            startDate={cycle.startDate}
            nextPeriod={nextPeriod}
          />
          {status === 'late' && (
            <AppText variant="small">
              {t('cycle.prompts.missedLog.title')}
            </AppText>
          )}
        </Column>
        <Icon icon={IconChevronRight} color={colors.hint} />
      </Row>
    );
  }

  return (
    <Card onPress={() => navigation.navigate('Tabs', { screen: 'Cycle' })}>
      {renderContent()}
    </Card>
  );
}
