import { expect } from '@playwright/test';
import axe from 'axe-core';
import kebabCase from 'lodash/kebabCase';
import { test } from './support/app';
import { SCREEN_SCENARIOS } from './support/screenScenarios';

const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY;
const SMALL_PHONE = { width: 320, height: 568 };
const VIEWPORTS = SCREENSHOT_DIRECTORY
  ? [SMALL_PHONE, { width: 390, height: 844 }, { width: 820, height: 1180 }]
  : [SMALL_PHONE];

async function listSeriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ iframes: false }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Lists the text and inputs that extend past the side of the window or of their own container. */
function listOverflowingText(page) {
  return page
    .locator('[dir="auto"]')
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => {
          const { left, right } = element.getBoundingClientRect();
          const container = element.parentElement.getBoundingClientRect();
          return (
            left < Math.max(0, container.left) - 1 || right > Math.min(window.innerWidth, container.right) + 1
          );
        })
        .map((element) => element.textContent || element.value),
    );
}

for (const [scenarioName, runScenario] of Object.entries(SCREEN_SCENARIOS)) {
  for (const colorScheme of ['light', 'dark']) {
    for (const viewport of VIEWPORTS) {
      test(`${scenarioName} screens, ${colorScheme}, ${viewport.width} wide: no serious axe violation and no overflow`, async ({
        app,
        page,
      }) => {
        await page.setViewportSize(viewport);
        await page.emulateMedia({ colorScheme });
        await runScenario(app, async (stateName) => {
          await expect(page.getByRole('progressbar')).toHaveCount(0);
          // A Modal takes its dialog role when its fade ends.
          await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
          expect.soft(await listSeriousViolations(page), stateName).toEqual([]);
          expect.soft(await listOverflowingText(page), stateName).toEqual([]);
          if (!SCREENSHOT_DIRECTORY) return;
          await page.screenshot({
            path: `${SCREENSHOT_DIRECTORY}/${viewport.width}-${colorScheme}-${scenarioName}-${kebabCase(stateName)}.png`,
          });
        });
      });
    }
  }
}
