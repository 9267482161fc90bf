import { openBreathGuide, openPractice } from './screens/library';
import { expect, test } from './support/fixtures';

test('the bundled voice guide plays on to the next step and stops when she leaves', async ({
  app,
  page,
}) => {
  await app.loadScenario('library-symptoms');
  await openPractice(app, 'bhujangasana');

  await app.pressControl('Step 2.', 'radio');
  const audio = await page.locator('audio').elementHandle();
  await expect(app.getControl('Step 3.', 'radio')).toBeChecked({
    timeout: 30_000,
  });
  await app.pressControl('Back');

  await expect
    .poll(() => audio?.evaluate((element: HTMLAudioElement) => element.paused))
    .toBe(true);
});

test('the breath guide leads from one nostril to the other', async ({
  app,
}) => {
  await app.loadScenario('library-symptoms');
  await openBreathGuide(app);

  await app.pressControl('Start');

  await expect(app.getText('Through the left nostril')).toBeVisible();
  await expect(app.getText('Through the right nostril')).toBeVisible({
    timeout: 30_000,
  });
});
