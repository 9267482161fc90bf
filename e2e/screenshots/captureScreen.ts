import type { Page } from '@playwright/test';

const SETTLE_MS = 400;
const MAX_EXTRA_HEIGHT = 2400;

/** Imitates the phone's text-size setting, which react-native-web ignores. */
function scaleText(page: Page, textScale: number) {
  return page.evaluate(scale => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>(
        '[dir="auto"]:not([data-scaled])',
      ),
    ];
    const styles = elements.map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of styles) {
      element.dataset.scaled = '';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, textScale);
}

/** Returns how much taller the viewport must be for the top screen not to scroll. */
function measureScrollOverflow(page: Page) {
  return page.evaluate(() => {
    const root = document.querySelector('[aria-modal="true"]') ?? document.body;
    const overflows = [...root.querySelectorAll('div')]
      .filter(
        element =>
          getComputedStyle(element).overflowY === 'auto' &&
          // A chat is scrolled to its end, and stays as she sees it.
          element.scrollTop === 0 &&
          !element.closest('[aria-hidden="true"]'),
      )
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

export async function captureScreen(
  page: Page,
  options: {
    width: number;
    height: number;
    textScale: number;
    isFullHeight: boolean;
  },
) {
  const { width, height, textScale, isFullHeight } = options;
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(SETTLE_MS);
  await scaleText(page, textScale);
  if (isFullHeight) {
    const extraHeight = Math.min(
      MAX_EXTRA_HEIGHT,
      await measureScrollOverflow(page),
    );
    await page.setViewportSize({ width, height: height + extraHeight });
    await page.waitForTimeout(SETTLE_MS);
    await scaleText(page, textScale);
  }
  return page.screenshot({ style: '#panel { display: none }' });
}
