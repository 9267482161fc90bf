import { listAlerts } from '../../src/database/alertRepository';
import { listDailyVitals } from '../../src/database/dailyVitalsRepository';
import {
  listReadings,
  listSleepSessions,
} from '../../src/database/readingRepository';
import type { IsoDate } from '../../src/domain/dates';
import type { BandMetric } from '../../src/domain/readings/types';
import { loadBandStatus } from '../../src/services/band/loadBandStatus';
import type { ServiceContext } from '../../src/services/context';

const ALL_TIME = { start: 0, end: Date.parse('2040-01-01') };

export async function loadReadings(
  context: ServiceContext,
  metric?: BandMetric,
) {
  const readings = await context.database.read(sql =>
    listReadings(sql, ALL_TIME),
  );
  return readings.filter(
    reading => reading.metric === (metric ?? reading.metric),
  );
}

export function loadSleepSessions(context: ServiceContext) {
  return context.database.read(sql => listSleepSessions(sql, ALL_TIME));
}

export async function loadVitals(context: ServiceContext, date: IsoDate) {
  const [vitals] = await context.database.read(sql =>
    listDailyVitals(sql, date, date),
  );
  return vitals;
}

export async function loadNoticeKinds(context: ServiceContext) {
  return (await loadBandStatus(context)).notices.map(({ kind }) => kind);
}

export async function loadAlertRules(context: ServiceContext) {
  const alerts = await context.database.read(sql => listAlerts(sql, 0, 100));
  return alerts.map(({ finding }) => finding.rule);
}
