import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { PAID_LOGIN, test } from '../../e2e/flows';
import { ColoringDriver } from '../../e2e/flows/coloringDriver';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../docs/screenshots');
const TRANSITION_DURATION_MS = 700;
const FILL_POINTS_BY_COLOR = {
  yellow: [
    [0.14, 0.09],
    [0.48, 0.15],
    [0.86, 0.23],
  ],
  orange: [
    [0.57, 0.24],
    [0.78, 0.28],
  ],
  pink: [
    [0.58, 0.38],
    [0.73, 0.42],
  ],
  green: [[0.6, 0.93]],
  brown: [[0.4, 0.635]],
};

async function captureScreenshot(page, name) {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

test.use({ deviceScaleFactor: 1.5 });

test("captures the README's screenshots", async ({ app, page, context }) => {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await app.completeOnboarding({ age: 5 });
  await captureScreenshot(page, 'home');
  await app.tapButton('ask.title');
  await captureScreenshot(page, 'ask');
  await app.goBack();

  await app.signIn(PAID_LOGIN);
  await app.askQuestion('Why is the sky blue?');
  await captureScreenshot(page, 'card');
  await app.tapButton('common.done');

  await app.askQuestion('Where do butterflies come from?');
  const coloring = new ColoringDriver(app, await context.newCDPSession(page));
  await coloring.openPage();
  for (const [colorName, points] of Object.entries(FILL_POINTS_BY_COLOR)) {
    await coloring.chooseColor(colorName);
    for (const point of points) {
      await coloring.tapPoint(point);
    }
  }
  await captureScreenshot(page, 'coloring');
  await app.goBack();
  await app.tapButton('common.done');

  await app.openParentArea();
  await captureScreenshot(page, 'parents');
});
