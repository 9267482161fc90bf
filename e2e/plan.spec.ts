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

test('the day strip opens on today', async ({ app }) => {
  await app.loadScenario('plan-underway');

  await app.openTab('Plan');

  await expect(app.getControl('Day 12, today', 'radio')).toBeInViewport({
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
