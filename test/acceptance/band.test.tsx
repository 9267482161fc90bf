import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import type { FakeContext } from '../../dev/fakes/createFakeContext';
import { pairFakeBand, waitForBandTasks } from '../../dev/fakes/pairFakeBand';
import { seedProfile } from '../../dev/scenarios/seedProfile';
import { SCENARIO_TIME } from '../../dev/scenarios/types';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { loadReadings } from '../band/loadStoredData';
import { createTestContext } from '../createTestContext';
import { createTestDatabaseFile } from '../createTestDatabase';
import { createFaultyFile } from '../faults/createFaultyFile';
import { pressControl, renderApp } from '../renderApp';

async function createContext(
  options?: Parameters<typeof createTestContext>[0],
) {
  const context = await createTestContext(options);
  await seedProfile(context);
  return context;
}

async function startScan(context: FakeContext) {
  renderApp(context);
  await pressControl('Pair a band');
  await pressControl('Find my band');
}

/** Runs `change` on the fake band, and waits for the work that it starts. */
function scriptBand(context: FakeContext, change: () => void) {
  return act(async () => {
    change();
    await waitForBandTasks(context);
  });
}

it('check 8: back-fills without duplicates when the band is back in range', async () => {
  const context = await createContext();
  await pairFakeBand(context, context.bandLink, { historyDays: 1 });
  renderApp(context);
  await screen.findByText('Synced 9:30 am');
  const before = await loadReadings(context, 'hr');

  await scriptBand(context, () => context.bandLink.setInRange(false));
  await screen.findByText('Your band is not connected');
  context.clock.advanceTime(3 * HOUR_MS);
  await scriptBand(context, () => context.bandLink.setInRange(true));

  await screen.findByText('Synced 12:30 pm');
  const after = await loadReadings(context, 'hr');
  expect(after.slice(before.length).map(row => row.measuredAt)).toEqual(
    Array.from(
      { length: 36 },
      (_, index) => SCENARIO_TIME + (index + 1) * 5 * MINUTE_MS,
    ),
  );
  expect(screen.queryByText('Your band is not connected')).toBeNull();
});

it('check 9: explains a denied permission, offers settings and still opens Home', async () => {
  const context = await createContext();
  context.bandLink.bluetoothProblem = 'permissionDenied';
  await startScan(context);

  await screen.findByText('Bluetooth permission is off');
  await pressControl('Open phone settings');
  await pressControl('Back');

  expect(Linking.openSettings).toHaveBeenCalled();
  expect(await screen.findByText('Scores need band data')).toBeOnTheScreen();
});

it('check 10: neither stores nor scores an SpO2 of 65', async () => {
  const context = await createContext();
  await pairFakeBand(context, context.bandLink, {
    historyDays: 7,
    isNoiseless: true,
  });
  renderApp(context);
  // Enough readings during last night's sleep to move its median and raise the alert.
  const readings = Array.from({ length: 120 }, (_, index) => ({
    metric: 'spo2' as const,
    measuredAt: SCENARIO_TIME - 8 * HOUR_MS + index * MINUTE_MS,
    value: 65,
  }));

  await scriptBand(context, () => context.bandLink.emitBatch({ readings }));

  const stored = await loadReadings(context, 'spo2');
  expect(new Set(stored.map(({ value }) => value))).toEqual(new Set([97]));
  expect(
    await screen.findByRole('button', { name: /^Respiratory, 100,/ }),
  ).toBeOnTheScreen();
});

describe('Pair Band', () => {
  it('shows scores on Home after she claims the earlier readings', async () => {
    await startScan(await createContext());

    await pressControl('R09_4F2A, Strong signal');
    await pressControl('Yes, they are mine');
    await pressControl('Continue');

    expect(
      await screen.findByRole('button', { name: /^Sleep, \d+,/ }),
    ).toBeOnTheScreen();
  });

  it('pairs a new band without a question', async () => {
    await startScan(await createContext());

    await pressControl('COLMI R10_81C0, Weak signal');

    expect(
      await screen.findByText('COLMI R10_81C0 is paired'),
    ).toBeOnTheScreen();
  });

  it('says "No band found" when the scan times out', async () => {
    const context = await createContext();
    context.bandLink.bands = [];
    await startScan(context);
    await screen.findByText('Looking for your band');

    await act(async () => jest.advanceTimersByTime(15_000));

    expect(screen.getByText('No band found')).toBeOnTheScreen();
  });

  it('offers another try after three failed connections', async () => {
    const context = await createContext();
    context.bandLink.failingConnectCount = 3;
    await startScan(context);

    await pressControl(/^R09_4F2A/);
    await screen.findByText('Could not connect');
    await pressControl('Try again');

    expect(
      await screen.findByText('Were you the one wearing it?'),
    ).toBeOnTheScreen();
  });

  it('scans again when she returns from the settings of the phone', async () => {
    const context = await createContext();
    context.bandLink.bluetoothProblem = 'permissionDenied';
    await startScan(context);
    await pressControl('Open phone settings');
    const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;

    context.bandLink.bluetoothProblem = null;
    await act(async () => listener('active'));

    expect(await screen.findByText('R09_4F2A')).toBeOnTheScreen();
  });

  it('disconnects and stores nothing when she leaves at the question', async () => {
    const context = await createContext();
    await startScan(context);
    await pressControl(/^R09_4F2A/);
    await screen.findByText('Were you the one wearing it?');

    await pressControl('Back');

    await waitFor(() => expect(context.bandLink.connectedId).toBeNull());
    expect(await loadReadings(context)).toEqual([]);
  });

  it('keeps her answer through a full disk', async () => {
    const databaseFile = createFaultyFile(await createTestDatabaseFile());
    const context = await createContext({ databaseFile });
    await startScan(context);
    await pressControl(/^R09_4F2A/);
    await screen.findByText('Were you the one wearing it?');

    databaseFile.failAfter(2);
    await pressControl('Yes, they are mine');
    await screen.findByText('Your phone’s storage is full');
    await pressControl('Try again');

    await screen.findByText('R09_4F2A is paired');
    expect((await loadReadings(context, 'hr')).length).toBeGreaterThan(
      14 * 288,
    );
  });
});
