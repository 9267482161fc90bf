import { expect, test } from './support/fixtures';

test('logging a late period starts a new cycle', async ({ app }) => {
  await app.loadScenario('cycle-late');
  await app.openTab('Cycle');
  await expect(app.getText('No period logged for 34 days')).toBeVisible();

  await app.pressControl('Log a period');
  await app.pressControl(/^10 January$/, 'radio');
  await app.pressControl('Medium', 'radio');
  await app.pressControl('Cramps', 'checkbox');
  await app.pressControl('Save');

  await expect(
    app.getControl('10 January, Period, Medium, Cramps'),
  ).toBeVisible();
  await expect(app.getText('6 to 10 February')).toBeVisible();
});

test('adding a missed period splits the double cycle', async ({ app }) => {
  await app.loadScenario('cycle-missed-log');
  await app.openTab('Cycle');
  await app.pressControl('See past cycles');
  await expect(app.getText(/^57 days$/)).toBeVisible();

  await app.pressControl('Yes, add it');
  await app.pressControl('Light', 'radio');
  await app.pressControl('Save');

  await expect(app.getText('6 December 2026')).toBeVisible();
  await expect(app.getText(/57 days/)).toBeHidden();
});

test.describe('in Toronto', () => {
  test.use({ timezoneId: 'America/Toronto', language: 'hi' });

  test('a log for today lands on the Indian day', async ({ app }) => {
    await app.loadScenario('cycle-no-period');
    await app.openTab('Cycle');

    await app.pressControl(/^दर्ज करें$/);
    await app.pressControl('हल्का', 'radio');
    await app.pressControl('सेव करें');

    await expect(app.getControl('11 जनवरी, आज, पीरियड, हल्का')).toBeVisible();
  });
});
