import type { AlertRecord } from '../alerts/types';
import type { BandSeries } from '../band/types';
import type { Profile, Symptom } from '../profile/types';
import type { SafetyNotice } from '../safety/types';
import { getScoreLevel } from '../scores/levels';
import { PROFILE_INPUTS } from '../scores/scoreDay';
import {
  type DailySnapshot,
  type InputKey,
  type ScoreLevel,
  type ScoreProfile,
} from '../scores/types';
import { findLeadingFinding, type Finding } from './findings';

/** Everything that today's explanations and advice depend on. */
export interface DailyReport {
  snapshot: DailySnapshot;
  notices: SafetyNotice[];
  /** The alerts whose condition held today or yesterday. */
  openAlerts: AlertRecord[];
  user: Profile;
  cycle: {
    isMenstruating: boolean;
    /** True within the predicted range of her next period. */
    isPeriodDue: boolean;
    /** Those that she logged for today. */
    symptoms: Symptom[];
  };
  /** What her band records; null without a paired band. */
  bandMetrics: BandSeries[] | null;
}

export type ScoreState =
  | { kind: 'notice'; notice: SafetyNotice }
  | {
      kind: 'scored';
      score: number;
      level: ScoreLevel;
      finding: Finding | null;
    }
  | {
      kind:
        | 'needsBand'
        | 'learning'
        | 'needsMoreEntries'
        | 'needsEntry'
        | 'sleepPending'
        | 'unsupported'
        | 'noData';
    };

const SERIES_BY_INPUT: Partial<Record<InputKey, BandSeries>> = {
  rhr: 'hr',
  sleepingHr: 'hr',
  hrv: 'hrv',
  spo2: 'spo2',
  respRate: 'respRate',
  skinTemp: 'skinTemp',
  sleepMin: 'sleep',
  sleepEfficiency: 'sleep',
  deepMin: 'sleep',
  remMin: 'sleep',
};

/** The notice kinds that replace each card; a bleeding notice replaces none. */
const NOTICE_PREFIXES: Partial<Record<ScoreProfile, readonly string[]>> = {
  circulatory: ['bloodPressure', 'glucose'],
  respiratory: ['spo2', 'breathing'],
  cardiac: ['pulse'],
  recovery: ['pulse'],
};

/** True when no band is paired and none has left a score for today. */
export function lacksBand({ snapshot, bandMetrics }: DailyReport): boolean {
  return bandMetrics === null && !hasBandScore(snapshot);
}

export function hasBandScore({ scores }: DailySnapshot): boolean {
  return Object.values(scores).some(({ inputs }) =>
    inputs.some(({ source, comparison }) => source === 'band' && comparison),
  );
}

/** True when her band could measure `key` and does not. */
export function isUnsupportedInput(
  { bandMetrics }: DailyReport,
  key: InputKey,
): boolean {
  const series = SERIES_BY_INPUT[key];
  return (
    bandMetrics !== null &&
    series !== undefined &&
    !bandMetrics.includes(series)
  );
}

export function getScoreState(
  report: DailyReport,
  profile: ScoreProfile,
): ScoreState {
  const { snapshot, notices } = report;
  const { score, inputs } = snapshot.scores[profile];
  const notice = notices.find(({ kind }) =>
    NOTICE_PREFIXES[profile]?.some(prefix => kind.startsWith(prefix)),
  );
  if (notice) {
    return { kind: 'notice', notice };
  }
  if (score !== null) {
    return {
      kind: 'scored',
      score,
      level: getScoreLevel(score),
      finding: findLeadingFinding(inputs),
    };
  }
  if (inputs.length > 0 && inputs.every(({ source }) => source === 'manual')) {
    return { kind: 'needsMoreEntries' };
  }
  if (lacksBand(report)) {
    return { kind: 'needsBand' };
  }
  if (PROFILE_INPUTS[profile].every(key => isUnsupportedInput(report, key))) {
    return { kind: 'unsupported' };
  }
  if (!snapshot.baseline.isReady || inputs.length > 0) {
    return { kind: 'learning' };
  }
  if (profile === 'circulatory') {
    return { kind: 'needsEntry' };
  }
  return {
    kind:
      profile === 'sleep' && snapshot.isSleepPending
        ? 'sleepPending'
        : 'noData',
  };
}

/** True when no band measures `key`. */
export function isManualInput(key: InputKey): boolean {
  return SERIES_BY_INPUT[key] === undefined;
}
