import { listCycleLogs } from '../../database/cycleLogRepository';
import {
  listCalendarDays,
  type CalendarDay,
} from '../../domain/cycle/calendarDays';
import { addDays, getMonthStart, type IsoDate } from '../../domain/dates';
import { getToday, type ServiceContext } from '../context';
import { loadCycleHistory } from './loadCycleHistory';

/** Returns every day of the month that begins on `firstDate`. */
export function loadCycleMonth(
  context: ServiceContext,
  firstDate: IsoDate,
): Promise<CalendarDay[]> {
  const today = getToday(context);
  const lastDate = addDays(getMonthStart(firstDate, 1), -1);
  return context.database.read(async sql =>
    listCalendarDays(
      await loadCycleHistory(
        sql,
        firstDate < today ? firstDate : today,
        lastDate,
      ),
      await listCycleLogs(sql, firstDate, lastDate),
      { firstDate, lastDate },
      today,
    ),
  );
}
