import { i18n } from '.';
import { findDailyFocus, findSteadiness } from '../domain/advice/dailyFocus';
import type { DailyReport } from '../domain/advice/scoreState';
import type { Language } from '../domain/language';
import { describeFinding } from './describeScore';

/** Returns the reason for the day's advice; null when her readings give none. */
export function describeDay(
  language: Language,
  report: DailyReport,
): string | null {
  const t = i18n.getFixedT(language);
  const focus = findDailyFocus(report);
  if (!focus) {
    const steadiness = findSteadiness(report);
    return steadiness && t(`advice.${steadiness}Day`);
  }
  const { alert, finding } = focus;
  if (!alert) {
    return describeFinding(language, finding).explanation;
  }
  const reason =
    finding && alert.kind !== 'spo2'
      ? describeFinding(language, finding).explanation
      : t(`advice.openAlerts.${alert.finding.rule}`);
  return alert.isFollowUp ? `${reason} ${t('advice.followUp')}` : reason;
}
