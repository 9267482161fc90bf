import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pairFakeBand } from '../../dev/fakes/pairFakeBand';
import { DAY_MS } from '../../src/domain/dates';
import { loadErrorLog } from '../../src/services/errorLog/errorLog';
import { loadDataSummary } from '../../src/services/privacy/loadDataSummary';
import {
  NOTIFICATIONS_SETTING,
  readSetting,
} from '../../src/services/settings';
import { changeAppState } from '../changeAppState';
import { pressControl, renderApp, resumeAt } from '../renderApp';
import { createScenarioContext, openSettings } from './settingsSteps';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

afterEach(() => jest.restoreAllMocks());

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
