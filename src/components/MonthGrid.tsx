import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  addDays,
  getMonthStart,
  getWeekday,
  listDates,
  type IsoDate,
} from '../domain/dates';
import { useFormats } from '../hooks/useFormats';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

interface MonthGridProps {
  /** The first day of the month. */
  month: IsoDate;
  /** The last month that the next button reaches. */
  lastMonth: IsoDate;
  onMonthChange: (month: IsoDate) => void;
  renderDay: (date: IsoDate) => ReactNode;
}

/** A month from Sunday to Saturday. A 44-point day needs 308 points of width. */
export function MonthGrid({
  month,
  lastMonth,
  onMonthChange,
  renderDay,
}: MonthGridProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const nextMonth = getMonthStart(month, 1);
  const firstSunday = addDays(month, -getWeekday(month));
  const dates = listDates(firstSunday, addDays(nextMonth, -1));

  return (
    <Column gap={2}>
      <Row justify="space-between">
        <IconButton
          icon={IconChevronLeft}
          label={t('common.previousMonth')}
          variant="plain"
          onPress={() => onMonthChange(getMonthStart(month, -1))}
        />
        <AppText variant="cardTitle" aria-live="polite">
          {formatDate(month, 'monthYear')}
        </AppText>
        <IconButton
          icon={IconChevronRight}
          label={t('common.nextMonth')}
          variant="plain"
          isDisabled={month >= lastMonth}
          onPress={() => onMonthChange(nextMonth)}
        />
      </Row>
      <Row aria-hidden gap={0}>
        {dates.slice(0, 7).map(date => (
          <AppText
            key={date}
            variant="caption"
            align="center"
            style={styles.cell}
          >
            {formatDate(date, 'weekdayShort')}
          </AppText>
        ))}
      </Row>
      <Row gap={0} isWrapping>
        {dates.map(date => (
          <View key={date} style={styles.cell}>
            {date >= month && renderDay(date)}
          </View>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Just under a seventh, so that rounding never wraps the last cell.
  cell: { width: '14.28%' },
});
