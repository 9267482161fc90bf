import uuid from 'react-native-uuid';
import { findActivePlan } from '../../database/planRepository';
import {
  findProfile,
  listLifeStageChanges,
  recordLifeStageChange,
  upsertProfile,
} from '../../database/profileRepository';
import type { SqlExecutor } from '../../database/types';
import type { IsoDate } from '../../domain/dates';
import { selectPlanType } from '../../domain/plan/selectPlanType';
import type { ProfileFields } from '../../domain/profile/assessment';
import { hasMenstrualCycles } from '../../domain/profile/types';
import { getToday, TOPICS, type ServiceContext } from '../context';
import { recordPeriodStart } from '../cycle/recordPeriodStart';
import { markInsightsStale } from '../insights/markInsightsStale';
import { updateDailyInsights } from '../insights/updateDailyInsights';
import { startPlan } from '../plan/startPlan';

export interface ProfileUpdate {
  fields: ProfileFields;
  lastPeriodStart: IsoDate | null;
  /** Whether an active plan gives way to the one that the new answers select. */
  shouldReplacePlan: boolean;
}

/** Cycles resume with the period that she reports, not on the day she reports it. */
async function findStageChangeDate(
  sql: SqlExecutor,
  periodStart: IsoDate | null,
  today: IsoDate,
): Promise<IsoDate> {
  const previous = (await listLifeStageChanges(sql)).at(-1);
  const isResuming =
    previous &&
    periodStart &&
    !hasMenstrualCycles(previous.lifeStage) &&
    periodStart > previous.date;
  return isResuming ? periodStart : today;
}

/** Creates or edits the profile. History and coins stay. */
export async function saveProfile(
  context: ServiceContext,
  { fields, lastPeriodStart, shouldReplacePlan }: ProfileUpdate,
): Promise<void> {
  const today = getToday(context);
  const periodStart = hasMenstrualCycles(fields.lifeStage)
    ? lastPeriodStart
    : null;

  await context.database.write(async sql => {
    const previous = await findProfile(sql);
    const profile = {
      ...fields,
      id: previous?.id ?? uuid.v4(),
      createdAt: previous?.createdAt ?? context.clock.getTime(),
    };
    await upsertProfile(sql, profile);

    const changeDate = await findStageChangeDate(sql, periodStart, today);
    await recordLifeStageChange(sql, {
      date: changeDate,
      lifeStage: profile.lifeStage,
      usesHormonalContraception: profile.conditions.includes(
        'hormonalContraception',
      ),
    });
    if (periodStart) {
      await recordPeriodStart(sql, periodStart);
    }
    await markInsightsStale(sql, changeDate);

    const planType = selectPlanType(profile);
    if (
      !previous ||
      (shouldReplacePlan && (await findActivePlan(sql))?.type !== planType)
    ) {
      await startPlan(sql, planType, today);
    }
  });
  context.events.emit('change', TOPICS);
  await updateDailyInsights(context);
}
