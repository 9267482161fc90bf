import {
  countDaysBetween,
  DAY_MS,
  getDayStart,
  toIsoDate,
  type IsoDate,
  type Timestamp,
} from '../dates';
import { CLOSING_DAY_COUNT, FOLLOW_UP_DAY_COUNT } from './episodes';
import type {
  AlertRecord,
  DailyAlert,
  EpisodeKind,
  NewAlertRecord,
  OpenEpisodes,
} from './types';

interface EvaluatedDay {
  episodes: OpenEpisodes;
  alerts: readonly DailyAlert[];
}

interface EpisodeSpan {
  kind: EpisodeKind;
  raisedDate: IsoDate;
  lastDate: IsoDate;
  /** Those raised on the evaluated days; the opening one may be earlier. */
  alerts: DailyAlert[];
}

function listEpisodeSpans(
  days: readonly EvaluatedDay[],
  kind: EpisodeKind,
): EpisodeSpan[] {
  const spansByDate = new Map<IsoDate, EpisodeSpan>();
  for (const { episodes, alerts } of days) {
    const episode = episodes[kind];
    if (episode) {
      const { raisedDate, lastDate } = episode;
      spansByDate.set(raisedDate, {
        kind,
        raisedDate,
        lastDate,
        alerts: [
          ...(spansByDate.get(raisedDate)?.alerts ?? []),
          ...alerts.filter(alert => alert.kind === kind),
        ],
      });
    }
  }
  return [...spansByDate.values()];
}

/** True when too few days lie between `record` and `span` to close an episode. */
function isSameEpisode(record: AlertRecord, span: EpisodeSpan): boolean {
  return (
    record.kind === span.kind &&
    countDaysBetween(record.lastDate, span.raisedDate) <= CLOSING_DAY_COUNT &&
    countDaysBetween(span.lastDate, toIsoDate(record.raisedAt)) <=
      CLOSING_DAY_COUNT
  );
}

function isAlreadyReported(alert: DailyAlert, record: AlertRecord): boolean {
  const ageDays = countDaysBetween(toIsoDate(record.raisedAt), alert.date);
  return (
    !alert.isFollowUp || record.isFollowUp || ageDays < FOLLOW_UP_DAY_COUNT
  );
}

/**
 * Compares the episodes of the evaluated `days` with the stored `records`.
 * A late log or back-fill can move an episode's dates, so they are matched by
 * overlap: she hears of each episode once, and no stored alert is withdrawn.
 */
export function reconcileAlerts(
  days: readonly EvaluatedDay[],
  records: readonly AlertRecord[],
  now: Timestamp,
): { newRecords: NewAlertRecord[]; extendedRecords: AlertRecord[] } {
  const newRecords: NewAlertRecord[] = [];
  const extendedRecords: AlertRecord[] = [];
  for (const kind of ['vitals', 'sleep'] as const) {
    for (const span of listEpisodeSpans(days, kind)) {
      const { lastDate } = span;
      const matches = records.filter(record => isSameEpisode(record, span));
      extendedRecords.push(
        ...matches
          .filter(record => record.lastDate < lastDate)
          .map(record => ({ ...record, lastDate })),
      );
      newRecords.push(
        ...span.alerts
          .filter(
            alert => !matches.some(record => isAlreadyReported(alert, record)),
          )
          .map(({ date, finding, isFollowUp }) => ({
            kind,
            // A back-filled alert takes the last instant of its own date.
            raisedAt: Math.min(now, getDayStart(date) + DAY_MS - 1),
            lastDate,
            finding,
            isFollowUp,
          })),
      );
    }
  }
  return { newRecords, extendedRecords };
}
