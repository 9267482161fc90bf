import { getProfile } from '../../../database/profileRepository';
import type { CycleSummary } from '../../../domain/cycle/summarizeCycle';
import type { PhaseDay } from '../../../domain/cycle/types';
import { addDays, toIsoDate } from '../../../domain/dates';
import { hasMenstrualCycles } from '../../../domain/profile/types';
import { loadCycleSummary } from '../../cycle/loadCycleSummary';
import type { LoadAnswer, Wording } from './types';

type DescribeCycle = (
  summary: CycleSummary,
  today: PhaseDay,
  wording: Wording,
) => string[];

/** Adds the replies for a life stage without cycles and for an empty log. */
function createCycleLoader(describeCycle: DescribeCycle): LoadAnswer {
  return async (sql, now) => {
    const { lifeStage } = await getProfile(sql);
    const summary = await loadCycleSummary(sql, toIsoDate(now));
    return wording => {
      if (!hasMenstrualCycles(lifeStage)) {
        return [wording.t('ask.personal.noCycles')];
      }
      return summary.today
        ? describeCycle(summary, summary.today, wording)
        : [wording.t('ask.personal.noPeriodLogged')];
    };
  };
}

export const loadNextPeriodAnswer = createCycleLoader(
  ({ nextPeriod, usualLengthDays }, { cycleDay }, { t, formatDate }) => {
    if (!nextPeriod) {
      return [
        usualLengthDays === null
          ? t('ask.personal.cycleLengthUnknown')
          : t('ask.personal.periodLate', { dayCount: cycleDay - 1 }),
      ];
    }
    const { firstDate, lastDate } = nextPeriod;
    return [
      firstDate === lastDate
        ? t('ask.personal.nextPeriodDay', { date: formatDate(firstDate) })
        : t('ask.personal.nextPeriodRange', {
            firstDate: formatDate(firstDate),
            lastDate: formatDate(lastDate),
          }),
      t('ask.personal.notContraception'),
    ];
  },
);

export const loadLastPeriodAnswer = createCycleLoader(
  ({ usualLengthDays }, { date, cycleDay }, { t, formatDate }) => [
    t('ask.personal.lastPeriod', {
      date: formatDate(addDays(date, 1 - cycleDay), 'dayMonthYear'),
    }),
    ...(usualLengthDays === null
      ? []
      : [t('ask.personal.usualLength', { dayCount: usualLengthDays })]),
  ],
);

export const loadCycleDayAnswer = createCycleLoader(
  ({ cycle }, { cycleDay, phase }, { t, formatDate }) => {
    const ovulation = cycle?.ovulation;
    const hasPhase = phase === 'menstruation' || ovulation;
    return [
      t('ask.personal.cycleDay', { cycleDay }),
      ...(hasPhase ? [t(`ask.personal.phases.${phase}`)] : []),
      ...(ovulation
        ? [
            t(`ask.personal.ovulation.${ovulation.source}`, {
              date: formatDate(ovulation.date),
            }),
          ]
        : []),
      t('ask.personal.notContraception'),
    ];
  },
);
