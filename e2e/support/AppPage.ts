import type { Page } from '@playwright/test';
import type { FakeContext } from '../../dev/fakes/createFakeContext';
import type { Language } from '../../src/domain/language';
import { i18n } from '../../src/i18n';
import type { TabRoutes } from '../../src/navigation/routes';

type Role = Parameters<Page['getByRole']>[0];

/** The preview in one language, driven by the labels that she sees. */
export class AppPage {
  readonly t;
  /** Uncaught errors, logged errors and requests that leave the preview's origin. */
  readonly problems: string[] = [];

  constructor(
    readonly page: Page,
    readonly language: Language,
    baseUrl: string,
  ) {
    this.t = i18n.getFixedT(language);
    page.on('pageerror', error => this.problems.push(String(error.stack)));
    page.on('console', message => {
      if (message.type() === 'error') {
        this.problems.push(message.text());
      }
    });
    page.on('request', request => {
      if (!request.url().startsWith(baseUrl)) {
        this.problems.push(`Request outside the preview: ${request.url()}`);
      }
    });
  }

  async loadScenario(name: string) {
    await this.page.goto(`/?scenario=${name}&language=${this.language}`);
    await this.page.locator('#app [role]').first().waitFor();
  }

  /** A string matches any part of the control's accessible name. */
  getControl(name: string | RegExp, role: Role = 'button') {
    return this.page.getByRole(role, { name });
  }

  /** Screens below the top one stay in the page, so only visible text counts. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  pressControl(name: string | RegExp, role: Role = 'button') {
    return this.getControl(name, role).first().click();
  }

  openTab(name: keyof TabRoutes) {
    return this.getControl(this.t(`common.tabs.${name}`), 'tab')
      .last()
      .click();
  }

  typeInto(label: string, text: string) {
    return this.getControl(label, 'textbox').fill(text);
  }

  /** Runs `script` in the page, so it can use nothing from the enclosing scope. */
  async scriptFakes(script: (context: FakeContext) => unknown) {
    const handle =
      await this.page.evaluateHandle<FakeContext>('previewContext');
    await handle.evaluate(script);
  }
}
