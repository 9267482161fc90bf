import {
  insertAlerts,
  listAlertsActiveSince,
} from '../../database/alertRepository';
import { listDailyVitals } from '../../database/dailyVitalsRepository';
import type { SqlExecutor } from '../../database/types';
import { findSpo2Drops } from '../../domain/alerts/findSpo2Drops';
import { BASELINE_WINDOW_DAYS } from '../../domain/baseline/baselineWindow';
import {
  listValues,
  MIN_BASELINE_VALUES,
} from '../../domain/baseline/computeBaseline';
import { addDays, DAY_MS, toIsoDate, type IsoDate } from '../../domain/dates';
import type { StoredReading } from '../../domain/readings/types';
import { computeMedian } from '../../domain/statistics';

async function findUsualSpo2(
  sql: SqlExecutor,
  date: IsoDate,
): Promise<number | null> {
  const days = await listDailyVitals(
    sql,
    addDays(date, -BASELINE_WINDOW_DAYS),
    addDays(date, -1),
  );
  const values = listValues(days, 'spo2');
  return values.length >= MIN_BASELINE_VALUES ? computeMedian(values) : null;
}

/** Lists an alert for each drop in `spo2Readings` that is 24 hours from every other. */
export async function recordSpo2Alerts(
  sql: SqlExecutor,
  spo2Readings: readonly StoredReading[],
): Promise<void> {
  // Newest first, so that an old back-filled drop cannot silence a current one.
  for (const drop of findSpo2Drops(spo2Readings).reverse()) {
    const date = toIsoDate(drop.endedAt);
    const records = await listAlertsActiveSince(sql, addDays(date, -1));
    const isReported = records.some(
      ({ kind, raisedAt }) =>
        kind === 'spo2' && Math.abs(raisedAt - drop.endedAt) < DAY_MS,
    );
    if (!isReported) {
      await insertAlerts(sql, [
        {
          kind: 'spo2',
          raisedAt: drop.endedAt,
          lastDate: date,
          isFollowUp: false,
          finding: {
            rule: 'spo2Low',
            value: drop.medianValue,
            usualValue: await findUsualSpo2(sql, date),
            durationMin: drop.durationMin,
          },
        },
      ]);
    }
  }
}
