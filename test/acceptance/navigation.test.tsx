import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Modal } from 'react-native';
import { seedProfile } from '../../dev/scenarios/seedProfile';
import { loadProfile } from '../../src/services/profile/loadProfile';
import { createTestContext } from '../createTestContext';
import { pressControl, renderApp, typeInto } from '../renderApp';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

// Jest resolves the iOS BackHandler, which keeps no listeners.
const backListeners = new Set<BackListener>();
jest
  .spyOn(BackHandler, 'addEventListener')
  .mockImplementation((_name, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });

/** Returns false when Android would leave the app. An open Modal takes the press first. */
async function pressAndroidBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  let isHandled = true;
  await act(async () => {
    if (modal) {
      fireEvent(modal, 'requestClose');
    } else {
      isHandled = [...backListeners]
        .reverse()
        .some(listener =>
          listener({ type: 'hardwareBackPress', timeStamp: 0 }),
        );
    }
  });
  return isHandled;
}

async function renderHome() {
  const context = await createTestContext();
  await seedProfile(context);
  renderApp(context);
  await screen.findByText('Scores need band data');
  return context;
}

async function startAssessment() {
  renderApp(await createTestContext());
  await pressControl(/I understand/, 'checkbox');
  await pressControl('Get started');
}

async function answerAge(text: string) {
  await typeInto('Age in years', text);
  await pressControl('Continue');
}

async function startProfileEdit() {
  const context = await renderHome();
  await pressControl('Settings');
  await pressControl(/Edit profile/);
  return context;
}

describe('Android back', () => {
  it('leaves the app from Home', async () => {
    await renderHome();

    expect(await pressAndroidBack()).toBe(false);
  });

  it('returns from another tab to Home', async () => {
    await renderHome();
    await pressControl('Cycle', 'tab');

    await pressAndroidBack();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('closes a pushed screen', async () => {
    await renderHome();
    await pressControl('Alerts');
    await screen.findByText('No alerts');

    await pressAndroidBack();

    expect(screen.queryByText('No alerts')).toBeNull();
  });

  it('closes a sheet and keeps its typed text', async () => {
    await renderHome();
    await pressControl(/Add a reading/);
    await pressControl('Resting pulse');
    await typeInto('Reading', '72');

    await pressAndroidBack();
    expect(screen.queryByLabelText('Reading')).toBeNull();
    await pressControl('Resting pulse');

    expect(screen.getByLabelText('Reading')).toHaveDisplayValue('72');
  });

  it('returns to the previous question of the assessment', async () => {
    await startAssessment();
    await answerAge('34');

    await pressAndroidBack();

    expect(screen.getByLabelText('Age in years')).toHaveDisplayValue('34');
  });

  it('returns from the first question to Welcome', async () => {
    await startAssessment();
    await screen.findByLabelText('Age in years');

    await pressAndroidBack();

    expect(
      screen.getByRole('button', { name: 'Get started' }),
    ).toBeOnTheScreen();
  });

  it('asks before it discards a changed profile', async () => {
    await startProfileEdit();
    await answerAge('41');

    await pressAndroidBack();
    await pressAndroidBack();

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('stopping a profile edit', () => {
  it('leaves from a later question at once when nothing changed', async () => {
    await startProfileEdit();
    await pressControl('Continue');

    await pressControl('Stop editing');

    expect(
      screen.getByRole('button', { name: /Edit profile/ }),
    ).toBeOnTheScreen();
  });

  it('keeps the stored profile when she confirms leaving', async () => {
    const context = await startProfileEdit();
    await answerAge('41');

    await pressControl('Stop editing');
    await pressControl('Leave');

    expect(
      screen.getByRole('button', { name: /Edit profile/ }),
    ).toBeOnTheScreen();
    expect(await loadProfile(context)).toHaveProperty('ageYears', 29);
  });
});
