import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { FakeContext } from '../../dev/fakes/createFakeContext';
import { pairFakeBand } from '../../dev/fakes/pairFakeBand';
import { SilentAudioPlayer } from '../../dev/fakes/SilentAudioPlayer';
import { SCENARIOS } from '../../dev/scenarios';
import { seedProfile } from '../../dev/scenarios/seedProfile';
import { DAY_MS } from '../../src/domain/dates';
import { askQuestion } from '../../src/services/ask/askQuestion';
import {
  loadErrorLog,
  recordError,
} from '../../src/services/errorLog/errorLog';
import { deleteAllData } from '../../src/services/privacy/deleteAllData';
import { loadDataSummary } from '../../src/services/privacy/loadDataSummary';
import {
  NOTIFICATIONS_SETTING,
  readSetting,
} from '../../src/services/settings';
import { changeAppState } from '../changeAppState';
import { createTestContext } from '../createTestContext';
import { INSTALLED_STATE, readStoredState } from '../readStoredState';
import { pressControl, renderApp, resumeAt, typeInto } from '../renderApp';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

async function createScenarioContext(name: string) {
  const context = await createTestContext({ AudioPlayer: SilentAudioPlayer });
  await SCENARIOS[name]!(context);
  return context;
}

async function openSettings(context: FakeContext) {
  renderApp(context);
  await pressControl('Settings');
  return context;
}

async function confirmDeletion(text = 'DELETE') {
  await pressControl('Delete all data');
  await typeInto('Type DELETE to confirm', text);
  await pressControl('Delete everything');
}

/** Only Welcome has the consent box. */
function findWelcome() {
  return screen.findByRole('checkbox');
}

afterEach(() => jest.restoreAllMocks());

describe('delete all data', () => {
  it('check 11: returns to Welcome with every collection empty', async () => {
    const context = await createScenarioContext('alerts-oxygen');
    await askQuestion(context, { text: 'Pitta', lifeStage: 'menopause' });
    await recordError(context, new Error());
    await openSettings(context);
    expect(await readStoredState(context)).toEqual({
      filledTables: expect.arrayContaining([
        'profile',
        'readings',
        'alerts',
        'plans',
        'chat_exchanges',
      ]),
      settingKeys: expect.arrayContaining(['language', 'errorLog']),
      notificationIds: [expect.any(String)],
      monitorNotification: expect.any(Object),
      connectedBandId: expect.any(String),
    });

    await confirmDeletion();

    await findWelcome();
    expect(await readStoredState(context)).toEqual(INSTALLED_STATE);
  });

  it('deletes nothing without the word', async () => {
    const context = await openSettings(await createScenarioContext('no-band'));

    await confirmDeletion('DEL');

    await screen.findByText(/Nothing was deleted/);
    expect((await readStoredState(context)).filledTables).toContain('profile');
  });

  it('completes during a sync that she started', async () => {
    const context = await openSettings(await createScenarioContext('learning'));
    context.bandLink.latencyMs = 1000;
    context.clock.advanceTime(DAY_MS);
    await pressControl('Sync now');
    await screen.findByRole('button', { name: 'Sync now', busy: true });

    await confirmDeletion();

    await findWelcome();
    await act(() => jest.advanceTimersByTimeAsync(20_000));
    expect(await readStoredState(context)).toEqual(INSTALLED_STATE);
  });

  it('waits for a save that is still running', async () => {
    const context = await createScenarioContext('no-band');
    context.notifier.setPermissionStatus('undetermined');
    context.notifier.requestPermission = () =>
      new Promise(resolve => setTimeout(resolve, 60_000, 'granted'));
    await openSettings(context);
    await pressControl(/Notifications/, 'switch');

    await confirmDeletion();
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    await findWelcome();
    expect(await readStoredState(context)).toEqual(INSTALLED_STATE);
  });

  it('shows the next profile nothing from the deleted one', async () => {
    const context = await openSettings(await createScenarioContext('learning'));
    await screen.findByText('R09_4F2A');
    await confirmDeletion();
    await findWelcome();

    await pressControl('English', 'radio');
    await act(() => seedProfile(context));
    await pressControl('Settings');

    expect(screen.queryByText('R09_4F2A')).toBeNull();
    expect(await screen.findByText('No band paired')).toBeOnTheScreen();
  });

  it('says so when it fails, and finishes on a retry', async () => {
    const context = await openSettings(
      await createScenarioContext('settings-deletion-fails-once'),
    );
    await confirmDeletion();
    await screen.findByText('Deleting did not finish');

    await pressControl('Try again');

    await findWelcome();
    expect(await readStoredState(context)).toEqual(INSTALLED_STATE);
  });

  it('finishes at the next launch when it was cut short', async () => {
    const context = await createScenarioContext('settings-deletion-fails-once');
    await deleteAllData(context).catch(() => undefined);

    renderApp({ ...context });

    await findWelcome();
    expect(await readStoredState(context)).toEqual(INSTALLED_STATE);
  });

  it('is offered when the database cannot be opened', async () => {
    const context = await createScenarioContext('newer-database');
    renderApp(context);

    await confirmDeletion();

    await findWelcome();
    expect(await readStoredState(context)).toEqual(INSTALLED_STATE);
  });
});

