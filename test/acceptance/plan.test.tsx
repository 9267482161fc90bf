import { act, fireEvent, screen } from '@testing-library/react-native';
import { planScenarios } from '../../dev/scenarios/plan';
import { MINUTE_MS } from '../../src/domain/dates';
import { createTestContext } from '../createTestContext';
import { createTestDatabaseFile } from '../createTestDatabase';
import { createFaultyFile } from '../faults/createFaultyFile';
import { pressControl, renderApp } from '../renderApp';

const FIRST_TASK = 'Done: Parvatasana';

async function openPlan(scenario: string) {
  const databaseFile = createFaultyFile(await createTestDatabaseFile());
  const context = await createTestContext({ databaseFile });
  await planScenarios[scenario]!(context);
  renderApp(context);
  await pressControl('Plan', 'tab');
  await screen.findByText(
    'This plan is a set of daily habits, not a treatment.',
  );
  return { context, databaseFile };
}

it('check 6: a tick adds 10 coins and starts the streak, and unticking takes them back', async () => {
  const { context } = await openPlan('plan-first-day');

  await pressControl(FIRST_TASK, 'checkbox');

  expect(await screen.findByLabelText('10 coins')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 day streak')).toBeOnTheScreen();
  expect(context.haptics.signalCount).toBe(1);

  await pressControl(FIRST_TASK, 'checkbox');

  expect(await screen.findByLabelText('0 coins')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 day streak')).toBeOnTheScreen();
});

it('leaves a task ticked, with 10 coins, after a double tap', async () => {
  await openPlan('plan-first-day');
  const checkbox = screen.getByRole('checkbox', { name: FIRST_TASK });

  fireEvent.press(checkbox);
  fireEvent.press(checkbox);

  expect(await screen.findByLabelText('10 coins')).toBeOnTheScreen();
  expect(checkbox).toBeChecked();
});

it('shows a failed tick and leaves the task open', async () => {
  const { databaseFile } = await openPlan('plan-first-day');
  databaseFile.failAfter(0);

  await pressControl(FIRST_TASK, 'checkbox');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: FIRST_TASK })).not.toBeChecked();
});

it('moves to the next day at midnight while it is open', async () => {
  const { context } = await openPlan('plan-first-day');

  context.clock.setTime(Date.parse('2027-01-12T00:00+05:30'));
  await act(async () => jest.advanceTimersByTime(MINUTE_MS));

  expect(await screen.findByText('Day 2 of 42')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Day 2, today' })).toBeChecked();
});

it('explains a tick that comes just after midnight, and pays nothing', async () => {
  const { context } = await openPlan('plan-first-day');
  context.clock.setTime(Date.parse('2027-01-12T00:00+05:30'));

  await pressControl(FIRST_TASK, 'checkbox');

  expect(
    await screen.findByText('That day has ended, so its tasks are locked.'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Day 2 of 42')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 coins')).toBeOnTheScreen();
});

it.each(['Day 11, all done', 'Day 13, still to come'])(
  'locks the tasks of "%s"',
  async day => {
    await openPlan('plan-underway');

    await pressControl(day, 'radio');

    expect(screen.getAllByRole('checkbox', { disabled: true })).toHaveLength(5);
  },
);

it('unlocks the tasks when she confirms an earlier phone date', async () => {
  await openPlan('plan-clock-behind');
  expect(screen.getAllByRole('checkbox', { disabled: true })).toHaveLength(5);

  await pressControl('The phone’s date is right');

  expect(await screen.findByText('Day 9 of 42')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', { disabled: false })).toHaveLength(5);
});

it('ticks a nutrition task from its details', async () => {
  await openPlan('plan-first-day');

  await pressControl(/Don’t skip breakfast/);
  await pressControl('Mark as done');

  expect(await screen.findByLabelText('10 coins')).toBeOnTheScreen();
});

it('says why the day is gentle', async () => {
  await openPlan('plan-low-recovery');

  expect(
    screen.getByText(/Your recovery is lower than usual/),
  ).toBeOnTheScreen();
});

it('offers no exercise under an urgent safety notice, and says why', async () => {
  await openPlan('plan-urgent-notice');

  expect(screen.getByText(/Yoga and breathing are paused/)).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

it('opens a breathing task in the breath guide, with its instruction and rounds', async () => {
  await openPlan('plan-first-day');

  await pressControl(/A break in your work/);

  expect(await screen.findByText(/unclench your jaw/)).toBeOnTheScreen();
  expect(screen.getByText('Round 1 of 7')).toBeOnTheScreen();
});

it('starts the Reversal Plan when she accepts the suggestion', async () => {
  await openPlan('plan-switch-suggested');

  await pressControl('Switch to the Reversal Plan');

  expect(await screen.findByText('Day 1 of 42')).toBeOnTheScreen();
});

it('qualifies the summary when the last week held an alert', async () => {
  await openPlan('plan-completed-after-alert');

  expect(
    screen.getByText(/You had an alert in the last week/),
  ).toBeOnTheScreen();
});

it('shows a task that was ticked on Home as done on Plan', async () => {
  const context = await createTestContext();
  await planScenarios['plan-first-day']!(context);
  renderApp(context);

  await pressControl(FIRST_TASK, 'checkbox');
  await pressControl('Plan', 'tab');

  expect(await screen.findByText('1 of 5 done')).toBeOnTheScreen();
});
