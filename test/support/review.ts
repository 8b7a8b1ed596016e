import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { saveScreenshots } from './screenshots';

/** Fails on a serious accessibility fault. With SCREENSHOTS=folder, it also saves the screen there. */
export async function review(page, name) {
  if (process.env.SCREENSHOTS)
    await saveScreenshots(page, `${process.env.SCREENSHOTS}/${name}.png`);

  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], iframes: false })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .setLegacyMode()
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(serious, `accessibility of ${name}`).toEqual([]);
}
