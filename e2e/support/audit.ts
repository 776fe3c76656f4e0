import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Text that runs off the side of the screen or is cut short, outside anything that scrolls sideways. */
function clippedText() {
  const scrollsSideways = node =>
    node &&
    (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrollsSideways(node.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter(
      node =>
        node.checkVisibility({ visibilityProperty: true }) &&
        node.textContent &&
        !scrollsSideways(node),
    )
    .filter(node => {
      const { left, right } = node.getBoundingClientRect();
      const cut = node.scrollWidth > node.clientWidth + 1 && node.clientWidth > 0;
      return cut || left < -1 || right > window.innerWidth + 1;
    })
    .map(node => node.textContent);
}

/** Fails on a serious axe violation or on clipped text. */
export async function audit(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes.map(node => node.html.slice(0, 200)).join('\n')}`);
  expect(serious).toEqual([]);
  expect(await page.evaluate(clippedText)).toEqual([]);
}
