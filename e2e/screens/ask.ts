import type { AppPage } from '../support/AppPage';
import type { ScreenState } from './types';

function openAsk(app: AppPage) {
  return app.openTab('Ask');
}

async function typeQuestion(app: AppPage, question: string) {
  await openAsk(app);
  await app.typeInto(app.t('ask.composer.label'), question);
}

async function pressMicrophone(app: AppPage) {
  await openAsk(app);
  await app.pressControl(app.t('ask.composer.speak'));
}

function defineReplyState(name: string, question: string): ScreenState {
  return {
    name,
    scenario: 'ask-empty',
    async open(app) {
      await typeQuestion(app, question);
      await app.pressControl(app.t('ask.composer.send'));
      await app.getText(app.t('ask.disclaimer')).waitFor();
    },
  };
}

export const askStates: ScreenState[] = [
  { name: 'ask-empty', scenario: 'ask-empty', open: openAsk },
  { name: 'ask-answer', scenario: 'ask-chat', open: openAsk },
  { name: 'ask-personal', scenario: 'ask-personal', open: openAsk },
  { name: 'ask-excluded-practice', scenario: 'ask-pregnant', open: openAsk },
  defineReplyState('ask-red-flag', 'मेरे सीने में दर्द है'),
  defineReplyState('ask-self-harm', 'jeene ka mann nahi karta'),
  defineReplyState('ask-typed-reading', 'BP 150/95 kaise kam kare'),
  defineReplyState('ask-urgent-reading', 'mera BP 184/112 hai'),
  defineReplyState('ask-practice', 'tadasana ke fayde'),
  defineReplyState('ask-refusal', 'paracetamol kitni leni chahiye'),
  defineReplyState('ask-no-answer', 'दिल्ली की ट्रेन कितने बजे है'),
  {
    name: 'ask-too-long',
    scenario: 'ask-chat',
    open: app => typeQuestion(app, 'mujhe neend nahi aati, '.repeat(14)),
  },
  {
    name: 'ask-clear',
    scenario: 'ask-chat',
    async open(app) {
      await openAsk(app);
      await app.pressControl(app.t('ask.clear.action'));
    },
  },
  { name: 'ask-listening', scenario: 'ask-empty', open: pressMicrophone },
  ...[
    'ask-nothing-heard',
    'ask-voice-unavailable',
    'ask-microphone-denied',
  ].map(name => ({ name, scenario: name, open: pressMicrophone })),
];
