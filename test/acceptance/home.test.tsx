import { act, screen } from '@testing-library/react-native';
import { pairFakeBand } from '../../dev/fakes/pairFakeBand';
import { SCENARIOS } from '../../dev/scenarios';
import { seedProfile } from '../../dev/scenarios/seedProfile';
import { HOUR_MS } from '../../src/domain/dates';
import {
  addManualReading,
  loadManualReadings,
} from '../../src/services/manual/manualReadings';
import { createTestContext } from '../createTestContext';
import { createTestDatabaseFile } from '../createTestDatabase';
import { createFaultyFile } from '../faults/createFaultyFile';
import { pressControl, renderApp, resumeAt, typeInto } from '../renderApp';

async function renderHome(band?: Parameters<typeof pairFakeBand>[2]) {
  const databaseFile = createFaultyFile(await createTestDatabaseFile());
  const context = await createTestContext({ databaseFile });
  await seedProfile(context);
  if (band) {
    await pairFakeBand(context, context.bandLink, {
      isNoiseless: true,
      ...band,
    });
  }
  renderApp(context);
  return { context, databaseFile };
}

async function typeReading(kind: string, texts: Record<string, string>) {
  await pressControl(/Add a reading/);
  await screen.findByText('No readings yet');
  await pressControl(kind);
  for (const [label, text] of Object.entries(texts)) {
    await typeInto(label, text);
  }
}

describe('Home', () => {
  it('check 3: shows day 2 of 7 and six learning cards on the second day', async () => {
    await renderHome({ historyDays: 1 });

    expect(await screen.findByText('Day 2 of 7')).toBeOnTheScreen();
    expect(screen.getAllByText('Learning your normal')).toHaveLength(6);
  });

  it('says why yesterday did not count', async () => {
    await renderHome({
      historyDays: 3,
      shapeDay: date => (date === '2027-01-10' ? { wearHours: 8 } : undefined),
    });

    expect(
      await screen.findByText(
        /Yesterday did not count: the band was worn for 8 h/,
      ),
    ).toBeOnTheScreen();
  });

  it('says that scores need band data without a band', async () => {
    await renderHome();

    expect(await screen.findByText('Scores need band data')).toBeOnTheScreen();
  });

  it('turns a short night into advice with her figures', async () => {
    await renderHome({ historyDays: 10, pairingDay: { sleepMin: 330 } });

    expect(
      await screen.findByText(
        'You slept 5 h 30 min, which is 1 h 30 min less than usual.',
      ),
    ).toBeOnTheScreen();
  });

  it('shows an input against her usual range in Profile Detail', async () => {
    await renderHome({ historyDays: 10, pairingDay: { rhr: 66 } });

    await pressControl(/^Cardiac/);

    expect(await screen.findByText('Your usual: 58 to 62')).toBeOnTheScreen();
  });

  it('gives advice for the day without a band', async () => {
    await renderHome();

    expect(await screen.findByText('One thing for today')).toBeOnTheScreen();
  });

  it('keeps the advice beside a notice that can last for months', async () => {
    const context = await createTestContext();
    await seedProfile(context, { lastPeriodStart: '2026-09-01' });
    renderApp(context);

    await screen.findByText('No period logged for 90 days or more');

    expect(screen.getByText('One thing for today')).toBeOnTheScreen();
  });

  it('shows a low-oxygen alert until she dismisses it', async () => {
    const context = await createTestContext();
    await SCENARIOS['alerts-oxygen']!(context);
    renderApp(context);
    await screen.findByText('Oxygen reading was low');

    await pressControl('Dismiss');

    expect(
      await screen.findByText(/read low oxygen recently/),
    ).toBeOnTheScreen();
  });

  it('clears the bell once she has opened Alerts', async () => {
    const context = await createTestContext();
    await SCENARIOS['alerts-sleep']!(context);
    renderApp(context);
    await pressControl('Alerts, 1 new');
    await screen.findByText('Shorter sleep than usual');

    await pressControl('Back');

    expect(
      await screen.findByRole('button', { name: 'Alerts' }),
    ).toBeOnTheScreen();
  });

  it('says Namaste in the morning to a user who sleeps by day', async () => {
    const context = await createTestContext();
    await seedProfile(context, { sleepTime: '08:30', wakeTime: '15:30' });

    renderApp(context);

    expect(await screen.findByText('Namaste')).toBeOnTheScreen();
  });

  it('rolls over to the new day on resume', async () => {
    const { context } = await renderHome({ historyDays: 1 });
    await screen.findByText('Day 2 of 7');

    await resumeAt(context, Date.parse('2027-01-12T00:05+05:30'));

    expect(await screen.findByText('Day 3 of 7')).toBeOnTheScreen();
  });
});

