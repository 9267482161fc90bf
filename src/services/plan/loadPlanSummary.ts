import { listAlertsActiveSince } from '../../database/alertRepository';
import { listBandChangeDates } from '../../database/bandRepository';
import { listDailyVitals } from '../../database/dailyVitalsRepository';
import { findFirstBaselineSpan } from '../../database/firstBaselineRepository';
import { listTasks } from '../../database/taskRepository';
import type { SqlExecutor } from '../../database/types';
import {
  listQualifyingDays,
  REQUIRED_BASELINE_DAYS,
} from '../../domain/baseline/baselineWindow';
import type { ObservedDay } from '../../domain/baseline/types';
import { addDays, toIsoDate, type IsoDate } from '../../domain/dates';
import { getLastPlanDate, type PlanSpan } from '../../domain/plan/planCalendar';
import {
  summarizeTasks,
  type TaskSummary,
} from '../../domain/plan/summarizeTasks';
import {
  listVitalChanges,
  type VitalChange,
} from '../../domain/plan/vitalChanges';
import type { ServiceContext } from '../context';
import { loadObservedDays } from '../insights/loadObservedDays';

export interface PlanSummary extends TaskSummary {
  /** Empty without enough band data. */
  vitalChanges: VitalChange[];
  /** True when an alert overlaps the last week, which then is not a usual one. */
  hasRecentAlert: boolean;
}

async function loadQualifyingDays(
  sql: SqlExecutor,
  firstDate: IsoDate,
  lastDate: IsoDate,
): Promise<ObservedDay[]> {
  const days = await listDailyVitals(sql, firstDate, lastDate);
  return listQualifyingDays(
    await loadObservedDays(sql, days, lastDate),
    addDays(lastDate, 1),
  );
}

/**
 * Compares the plan's last week with her first baseline on the same band,
 * because sensors differ. No day counts for both.
 */
async function loadVitalChanges(
  sql: SqlExecutor,
  lastDate: IsoDate,
): Promise<VitalChange[]> {
  const bandChangeDate = (await listBandChangeDates(sql))
    .filter(date => date <= lastDate)
    .at(-1);
  const span = await findFirstBaselineSpan(sql, bandChangeDate ?? null);
  if (!span) {
    return [];
  }
  const baselineDays = await loadQualifyingDays(
    sql,
    span.firstDate,
    span.lastDate,
  );
  const lastWeek = await loadQualifyingDays(
    sql,
    addDays(lastDate, 1 - REQUIRED_BASELINE_DAYS),
    lastDate,
  );
  return listVitalChanges(
    baselineDays,
    lastWeek.filter(day => day.date > span.lastDate),
  );
}

async function hasAlertInLastWeek(
  sql: SqlExecutor,
  lastDate: IsoDate,
): Promise<boolean> {
  const alerts = await listAlertsActiveSince(
    sql,
    addDays(lastDate, 1 - REQUIRED_BASELINE_DAYS),
  );
  return alerts.some(alert => toIsoDate(alert.raisedAt) <= lastDate);
}

export function loadPlanSummary(
  { database }: ServiceContext,
  plan: PlanSpan,
): Promise<PlanSummary> {
  const lastDate = getLastPlanDate(plan);
  return database.read(async sql => ({
    ...summarizeTasks(await listTasks(sql, plan.startDate, lastDate)),
    vitalChanges: await loadVitalChanges(sql, lastDate),
    hasRecentAlert: await hasAlertInLastWeek(sql, lastDate),
  }));
}
