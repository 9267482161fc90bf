import { listPeriodsAround } from '../../database/periodRepository';
import { analyzeCycles } from '../../domain/cycle/analyzeCycles';
import { isWithinOneCyclingStage } from '../../domain/cycle/lifeStages';
import type { Cycle } from '../../domain/cycle/types';
import { addDays, type IsoDate } from '../../domain/dates';
import { getToday, type ServiceContext } from '../context';
import { loadCycleHistory } from './loadCycleHistory';

const PAGE_LOOKBACK_COUNT = 6;

export interface PastCycle extends Cycle {
  lengthDays: number;
  spansStageChange: boolean;
}

export interface PastCyclePage {
  /** Newest first. */
  cycles: PastCycle[];
  /** The `lastDate` of the next page; null on the oldest page. */
  nextLastDate: IsoDate | null;
}

/** Returns the latest completed cycles that start on or before `lastDate`. */
export function loadPastCycles(
  context: ServiceContext,
  lastDate: IsoDate,
): Promise<PastCyclePage> {
  return context.database.read(async sql => {
    const [firstPeriod] = await listPeriodsAround(
      sql,
      lastDate,
      lastDate,
      PAGE_LOOKBACK_COUNT,
    );
    const firstDate = firstPeriod?.startDate ?? lastDate;
    const history = await loadCycleHistory(sql, firstDate, lastDate);
    const cycles = analyzeCycles(
      history,
      firstDate,
      getToday(context),
      lastDate,
    ).flatMap(cycle =>
      cycle.lengthDays === null
        ? []
        : {
            ...cycle,
            lengthDays: cycle.lengthDays,
            spansStageChange: !isWithinOneCyclingStage(
              history.lifeStageChanges,
              cycle.startDate,
              addDays(cycle.lastDate, 1),
            ),
          },
    );
    const hasOlderPeriod = history.periods.some(
      period => period.startDate < firstDate,
    );
    return {
      cycles: cycles.reverse(),
      nextLastDate: hasOlderPeriod ? addDays(firstDate, -1) : null,
    };
  });
}
