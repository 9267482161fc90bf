import fc from 'fast-check';
import {
  buildReadings,
  buildSleepSession,
  parseIndiaTime,
} from '../../../test/builders/buildReadingBatch';
import { dumpDatabase } from '../../../test/dumpDatabase';
import {
  buildDaysBatch,
  createProfileContext,
  loadSnapshot,
  storeBatch,
} from '../../../test/storeBandDays';
import { listDailyVitals } from '../../database/dailyVitalsRepository';
import { listReadings } from '../../database/readingRepository';
import type { ServiceContext } from '../context';

function listDays({ database }: ServiceContext) {
  return database.read(sql => listDailyVitals(sql, '2027-01-01', '2027-12-31'));
}

async function listValues({ database }: ServiceContext) {
  const range = { start: 0, end: parseIndiaTime('12-31 00:00') * 2 };
  const readings = await database.read(sql => listReadings(sql, range));
  return readings.map(({ value }) => value);
}

async function listSleepMinutes(context: ServiceContext) {
  return (await listDays(context)).map(day => [day.date, day.sleepMin]);
}

describe('readings', () => {
  it('stores heart-rate slots 62, 0, 255, 64 as two readings of wear', async () => {
    const context = await createProfileContext();

    await storeBatch(context, {
      readings: buildReadings('hr', '03-15 10:00', [62, 0, 255, 64]),
    });

    expect(await listValues(context)).toEqual([62, 64]);
    expect(await listDays(context)).toMatchObject([{ wearMinutes: 10 }]);
  });

  it('stores the same instant as Z and as +05:30 once', async () => {
    const context = await createProfileContext();
    const readings = ['2027-03-15T04:30Z', '2027-03-15T10:00+05:30'].map(
      time => ({
        metric: 'hr' as const,
        measuredAt: Date.parse(time),
        value: 70,
      }),
    );

    await storeBatch(context, { readings });

    expect(await listValues(context)).toEqual([70]);
  });

  it('keeps different metrics of one instant apart, to hundredths', async () => {
    const context = await createProfileContext();

    await storeBatch(context, {
      readings: [
        ...buildReadings('hr', '03-15 10:00', [70]),
        ...buildReadings('skinTemp', '03-15 10:00', [34.267]),
      ],
    });

    expect(await listValues(context)).toEqual([70, 34.27]);
  });

  it.each([[[267, 279]], [[279, 267]]])(
    'counts a steps row that reads %j as 279, once',
    async counts => {
      const context = await createProfileContext('03-15 15:00');

      for (const count of counts) {
        await storeBatch(context, {
          readings: buildReadings('steps', '03-15 14:00', [count]),
        });
      }

      expect((await loadSnapshot(context)).steps).toBe(279);
    },
  );

  it('drops and counts rows dated 2024 and 2029', async () => {
    const context = await createProfileContext();
    const readings = ['2024-03-15', '2029-03-15'].map(date => ({
      metric: 'hr' as const,
      measuredAt: Date.parse(date),
      value: 70,
    }));

    const result = await storeBatch(context, { readings });

    expect(result).toEqual({
      storedCount: 0,
      misdatedCount: 2,
      lastReadingAt: null,
    });
    expect(await listValues(context)).toEqual([]);
  });

  it.each([
    [
      'a heart rate with the no-contact flag',
      { metric: 'hr', value: 72, isWorn: false },
    ],
    ['an SpO2 of 65', { metric: 'spo2', value: 65 }],
  ] as const)('discards %s', async (_, reading) => {
    const context = await createProfileContext();
    const measuredAt = parseIndiaTime('03-15 03:00');

    await storeBatch(context, { readings: [{ ...reading, measuredAt }] });

    expect(await listValues(context)).toEqual([]);
    expect(await listDays(context)).toEqual([]);
  });

  it('stores nothing when a batch is repeated', async () => {
    const context = await createProfileContext();
    const batch = buildDaysBatch('2027-03-15', [
      { sleepMin: 420, skinTemp: 34.123 },
    ]);
    await storeBatch(context, batch);

    expect((await storeBatch(context, batch)).storedCount).toBe(0);
  });

  it('takes at most 24 bytes a reading when metrics arrive one after another', async () => {
    const context = await createProfileContext();
    const measureBytes = async () => {
      const [row] = await context.database.read(sql =>
        sql.execute<{ bytes: number }>(
          'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
        ),
      );
      return row!.bytes;
    };
    const emptyBytes = await measureBytes();

    for (const metric of ['hr', 'hrv', 'skinTemp', 'respRate'] as const) {
      const values = Array(2880).fill(34.567);
      await storeBatch(context, {
        readings: buildReadings(metric, '03-13 00:00', values, 1),
      });
    }

    const storedBytes = (await measureBytes()) - emptyBytes;
    expect(storedBytes / (4 * 2880)).toBeLessThanOrEqual(24);
  });
});

