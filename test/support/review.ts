import { expect } from '@playwright/test';
import axe from 'axe-core';
import { saveScreenshots } from './screenshots';

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  resultTypes: ['violations'],
  iframes: false,
};

async function seriousFaults(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Fails on a serious accessibility fault. With SCREENSHOTS=folder, it also saves the screen there. */
export async function review(page, name) {
  if (process.env.SCREENSHOTS)
    await saveScreenshots(page, `${process.env.SCREENSHOTS}/${name}.png`);
  // A field's label fades in, and lacks contrast until it has.
  await expect.poll(() => seriousFaults(page), `accessibility of ${name}`).toEqual([]);
}
