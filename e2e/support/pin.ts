import type { AppPage } from './AppPage';

export async function enterPin(app: AppPage, pin: string) {
  await app
    .getControl(
      app.t('settings.pin.progress', { digitCount: 0, length: 4 }),
      'img',
    )
    .waitFor();
  for (const digit of pin) {
    await app.pressControl(new RegExp(`^${digit}$`));
  }
}

/** react-native-web derives AppState from the page's visibility. */
export function leaveAndReturn(app: AppPage) {
  return app.page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}
