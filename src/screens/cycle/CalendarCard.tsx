import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { InfoNote } from '../../components/InfoNote';
import { Pill } from '../../components/Pill';
import { QueryFallback } from '../../components/QueryFallback';
import { Column, Row } from '../../components/Stack';
import {
  countSymptomDays,
  type CalendarDay,
} from '../../domain/cycle/calendarDays';
import { CYCLE_PHASES } from '../../domain/cycle/types';
import { getMonthStart, type IsoDate } from '../../domain/dates';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useToday } from '../../hooks/useToday';
import { useCycleMonthQuery } from '../../store/slices/cycleSlice';
import { colors, radii, tones } from '../../theme';
import { LogMark } from './CalendarDayCell';
import { CycleMonthGrid, useGridOverhang } from './CycleMonthGrid';

const FUTURE_MONTH_COUNT = 3;
const GRID_PADDING = 8;
const CARD_BORDER_WIDTH = 1;

interface CalendarCardProps {
  hasPrediction: boolean;
  onDayPress: (date: IsoDate) => void;
}

export function CalendarCard({
  hasPrediction,
  onDayPress,
}: CalendarCardProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { gutter } = useScreenPadding();
  const [monthOverride, setMonthOverride] = useState<IsoDate | null>(null);
  const month = monthOverride ?? getMonthStart(today);
  const monthQuery = useCycleMonthQuery(month);
  const days = monthQuery.data ?? [];
  const overhang = useGridOverhang(gutter + CARD_BORDER_WIDTH + GRID_PADDING);
  const hasEstimate = days.some(day => day.isEstimate);

  if (monthQuery.isError) {
    return <QueryFallback query={monthQuery} />;
  }
  return (
    <>
      <Card
        style={[
          styles.card,
          {
            paddingHorizontal: Math.max(0, GRID_PADDING - overhang),
            marginHorizontal: Math.min(0, GRID_PADDING - overhang),
          },
        ]}
      >
        <CycleMonthGrid
          month={month}
          lastMonth={getMonthStart(
            today,
            hasPrediction ? FUTURE_MONTH_COUNT : 0,
          )}
          highlightedDate={today}
          onMonthChange={next =>
            setMonthOverride(next === getMonthStart(today) ? null : next)
          }
          onDayPress={onDayPress}
        />
        <Legend days={days} />
        <MonthSymptoms days={days} />
      </Card>
      <InfoNote
        text={t(
          hasEstimate
            ? 'cycle.notContraception'
            : 'cycle.notContraceptionShort',
        )}
      />
    </>
  );
}

function Legend({ days }: { days: readonly CalendarDay[] }): ReactNode {
  const { t } = useTranslation();
  const phases = CYCLE_PHASES.filter(phase =>
    days.some(day => day.phase === phase),
  );
  return (
    <Row gap={4} isWrapping style={styles.legend}>
      {phases.map(phase => (
        <LegendItem key={phase} label={t(`cycle.phases.${phase}`)}>
          <View
            style={[styles.swatch, { backgroundColor: tones[phase].mark }]}
          />
        </LegendItem>
      ))}
      <LegendItem label={t('cycle.calendar.bleeding')}>
        <LogMark hasBleeding />
      </LegendItem>
      <LegendItem label={t('cycle.calendar.otherLog')}>
        <LogMark hasBleeding={false} />
      </LegendItem>
    </Row>
  );
}

function LegendItem({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Row gap={5}>
      {children}
      <AppText variant="caption">{label}</AppText>
    </Row>
  );
}

function MonthSymptoms({ days }: { days: readonly CalendarDay[] }): ReactNode {
  const { t } = useTranslation();
  const counts = countSymptomDays(days);
  if (counts.length === 0) {
    return null;
  }
  return (
    <Column gap={8} style={styles.symptoms}>
      <AppText variant="small" weight="semiBold">
        {t('cycle.monthSymptoms')}
      </AppText>
      <Row gap={6} isWrapping>
        {counts.map(({ symptom, dayCount }) => (
          <Pill
            key={symptom}
            tone={tones.neutral}
            label={`${t(`common.symptoms.${symptom}`)} · ${t('common.days', { count: dayCount })}`}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6 },
  legend: { columnGap: 12, paddingHorizontal: 10 },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
  symptoms: {
    marginHorizontal: 10,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
});
