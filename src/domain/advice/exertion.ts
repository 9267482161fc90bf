import { isMaternalStage, type HealthCondition } from '../profile/types';
import { isAdviceWithheld } from './dailyFocus';
import { findLeadingFinding } from './findings';
import type { DailyReport } from './scoreState';

/** The exercise that a piece of advice asks for. */
export type Exertion = 'none' | 'easyWalk' | 'brisk';

const MAX_BRISK_AGE_YEARS = 59;

/** With these, how far she should walk is for her doctor to say. */
const CONDITIONS_WITHOUT_WALKS: readonly HealthCondition[] = [
  'heartCondition',
  'recentSurgery',
  'backInjury',
  'kneeInjury',
];

function needsGentleDay(report: DailyReport): boolean {
  const { snapshot, notices, openAlerts, cycle } = report;
  return (
    cycle.isMenstruating ||
    notices.length > 0 ||
    openAlerts.length > 0 ||
    findLeadingFinding(snapshot.scores.recovery.inputs) !== null
  );
}

export function listAllowedExertions(report: DailyReport): Exertion[] {
  const { conditions, lifeStage, ageYears } = report.user;
  if (
    isAdviceWithheld(report) ||
    conditions.some(item => CONDITIONS_WITHOUT_WALKS.includes(item))
  ) {
    return ['none'];
  }
  const isLimited =
    isMaternalStage(lifeStage) ||
    ageYears > MAX_BRISK_AGE_YEARS ||
    conditions.includes('highBloodPressure') ||
    needsGentleDay(report);
  return isLimited ? ['none', 'easyWalk'] : ['none', 'easyWalk', 'brisk'];
}
