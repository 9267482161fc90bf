import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconTemperature from '@tabler/icons-react-native/IconTemperature';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import type { CycleState } from '../../domain/cycle/summarizeCycle';
import { addDays, type IsoDate } from '../../domain/dates';
import { useFormats } from '../../hooks/useFormats';
import { colors, radii } from '../../theme';
import { CycleOutlook } from './CycleOutlook';
import { PhaseRing } from './PhaseRing';
import { STATUS_APPEARANCE } from './statusAppearance';

/** Below this width in unscaled points, large text goes under the ring. */
const MIN_SIDE_BY_SIDE_WIDTH = 280;

/** The ring with today's phase and the next period; nothing without a current cycle. */
export function PhaseCard({ state }: { state: CycleState }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { width, fontScale } = useWindowDimensions();
  const { cycle, today, status, nextPeriod } = state;
  if (!cycle || !today || !status) {
    return null;
  }
  const { tone } = STATUS_APPEARANCE[status];
  const { ovulation } = cycle;
  const isConfirmed = status === 'luteal' && ovulation?.source === 'temp';

  const basis = describeBasis(cycle.startDate);
  const isStacked = width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;

  function describeBasis(startDate: IsoDate): string | null {
    if (isConfirmed) {
      return t('cycle.outlook.warmerSince', {
        date: formatDate(addDays(ovulation.date, 1), 'dayMonthShort'),
      });
    }
    if (status === 'late' || (status === 'menstruation' && nextPeriod)) {
      return t(
        status === 'late'
          ? 'cycle.outlook.lastStarted'
          : 'cycle.outlook.started',
        {
          date: formatDate(startDate, 'dayMonthShort'),
        },
      );
    }
    return nextPeriod && t('cycle.outlook.estimated');
  }

  return (
    <Card tone={tone} style={styles.card}>
      <Row gap={14} justify="center" isWrapping={isStacked}>
        <PhaseRing
          cycle={cycle}
          cycleDay={today.cycleDay}
          nextPeriod={nextPeriod}
          markerColor={tone.text}
          size={width < 390 ? 108 : 128}
        />
        <Column
          gap={6}
          isFlexible={!isStacked}
          style={isStacked && styles.stacked}
        >
          <Column gap={0}>
            <AppText role="heading" variant="section" color={tone.text}>
              {t(`cycle.status.${status}.title`)}
            </AppText>
            <AppText variant="small" color={tone.text}>
              {t(`cycle.status.${status}.hint`)}
            </AppText>
          </Column>
          <CycleOutlook
            status={status}
            startDate={cycle.startDate}
            nextPeriod={nextPeriod}
          />
          {basis && (
            <Row gap={4} align="flex-start">
              <Icon
                icon={isConfirmed ? IconTemperature : IconCalendar}
                size={16}
                color={colors.secondary}
              />
              <AppText variant="caption">{basis}</AppText>
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, borderRadius: radii.hero },
  stacked: { width: '100%' },
});
