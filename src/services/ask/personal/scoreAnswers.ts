import { getAdvice } from '../../../content/advice';
import { listDailyVitals } from '../../../database/dailyVitalsRepository';
import type { SqlExecutor } from '../../../database/types';
import {
  getScoreState,
  lacksBand,
  type DailyReport,
} from '../../../domain/advice/scoreState';
import {
  addDays,
  DAY_MS,
  toIsoDate,
  type Timestamp,
} from '../../../domain/dates';
import {
  SCORE_PROFILES,
  type ScoreProfile,
} from '../../../domain/scores/types';
import { describeDay } from '../../../i18n/describeDay';
import { describeScore } from '../../../i18n/describeScore';
import { formatInputValue } from '../../../i18n/formatInputValue';
import { loadDailyReport } from '../../advice/loadDailyReport';
import { loadDailySnapshot } from '../../insights/loadDailySnapshot';
import type { LoadAnswer, Wording } from './types';

function describeStatus(
  report: DailyReport,
  profile: ScoreProfile,
  { t, language }: Wording,
): string {
  const state = getScoreState(report, profile);
  const { status } = describeScore(language, report, profile);
  return state.kind === 'scored'
    ? t('ask.personal.score', { score: state.score, status })
    : status;
}

function describeDetails(
  report: DailyReport,
  profile: ScoreProfile,
  { t, language }: Wording,
): string[] {
  const state = getScoreState(report, profile);
  const { explanation } = describeScore(language, report, profile);
  if (state.kind === 'notice') {
    return [explanation, t(`safety.${state.notice.kind}.message`)];
  }
  return state.kind === 'scored' && state.finding
    ? [explanation, getAdvice(report, state.finding).action[language]]
    : [explanation];
}

function describeProfile(
  report: DailyReport,
  profile: ScoreProfile,
  wording: Wording,
): string[] {
  return [
    describeStatus(report, profile, wording),
    ...describeDetails(report, profile, wording),
  ];
}

/** Lists the profile's values, since she may have asked for one of them. */
function describeInputs(
  { snapshot }: DailyReport,
  profile: ScoreProfile,
  wording: Wording,
): string[] {
  const rows = snapshot.scores[profile].inputs.map(({ key, value, date }) => {
    const row = `• ${wording.t(`advice.inputs.${key}`)}: ${formatInputValue(wording, key, value)}`;
    return date === snapshot.date
      ? row
      : `${row} (${wording.formatDate(date)})`;
  });
  return rows.length > 0 ? [rows.join('\n')] : [];
}

export function createScoreLoader(profile: ScoreProfile): LoadAnswer {
  return async (sql, now) => {
    const report = await loadDailyReport(sql, now);
    return wording => [
      ...describeProfile(report, profile, wording),
      ...describeInputs(report, profile, wording),
    ];
  };
}

/** After midnight and after a night shift, her last sleep ended yesterday. */
async function findYesterdaySleep(
  sql: SqlExecutor,
  now: Timestamp,
): Promise<{ sleepMin: number; endedAt: Timestamp } | null> {
  const yesterday = addDays(toIsoDate(now), -1);
  const [day] = await listDailyVitals(sql, yesterday, yesterday);
  const { sleepMin, nightEndedAt } = day ?? {};
  return sleepMin && nightEndedAt && now - nightEndedAt < DAY_MS
    ? { sleepMin, endedAt: nightEndedAt }
    : null;
}

export const loadSleepAnswer: LoadAnswer = async (sql, now) => {
  const report = await loadDailyReport(sql, now);
  const { scores, isSleepPending } = report.snapshot;
  const duration = scores.sleep.inputs.find(({ key }) => key === 'sleepMin');
  const earlierSleep = await findYesterdaySleep(sql, now);
  const state = getScoreState(report, 'sleep');
  const isDurationExplained =
    state.kind === 'scored' && state.finding?.input.key === 'sleepMin';
  return wording => {
    const { t, formatDuration, formatTime } = wording;
    if (!duration && isSleepPending) {
      return [t('ask.personal.sleepPending')];
    }
    if (!duration && lacksBand(report)) {
      return [t('ask.personal.sleepNeedsBand')];
    }
    if (!duration) {
      return [
        earlierSleep
          ? t('ask.personal.sleptYesterday', {
              duration: formatDuration(earlierSleep.sleepMin),
              time: formatTime(earlierSleep.endedAt),
            })
          : t('ask.personal.noSleep'),
      ];
    }
    const status = describeStatus(report, 'sleep', wording);
    const slept = t('ask.personal.slept', {
      duration: formatDuration(duration.value),
    });
    return [
      ...(isDurationExplained ? [] : [slept]),
      ...describeDetails(report, 'sleep', wording),
      t('ask.personal.sleepScore', { status }),
    ];
  };
};

export const loadSummaryAnswer: LoadAnswer = async (sql, now) => {
  const report = await loadDailyReport(sql, now);
  const profiles = SCORE_PROFILES.filter(profile =>
    ['scored', 'notice'].includes(getScoreState(report, profile).kind),
  );
  return wording => {
    const { t, language } = wording;
    if (profiles.length === 0) {
      // Every card is empty, and the first one gives the reason.
      return describeProfile(report, 'cardiac', wording);
    }
    const rows = profiles.map(
      profile =>
        `• ${t(`common.scoreProfiles.${profile}`)}: ${describeStatus(report, profile, wording)}`,
    );
    return [rows.join('\n'), describeDay(language, report)].filter(
      paragraph => paragraph !== null,
    );
  };
};

export const loadStepsAnswer: LoadAnswer = async (sql, now) => {
  const { steps, usualSteps } = await loadDailySnapshot(sql, now);
  return ({ t, formatNumber }) => [
    steps === null
      ? t('ask.personal.noSteps')
      : t('ask.personal.steps', { steps: formatNumber(steps) }),
    ...(usualSteps === null
      ? []
      : [t('ask.personal.usualSteps', { steps: formatNumber(usualSteps) })]),
  ];
};
