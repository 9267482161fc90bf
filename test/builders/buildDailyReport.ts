import type { DailyReport } from '../../src/domain/advice/scoreState';
import { BAND_SERIES } from '../../src/domain/band/types';
import { compareInput } from '../../src/domain/scores/compareInput';
import { mapProfiles } from '../../src/domain/scores/scoreDay';
import type {
  DailyScores,
  InputKey,
  ScoreInput,
} from '../../src/domain/scores/types';
import { buildProfile } from './buildProfile';

export const REPORT_DATE = '2027-01-11';

/** A band input against a baseline with an sd of 3. */
export function buildScoreInput(
  key: InputKey,
  zScore: number,
  mean = 60,
): ScoreInput {
  const value = mean + 3 * zScore;
  const comparison = compareInput(key, value, { mean, sd: 3, isLuteal: false });
  return { key, value, source: 'band', date: REPORT_DATE, comparison };
}

export interface ReportOptions extends Partial<
  Omit<DailyReport, 'snapshot' | 'cycle'>
> {
  date?: string;
  scores?: Partial<DailyScores>;
  cycle?: Partial<DailyReport['cycle']>;
}

export function buildDailyReport({
  date = REPORT_DATE,
  scores = {},
  cycle,
  ...overrides
}: ReportOptions = {}): DailyReport {
  return {
    snapshot: {
      date,
      baseline: {
        isReady: true,
        qualifyingDayCount: 14,
        todayWearMinutes: 600,
        uncountedDay: null,
      },
      scores: mapProfiles(
        profile => scores[profile] ?? { score: null, inputs: [] },
      ),
      recentScores: [],
      isSleepPending: false,
      steps: null,
      usualSteps: null,
    },
    notices: [],
    openAlerts: [],
    user: buildProfile(),
    cycle: {
      isMenstruating: false,
      isPeriodDue: false,
      symptoms: [],
      ...cycle,
    },
    bandMetrics: [...BAND_SERIES],
    ...overrides,
  };
}
