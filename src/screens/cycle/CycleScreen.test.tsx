import { screen, waitFor } from '@testing-library/react-native';
import { cycleScenarios } from '../../../dev/scenarios/cycle';
import { SCENARIO_TIME } from '../../../dev/scenarios/types';
import { createTestContext } from '../../../test/createTestContext';
import { createTestDatabaseFile } from '../../../test/createTestDatabase';
import { createFaultyFile } from '../../../test/faults/createFaultyFile';
import { pressControl, renderApp, resumeAt } from '../../../test/renderApp';
import { DAY_MS } from '../../domain/dates';

async function openCycleTab(
  scenario: string,
  options?: Parameters<typeof createTestContext>[0],
) {
  const context = await createTestContext(options);
  await cycleScenarios[scenario]!(context);
  renderApp(context);
  await pressControl('Cycle', 'tab');
  return context;
}

describe('logging', () => {
  it('predicts the next period from a first log on a picked date', async () => {
    await openCycleTab('cycle-no-period');

    await pressControl('Log a period');
    await pressControl('2 January', 'radio');
    await pressControl('Medium', 'radio');
    await pressControl('Save');

    expect(await screen.findByText('28 Jan to 1 Feb')).toBeOnTheScreen();
  });

  it('opens a logged day with its symptoms and saves the edit', async () => {
    await openCycleTab('cycle-missed-log');

    await pressControl('3 January, Period, Medium, Cramps, Back pain');
    await screen.findByRole('checkbox', { name: 'Cramps', checked: true });
    await pressControl('Cramps', 'checkbox');
    await pressControl('Save');

    expect(
      await screen.findByLabelText('3 January, Period, Medium, Back pain'),
    ).toBeOnTheScreen();
  });

  it('returns to the empty state when the only log is deleted', async () => {
    await openCycleTab('cycle-no-band');

    await pressControl('Previous month');
    await pressControl('29 December, Period, Medium');
    await pressControl('Delete this log');
    await pressControl('Delete');

    expect(
      await screen.findByRole('button', { name: 'Log a period' }),
    ).toBeOnTheScreen();
  });

  it('returns to the log when she closes the delete confirmation', async () => {
    await openCycleTab('cycle-period');
    await pressControl('Log today');
    await pressControl('Delete this log');

    await pressControl('Close');

    expect(await screen.findByText('Edit this day')).toBeOnTheScreen();
  });

  it('asks for a flow instead of saving an empty log', async () => {
    await openCycleTab('cycle-no-band');

    await pressControl('Log today');
    await pressControl('Save');

    expect(
      await screen.findByText('Choose a flow for this day.'),
    ).toBeOnTheScreen();
  });

  it('offers no future date', async () => {
    await openCycleTab('cycle-no-band');

    await pressControl('Log today');

    expect(await screen.findByLabelText('Next day')).toBeDisabled();
  });

  it('shows urgent advice when she confirms the heavy-flow question', async () => {
    await openCycleTab('cycle-no-band');

    await pressControl('Log today');
    await pressControl('Heavy', 'radio');
    await pressControl('Yes', 'radio');
    await pressControl('Save');
    await pressControl('Done');

    expect(
      await screen.findByText('Please get medical help now'),
    ).toBeOnTheScreen();
  });

  it('keeps her choices and says why when the save fails', async () => {
    const databaseFile = createFaultyFile(await createTestDatabaseFile());
    await openCycleTab('cycle-no-band', { databaseFile });
    await pressControl('Log today');
    await pressControl('Light', 'radio');
    await screen.findByText('From your dates');

    databaseFile.failAfter(0);
    await pressControl('Save');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
  });
});

describe('states', () => {
  it('names the night from which her skin is warmer', async () => {
    await openCycleTab('cycle-luteal');

    expect(
      await screen.findByText('Skin warmer since 6 Jan'),
    ).toBeOnTheScreen();
  });

  it('counts the days since the last period instead of predicting a past date', async () => {
    await openCycleTab('cycle-absent');

    expect(
      await screen.findAllByText('No period logged for 150 days'),
    ).not.toHaveLength(0);
    expect(screen.queryByText('Period likely to start')).toBeNull();
  });

  it('stops asking about a missed log once she answers no', async () => {
    await openCycleTab('cycle-missed-log');

    await pressControl('No, I did not');

    await waitFor(() =>
      expect(screen.queryByText(/Did you have a period/)).toBeNull(),
    );
  });

  it('shows care for pregnancy in place of phases', async () => {
    await openCycleTab('cycle-pregnant');

    expect(await screen.findByText(/garbhini paricharya/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Cycle day/)).toBeNull();
  });

  it('asks whether periods have returned when she logs flow after a birth', async () => {
    await openCycleTab('cycle-postpartum');

    await pressControl('Log today');
    await pressControl('Medium', 'radio');
    await pressControl('Save');

    expect(
      await screen.findByText(/your periods may have returned/),
    ).toBeOnTheScreen();
  });

  it('names no date once the predicted range has begun', async () => {
    const context = await openCycleTab('cycle-no-band');

    await resumeAt(context, SCENARIO_TIME + 16 * DAY_MS);

    expect(await screen.findByText('Any day now')).toBeOnTheScreen();
  });

  it('moves to the next cycle day on resume', async () => {
    const context = await openCycleTab('cycle-no-band');
    await screen.findByText('Around ovulation');

    await resumeAt(context, SCENARIO_TIME + DAY_MS);

    expect(await screen.findByText('Luteal phase')).toBeOnTheScreen();
  });
});
