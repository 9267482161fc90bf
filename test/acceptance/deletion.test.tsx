import { act, screen, waitFor } from '@testing-library/react-native';
import { seedProfile } from '../../dev/scenarios/seedProfile';
import { DAY_MS } from '../../src/domain/dates';
import { askQuestion } from '../../src/services/ask/askQuestion';
import { recordError } from '../../src/services/errorLog/errorLog';
import { setPin } from '../../src/services/pin/pin';
import { deleteAllData } from '../../src/services/privacy/deleteAllData';
import { changeAppState } from '../changeAppState';
import { INSTALLED_STATE, readStoredState } from '../readStoredState';
import { pressControl, renderApp, typeInto } from '../renderApp';
import { createScenarioContext, openSettings } from './settingsSteps';

async function confirmDeletion(text = 'DELETE') {
  await pressControl('Delete all data');
  await typeInto('Type DELETE to confirm', text);
  await pressControl('Delete everything');
}

/** Only Welcome has the consent box. */
function findWelcome() {
  return screen.findByRole('checkbox');
}

function queryAudioPlayer() {
  return screen.queryByTestId('audio-player', { includeHiddenElements: true });
}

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

  it('stops a playing voice guide, from the lock screen', async () => {
    const context = await createScenarioContext('no-band');
    renderApp(context);
    await pressControl('Library', 'tab');
    await pressControl(/Cobra pose/);
    await pressControl('Play voice guide');
    await act(() => setPin(context, '1470'));
    // The store tells React of the new PIN on the next frame.
    await act(() => jest.advanceTimersByTimeAsync(100));
    await waitFor(() =>
      expect(queryAudioPlayer()).toHaveProp('isPlaying', true),
    );
    await changeAppState('background', 'active');
    await pressControl('Forgot your PIN?');

    await typeInto('Type DELETE to confirm', 'DELETE');
    await pressControl('Delete everything');

    expect(queryAudioPlayer()).toBeNull();
    await findWelcome();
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