describe('airplane mode', () => {
  const originalGlobals = NETWORK_GLOBALS.map(name => [
    name,
    Reflect.get(globalThis, name),
  ]);
  afterEach(() =>
    Object.assign(globalThis, Object.fromEntries(originalGlobals)),
  );

  it('check 7: scoring, cycle logging, Ask and the voice guide work without an error', async () => {
    const context = await createScenarioContext('no-band');
    const usedPrimitive = jest.fn(() => {
      throw new Error('Network request failed');
    });
    NETWORK_GLOBALS.forEach(name =>
      Reflect.set(globalThis, name, usedPrimitive),
    );
    await pairFakeBand(context, context.bandLink, { historyDays: 9 });
    renderApp(context);

    await resumeAt(context, context.clock.getTime() + DAY_MS);
    await screen.findByRole('button', { name: /^Cardiac.*\d+/ });

    await pressControl('Cycle', 'tab');
    await pressControl('Log today');
    await pressControl('Spotting', 'radio');
    await pressControl('Save');
    await screen.findByText(/^Saved for/);

    await pressControl('Ask', 'tab');
    await pressControl('Ask by voice');
    act(() => context.speechRecognizer.stop());
    await screen.findByText(/not a doctor’s advice/);

    await pressControl('Library', 'tab');
    await pressControl(/Cobra pose/);
    await pressControl('Play voice guide');

    expect(
      screen.getByTestId('audio-player', { includeHiddenElements: true }),
    ).toHaveProp('isPlaying', true);
    expect(await loadErrorLog(context)).toEqual([]);
    expect(usedPrimitive).not.toHaveBeenCalled();
  });
});

describe('the band card', () => {
  it('shows the connection, the battery and the last sync', async () => {
    const context = await createScenarioContext('no-band');
    await pairFakeBand(context, context.bandLink, { battery: 64 });

    await openSettings(context);

    await screen.findByText('Connected · battery 64%');
    expect(screen.getByText('Last sync: Today, 9:30 am')).toBeOnTheScreen();
  });

  it('keeps the history when she unpairs', async () => {
    const context = await openSettings(await createScenarioContext('learning'));

    await pressControl('Unpair');
    await pressControl('Yes, unpair');

    await screen.findByRole('button', { name: 'Pair a band' });
    expect(await loadDataSummary(context)).toHaveProperty('bandDays', 3);
  });
});

describe('the language', () => {
  it('changes at once, in an old alert too', async () => {
    await openSettings(await createScenarioContext('alerts-oxygen'));

    await pressControl(/^Language/);
    await pressControl('हिंदी', 'radio');
    await pressControl('पीछे');
    await pressControl(/^सूचनाएँ/);

    expect(await screen.findAllByText(/ऑक्सीजन/)).not.toHaveLength(0);
    expect(screen.queryByText(/oxygen/i)).toBeNull();
  });
});

describe('the notification switch', () => {
  function findSwitch(checked: boolean) {
    return screen.findByRole('switch', { name: /Notifications/, checked });
  }

  it('turns notifications off', async () => {
    const context = await openSettings(await createScenarioContext('no-band'));
    await findSwitch(true);

    await pressControl(/Notifications/, 'switch');

    await findSwitch(false);
    expect(await readSetting(context, NOTIFICATIONS_SETTING)).toBe(false);
  });

  it('asks for a permission that was never requested', async () => {
    const context = await createScenarioContext('no-band');
    context.notifier.setPermissionStatus('undetermined');
    await openSettings(context);
    await screen.findByText('Alerts show only in the app');

    await pressControl(/Notifications/, 'switch');

    await findSwitch(true);
    expect(await context.notifier.getPermissionStatus()).toBe('granted');
  });

  it('stays off under a refusal until she allows it in the phone’s settings', async () => {
    const context = await createScenarioContext('no-band');
    context.notifier.setPermissionStatus('denied');
    await openSettings(context);
    await screen.findByText('Blocked in phone settings');

    await pressControl(/Notifications/, 'switch');
    await pressControl('Open phone settings');

    expect(Linking.openSettings).toHaveBeenCalled();
    await findSwitch(false);
    context.notifier.setPermissionStatus('granted');
    await changeAppState('background', 'active');
    await findSwitch(true);
  });
});

describe('errors', () => {
  it('lists and clears the log', async () => {
    await openSettings(await createScenarioContext('settings-errors'));
    await pressControl(/Error log/);
    await screen.findByText('The phone’s storage was full');

    await pressControl('Clear the log');

    expect(await screen.findByText('No errors')).toBeOnTheScreen();
  });

  it('logs a screen that fails to render, and recovers to Home', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const context = await createScenarioContext('settings-broken-player');
    renderApp(context);
    await pressControl('Library', 'tab');
    await pressControl(/Cobra pose/);
    await pressControl('Play voice guide');
    await screen.findByText('Something went wrong');

    await pressControl('Try again');

    await screen.findByRole('button', { name: 'Settings' });
    expect(await loadErrorLog(context)).toMatchObject([{ source: 'screen' }]);
  });
});
