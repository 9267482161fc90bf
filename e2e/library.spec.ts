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

test('the current step stays in view when the screen shrinks', async ({
  app,
  page,
}) => {
  await app.loadScenario('library-symptoms');
  await openPractice(app, 'shavasana');
  await app.pressControl('Step 5.', 'radio');

  await page.setViewportSize({ width: 320, height: 568 });

  await expect(app.getControl('Step 5.', 'radio')).toBeInViewport({ ratio: 1 });
});

test('the voice guide scrolls its first step into view on a small phone', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.loadScenario('library-symptoms');
  await openPractice(app, 'bhujangasana');

  await app.pressControl('Play voice guide');

  await expect(app.getControl('Step 1.', 'radio')).toBeInViewport({ ratio: 1 });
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
