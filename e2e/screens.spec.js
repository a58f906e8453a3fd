import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './flows';
import { SCREEN_SEQUENCES } from './flows/screenSequences';

const DISPLAYS = {
  'small-phone': { viewport: { width: 320, height: 568 } },
  phone: { viewport: { width: 390, height: 844 } },
  'tablet-dark': {
    viewport: { width: 1024, height: 1366 },
    colorScheme: 'dark',
  },
  'tablet-landscape': { viewport: { width: 1366, height: 1024 } },
  'phone-landscape': { viewport: { width: 844, height: 390 } },
};
const TRANSITION_DURATION_MS = 500;

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // Asks for tabindex on a scroll view, which only a browser needs.
    .disableRules(['scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

function listClippedTexts(page) {
  return page.locator('[dir="auto"]:visible').evaluateAll(elements =>
    elements
      .filter(element => {
        const { left, right } = element.getBoundingClientRect();
        return left < 0 || right > window.innerWidth;
      })
      .map(element => element.textContent),
  );
}

for (const [displayName, displayOptions] of Object.entries(DISPLAYS)) {
  test.describe(displayName, () => {
    test.use(displayOptions);

    for (const [sequenceName, visitScreens] of Object.entries(
      SCREEN_SEQUENCES,
    )) {
      test(`${sequenceName} screens are accessible and unclipped`, async ({
        app,
        page,
        fakeAi,
      }) => {
        test.slow();
        await visitScreens({ app, page, fakeAi }, async screenName => {
          await page.waitForTimeout(TRANSITION_DURATION_MS);
          await page.screenshot({
            path: `test-results/screens/${displayName}/${sequenceName}-${screenName}.png`,
          });
          expect.soft(await listClippedTexts(page), screenName).toEqual([]);
          expect
            .soft(await listSeriousViolations(page), screenName)
            .toEqual([]);
        });
      });
    }
  });
}
