import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Stack';
import type { CalendarDay } from '../../domain/cycle/calendarDays';
import { CYCLE_PHASES } from '../../domain/cycle/types';
import { radii, tones } from '../../theme';
import { LogMark } from './CalendarDayCell';

/** Explains the colours and marks that `days` show. */
export function CalendarLegend({
  days,
}: {
  days: readonly CalendarDay[];
}): ReactNode {
  const { t } = useTranslation();
  const phases = CYCLE_PHASES.filter(phase =>
    days.some(day => day.phase === phase),
  );
  const logMarks = [true, false].filter(hasBleeding =>
    days.some(({ log }) => log && hasBleeding === (log.flow !== 'none')),
  );
  if (phases.length + logMarks.length === 0) {
    return null;
  }
  return (
    <View style={styles.legend}>
      {phases.map(phase => (
        <Row key={phase} gap={5}>
          <View
            style={[styles.swatch, { backgroundColor: tones[phase].mark }]}
          />
          <AppText variant="caption">{t(`cycle.phases.${phase}`)}</AppText>
        </Row>
      ))}
      {logMarks.map(hasBleeding => (
        <Row key={String(hasBleeding)} gap={5}>
          <LogMark hasBleeding={hasBleeding} />
          <AppText variant="caption">
            {t(
              hasBleeding
                ? 'cycle.calendar.bleeding'
                : 'cycle.calendar.otherLog',
            )}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 4,
    columnGap: 12,
    paddingHorizontal: 10,
  },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
});
