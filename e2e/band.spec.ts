import { startScan } from './screens/band';
import { expect, test } from './support/fixtures';

test('pairs a worn band, and keeps its scores after a reload', async ({
  app,
  page,
}) => {
  const sleepScore = app.getControl(/^Sleep, \d+,/);
  await app.loadScenario('no-band');
  await startScan(app);

  await app.pressControl('R09_4F2A, Strong signal');
  await app.pressControl('Yes, they are mine');
  await app.pressControl('Continue');
  await expect(sleepScore).toBeVisible();
  await page.goto('/');

  await expect(sleepScore).toBeVisible();
  await expect(app.getControl(/^Synced/)).toBeVisible();
});

test('back-fills when the band comes back into range', async ({ app }) => {
  await app.loadScenario('band-out-of-range');
  await expect(app.getText('Your band is not connected')).toBeVisible();

  await app.scriptFakes(({ bandLink }) => bandLink.setInRange(true));

  await expect(app.getControl(/^Synced 12:3\d pm/)).toBeVisible();
  await expect(app.getText('Your band is not connected')).toBeHidden();
});
