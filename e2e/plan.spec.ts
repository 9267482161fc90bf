import { expect, test } from './support/fixtures';

test('a tick earns coins, and its toast opens the practice', async ({
  app,
}) => {
  await app.loadScenario('plan-first-day');
  await app.openTab('Plan');

  await app.pressControl('Done: Parvatasana', 'checkbox');

  await expect(app.getControl('10 coins', 'img')).toHaveText('10');
  await app.pressControl('See practice');
  await expect(app.getControl('Parvatasana', 'heading')).toBeVisible();
});

test('the day strip opens on the last day on a small phone', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.loadScenario('plan-last-day');

  await app.openTab('Plan');

  await expect(app.getControl('Day 42, today', 'radio')).toBeInViewport({
    ratio: 1,
  });
});

test('a finished plan leads to a new one', async ({ app }) => {
  await app.loadScenario('plan-completed');
  await app.openTab('Plan');
  await expect(app.getText('What changed')).toBeVisible();

  await app.pressControl('Start the Enhancement Plan');

  await expect(app.getText('Day 1 of 21')).toBeInViewport();
});
