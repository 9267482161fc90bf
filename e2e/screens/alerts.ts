import type { AppPage } from '../support/AppPage';
import type { ScreenState } from './types';

async function openNotification(app: AppPage) {
  await app.scriptFakes(({ notifier }) =>
    notifier.openNotification(notifier.notifications.at(-1)?.id ?? '0'),
  );
  await app.getText(app.t('alerts.footnote')).waitFor();
}

async function openAlertList(app: AppPage) {
  await app.pressControl(new RegExp(`^${app.t('alerts.title')}`));
  await app.getText(app.t('alerts.footnote')).waitFor();
}

export const alertsStates: ScreenState[] = [
  ...['empty', 'permission', 'sleep', 'strain', 'follow-up', 'oxygen'].map(
    state => ({
      name: `alerts-${state}`,
      scenario: `alerts-${state}`,
      open: openAlertList,
    }),
  ),
  {
    name: 'alerts-from-notification',
    scenario: 'alerts-strain',
    open: openNotification,
  },
];
