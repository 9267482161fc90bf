import type { LifeStage } from '../../src/domain/profile/types';
import { askQuestion } from '../../src/services/ask/askQuestion';
import type { SpeechFailure } from '../../src/services/devices/speechRecognizer';
import { pairFakeBand } from '../fakes/pairFakeBand';
import { seedProfile } from './seedProfile';
import type { Scenarios } from './types';

type Scenario = Scenarios[string];

const LAST_PERIOD_START = '2027-01-02';

function createChatScenario(
  questions: readonly string[],
  lifeStage: LifeStage = 'menstruating',
): Scenario {
  return async context => {
    await seedProfile(context, { lifeStage });
    for (const text of questions) {
      await askQuestion(context, { text, lifeStage });
    }
  };
}

function createVoiceScenario(failure: SpeechFailure): Scenario {
  return async context => {
    await seedProfile(context);
    context.speechRecognizer.setFailure(failure);
  };
}

export const askScenarios: Scenarios = {
  'ask-empty': createChatScenario([]),
  'ask-chat': createChatScenario(['raat ko neend nahi aati']),
  'ask-pregnant': createChatScenario(['kapalbhati kaise kare'], 'pregnant'),
  async 'ask-personal'(context) {
    await seedProfile(context, { lastPeriodStart: LAST_PERIOD_START });
    await pairFakeBand(context, context.bandLink);
    for (const text of ['आज मेरी नींद कैसी थी', 'next period kab hai']) {
      await askQuestion(context, { text, lifeStage: 'menstruating' });
    }
  },
  'ask-nothing-heard': createVoiceScenario('nothingHeard'),
  'ask-voice-unavailable': createVoiceScenario('languageUnavailable'),
  'ask-microphone-denied': createVoiceScenario('microphoneDenied'),
};
