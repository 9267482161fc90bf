import { screen } from '@testing-library/react-native';
import { SCENARIOS } from '../../dev/scenarios';
import { seedProfile } from '../../dev/scenarios/seedProfile';
import { loadProfile } from '../../src/services/profile/loadProfile';
import { createTestContext } from '../createTestContext';
import { pressControl, renderApp, typeInto } from '../renderApp';

async function acceptDisclaimer() {
  await pressControl(/I understand/, 'checkbox');
  await pressControl('Get started');
}

async function answerAge(text: string) {
  await typeInto('Age in years', text);
  await pressControl('Continue');
}

async function finishOnboarding(symptom: string) {
  await acceptDisclaimer();
  await answerAge('29');
  await pressControl(/I get periods/, 'radio');
  await pressControl(/Pitta/, 'radio');
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Vegetarian', 'radio');
  await pressControl('Well', 'radio');
  await pressControl('2 January', 'radio');
  await typeInto('Cycle length in days', '28');
  await pressControl('Continue');
  await pressControl('Mostly on time', 'radio');
  await pressControl('Continue');
  await pressControl(symptom, 'checkbox');
  await pressControl('See my plan');
  await screen.findByText('Your constitution');
  await pressControl('Continue');
  await pressControl('Skip for now');
}

describe('first assessment', () => {
  it('check 1: assigns the Reversal Plan for low energy', async () => {
    renderApp(await createTestContext());

    await finishOnboarding('Low energy');
    await pressControl('Plan', 'tab');

    expect(await screen.findByText('Reversal Plan')).toBeOnTheScreen();
    expect(screen.getByText('Day 1 of 42')).toBeOnTheScreen();
  });

  it('check 2: assigns the Enhancement Plan for no symptoms and sleep quality 4', async () => {
    renderApp(await createTestContext());

    await finishOnboarding('None of these');
    await pressControl('Plan', 'tab');

    expect(await screen.findByText('Enhancement Plan')).toBeOnTheScreen();
    expect(screen.getByText('Day 1 of 21')).toBeOnTheScreen();
  });

  it('stays on Welcome until the disclaimer is accepted', async () => {
    renderApp(await createTestContext());

    await pressControl('Get started');

    expect(
      screen.getByText('Please tick the box above to continue.'),
    ).toBeOnTheScreen();
  });

  it('switches to Hindi from Welcome', async () => {
    renderApp(await createTestContext());

    await pressControl('हिंदी', 'radio');

    expect(
      await screen.findByRole('button', { name: 'शुरू करें' }),
    ).toBeOnTheScreen();
  });

  it('names the age range for an age outside it', async () => {
    renderApp(await createTestContext());
    await acceptDisclaimer();

    await answerAge('९');

    expect(
      screen.getByText('Ritulaya is made for ages 13 to 80.'),
    ).toBeOnTheScreen();
  });

  it('returns to the previous answer on Back', async () => {
    renderApp(await createTestContext());
    await acceptDisclaimer();
    await answerAge(' ३४ ');

    await pressControl('Back');

    expect(await screen.findByLabelText('Age in years')).toHaveDisplayValue(
      '34',
    );
  });

  it('resumes at the open question after a restart', async () => {
    const context = await createTestContext();
    const firstRun = renderApp(context);
    await acceptDisclaimer();
    await answerAge('34');
    await screen.findByText('34 years');
    firstRun.unmount();

    renderApp(context);

    expect(
      await screen.findByRole('heading', {
        name: 'Which of these fits you now?',
      }),
    ).toBeOnTheScreen();
  });
});

describe('profile edit', () => {
  it('saves a changed life stage without the remaining questions', async () => {
    const context = await createTestContext();
    await seedProfile(context);
    renderApp(context);
    await pressControl('Settings');
    await pressControl(/Edit profile/);
    await pressControl('Continue');
    await pressControl(/^Pregnant/, 'radio');

    await pressControl('Save changes');

    await screen.findByRole('button', { name: /Edit profile/ });
    expect(await loadProfile(context)).toHaveProperty('lifeStage', 'pregnant');
  });

  it('asks before it replaces the plan, and saves either way', async () => {
    const context = await createTestContext();
    await seedProfile(context, { lifeStage: 'menopause' });
    renderApp(context);
    await pressControl('Settings');
    await pressControl(/Edit profile/);
    await pressControl('Continue');
    await pressControl(/^Menopause/, 'radio');
    await pressControl(/Pitta/, 'radio');
    await pressControl('Continue');
    await pressControl('Continue');
    await pressControl('Vegetarian', 'radio');
    await pressControl('Poorly', 'radio');
    await pressControl('Continue');
    await pressControl('Save changes');

    await pressControl('Keep my current plan');

    expect(
      await screen.findByRole('button', { name: /Edit profile/ }),
    ).toBeOnTheScreen();
    expect(await loadProfile(context)).toHaveProperty('sleepQuality', 2);
  });
});

describe('start-up', () => {
  it('asks for an update when the database is newer than the app', async () => {
    const context = await createTestContext();
    await SCENARIOS['newer-database']!(context);

    renderApp(context);

    expect(await screen.findByText('Please update Ritulaya')).toBeOnTheScreen();
  });
});
