import { format } from 'date-fns/format';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';
import {
  countDaysBetween,
  getMinuteOfDay,
  parseClockTime,
  toIsoDate,
  type ClockTime,
  type IsoDate,
  type Timestamp,
} from '../domain/dates';
import type { Language } from '../domain/language';
import { i18n } from '.';

const DATE_PATTERNS = {
  dayMonth: 'd MMMM',
  dayMonthShort: 'd MMM',
  dayMonthYear: 'd MMMM yyyy',
  monthYear: 'MMMM yyyy',
  weekdayDayMonth: 'EEEE, d MMMM',
  weekdayShort: 'EEE',
} as const;

const DATE_FORMATS = {
  en: { locale: enIN, patterns: DATE_PATTERNS },
  // Hindi month names have no short forms in everyday use.
  hi: {
    locale: hi,
    patterns: { ...DATE_PATTERNS, dayMonthShort: DATE_PATTERNS.dayMonth },
  },
};

const numberFormats = new Map<number, Intl.NumberFormat>();

/** Hermes on Android builds each format through JNI, which is slow, so they are cached. */
function getNumberFormat(maximumFractionDigits: number): Intl.NumberFormat {
  const numberFormat =
    numberFormats.get(maximumFractionDigits) ??
    new Intl.NumberFormat('en-IN', { maximumFractionDigits });
  numberFormats.set(maximumFractionDigits, numberFormat);
  return numberFormat;
}

export interface Formats {
  formatDate(date: IsoDate, pattern?: keyof typeof DATE_PATTERNS): string;
  /** "Today", "Yesterday" or the date, with its year once it is far back. */
  formatRelativeDate(date: IsoDate, today: IsoDate): string;
  /** "7:42 am" or "सुबह 7:42", in India time. */
  formatTime(time: Timestamp | ClockTime): string;
  /** "Today, 7:42 am". */
  formatDateTime(timestamp: Timestamp, today: IsoDate): string;
  /** "6 h 5 min", "45 min" or "7 h". */
  formatDuration(minutes: number): string;
  /** Indian digit grouping, with at most `fractionDigits` decimals. */
  formatNumber(value: number, fractionDigits?: number): string;
}

export function getDayPeriod(
  minuteOfDay: number,
): 'morning' | 'afternoon' | 'evening' | 'night' {
  const hour = minuteOfDay / 60;
  if (hour < 4 || hour >= 20) return 'night';
  if (hour < 12) return 'morning';
  return hour < 16 ? 'afternoon' : 'evening';
}

export function createFormats(language: Language): Formats {
  const t = i18n.getFixedT(language);
  const { locale, patterns } = DATE_FORMATS[language];

  const formatDate: Formats['formatDate'] = (date, pattern = 'dayMonth') =>
    format(parseISO(date), patterns[pattern], {
      locale,
    });

  const formatRelativeDate: Formats['formatRelativeDate'] = (date, today) => {
    const age = countDaysBetween(date, today);
    if (age === 0 || age === 1) {
      return t(age === 0 ? 'common.today' : 'common.yesterday');
    }
    return formatDate(date, age > 300 ? 'dayMonthYear' : 'dayMonth');
  };

  const formatTime: Formats['formatTime'] = time => {
    const minuteOfDay =
      typeof time === 'string' ? parseClockTime(time) : getMinuteOfDay(time);
    const hour = Math.floor(minuteOfDay / 60);
    const minute = String(minuteOfDay % 60).padStart(2, '0');
    return t(`common.times.${getDayPeriod(minuteOfDay)}`, {
      time: `${hour % 12 || 12}:${minute}`,
      meridiem: hour < 12 ? 'am' : 'pm',
    });
  };

  return {
    formatDate,
    formatRelativeDate,
    formatTime,
    formatDateTime: (timestamp, today) =>
      `${formatRelativeDate(toIsoDate(timestamp), today)}, ${formatTime(timestamp)}`,
    formatDuration(minutes) {
      const hourCount = Math.floor(Math.round(minutes) / 60);
      const minuteCount = Math.round(minutes) % 60;
      const hourText = t('common.hours', { count: hourCount });
      const minuteText = t('common.minutes', { count: minuteCount });
      if (hourCount === 0) return minuteText;
      return minuteCount === 0 ? hourText : `${hourText} ${minuteText}`;
    },
    formatNumber: (value, fractionDigits = 0) =>
      getNumberFormat(fractionDigits).format(value),
  };
}
