import fc from 'fast-check';
import { addDays, HOUR_MS, toIsoDate } from '../../../src/domain/dates';
import type { CycleLog } from '../../../src/domain/cycle/types';
import type { ReadingBatch } from '../../../src/domain/readings/types';
import { syncBand } from '../../../src/services/band/syncBand';
import { getToday } from '../../../src/services/context';
import {
  removeCycleLog,
  saveCycleLog,
} from '../../../src/services/cycle/saveCycleLog';
import { resumeServices } from '../../../src/services/lifecycle';
import type { Phone } from './createPhone';
import { sliceRecording } from './wearer';

const actionArbitrary = fc.oneof(
  fc.record({ kind: fc.constantFrom('sync', 'resume', 'restart') }),
  fc.record({ kind: fc.constant('setRange'), isInRange: fc.boolean() }),
  fc.record({
    kind: fc.constant('breakTransfer'),
    fault: fc.constantFrom('disconnect', 'hr', 'skinTemp', 'sleep'),
  }),
  fc.record({ kind: fc.constant('crashInSync'), statementIndex: fc.nat(32) }),
  fc.record({
    kind: fc.constant('repeatBackfill'),
    ageHours: fc.nat(120),
    lengthHours: fc.nat(96),
  }),
  fc.record({
    kind: fc.constant('setClock'),
    errorHours: fc.constantFrom(0, 0, -240, -30, -6, 6, 30, 240, 9000),
  }),
  fc.record({
    kind: fc.constant('log'),
    ageDays: fc.nat(12),
    flow: fc.constantFrom('medium', 'light', 'spotting', 'none'),
  }),
  fc.record({ kind: fc.constant('removeLog'), logIndex: fc.nat(3) }),
);

export const stepArbitrary = fc.record({
  /** The true time that passes before the action. */
  delayHours: fc.integer({ min: 0, max: 96 }),
  action: actionArbitrary,
});

type Action =
  typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** `logs` receives the last edit of each date; null is a removal. */
export async function performAction(
  phone: Phone,
  action: Action,
  recording: ReadingBatch,
  logs: Map<string, CycleLog | null>,
) {
  const { context, trueTime } = phone;
  switch (action.kind) {
    case 'sync':
      return syncBand(context);
    case 'resume':
      return resumeServices(context);
    case 'restart':
      return phone.restart();
    case 'setRange':
      return context.bandLink.setInRange(action.isInRange);
    case 'breakTransfer':
      phone.transferFault = action.fault;
      return syncBand(context);
    case 'crashInSync':
      phone.databaseFile.failAfter(action.statementIndex);
      await syncBand(context);
      phone.databaseFile.failAfter(Infinity);
      return phone.restart();
    case 'repeatBackfill': {
      // An outdated copy, reversed and doubled, of data that may not be synced yet.
      const until = trueTime - action.ageHours * HOUR_MS;
      const since = until - action.lengthHours * HOUR_MS;
      const batch = sliceRecording(recording, since, until);
      return context.bandLink.emitBatch({
        ...batch,
        readings: [...batch.readings, ...batch.readings].reverse(),
        sleepSessions: batch.sleepSessions.reverse(),
      });
    }
    case 'setClock':
      phone.setTime(trueTime, action.errorHours * HOUR_MS);
      return resumeServices(context);
    case 'log': {
      const lastDate = [getToday(context), toIsoDate(trueTime)].sort()[0]!;
      const date = addDays(lastDate, -action.ageDays);
      const log = {
        date,
        flow: action.flow,
        symptoms: [],
        hasHeavyFlowWarning: false,
      };
      logs.set(date, log);
      return saveCycleLog(context, log);
    }
    case 'removeLog': {
      const date = [...logs.keys()][action.logIndex];
      if (date) {
        logs.set(date, null);
        await removeCycleLog(context, date);
      }
    }
  }
}
