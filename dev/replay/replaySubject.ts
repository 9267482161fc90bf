import { NO_EPISODES } from '../../src/domain/alerts/episodes';
import type { OpenEpisodes } from '../../src/domain/alerts/types';
import { HISTORY_DAYS } from '../../src/domain/baseline/baselineWindow';
import { observeDays } from '../../src/domain/baseline/observeDays';
import {
  analyzeCycles,
  findCurrentCycle,
} from '../../src/domain/cycle/analyzeCycles';
import { derivePeriods } from '../../src/domain/cycle/periods';
import { listPhaseDays } from '../../src/domain/cycle/phases';
import { predictNextPeriod } from '../../src/domain/cycle/predictNextPeriod';
import type {
  CycleHistory,
  FlowLog,
  PhaseDay,
} from '../../src/domain/cycle/types';
import { addDays, type IsoDate } from '../../src/domain/dates';
import { evaluateDay } from '../../src/domain/insights/evaluateDay';
import { mapProfiles } from '../../src/domain/scores/scoreDay';
import type { DailyVitals } from '../../src/domain/vitals/types';
import { toDailyVitals } from './toDailyVitals';
import type { InputSubject } from './parseSubject';
import type { OutputDay, OutputSubject } from './types';

interface ReplayHistory extends CycleHistory {
  nights: DailyVitals[];
  /** The phases of the baseline window, as known on the previous input day. */
  phaseDays: PhaseDay[];
}

/** `history.nights` ends on `date`. Updates `history.phaseDays`. */
function replayDay(
  date: IsoDate,
  history: ReplayHistory,
  previousEpisodes: OpenEpisodes,
): { output: OutputDay; episodes: OpenEpisodes } {
  const firstDate = addDays(date, -HISTORY_DAYS);
  // A cycle that was complete on the previous input day cannot change.
  const previousDate = history.nights.at(-2)?.date ?? date;
  const cycles = analyzeCycles(history, previousDate, date);
  const changedDate = cycles[0]?.startDate ?? date;
  history.phaseDays = [
    ...history.phaseDays.filter(
      day => day.date >= firstDate && day.date < changedDate,
    ),
    ...listPhaseDays(history, cycles, firstDate, date),
  ];
  const days = observeDays(
    history.nights.slice(-HISTORY_DAYS - 1),
    history.phaseDays,
    history,
  );
  const day = days.at(-1);
  if (day?.date !== date) {
    throw new Error(`history.nights does not end on date ${date}`);
  }
  const { episodes, alerts, computeScores } = evaluateDay(
    day,
    days,
    previousEpisodes,
  );
  const scores = computeScores([]);
  const cycle = findCurrentCycle(history, cycles, date);
  const nextPeriod = cycle && predictNextPeriod(cycle, date);
  return {
    episodes,
    output: {
      date,
      phase: day.cycle?.phase ?? null,
      ovulationDate: cycle?.ovulation?.date ?? null,
      ovulationSource: cycle?.ovulation?.source ?? null,
      nextPeriodDate: nextPeriod?.expectedDate ?? null,
      scores: mapProfiles(profile => scores[profile].score),
      alertRules: alerts.map(alert => alert.finding.rule),
    },
  };
}

/** Feeds `subject` to the app's domain functions, one day at a time. */
export function replaySubject(subject: InputSubject): OutputSubject {
  const { subjectId, lifeStage, cycleLengthDays } = subject;
  const firstDate = subject.days[0]?.date;
  if (!firstDate) {
    return { subjectId, days: [], cycles: [] };
  }
  const history: ReplayHistory = {
    profile: { cycleLengthDays, isIrregular: false },
    lifeStageChanges: [
      { date: firstDate, lifeStage, usesHormonalContraception: false },
    ],
    periods: [],
    nights: [],
    phaseDays: [],
    bandChangeDates: [],
  };
  const flowLogs: FlowLog[] = [];
  const days: OutputDay[] = [];
  let openEpisodes = NO_EPISODES;

  for (const input of subject.days) {
    history.nights.push(toDailyVitals(input));
    if (input.flow) {
      flowLogs.push({ date: input.date, flow: input.flow });
      // A period depends only on the logs from its start on.
      const lastStartDate = history.periods.at(-1)?.startDate ?? firstDate;
      history.periods = [
        ...history.periods.slice(0, -1),
        ...derivePeriods(flowLogs.filter(log => log.date >= lastStartDate)),
      ];
    }
    const { output, episodes } = replayDay(input.date, history, openEpisodes);
    days.push(output);
    openEpisodes = episodes;
  }

  const lastDate = days.at(-1)?.date ?? firstDate;
  const cycles = analyzeCycles(history, firstDate, lastDate).map(cycle => ({
    startDate: cycle.startDate,
    ovulationDate: cycle.ovulation?.date ?? null,
  }));
  return { subjectId, days, cycles };
}
