import { test as base, expect } from '@playwright/test';
import type { Language } from '../../src/domain/language';
import { AppPage } from './AppPage';

/** Every flow also fails on a page error or on a request outside the preview. */
export const test = base.extend<{ language: Language; app: AppPage }>({
  language: ['en', { option: true }],
  async app({ page, language, baseURL }, runTest) {
    const app = new AppPage(page, language, baseURL ?? '');
    await runTest(app);
    expect(app.problems).toEqual([]);
  },
});

export { expect };