describe('a safety notice on Home', () => {
  const HIGH_PRESSURE = {
    kind: 'bloodPressure',
    value: 184,
    diastolic: 112,
  } as const;

  async function renderNotice() {
    const { context } = await renderHome();
    await act(() => addManualReading(context, HIGH_PRESSURE));
    await screen.findByText('184/112 mmHg · Today');
    return context;
  }

  it('shrinks to a note once she has seen a doctor', async () => {
    await renderNotice();

    await pressControl('I have seen a doctor');

    expect(
      await screen.findByText(/^Follow what your doctor/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Call 112')).toBeNull();
  });

  it('opens again from its note', async () => {
    await renderNotice();
    await pressControl('I have seen a doctor');

    await pressControl(/Follow what your doctor/);

    expect(screen.getByText('Call 112')).toBeOnTheScreen();
  });

  it('returns in full for a new dangerous reading', async () => {
    const context = await renderNotice();
    await pressControl('I have seen a doctor');
    await screen.findByText(/^Follow what your doctor/);

    context.clock.advanceTime(HOUR_MS);
    await act(() => addManualReading(context, HIGH_PRESSURE));

    expect(await screen.findByText('Call 112')).toBeOnTheScreen();
  });

  it('becomes a reminder after a week without a recheck', async () => {
    const context = await renderNotice();

    await resumeAt(context, Date.parse('2027-01-18T09:00+05:30'));

    expect(await screen.findByText('Time to measure again')).toBeOnTheScreen();
  });
});

describe('manual readings', () => {
  it('shows a safety notice on save and on Home, without a band', async () => {
    await renderHome();
    await typeReading('Blood pressure', {
      'Upper number': '180',
      'Lower number': '120',
    });

    await pressControl('Save');
    expect(
      await screen.findByText('Your blood pressure is very high'),
    ).toBeOnTheScreen();
    await pressControl('Done');
    await pressControl('Back');

    expect(
      await screen.findByRole('button', {
        name: /^Circulatory, Needs attention/,
      }),
    ).toBeOnTheScreen();
  });

  it('shows the urgent notice for an oxygen value that is too low to store', async () => {
    const { context } = await renderHome();
    await typeReading('Blood oxygen', { Reading: '65' });

    await pressControl('Save');

    expect(
      await screen.findByText('Your oxygen reading is very low'),
    ).toBeOnTheScreen();
    expect(await loadManualReadings(context, 10)).toEqual([]);
  });

  it('keeps the typed value and names the cause when the disk is full', async () => {
    const { databaseFile } = await renderHome();
    await typeReading('Resting pulse', { Reading: '72' });
    databaseFile.failAfter(1);

    await pressControl('Save');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reading')).toHaveDisplayValue('72');
  });

  it('shows the notice for a dangerous value that could not be saved', async () => {
    const { databaseFile } = await renderHome();
    await typeReading('Sugar, fasting', { Reading: '50' });
    databaseFile.failAfter(1);

    await pressControl('Save');

    await screen.findByText(/storage is full/);
    expect(screen.getByText('Your sugar is very low')).toBeOnTheScreen();
  });

  it('deletes a reading after confirmation', async () => {
    await renderHome();
    await typeReading('Resting pulse', { Reading: '७२' });
    await pressControl('Save');

    await pressControl('Delete Resting pulse 72 a minute');
    await pressControl('Delete');

    expect(await screen.findByText('No readings yet')).toBeOnTheScreen();
  });
});
