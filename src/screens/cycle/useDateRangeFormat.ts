import { useTranslation } from 'react-i18next';
import type { DateRange } from '../../domain/cycle/types';
import { getMonthStart, type IsoDate } from '../../domain/dates';
import { useFormats } from '../../hooks/useFormats';

/** Returns a formatter that gives "18 to 22 January" or "30 Jan to 3 Feb". */
export function useDateRangeFormat(): (range: DateRange) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  return ({ firstDate, lastDate }) => {
    if (firstDate === lastDate) {
      return formatDate(firstDate);
    }
    return t(
      'cycle.dateRange',
      getMonthStart(firstDate) === getMonthStart(lastDate)
        ? { first: getDayOfMonth(firstDate), last: formatDate(lastDate) }
        : {
            first: formatDate(firstDate, 'dayMonthShort'),
            last: formatDate(lastDate, 'dayMonthShort'),
          },
    );
  };
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}
