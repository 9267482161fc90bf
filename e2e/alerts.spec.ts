import { expect, test } from './support/fixtures';

test('a notification opens its alert, and dismissing it clears the bell', async ({
  app,
}) => {
  await app.loadScenario('alerts-sleep');
  await expect(
    app.getControl(app.t('home.alertsUnread', { count: 1 })),
  ).toBeVisible();

  await app.scriptFakes(({ notifier }) =>
    notifier.openNotification(notifier.notifications[0]?.id ?? ''),
  );
  await expect(app.getText(app.t('alerts.sleepMin.title'))).toBeVisible();
  await app.pressControl(app.t('alerts.dismiss'));
  await expect(app.getText(app.t('alerts.earlier'))).toBeVisible();
  await app.pressControl(app.t('common.back'));

  await expect(
    app.getControl(new RegExp(`^${app.t('alerts.title')}$`)),
  ).toBeVisible();
});
