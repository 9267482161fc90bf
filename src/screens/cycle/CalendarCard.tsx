import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { InfoNote } from '../../components/InfoNote';
import { MonthGrid } from '../../components/MonthGrid';
import { Pill } from '../../components/Pill';
import { QueryFallback } from '../../components/QueryFallback';
import { Column, Row } from '../../components/Stack';
import {
  countSymptomDays,
  type CalendarDay,
} from '../../domain/cycle/calendarDays';
import {
  countDaysBetween,
  getMonthStart,
  type IsoDate,
} from '../../domain/dates';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { useToday } from '../../hooks/useToday';
import { useCycleMonthQuery } from '../../store/slices/cycleSlice';
import { colors, sizes, tones } from '../../theme';
import { CalendarDayCell } from './CalendarDayCell';
import { CalendarLegend } from './CalendarLegend';

const FUTURE_MONTH_COUNT = 3;
const GRID_PADDING = 8;

/** Seven touch targets, the card's border and room for rounding. */
const MIN_CARD_WIDTH = 7 * sizes.touchTarget + 4;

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
  const { width } = useWindowDimensions();
  // Null follows the current month across midnight.
  const [chosenMonth, setChosenMonth] = useState<IsoDate | null>(null);
  const month = chosenMonth ?? getMonthStart(today);
  const monthQuery = useCycleMonthQuery(month);
  const days = monthQuery.data ?? [];
  // Negative on a narrow phone, where the card reaches into the gutters.
  const spareWidth = Math.min(
    GRID_PADDING,
    (width - MIN_CARD_WIDTH) / 2 - gutter,
  );

  function renderDay(date: IsoDate): ReactNode {
    const day = monthQuery.currentData?.[countDaysBetween(month, date)];
    return (
      <CalendarDayCell
        day={day ?? { date, phase: null, isEstimate: false, log: null }}
        today={today}
        onPress={onDayPress}
      />
    );
  }

  if (monthQuery.isError) {
    return <QueryFallback query={monthQuery} />;
  }
  return (
    <>
      <Card
        style={[
          styles.card,
          {
            paddingHorizontal: Math.max(0, spareWidth),
            marginHorizontal: Math.min(0, spareWidth),
          },
        ]}
      >
        <MonthGrid
          month={month}
          lastMonth={getMonthStart(
            today,
            hasPrediction ? FUTURE_MONTH_COUNT : 0,
          )}
          onMonthChange={next =>
            setChosenMonth(next === getMonthStart(today) ? null : next)
          }
          renderDay={renderDay}
        />
        <CalendarLegend days={days} />
        <MonthSymptoms days={days} />
      </Card>
      <InfoNote
        text={t(
          days.some(day => day.isEstimate)
            ? 'cycle.estimateNote'
            : 'cycle.logNote',
        )}
      />
    </>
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
  symptoms: {
    marginHorizontal: 10,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
});
