import { HOUR_MS } from '../../src/domain/dates';
import { askQuestion } from '../../src/services/ask/askQuestion';
import { syncBand } from '../../src/services/band/syncBand';
import { BandLinkError } from '../../src/services/devices/bandLink';
import { recordError } from '../../src/services/errorLog/errorLog';
import { setPin, verifyPin } from '../../src/services/pin/pin';
import type { FakeContext } from '../fakes/createFakeContext';
import { pairFakeBand } from '../fakes/pairFakeBand';
import { seedProfile } from './seedProfile';
import type { Scenarios } from './types';

export const SCENARIO_PIN = '2580';

async function seedLockedApp(context: FakeContext): Promise<void> {
  await seedProfile(context);
  await setPin(context, SCENARIO_PIN);
}

export const settingsScenarios: Scenarios = {
  async 'settings-paired'(context) {
    await seedProfile(context, { lastPeriodStart: '2027-01-02' });
    await pairFakeBand(context, context.bandLink);
    await askQuestion(context, {
      text: 'What is Pitta?',
      lifeStage: 'menstruating',
    });
  },
  async 'settings-disconnected'(context) {
    await seedProfile(context);
    await pairFakeBand(context, context.bandLink, { historyDays: 1 });
    context.notifier.setPermissionStatus('denied');
    context.bandLink.setInRange(false);
    context.clock.advanceTime(20 * HOUR_MS);
    await syncBand(context);
  },
  async 'settings-errors'(context) {
    await seedProfile(context);
    await recordError(context, new TypeError('Example failure'), 'screen');
    await recordError(context, new BandLinkError('connectionFailed'));
    for (let index = 0; index < 3; index += 1) {
      context.clock.advanceTime(HOUR_MS);
      await recordError(context, new Error('database or disk is full'));
    }
  },
  'settings-locked': seedLockedApp,
  async 'settings-locked-delay'(context) {
    await seedLockedApp(context);
    for (let index = 0; index < 5; index += 1) {
      await verifyPin(context, '0000');
    }
  },
  async 'settings-broken-player'(context) {
    await seedProfile(context);
    context.AudioPlayer = () => {
      throw new Error('The scenario makes AudioPlayer fail to render');
    };
  },
  async 'settings-deletion-fails-once'(context) {
    await seedProfile(context);
    const { erase } = context.database;
    context.database.erase = () => {
      context.database.erase = erase;
      return Promise.reject(new Error('disk I/O error'));
    };
  },
};
