import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;

/** Lists the controls on the top screen that are too small or have no role. */
export function listControlFaults(page: Page) {
  return page.evaluate(minimumSize => {
    const root = document.querySelector('[aria-modal="true"]') ?? document.body;
    const faults = [];
    for (const element of root.querySelectorAll<HTMLElement>(
      'div, button, input, textarea',
    )) {
      const isControl =
        element.tagName !== 'DIV' ||
        (element.tabIndex === 0 &&
          getComputedStyle(element).cursor === 'pointer');
      if (
        !isControl ||
        !element.checkVisibility() ||
        element.closest('#panel, [aria-hidden="true"]')
      ) {
        continue;
      }
      const name = element.ariaLabel ?? element.textContent;
      const { width, height } = element.getBoundingClientRect();
      if (Math.round(Math.min(width, height)) < minimumSize) {
        faults.push(`Control "${name}" is ${width} x ${height}`);
      }
      if (element.tagName === 'DIV' && !element.role) {
        faults.push(`Control "${name}" has no role`);
      }
    }
    return faults;
  }, MIN_TARGET_SIZE);
}

/** Lists the visible texts that are untranslated, broken inside a word or off the screen. */
export function listTextFaults(page: Page) {
  return page.evaluate(() => {
    const faults = [];
    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const text = node.textContent ?? '';
      const element = node.parentElement;
      if (!element?.checkVisibility() || element.closest('#panel')) {
        continue;
      }
      if (/{{|undefined|NaN|^[a-z]+(\.[a-zA-Z]{3,})+$/.test(text)) {
        faults.push(`Text "${text}" is not fully translated`);
      }
      let isInCarousel = false;
      for (
        let parent: Element | null = element;
        parent;
        parent = parent.parentElement
      ) {
        isInCarousel ||= getComputedStyle(parent).overflowX === 'auto';
      }
      for (const word of text.matchAll(/[\p{L}\p{M}\p{N}]+/gu)) {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const lineTops = [...range.getClientRects()].map(({ top }) => top);
        const { left, right } = range.getBoundingClientRect();
        if (new Set(lineTops).size > 1) {
          faults.push(`Word "${word[0]}" breaks across lines`);
        } else if (!isInCarousel && (left < 0 || right > innerWidth)) {
          faults.push(`Word "${word[0]}" is off the screen`);
        }
      }
    }
    return faults;
  });
}
