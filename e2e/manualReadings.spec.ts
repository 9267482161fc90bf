import { expect, test } from './support/fixtures';

test('closes the entry sheet on a downward drag', async ({ app, page }) => {
  await app.loadScenario('no-band');
  await app.pressControl(app.t('home.addReading.subtitle'));
  await app.pressControl(app.t('manual.kinds.rhr'));
  const title = app.getControl(app.t('manual.kinds.rhr'), 'heading');
  await title.hover();
  const { x, y } = await title.evaluate(element =>
    element.getBoundingClientRect(),
  );

  await page.mouse.down();
  await page.mouse.move(x, y + 160, { steps: 8 });
  await page.mouse.up();

  await expect(title).toBeHidden();
});
