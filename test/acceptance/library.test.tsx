import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { SilentAudioPlayer } from '../../dev/fakes/SilentAudioPlayer';
import { seedProfile, type ProfileSeed } from '../../dev/scenarios/seedProfile';
import {
  BREATH_CHIMES,
  VOICE_GUIDE_TIMINGS,
  VOICE_GUIDES,
} from '../../src/assets/audio';
import { getToday } from '../../src/services/context';
import { saveCycleLog } from '../../src/services/cycle/saveCycleLog';
import { createTestContext } from '../createTestContext';
import { pressControl, renderApp } from '../renderApp';

const { stepStartSeconds } = VOICE_GUIDE_TIMINGS.bhujangasana;

async function openLibrary(seed: ProfileSeed = {}) {
  const context = await createTestContext({ AudioPlayer: SilentAudioPlayer });
  await seedProfile(context, seed);
  renderApp(context);
  await pressControl('Library', 'tab');
  return context;
}

async function playVoiceGuide() {
  await openLibrary();
  await pressControl(/Cobra pose/);
  await pressControl('Play voice guide');
}

/** Sama Vritti is 16 rounds of 4 s in and 4 s out. */
async function startBreathGuide() {
  const context = await openLibrary();
  await pressControl('Pranayama', 'tab');
  await pressControl(/Equal breathing/);
  await pressControl(/Breath guide/);
  await pressControl('Start');
  return context;
}

function getPlayer() {
  return screen.getByTestId('audio-player', { includeHiddenElements: true });
}

function advanceSeconds(seconds: number) {
  act(() => jest.advanceTimersByTime(seconds * 1000));
}

function moveAppToBackground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener('background')));
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('the voice guide', () => {
  it('check 7: plays its bundled file without an error', async () => {
    await playVoiceGuide();

    expect(getPlayer().props).toMatchObject({
      source: VOICE_GUIDES.bhujangasana,
      isPlaying: true,
    });
    expect(screen.queryByText(/could not play/)).toBeNull();
  });

  it('highlights the step being spoken', async () => {
    await playVoiceGuide();

    fireEvent(getPlayer(), 'progress', stepStartSeconds[2]! + 1);

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      /^Step 3\./,
    );
    expect(screen.getByText('Step 3 of 6')).toBeOnTheScreen();
  });

  it('plays from the step that she presses', async () => {
    await playVoiceGuide();

    await pressControl(/^Step 4\./, 'radio');

    expect(getPlayer().props.startSeconds).toBe(stepStartSeconds[3]);
  });

  it.each([
    ['she presses pause', () => pressControl('Pause voice guide')],
    ['a call interrupts', () => fireEvent(getPlayer(), 'interrupt')],
    ['the app moves to the background', moveAppToBackground],
  ])('pauses when %s', async (_, interrupt) => {
    await playVoiceGuide();

    await interrupt();

    expect(getPlayer().props.isPlaying).toBe(false);
  });

  it('pauses when another screen opens over it', async () => {
    await openLibrary();
    await pressControl('Pranayama', 'tab');
    await pressControl(/Humming bee breath/);
    await pressControl('Play voice guide');

    await pressControl(/Breath guide/);

    expect(getPlayer().props.isPlaying).toBe(false);
  });

  it('stops when she goes back', async () => {
    await playVoiceGuide();

    await pressControl('Back');

    expect(
      screen.queryByTestId('audio-player', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('restarts from the beginning after it ends', async () => {
    await playVoiceGuide();
    await pressControl(/^Step 6\./, 'radio');
    fireEvent(getPlayer(), 'end');

    await pressControl('Play voice guide');

    expect(getPlayer().props.startSeconds).toBe(0);
  });

  it('reports a playback failure and keeps the steps', async () => {
    await playVoiceGuide();

    fireEvent(getPlayer(), 'error');

    expect(
      screen.getByText(/The voice guide could not play/),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Lie on your belly with your legs long.'),
    ).toBeOnTheScreen();
  });
});

describe('the symptom filter', () => {
  it('keeps only the practices for her profile symptoms', async () => {
    await openLibrary({ symptoms: ['nausea'] });

    await pressControl('For my symptoms', 'checkbox');

    expect(screen.getByText('2 practices')).toBeOnTheScreen();
    expect(screen.getByText('Thunderbolt pose')).toBeOnTheScreen();
  });

  it('explains an empty list when she has no symptoms', async () => {
    await openLibrary();

    await pressControl('For my symptoms', 'checkbox');

    expect(screen.getByText('No symptoms noted')).toBeOnTheScreen();
  });

  it('follows a symptom that she logs', async () => {
    const context = await openLibrary();
    await pressControl('For my symptoms', 'checkbox');

    await act(() =>
      saveCycleLog(context, {
        date: getToday(context),
        flow: 'none',
        symptoms: ['cramps'],
        hasHeavyFlowWarning: false,
      }),
    );

    expect(await screen.findByText('Butterfly pose')).toBeOnTheScreen();
  });
});

it('shows the cautions before the steps in pregnancy', async () => {
  await openLibrary({ lifeStage: 'pregnant' });

  await pressControl(/Mountain pose/);

  const [firstText] = await screen.findAllByText(
    /keep your feet wider|^Stand up, with/,
  );
  expect(firstText).toHaveTextContent(/^In pregnancy/);
});

describe('an excluded practice', () => {
  it('stays readable under a warning that names her reason', async () => {
    await openLibrary({ lifeStage: 'pregnant' });

    await pressControl(/Cobra pose/);

    expect(
      await screen.findByText(/not advised with pregnancy\./),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Lie on your belly with your legs long.'),
    ).toBeOnTheScreen();
  });

  it('opens the suggested alternative without a warning', async () => {
    await openLibrary({ lifeStage: 'pregnant' });
    await pressControl(/Cobra pose/);

    await pressControl(/^\w+, \d min$/);

    expect(screen.queryByText('Please skip this one for now')).toBeNull();
    expect(
      screen.getByRole('button', { name: 'Play voice guide' }),
    ).toBeOnTheScreen();
  });
});

describe('the breath guide', () => {
  it('sounds the chime of the current phase', async () => {
    await startBreathGuide();

    advanceSeconds(4);

    expect(screen.getByText('Breathe out')).toBeOnTheScreen();
    expect(getPlayer().props.source).toBe(BREATH_CHIMES.exhale);
  });

  it('resumes at the inhalation of the paused round', async () => {
    await startBreathGuide();
    advanceSeconds(12);
    await pressControl('Pause');
    advanceSeconds(30);

    await pressControl('Continue');

    expect(screen.getByText('Round 2 of 16')).toBeOnTheScreen();
    expect(screen.getByText('Breathe in')).toBeOnTheScreen();
  });

  it('returns to the practice when she is done', async () => {
    await startBreathGuide();
    advanceSeconds(16 * 8);

    await pressControl('Done');

    expect(
      await screen.findByRole('button', { name: 'Play voice guide' }),
    ).toBeOnTheScreen();
  });

  it('ends with one haptic after the last round', async () => {
    const context = await startBreathGuide();

    advanceSeconds(16 * 8);

    expect(screen.getByText('Well done')).toBeOnTheScreen();
    expect(context.haptics.signalCount).toBe(1);
  });
});
