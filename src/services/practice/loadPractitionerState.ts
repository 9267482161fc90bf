import { getProfile } from '../../database/profileRepository';
import type { SqlExecutor } from '../../database/types';
import type { IsoDate } from '../../domain/dates';
import { isExerciseRuledOut } from '../../domain/practice/contraindications';
import type { PractitionerState } from '../../domain/practice/types';
import { loadCycleSummary } from '../cycle/loadCycleSummary';
import { loadSafetyNotices } from '../safety/loadSafetyNotices';

export async function loadPractitionerState(
  sql: SqlExecutor,
  today: IsoDate,
): Promise<PractitionerState> {
  const profile = await getProfile(sql);
  const cycleSummary = await loadCycleSummary(sql, today);
  const safetyNotices = await loadSafetyNotices(sql, today);
  return {
    ageYears: profile.ageYears,
    lifeStage: profile.lifeStage,
    dosha: profile.dosha,
    conditions: profile.conditions,
    symptoms: [
      ...new Set([...cycleSummary.recentSymptoms, ...profile.symptoms]),
    ],
    isMenstruating: cycleSummary.isMenstruating,
    cycleStatus: cycleSummary.status,
    isPremenstrual: cycleSummary.isPremenstrual,
    hasSafetyNotice: safetyNotices.length > 0,
    needsMedicalCare: safetyNotices.some(({ kind }) =>
      isExerciseRuledOut(kind),
    ),
  };
}
