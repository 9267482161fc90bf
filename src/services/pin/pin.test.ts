import { createHash } from 'node:crypto';
import type { FakeContext } from '../../../dev/fakes/createFakeContext';
import { createTestContext } from '../../../test/createTestContext';
import { DAY_MS } from '../../domain/dates';
import { PIN_SETTING, readSetting } from '../settings';
import { loadPinDelaySeconds, setPin, verifyPin } from './pin';

const PIN = '2580';

let monotonicTime = 0;

async function createContextWithPin(failureCount = 0) {
  const context = await createTestContext();
  await setPin(context, PIN);
  await enterWrongPins(context, failureCount);
  return context;
}

async function enterWrongPins(context: FakeContext, attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) {
    await verifyPin(context, '0000');
  }
}

/** Returns the same stores without the previous process's memory or monotonic time. */
function restartProcess(context: FakeContext): FakeContext {
  monotonicTime += DAY_MS;
  return { ...context };
}

beforeEach(() => {
  jest.spyOn(performance, 'now').mockImplementation(() => monotonicTime);
});

afterEach(() => jest.restoreAllMocks());

describe('the stored PIN', () => {
  it('is the SHA-256 of a 16-byte salt and the digits', async () => {
    const stored = await readSetting(await createContextWithPin(), PIN_SETTING);

    expect(stored).toEqual({
      salt: expect.stringMatching(/^[0-9A-F]{32}$/),
      hash: createHash('sha256').update(`${stored?.salt}${PIN}`).digest('hex'),
    });
  });

  it('differs each time the same PIN is set', async () => {
    const context = await createContextWithPin();
    const first = await readSetting(context, PIN_SETTING);

    await setPin(context, PIN);

    expect(await readSetting(context, PIN_SETTING)).not.toEqual(first);
  });
});

describe('verifyPin', () => {
  it.each([
    ['2580', true],
    ['२५८०', true],
    ['2581', false],
    ['', false],
  ])('answers "%s" with %s', async (pin, expected) => {
    expect(await verifyPin(await createContextWithPin(), pin)).toBe(expected);
  });

  it('refuses the right PIN during a delay', async () => {
    expect(await verifyPin(await createContextWithPin(5), PIN)).toBe(false);
  });

  it('accepts the right PIN after the delay', async () => {
    const context = await createContextWithPin(5);

    monotonicTime += 30_000;

    expect(await verifyPin(context, PIN)).toBe(true);
  });

  it('forgets wrong PINs after the right one', async () => {
    const context = await createContextWithPin(4);
    await verifyPin(context, PIN);

    await enterWrongPins(context, 4);

    expect(await loadPinDelaySeconds(context)).toBe(0);
  });

  it('counts simultaneous attempts one by one', async () => {
    const context = await createContextWithPin();
    const pins = ['0001', '0002', '0003', '0004', '0005', PIN];

    const results = await Promise.all(pins.map(pin => verifyPin(context, pin)));

    expect(results).not.toContain(true);
  });
});

describe('the delay', () => {
  it('doubles with the next wrong PIN', async () => {
    const context = await createContextWithPin(5);
    monotonicTime += 30_000;

    await enterWrongPins(context, 1);

    expect(await loadPinDelaySeconds(context)).toBe(60);
  });

  it.each([DAY_MS, -DAY_MS])('ignores a clock change of %i ms', async shift => {
    const context = await createContextWithPin(5);

    context.clock.advanceTime(shift);

    expect(await loadPinDelaySeconds(context)).toBe(30);
  });

  it('continues from its remainder after a restart', async () => {
    const context = await createContextWithPin(5);
    monotonicTime += 10_000;
    await loadPinDelaySeconds(context);

    expect(await loadPinDelaySeconds(restartProcess(context))).toBe(20);
  });

  it('counts the wrong PINs from before a restart', async () => {
    const context = restartProcess(await createContextWithPin(4));

    await enterWrongPins(context, 1);

    expect(await loadPinDelaySeconds(context)).toBe(30);
  });
});

describe('on a full disk', () => {
  async function createFullContext() {
    const context = await createContextWithPin();
    jest
      .spyOn(context.settingsStore, 'setItem')
      .mockRejectedValue(new Error('database or disk is full'));
    return context;
  }

  it('the right PIN still unlocks', async () => {
    expect(await verifyPin(await createFullContext(), PIN)).toBe(true);
  });

  it('wrong PINs still cause a delay', async () => {
    const context = await createFullContext();

    await enterWrongPins(context, 5);

    expect(await loadPinDelaySeconds(context)).toBe(30);
  });
});
