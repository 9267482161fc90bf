import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { seedProfile } from '../../dev/scenarios/seedProfile';
import { loadProfile } from '../../src/services/profile/loadProfile';
import { createTestContext } from '../createTestContext';
import { mockAndroidBack } from '../mockAndroidBack';
import { pressControl, renderApp, typeInto } from '../renderApp';

let androidBack: ReturnType<typeof mockAndroidBack>;
beforeEach(() => {
  androidBack = mockAndroidBack();
});
afterEach(() => jest.restoreAllMocks());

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
  it('returns from another tab to Home', async () => {
    await renderHome();
    await pressControl('Cycle', 'tab');

    await androidBack.pressBack();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('closes a pushed screen', async () => {
    await renderHome();
    await pressControl('Alerts');
    await screen.findByText('No alerts');

    await androidBack.pressBack();

    expect(screen.queryByText('No alerts')).toBeNull();
  });

  it('closes a sheet and keeps its typed text', async () => {
    await renderHome();
    await pressControl(/Add a reading/);
    await pressControl('Resting pulse');
    await typeInto('Reading', '72');

    // Android sends the press to an open Modal, and not to BackHandler.
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(screen.queryByLabelText('Reading')).toBeNull();
    await pressControl('Resting pulse');

    expect(screen.getByLabelText('Reading')).toHaveDisplayValue('72');
  });

  it('returns to the previous question of the assessment', async () => {
    await startAssessment();
    await answerAge('34');

    await androidBack.pressBack();

    expect(screen.getByLabelText('Age in years')).toHaveDisplayValue('34');
  });

  it('returns from the first question to Welcome', async () => {
    await startAssessment();
    await screen.findByLabelText('Age in years');

    await androidBack.pressBack();

    expect(
      screen.getByRole('button', { name: 'Get started' }),
    ).toBeOnTheScreen();
  });

  it('asks before it discards a changed profile', async () => {
    await startProfileEdit();
    await answerAge('41');

    await androidBack.pressBack();
    await androidBack.pressBack();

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
