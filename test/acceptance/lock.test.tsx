import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SCENARIOS } from '../../dev/scenarios';
import { seedProfile } from '../../dev/scenarios/seedProfile';
import { SCENARIO_PIN } from '../../dev/scenarios/settings';
import { DAY_MS, MINUTE_MS } from '../../src/domain/dates';
import { loadBandStatus } from '../../src/services/band/loadBandStatus';
import { expectPermissionDialog } from '../../src/services/pin/permissionDialog';
import { isPinEnabled, setPin, verifyPin } from '../../src/services/pin/pin';
import { changeAppState } from '../changeAppState';
import { createTestContext } from '../createTestContext';
import { mockAndroidBack } from '../mockAndroidBack';
import { INSTALLED_STATE, readStoredState } from '../readStoredState';
import { pressControl, renderApp, typeInto } from '../renderApp';

const LOCK_TITLE = 'Enter your PIN';

async function enterPin(pin: string) {
  await screen.findByLabelText('0 of 4 digits entered');
  for (const digit of pin) {
    const key = await screen.findByRole('button', {
      name: digit,
      disabled: false,
    });
    await act(async () => fireEvent.press(key));
  }
}

async function renderLockedApp(scenarioName = 'no-band') {
  const context = await createTestContext();
  await SCENARIOS[scenarioName]!(context);
  await setPin(context, SCENARIO_PIN);
  renderApp(context);
  await screen.findByText(LOCK_TITLE);
  return context;
}

async function renderUnlockedApp(scenarioName?: string) {
  const context = await renderLockedApp(scenarioName);
  await enterPin(SCENARIO_PIN);
  await screen.findByRole('button', { name: 'Settings' });
  return context;
}

