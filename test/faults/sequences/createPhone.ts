import { WORN_BAND_ID } from '../../../dev/fakes/band/fakeBands';
import type { FakeContext } from '../../../dev/fakes/createFakeContext';
import {
  pairFakeBand,
  waitForBandTasks,
} from '../../../dev/fakes/pairFakeBand';
import { seedProfile } from '../../../dev/scenarios/seedProfile';
import type { BandSeries } from '../../../src/domain/band/types';
import { getDayStart, HOUR_MS } from '../../../src/domain/dates';
import type { ReadingBatch } from '../../../src/domain/readings/types';
import { BandLinkError } from '../../../src/services/devices/bandLink';
import { startServices } from '../../../src/services/lifecycle';
import { createTestContext } from '../../createTestContext';
import { createTestDatabaseFile } from '../../createTestDatabase';
import { createFaultyFile } from '../createFaultyFile';
import { getDate, sliceRecording } from './wearer';

const PAIRING_TIME = getDayStart(getDate(0)) - HOUR_MS;
const SUPPORTED_SERIES: BandSeries[] = ['hr', 'skinTemp', 'spo2', 'sleep'];

/** Returns the database file of a user who has just paired a new band. */
export async function buildPairedFile() {
  const databaseFile = await createTestDatabaseFile();
  const context = await createTestContext({ databaseFile, time: PAIRING_TIME });
  await seedProfile(context, { lastPeriodStart: getDate(-1) });
  await pairFakeBand(context, context.bandLink, {
    supportedMetrics: SUPPORTED_SERIES,
  });
  return databaseFile.exportBytes()!;
}

/** A phone whose band holds `recording` up to `trueTime`, whatever the phone's clock says. */
export async function createPhone(bytes: Uint8Array, recording: ReadingBatch) {
  const databaseFile = createFaultyFile(
    await createTestDatabaseFile(bytes.slice()),
  );
  let stopServices = () => {};

  const phone = {
    databaseFile,
    context: await createTestContext({ databaseFile, time: PAIRING_TIME }),
    trueTime: PAIRING_TIME,
    clockErrorMs: 0,
    /** What goes wrong in the next transfer. */
    transferFault: null as 'disconnect' | BandSeries | null,
    errors: [] as unknown[],

    setTime(trueTime: number, clockErrorMs: number) {
      Object.assign(phone, { trueTime, clockErrorMs });
      phone.context.clock.setTime(trueTime + clockErrorMs);
    },

    /** Starts a new process, which keeps only the file, the clock and the tray. */
    async restart() {
      stopServices();
      const { notifier, clock, bandLink } = phone.context;
      const context = await createTestContext({
        databaseFile,
        time: clock.getTime(),
      });
      phone.context = { ...context, notifier };
      phone.context.events.on('error', error => phone.errors.push(error));
      attachBand(phone.context, bandLink.isInRange);
      stopServices = startServices(phone.context);
      await phone.waitUntilIdle();
    },

    /** No fake uses a timer, so all started work ends before the next task. */
    async waitUntilIdle() {
      await waitForBandTasks(phone.context);
      await new Promise(resolve => setImmediate(resolve));
    },

    async close() {
      stopServices();
      await databaseFile.remove();
    },
  };

  function attachBand({ bandLink }: FakeContext, isInRange: boolean) {
    const band = bandLink.bands.find(({ id }) => id === WORN_BAND_ID)!;
    band.supportedMetrics = SUPPORTED_SERIES;
    bandLink.isInRange = isInRange;
    bandLink.readHistory = async request => {
      const fault = phone.transferFault;
      phone.transferFault = null;
      if (fault === 'disconnect' || !bandLink.isInRange) {
        throw new BandLinkError('connectionFailed');
      }
      const readSeries = (series: BandSeries) =>
        sliceRecording(
          recording,
          series === fault ? Infinity : request[series],
          phone.trueTime,
        );
      return {
        batch: {
          ...readSeries('sleep'),
          readings: SUPPORTED_SERIES.flatMap(series =>
            readSeries(series).readings.filter(row => row.metric === series),
          ),
        },
        incompleteSeries: fault ? [fault] : [],
        battery: 80,
      };
    };
  }

  return phone;
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
