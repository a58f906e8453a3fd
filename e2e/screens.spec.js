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
const MIN_TOUCH_TARGET_SIZE = 44;

// Stops the looping animations, which would never give two equal screenshots.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function saveStableScreenshot(page, path) {
  let previous;
  let current = await page.screenshot();
  do {
    previous = current;
    current = await page.screenshot({ path });
  } while (!current.equals(previous));
}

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

function listBrokenWords(page) {
  return page.locator('[dir="auto"]:visible').evaluateAll(elements =>
    elements
      .flatMap(element => [...element.childNodes])
      .filter(node => node.nodeType === node.TEXT_NODE)
      .flatMap(node =>
        [...node.data.matchAll(/\p{L}{2,}/gu)].filter(({ 0: word, index }) => {
          const range = document.createRange();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return range.getClientRects().length > 1;
        }),
      )
      .map(([word]) => word),
  );
}

function listSmallTargets(page) {
  return page
    .locator('[role=button], [role=radio], [role=checkbox], [role=tab]')
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(element => element.ariaLabel),
      MIN_TOUCH_TARGET_SIZE,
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
      }, testInfo) => {
        test.slow();
        await visitScreens({ app, page }, async screenName => {
          await saveStableScreenshot(
            page,
            `${testInfo.project.outputDir}/screens/${displayName}/${sequenceName}-${screenName}.png`,
          );
          expect.soft(await listBrokenWords(page), screenName).toEqual([]);
          expect.soft(await listSmallTargets(page), screenName).toEqual([]);
          expect.soft(await listClippedTexts(page), screenName).toEqual([]);
          expect
            .soft(await listSeriousViolations(page), screenName)
            .toEqual([]);
        });
      });
    }
  });
}