describe('at launch', () => {
  it('mounts no screen before the PIN', async () => {
    await renderLockedApp();

    await enterPin('1111');

    await screen.findByText('That is not your PIN. Try again.');
    expect(
      screen.queryByLabelText('Settings', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('asks for the PIN before the alert of a tapped notification', async () => {
    const context = await createTestContext();
    await SCENARIOS['alerts-oxygen']!(context);
    await setPin(context, SCENARIO_PIN);
    context.notifier.openNotification(context.notifier.notifications[0]!.id);

    renderApp(context);

    await screen.findByText(LOCK_TITLE);
    expect(screen.queryByText(/oxygen/i)).toBeNull();
    await enterPin(SCENARIO_PIN);
    await screen.findByRole('heading', { name: 'Alerts' });
    expect(await screen.findAllByText(/oxygen/i)).not.toHaveLength(0);
  });

  it('disables the keys for 30 seconds after five wrong PINs', async () => {
    await renderLockedApp();

    for (let index = 0; index < 5; index += 1) {
      await enterPin('1111');
    }

    await screen.findByText('Too many wrong tries. Please wait.');
    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
    await act(() => jest.advanceTimersByTimeAsync(31_000));
    await enterPin(SCENARIO_PIN);
    expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
  });

  it('offers only deletion for a forgotten PIN', async () => {
    const context = await renderLockedApp();

    await pressControl('Forgot your PIN?');
    await typeInto('Type DELETE to confirm', 'हटाएं');
    await pressControl('Delete everything');

    await screen.findByRole('radio', { name: 'हिंदी' });
    expect(await readStoredState(context)).toEqual(INSTALLED_STATE);
  });

  it('keeps syncing while locked', async () => {
    const context = await renderLockedApp('learning');

    context.clock.advanceTime(DAY_MS);
    context.bandLink.emitEvent({ type: 'newData' });

    await waitFor(async () =>
      expect((await loadBandStatus(context)).device?.lastSyncAt).toBe(
        context.clock.getTime(),
      ),
    );
  });
});

describe('on return', () => {
  it('asks for the PIN before the alert of a tapped notification', async () => {
    const context = await renderUnlockedApp('alerts-oxygen');
    await changeAppState('background');

    act(() =>
      context.notifier.openNotification(context.notifier.notifications[0]!.id),
    );
    await changeAppState('active');

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(/oxygen/i)).toBeNull();
    await enterPin(SCENARIO_PIN);
    await screen.findByRole('heading', { name: 'Alerts' });
  });

  it('hides her typed question, and restores it after the PIN', async () => {
    await renderUnlockedApp();
    await pressControl('Ask', 'tab');
    await typeInto('Your question', 'My period is late');

    await changeAppState('inactive', 'background', 'active');

    expect(screen.queryByDisplayValue('My period is late')).toBeNull();
    await enterPin(SCENARIO_PIN);
    await screen.findByDisplayValue('My period is late');
  });

  it('hides the content while inactive, and needs no PIN after it', async () => {
    await renderUnlockedApp();

    await changeAppState('inactive');
    expect(screen.queryByLabelText('Settings')).toBeNull();
    await changeAppState('active');

    expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
  });

  it.each([
    ['needs no PIN after a permission dialog', 5000, false],
    ['asks for the PIN after a dialog that stayed open', MINUTE_MS, true],
    ['asks for the PIN when the clock went back meanwhile', -MINUTE_MS, true],
  ])('%s', async (_name, absenceMs, isLocked) => {
    const context = await renderUnlockedApp();
    expectPermissionDialog(context);

    await changeAppState('background');
    context.clock.advanceTime(absenceMs);
    await changeAppState('active');

    expect(screen.queryByText(LOCK_TITLE) !== null).toBe(isLocked);
  });
});

describe("Android's back button", () => {
  afterEach(() => jest.restoreAllMocks());

  it('leaves the app from the lock screen, and keeps the screen behind it', async () => {
    const { pressBack, exitApp } = mockAndroidBack();
    await renderUnlockedApp();
    await pressControl('Settings');
    await changeAppState('background', 'active');

    await pressBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
    await enterPin(SCENARIO_PIN);
    await screen.findByRole('heading', { name: 'Settings' });
  });

  it('returns from the forgotten-PIN page to the keypad', async () => {
    const { pressBack, exitApp } = mockAndroidBack();
    await renderLockedApp();
    await pressControl('Forgot your PIN?');

    await pressBack();

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(exitApp).not.toHaveBeenCalled();
  });

  it('reaches the navigator again after the PIN', async () => {
    const { pressBack } = mockAndroidBack();
    await renderUnlockedApp();
    await pressControl('Settings');
    await changeAppState('background', 'active');
    await enterPin(SCENARIO_PIN);
    await screen.findByRole('heading', { name: 'Settings' });

    await pressBack();

    expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
  });
});

describe('in Settings', () => {
  async function startChoosingPin() {
    const context = await createTestContext();
    await seedProfile(context);
    renderApp(context);
    await pressControl('Settings');
    await pressControl(/App PIN/, 'switch');
    await screen.findByText(/A forgotten PIN cannot be recovered/);
    await pressControl('I understand, set a PIN');
    await enterPin('1470');
    return context;
  }

  it('sets the PIN after a warning and a repeat, without locking', async () => {
    const context = await startChoosingPin();

    await enterPin('1470');

    await screen.findByRole('switch', { name: /App PIN/, checked: true });
    expect(await verifyPin(context, '1470')).toBe(true);
  });

  it('sets no PIN when the repeat differs', async () => {
    const context = await startChoosingPin();

    await enterPin('1471');

    await screen.findByText(/did not match/);
    expect(await isPinEnabled(context)).toBe(false);
  });

  it('turns the PIN off only with the PIN', async () => {
    const context = await renderUnlockedApp();
    await pressControl('Settings');
    await pressControl(/App PIN/, 'switch');

    await enterPin('1111');
    await screen.findByText(/not your PIN/);
    expect(await isPinEnabled(context)).toBe(true);
    await enterPin(SCENARIO_PIN);

    await screen.findByRole('switch', { name: /App PIN/, checked: false });
  });

  it('changes the PIN after the current one', async () => {
    const context = await renderUnlockedApp();
    await pressControl('Settings');
    await pressControl('Change PIN');

    await enterPin(SCENARIO_PIN);
    await screen.findByText('Choose a PIN');
    await enterPin('1470');
    await enterPin('1470');

    await screen.findByText('Your PIN is changed.');
    expect(await verifyPin(context, '1470')).toBe(true);
  });
});