describe('sleep sessions', () => {
  it('puts 23:00–02:00 and 02:20–06:20 on one date', async () => {
    const context = await createProfileContext();

    await storeBatch(context, {
      sleepSessions: [
        buildSleepSession('03-14 23:00', '03-15 02:00'),
        buildSleepSession('03-15 02:20', '03-15 06:20'),
      ],
    });

    expect(await listSleepMinutes(context)).toEqual([['2027-03-15', 420]]);
  });

  it('takes 08:30–15:30 after a night shift as the main sleep', async () => {
    const context = await createProfileContext('03-15 18:00');

    await storeBatch(context, {
      sleepSessions: [buildSleepSession('03-15 08:30', '03-15 15:30')],
      readings: buildReadings('hr', '03-15 03:00', [95, 58], 420),
    });

    expect(await listDays(context)).toMatchObject([
      { date: '2027-03-15', sleepMin: 420, sleepingHr: 58 },
    ]);
  });

  it('dates each night by its end and leaves a missing night unknown', async () => {
    const context = await createProfileContext('03-14 12:00');

    await storeBatch(context, {
      sleepSessions: [
        buildSleepSession('03-11 23:00', '03-12 06:30'),
        buildSleepSession('03-13 00:40', '03-13 07:40'),
      ],
    });

    expect(await listSleepMinutes(context)).toEqual([
      ['2027-03-12', 450],
      ['2027-03-13', 420],
    ]);
    expect((await loadSnapshot(context)).scores.sleep).toEqual({
      score: null,
      inputs: [],
    });
  });

  it('counts 22:30–01:30 and 02:00–06:30 once when synced twice', async () => {
    const context = await createProfileContext();
    const sleepSessions = [
      buildSleepSession('03-14 22:30', '03-15 01:30'),
      buildSleepSession('03-15 02:00', '03-15 06:30'),
    ];

    await storeBatch(context, { sleepSessions });
    await storeBatch(context, { sleepSessions });

    expect(await listSleepMinutes(context)).toEqual([['2027-03-15', 450]]);
  });

  it.each([[['03-14 23:50', '03-15 06:00']], [['03-15 06:00', '03-14 23:50']]])(
    'keeps the whole of a night that is synced with the ends %j',
    async ends => {
      const context = await createProfileContext();

      for (const end of ends) {
        await storeBatch(context, {
          sleepSessions: [buildSleepSession('03-14 22:00', end)],
        });
      }

      expect(await listSleepMinutes(context)).toEqual([['2027-03-15', 480]]);
    },
  );
});

describe('delivery', () => {
  it('never changes a score by order, batching or repetition', async () => {
    const { readings, sleepSessions } = buildDaysBatch(
      '2027-03-15',
      Array.from({ length: 10 }, (_, index) => ({
        skinTemp: 34 + (index % 3) / 10,
        sleepMin: index % 4 === 0 ? undefined : 380 + index * 10,
      })),
    );
    const rows = [
      ...readings.map((reading, index) =>
        reading.metric === 'hr'
          ? { ...reading, value: 55 + (index % 11) }
          : reading,
      ),
      ...sleepSessions,
    ];
    async function deliverRows(batches: (typeof rows)[]) {
      const context = await createProfileContext();
      for (const batch of batches) {
        await storeBatch(context, {
          readings: batch.filter(row => 'metric' in row),
          sleepSessions: batch.filter(row => 'startedAt' in row),
          samplingIntervalMin: 30,
        });
      }
      const { daily_vitals: days } = await dumpDatabase(context.database);
      return { days, snapshot: await loadSnapshot(context) };
    }
    const expected = await deliverRows([rows]);
    const shuffledRows = fc.shuffledSubarray(rows, { minLength: rows.length });
    expect(expected.snapshot.scores.cardiac.score).not.toBeNull();

    await fc.assert(
      fc.asyncProperty(
        shuffledRows,
        fc.shuffledSubarray(rows),
        fc.integer({ min: 30, max: 300 }),
        async (shuffled, repeated, batchSize) => {
          const delivery = [...repeated, ...shuffled];
          const batches = Array.from(
            { length: Math.ceil(delivery.length / batchSize) },
            (_, index) =>
              delivery.slice(index * batchSize, (index + 1) * batchSize),
          );

          expect(await deliverRows(batches)).toEqual(expected);
        },
      ),
      { numRuns: 15 },
    );
  });
});
