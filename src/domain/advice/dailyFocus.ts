import type { AlertRecord } from '../alerts/types';
import type { SafetyNoticeKind } from '../safety/types';
import { SCORE_PROFILES } from '../scores/types';
import { findLeadingFinding, type AdviceTopic, type Finding } from './findings';
import { getScoreState, type DailyReport } from './scoreState';

/** What the day's one piece of advice responds to. */
type DailyFocus = { topic: AdviceTopic } & (
  | { finding: Finding; alert: null }
  | { finding: Finding | null; alert: AlertRecord }
);

/** These can last for weeks, and none of them asks her to act within the day. */
const NOTICES_WITH_ADVICE: readonly SafetyNoticeKind[] = [
  'bloodPressureHigh',
  'bloodPressureLow',
  'glucoseHigh',
  'bleedingAfterMenopause',
  'longPeriod',
  'absentPeriod',
];

/** A dip that stays at or above this percentage is left to its card. */
const MIN_ORDINARY_SPO2 = 95;

/** Most pressing first. */
const ALERT_KINDS: readonly AlertRecord['kind'][] = ['spo2', 'vitals', 'sleep'];

/** Returns the open low-oxygen alert until she dismisses it. */
export function findUrgentAlert({
  openAlerts,
}: DailyReport): AlertRecord | undefined {
  return openAlerts.find(
    ({ kind, isDismissed }) => kind === 'spo2' && !isDismissed,
  );
}

/** True when a notice or an alert asks her to act now, which other advice would dilute. */
export function isAdviceWithheld(report: DailyReport): boolean {
  return (
    findUrgentAlert(report) !== undefined ||
    report.notices.some(({ kind }) => !NOTICES_WITH_ADVICE.includes(kind))
  );
}

/** Returns how usual today's scores are; null before they are in, or when one needs a second look. */
export function findSteadiness(
  report: DailyReport,
): 'steady' | 'mostlySteady' | null {
  const states = SCORE_PROFILES.map(profile =>
    getScoreState(report, profile),
  ).filter(state => state.kind === 'scored');
  const hasDeparture = states.some(
    ({ level, finding }) =>
      level !== 'usual' || finding?.comparison.level === 'quiteOff',
  );
  const isIncomplete = states.length === 0 || report.snapshot.isSleepPending;
  if (isIncomplete || hasDeparture || report.notices.length > 0) {
    return null;
  }
  return states.some(({ finding }) => finding) ? 'mostlySteady' : 'steady';
}

/**
 * Returns the input of today that moved most, among those of `topic` when it is
 * given. A slight departure inside a usual score is left to its card.
 */
function findDailyFinding(
  report: DailyReport,
  topic?: AdviceTopic,
): Finding | null {
  const { scores, date } = report.snapshot;
  // Sleep comes first on a tie, because it is the likeliest cause of the rest.
  const profiles = ['sleep', ...SCORE_PROFILES] as const;
  const inputs = profiles.flatMap(profile => {
    const state = getScoreState(report, profile);
    return scores[profile].inputs.filter(
      input =>
        state.kind === 'scored' &&
        (input.source === 'band' || input.date === date) &&
        !(input.key === 'spo2' && input.value >= MIN_ORDINARY_SPO2) &&
        (state.level !== 'usual' || input.comparison?.level === 'quiteOff') &&
        (!topic || findLeadingFinding([input])?.topic === topic),
    );
  });
  return findLeadingFinding(inputs);
}

function getAlertTopic({ finding }: AlertRecord): AdviceTopic {
  if (finding.rule === 'sleepLow') {
    return finding.departure.key === 'sleepMin' ? 'shortSleep' : 'brokenSleep';
  }
  return finding.rule === 'spo2Low' ? 'lowOxygen' : 'heartStrain';
}

/** An open alert outranks a single day's scores, so that Home agrees with Alerts. */
export function findDailyFocus(report: DailyReport): DailyFocus | null {
  const [alert] = [...report.openAlerts].sort(
    (first, second) =>
      ALERT_KINDS.indexOf(first.kind) - ALERT_KINDS.indexOf(second.kind) ||
      second.raisedAt - first.raisedAt,
  );
  if (alert) {
    const topic = getAlertTopic(alert);
    return { topic, alert, finding: findDailyFinding(report, topic) };
  }
  const finding = findDailyFinding(report);
  return finding && { topic: finding.topic, finding, alert: null };
}
