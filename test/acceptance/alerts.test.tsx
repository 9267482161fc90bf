import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import type { FakeContext } from '../../dev/fakes/createFakeContext';
import { pairFakeBand } from '../../dev/fakes/pairFakeBand';
import { SCENARIOS } from '../../dev/scenarios';
import { seedProfile } from '../../dev/scenarios/seedProfile';
import { insertAlerts } from '../../src/database/alertRepository';
import { addDays, countDaysBetween, DAY_MS } from '../../src/domain/dates';
import { loadAlertPage } from '../../src/services/alerts/alertList';
import { getToday } from '../../src/services/context';
import { recordPeriodStart } from '../../src/services/cycle/recordPeriodStart';
import { LANGUAGE_SETTING, writeSetting } from '../../src/services/settings';
import { createTestContext } from '../createTestContext';
import { loadPhaseDays } from '../loadPhaseDays';
import { pressControl, renderApp, resumeAt } from '../renderApp';
import { loadSnapshot } from '../storeBandDays';

/** Any seven consecutive entries have a mean of 0 and an sd of 3. */
const RHR_OFFSETS = [-3, 3, -3, 3, -3, 3, 0];

/**
 * Renders the app on the last of `baselineDayCount` days, which is `cycleDay`
 * of a 28-day cycle. Her resting heart rate is about 60, or 64 when luteal,
 * and 66 on every later day.
 */
async function renderWithBaseline(baselineDayCount: number, cycleDay: number) {
  const context = await createTestContext();
  const today = getToday(context);
  const firstStart = addDays(today, 1 - cycleDay - 28);
  await seedProfile(context, { lastPeriodStart: firstStart });
  await context.database.write(sql =>
    recordPeriodStart(sql, addDays(firstStart, 28)),
  );
  await pairFakeBand(context, context.bandLink, {
    historyDays: baselineDayCount - 1,
    isNoiseless: true,
    supportedMetrics: ['hr', 'rhr', 'sleep'],
    shapeDay(date) {
      const index = countDaysBetween(firstStart, date);
      const usualRhr = index % 28 >= 14 ? 64 : 60;
      return { rhr: date > today ? 66 : usualRhr + RHR_OFFSETS[index % 7]! };
    },
  });
  renderApp(context);
  await screen.findByRole('button', { name: /^Alerts/ });
  return context;
}

async function advanceDays(context: FakeContext, dayCount: number) {
  for (let index = 0; index < dayCount; index++) {
    await resumeAt(context, context.clock.getTime() + DAY_MS);
  }
}

async function listLastPhases(context: FakeContext) {
  const today = getToday(context);
  const days = await context.database.read(sql =>
    loadPhaseDays(sql, addDays(today, -2), today),
  );
  return days.map(day => day.phase);
}

async function createScenarioContext(name: string) {
  const context = await createTestContext();
  await SCENARIOS[name]!(context);
  return context;
}

async function openAlerts(scenarioName: string) {
  const context = await createScenarioContext(scenarioName);
  renderApp(context);
  await pressControl(/^Alerts/);
  return context;
}

describe('resting heart rate', () => {
  it.each([7, 28])(
    'check 4: 66 on three follicular days notifies once, after %d baseline days',
    async baselineDayCount => {
      const context = await renderWithBaseline(baselineDayCount, 10);

      await advanceDays(context, 2);
      expect(context.notifier.notifications).toEqual([]);
      await advanceDays(context, 1);

      expect(await listLastPhases(context)).toEqual(
        Array(3).fill('follicular'),
      );
      expect(context.notifier.notifications).toHaveLength(1);
      await pressControl(/^Alerts/);
      expect(
        await screen.findByText(/about 66 beats a minute\. Your usual is 60\./),
      ).toBeOnTheScreen();
    },
  );

  it('check 5: 66 on three luteal days with a baseline of 64 sends nothing', async () => {
    const context = await renderWithBaseline(28, 21);

    await advanceDays(context, 3);

    const [input] = (await loadSnapshot(context)).scores.cardiac.inputs;
    expect(await listLastPhases(context)).toEqual(Array(3).fill('luteal'));
    expect(input).toMatchObject({ key: 'rhr', value: 66 });
    expect(input?.comparison?.usualValue).toBeCloseTo(64, 0);
    expect(context.notifier.notifications).toEqual([]);
    await pressControl(/^Alerts/);
    expect(await screen.findByText('No alerts')).toBeOnTheScreen();
  });
});

describe('Alerts screen', () => {
  it('moves a dismissed alert from New to Earlier', async () => {
    await openAlerts('alerts-sleep');
    await screen.findByRole('heading', { name: 'New' });

    await pressControl('Dismiss');

    await waitFor(() =>
      expect(screen.queryByRole('heading', { name: 'New' })).toBeNull(),
    );
    expect(screen.getByText('Shorter sleep than usual')).toBeOnTheScreen();
  });

  it('shows a stored alert in her current language', async () => {
    const context = await openAlerts('alerts-sleep');
    await screen.findByText('Shorter sleep than usual');

    await act(() => writeSetting(context, LANGUAGE_SETTING, 'hi'));

    expect(await screen.findByText('नींद रोज़ से कम हुई')).toBeOnTheScreen();
  });

  it('offers the emergency number on a low oxygen alert', async () => {
    await openAlerts('alerts-oxygen');

    expect(
      await screen.findByText(/89% oxygen for 12 minutes/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call 112' })).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const context = await createScenarioContext('alerts-oxygen');
    const [alert] = await loadAlertPage(context, 0);
    await context.database.write(sql =>
      insertAlerts(sql, Array(24).fill(alert)),
    );
    renderApp(context);
    await pressControl(/^Alerts/);
    await screen.findByRole('heading', { name: 'New' });
    const getList = () => screen.UNSAFE_getAllByType(FlatList).at(-1)!;
    expect(getList().props.data).toHaveLength(20);

    fireEvent(getList(), 'endReached');

    await waitFor(() => expect(getList().props.data).toHaveLength(25));
  });
});

describe('notifications', () => {
  it('opens only its alert when a tap starts the app', async () => {
    const context = await createScenarioContext('alerts-sleep');
    context.notifier.openNotification(context.notifier.notifications[0]!.id);

    renderApp(context);

    expect(
      await screen.findByText('Shorter sleep than usual'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Resting pulse was raised')).toBeNull();
  });

  it('leads from a tapped alert to the whole list', async () => {
    const context = await createScenarioContext('alerts-sleep');
    renderApp(context);
    await pressControl('Plan', 'tab');

    act(() =>
      context.notifier.openNotification(context.notifier.notifications[0]!.id),
    );
    await pressControl('See all alerts');

    expect(
      await screen.findByText('Resting pulse was raised'),
    ).toBeOnTheScreen();
  });

  it('shows the list when the tapped alert no longer exists', async () => {
    const context = await createScenarioContext('alerts-empty');
    context.notifier.openNotification('404');

    renderApp(context);

    expect(await screen.findByText('No alerts')).toBeOnTheScreen();
  });

  it.each([
    ['Turn on', 'granted'],
    ['Not now', 'undetermined'],
  ])(
    'asks once on Home, and "%s" leaves permission %s',
    async (label, status) => {
      const context = await createScenarioContext('alerts-permission');
      renderApp(context);

      await pressControl(label);

      await waitFor(() =>
        expect(screen.queryByText('Hear when something changes')).toBeNull(),
      );
      expect(await context.notifier.getPermissionStatus()).toBe(status);
    },
  );
});
