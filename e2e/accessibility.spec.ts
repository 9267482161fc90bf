import AxeBuilder from '@axe-core/playwright';
import { SCREEN_STATES } from './screens';
import { expect, test } from './support/fixtures';
import { listControlFaults, listTextFaults } from './support/layoutFaults';

/** Rules about a web document, which the phone app does not have. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];
const SETTLE_MS = 400;

test.use({ language: 'hi', viewport: { width: 320, height: 1600 } });

for (const state of SCREEN_STATES) {
  test(`${state.name} is accessible on a narrow phone`, async ({
    app,
    page,
  }) => {
    await app.loadScenario(state.scenario);
    await state.open?.(app);
    await page.waitForTimeout(SETTLE_MS);

    const { violations } = await new AxeBuilder({ page })
      .exclude('#panel')
      .withTags(['wcag2a', 'wcag2aa'])
      .disableRules(BROWSER_ONLY_RULES)
      .analyze();

    expect([
      ...violations.flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.html}`),
      ),
      ...(await listControlFaults(page)),
      ...(await listTextFaults(page)),
    ]).toEqual([]);
  });
}
