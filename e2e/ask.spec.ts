import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

async function sendQuestion(app: AppPage, question: string) {
  await app.typeInto(app.t('ask.composer.label'), question);
  await app.pressControl(app.t('ask.composer.send'));
  await expect(app.getControl(app.t('ask.composer.speak'))).toBeVisible();
}

test.use({ language: 'hi' });

test('answers by voice, shows a red flag in view, and clears the chat', async ({
  app,
}) => {
  await app.loadScenario('ask-empty');
  await app.openTab('Ask');

  await app.pressControl(app.t('ask.composer.speak'));
  await app.pressControl(app.t('ask.voice.finish'));
  await expect(app.getText(app.t('ask.disclaimer'))).toBeVisible();

  await sendQuestion(app, 'मेरे सीने में दर्द है');
  await expect(app.getText(app.t('ask.redFlag.title'))).toBeInViewport();
  await expect(app.getControl('112')).toBeInViewport({ ratio: 1 });

  await app.pressControl(app.t('ask.clear.action'));
  await app.pressControl(app.t('ask.clear.confirm'));
  await expect(app.getText(app.t('ask.intro.title'))).toBeVisible();
});

test('scrolls back to a new reply from earlier in the chat', async ({
  app,
}) => {
  await app.loadScenario('ask-personal');
  await app.openTab('Ask');
  await sendQuestion(app, 'pcos kya hai');
  await app.getText('आज मेरी नींद कैसी थी').scrollIntoViewIfNeeded();

  await sendQuestion(app, 'I fainted');

  await expect(app.getText(app.t('ask.redFlag.title'))).toBeInViewport();
});
