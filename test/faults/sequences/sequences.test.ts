import fc from 'fast-check';
import { listAlerts } from '../../../src/database/alertRepository';
import type { CycleLog } from '../../../src/domain/cycle/types';
import { getDayStart, HOUR_MS } from '../../../src/domain/dates';
import type { ReadingBatch } from '../../../src/domain/readings/types';
import {
  removeCycleLog,
  saveCycleLog,
} from '../../../src/services/cycle/saveCycleLog';
import { loadDailySnapshot } from '../../../src/services/insights/loadDailySnapshot';
import { loadPhaseDays } from '../../loadPhaseDays';
import { DISK_FULL_ERROR } from '../createFaultyFile';
import { buildPairedFile, createPhone, type Phone } from './createPhone';
import { performAction, stepArbitrary } from './steps';
import { buildRecording, DAY_COUNT, getDate, wearerArbitrary } from './wearer';

const SEQUENCE_COUNT = 1000;
const TIMEOUT_MS = 600_000;
const LAST_DATE = getDate(DAY_COUNT - 1);
const END_TIME = getDayStart(LAST_DATE) + 14 * HOUR_MS;

/** Corrects the clock, brings the band near and starts the app, which syncs once. */
async function finishSequence(phone: Phone) {
  phone.setTime(END_TIME, 0);
  phone.transferFault = null;
  phone.context.bandLink.isInRange = true;
  await phone.restart();
}

/** Returns every day's scores and phase, and the episodes behind them. */
function readInsights({ context }: Phone) {
  return context.database.read(async sql => ({
    snapshot: await loadDailySnapshot(sql, END_TIME, DAY_COUNT),
    phases: await loadPhaseDays(sql, getDate(0), LAST_DATE),
    episodes: await sql.execute('SELECT * FROM daily_episodes'),
  }));
}

/** Returns the episode of each notification; an episode's follow-up counts as another. */
async function listNotifiedEpisodes({ context }: Phone) {
  const alerts = await context.database.read(sql => listAlerts(sql, 0, 100));
  return context.notifier.notifications.map(({ id }) => {
    const { kind, isFollowUp } = alerts.find(alert => `${alert.id}` === id)!;
    return isFollowUp ? `${kind} follow-up` : kind;
  });
}

async function computeCleanInsights(
  pairedBytes: Uint8Array,
  recording: ReadingBatch,
  logs: Map<string, CycleLog | null>,
) {
  const phone = await createPhone(pairedBytes, recording);
  phone.setTime(END_TIME, 0);
  for (const [date, log] of logs) {
    await (log
      ? saveCycleLog(phone.context, log)
      : removeCycleLog(phone.context, date));
  }
  await finishSequence(phone);
  const insights = await readInsights(phone);
  await phone.close();
  return insights;
}

it(
  'ends 1,000 faulty sequences like one clean computation, notifying once an episode',
  async () => {
    const pairedBytes = await buildPairedFile();
    const notifiedKinds = new Set<string>();

    await fc.assert(
      fc.asyncProperty(
        wearerArbitrary,
        fc.array(stepArbitrary, { minLength: 8, maxLength: 14 }),
        async (wearer, steps) => {
          const recording = buildRecording(wearer);
          const logs = new Map<string, CycleLog | null>();
          const phone = await createPhone(pairedBytes, recording);
          try {
            await phone.restart();
            for (const { delayHours, action } of steps) {
              phone.setTime(
                Math.min(END_TIME, phone.trueTime + delayHours * HOUR_MS),
                phone.clockErrorMs,
              );
              await performAction(phone, action, recording, logs);
              await phone.waitUntilIdle();
            }
            await finishSequence(phone);

            const episodes = await listNotifiedEpisodes(phone);
            episodes.forEach(kind => notifiedKinds.add(kind));
            expect(episodes).toEqual([...new Set(episodes)]);
            expect(await readInsights(phone)).toEqual(
              await computeCleanInsights(pairedBytes, recording, logs),
            );
            expect(phone.errors).toEqual(
              phone.errors.map(() => DISK_FULL_ERROR),
            );
          } finally {
            await phone.close();
          }
        },
      ),
      // Unbiased, so that the delays spread over the whole month in every run.
      { numRuns: SEQUENCE_COUNT, unbiased: true },
    );

    expect([...notifiedKinds].sort()).toEqual([
      'sleep',
      'sleep follow-up',
      'spo2',
      'vitals',
      'vitals follow-up',
    ]);
  },
  TIMEOUT_MS,
);
