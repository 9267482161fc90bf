import type { FakeContext } from '../../../dev/fakes/createFakeContext';
import {
  pairFakeBand,
  waitForBandTasks,
} from '../../../dev/fakes/pairFakeBand';
import { seedProfile } from '../../../dev/scenarios/seedProfile';
import { createTestContext } from '../../../test/createTestContext';
import { createTestDatabaseFile } from '../../../test/createTestDatabase';
import {
  INSTALLED_STATE,
  readStoredState,
} from '../../../test/readStoredState';
import { DAY_MS } from '../../domain/dates';
import { syncBand } from '../band/syncBand';
import { recordError } from '../errorLog/errorLog';
import { resumeServices, startServices } from '../lifecycle';
import { addManualReading } from '../manual/manualReadings';
import { isPinEnabled, setPin } from '../pin/pin';
import { deleteAllData, isDeletionPending } from './deleteAllData';

const FAILURE = new Error('disk I/O error');

async function createFilledContext() {
  const databaseFile = await createTestDatabaseFile();
  const context = await createTestContext({ databaseFile });
  await seedProfile(context);
  await pairFakeBand(context, context.bandLink, { historyDays: 1 });
  await setPin(context, '2580');
  await recordError(context, FAILURE);
  context.notifier.displayedIds.add('1');
  return { context, databaseFile };
}

type Fixture = Awaited<ReturnType<typeof createFilledContext>>;

const STEPS: [string, (fixture: Fixture) => jest.SpyInstance][] = [
  [
    'disconnecting',
    ({ context }) => jest.spyOn(context.bandLink, 'disconnect'),
  ],
  [
    'removing the file',
    ({ databaseFile }) => jest.spyOn(databaseFile, 'remove'),
  ],
  [
    'stopping the service',
    ({ context }) => jest.spyOn(context.backgroundMonitor, 'stop'),
  ],
  [
    'cancelling notifications',
    ({ context }) => jest.spyOn(context.notifier, 'cancelAll'),
  ],
  [
    'clearing the settings',
    ({ context }) => jest.spyOn(context.settingsStore, 'clear'),
  ],
];

/** Returns the same devices and files without the previous process's memory. */
function restartProcess(context: FakeContext): FakeContext {
  return { ...context };
}

describe.each(STEPS)('after a failure in %s', (_name, spyOnStep) => {
  async function failDeletion() {
    const fixture = await createFilledContext();
    spyOnStep(fixture).mockRejectedValueOnce(FAILURE);
    await expect(deleteAllData(fixture.context)).rejects.toBe(FAILURE);
    return fixture.context;
  }

  it('keeps the PIN and the marker', async () => {
    const context = await failDeletion();

    expect(await isPinEnabled(context)).toBe(true);
    expect(await isDeletionPending(context)).toBe(true);
  });

  it('a retry deletes everything', async () => {
    const context = await failDeletion();

    await deleteAllData(context);

    expect(await readStoredState(context)).toEqual(INSTALLED_STATE);
  });

  it('the next start deletes everything, without a screen', async () => {
    const context = restartProcess(await failDeletion());

    const stopServices = startServices(context);
    await new Promise(resolve => setImmediate(resolve));
    await resumeServices(context);
    stopServices();

    expect(await readStoredState(context)).toEqual(INSTALLED_STATE);
  });
});

describe('deleteAllData', () => {
  it('removes the file instead of emptying its tables', async () => {
    const { context, databaseFile } = await createFilledContext();

    await deleteAllData(context);

    expect(databaseFile.exportBytes()).toBeNull();
  });

  it('completes on a full disk, which refuses the marker', async () => {
    const { context } = await createFilledContext();
    jest
      .spyOn(context.settingsStore, 'setItem')
      .mockRejectedValue(new Error('database or disk is full'));

    await deleteAllData(context);

    expect(await readStoredState(context)).toEqual(INSTALLED_STATE);
  });

  it('removes a database that cannot be opened', async () => {
    const databaseFile = await createTestDatabaseFile(
      new Uint8Array(4096).fill(7),
    );
    const context = await createTestContext({ databaseFile });
    await expect(readStoredState(context)).rejects.toThrow('not a database');

    await deleteAllData(context);

    expect(await readStoredState(context)).toEqual(INSTALLED_STATE);
  });

  it('leaves nothing of a sync whose readings arrive after it began', async () => {
    const { context } = await createFilledContext();
    const { readHistory } = context.bandLink;
    let deletion: Promise<void> | undefined;
    context.bandLink.readHistory = async (...parameters) => {
      const history = await readHistory(...parameters);
      deletion = deleteAllData(context);
      await new Promise(resolve => setImmediate(resolve));
      return history;
    };
    context.clock.advanceTime(DAY_MS);

    await syncBand(context);
    await deletion;

    expect(await readStoredState(context)).toEqual(INSTALLED_STATE);
  });

  it('leaves nothing of a save that a screen had started', async () => {
    const { context } = await createFilledContext();
    const save = new Promise(resolve => setImmediate(resolve)).then(() =>
      addManualReading(context, {
        kind: 'bloodPressure',
        value: 120,
        diastolic: 80,
      }),
    );

    await deleteAllData(context, () => save);
    await save;

    expect(await readStoredState(context)).toEqual(INSTALLED_STATE);
  });

  it('ends voice input without its text', async () => {
    const { context } = await createFilledContext();
    const utterance = context.speechRecognizer.listen('hi', () => undefined);

    await deleteAllData(context);

    expect(await utterance).toEqual({ status: 'cancelled' });
  });

  it('stays empty through late band events and a resume on the next day', async () => {
    const { context } = await createFilledContext();
    const stopServices = startServices(context);
    await deleteAllData(context);

    const measuredAt = context.clock.getTime();
    context.bandLink.emitBatch({
      readings: [{ metric: 'hr', measuredAt, value: 70 }],
    });
    context.bandLink.emitEvent({ type: 'inRange' });
    context.clock.advanceTime(DAY_MS);
    await resumeServices(context);
    await waitForBandTasks(context);
    stopServices();

    expect(await readStoredState(context)).toEqual(INSTALLED_STATE);
  });
});
