import { SCENARIO_PIN } from '../dev/scenarios/settings';
import { confirmDeletion, openSettings } from './screens/settings';
import { expect, test } from './support/fixtures';
import { enterPin, leaveAndReturn } from './support/pin';

test('deleted data stays deleted after a reload', async ({ app, page }) => {
  await app.loadScenario('settings-paired');
  await openSettings(app);
  await app.pressControl('Delete all data');

  await confirmDeletion(app, 'delete');

  await expect(app.getControl('हिंदी', 'radio')).toBeChecked();
  await page.reload();
  await expect(app.getControl('हिंदी', 'radio')).toBeChecked();
});

test('a new PIN is asked on return, and her question survives', async ({
  app,
}) => {
  await app.loadScenario('no-band');
  await openSettings(app);
  await app.pressControl('App PIN', 'switch');
  await app.pressControl('I understand, set a PIN');
  await enterPin(app, '1470');
  await enterPin(app, '1470');
  await expect(app.getControl('App PIN', 'switch')).toBeChecked();
  await app.pressControl('Back');
  await app.openTab('Ask');
  const composer = app.getControl(app.t('ask.composer.label'), 'textbox');
  await composer.fill('What is Pitta');

  await leaveAndReturn(app);

  await expect(app.getText('Enter your PIN')).toBeVisible();
  await expect(composer).toHaveCount(0);
  await enterPin(app, '1470');
  await expect(composer).toHaveValue('What is Pitta');
});

test('the lock hides an open sheet, which keeps her choice', async ({
  app,
}) => {
  await app.loadScenario('settings-locked');
  await enterPin(app, SCENARIO_PIN);
  await app.openTab('Cycle');
  await app.pressControl('Log today');
  await app.pressControl('Heavy', 'radio');

  await leaveAndReturn(app);

  await expect(app.getControl('Heavy', 'radio')).toHaveCount(0);
  await enterPin(app, SCENARIO_PIN);
  await expect(app.getControl('Heavy', 'radio')).toBeChecked();
});

test('the language changes at once', async ({ app }) => {
  await app.loadScenario('no-band');
  await openSettings(app);
  await app.pressControl('Language');

  await app.pressControl('हिंदी', 'radio');

  await expect(app.getControl('सेटिंग', 'heading')).toBeVisible();
});
