import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { MonthGrid } from '../../components/MonthGrid';
import { countDaysBetween, type IsoDate } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import { useCycleMonthQuery } from '../../store/slices/cycleSlice';
import { sizes } from '../../theme';
import { CalendarDayCell } from './CalendarDayCell';

const MIN_GRID_WIDTH = 7 * sizes.touchTarget + 2;

interface CycleMonthGridProps {
  month: IsoDate;
  lastMonth: IsoDate;
  highlightedDate: IsoDate;
  onMonthChange: (month: IsoDate) => void;
  onDayPress: (date: IsoDate) => void;
}

/** Returns how far a grid must reach past `inset` on each side for its days to stay 44 points wide. */
export function useGridOverhang(inset: number): number {
  const { width } = useWindowDimensions();
  return Math.max(0, inset - (width - MIN_GRID_WIDTH) / 2);
}

export function CycleMonthGrid({
  month,
  lastMonth,
  highlightedDate,
  onMonthChange,
  onDayPress,
}: CycleMonthGridProps): ReactNode {
  const today = useToday();
  const { currentData: days } = useCycleMonthQuery(month);
  return (
    <MonthGrid
      month={month}
      lastMonth={lastMonth}
      onMonthChange={onMonthChange}
      renderDay={date => (
        <CalendarDayCell
          day={
            days?.[countDaysBetween(month, date)] ?? {
              date,
              phase: null,
              isEstimate: false,
              log: null,
            }
          }
          today={today}
          isHighlighted={date === highlightedDate}
          onPress={onDayPress}
        />
      )}
    />
  );
}
