import { test as appTest, expect } from './flows';
import { ColoringDriver } from './flows/coloringDriver';

const YEAR_MS = 366 * 24 * 60 * 60 * 1000;

// Points in the catalog's picture of the sun.
const FACE = [0.45, 0.33];
const SKY = [0.4, 0.96];

const test = appTest.extend({
  async coloring({ app, page, context }, provideFixture) {
    const coloring = new ColoringDriver(app, await context.newCDPSession(page));
    await app.completeOnboarding({ age: 8 });
    await app.buySubscription();
    await app.askQuestion('What is the Sun?');
    await coloring.openPage();
    await provideFixture(coloring);
  },
});

// Without a GPU, Chromium draws each frame of the canvas in software.
test.slow();

async function restartOnCard(app) {
  await app.page.reload();
  await (await app.openSavedCards()).tap();
}

test('a fill and a stroke at 3× zoom are kept after going back and after a restart', async ({
  app,
  coloring,
}) => {
  await coloring.chooseColor('yellow');
  await coloring.tapPoint(FACE);
  await coloring.expectColorAt(FACE, 'yellow');
  await coloring.pinchCanvas(3);
  await coloring.chooseTool('mediumBrush');
  await coloring.chooseColor('blue');
  await coloring.drawStroke([0.1, 0.08], [0.7, 0.08]);
  await app.tapButton('coloring.resetZoom');
  await coloring.expectColorAt([0.45, 0.36], 'blue');
  const paintedPixels = await coloring.capturePixels();

  await app.goBack();
  await coloring.openPage('card.drawing');
  await coloring.expectPixels(paintedPixels);

  await restartOnCard(app);
  await coloring.openPage();
  await coloring.expectPixels(paintedPixels);
});

test('the Card shows the drawing', async ({ app, coloring }) => {
  await coloring.chooseColor('black');
  await coloring.tapPoint(FACE);

  await app.goBack();

  const drawing = app.getButton('card.drawing').locator('img');
  await coloring.expectColorAt(FACE, 'black', drawing);
});

test('paint follows the finger after zooming and panning', async ({
  app,
  coloring,
}) => {
  await coloring.chooseTool('mediumBrush');
  await coloring.pinchCanvas(4);
  await coloring.dragFingers(
    [
      [0.2, 0.2],
      [0.4, 0.2],
    ],
    [
      [0.4, 0.8],
      [0.6, 0.8],
    ],
  );

  await coloring.sendTouchEvent('touchStart', [[0.4, 0.42]]);
  await coloring.moveFingers([[0.4, 0.42]], [[0.5, 0.42]]);
  await coloring.expectColorAt([0.5, 0.42], 'red');
  await coloring.sendTouchEvent('touchEnd');

  await app.tapButton('coloring.resetZoom');
  await coloring.expectColorAt([0.44, 0.33], 'red');
});

test('paint lands under the finger after rotating while zoomed', async ({
  page,
  coloring,
}) => {
  await coloring.chooseTool('thinBrush');
  await coloring.chooseColor('green');
  await coloring.pinchCanvas(2);
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(coloring.getCanvas()).toHaveCSS('width', '788px');

  await coloring.tapPoint([0.4, 0.16]);

  await coloring.expectColorAt([0.4, 0.16], 'green');
  await coloring.app.tapButton('coloring.resetZoom');
  await coloring.expectColorAt(FACE, 'green');
});

test('a second finger cancels the stroke', async ({ app, coloring }) => {
  await coloring.chooseTool('thickBrush');
  await coloring.sendTouchEvent('touchStart', [SKY]);
  await coloring.moveFingers([SKY], [FACE]);
  await coloring.expectColorAt(FACE, 'red');

  await coloring.sendTouchEvent('touchStart', [FACE, SKY]);
  await coloring.sendTouchEvent('touchEnd');

  await coloring.expectColorAt(FACE, 'white');
  await expect(app.getButton('coloring.undo')).toBeDisabled();
});

test('"stay inside the lines" clips a stroke to the region where it began', async ({
  app,
  coloring,
}) => {
  await app.getControl('switch', 'coloring.stayInside').tap();
  await coloring.chooseTool('thickBrush');

  await coloring.sendTouchEvent('touchStart', [FACE]);
  await coloring.moveFingers([FACE], [SKY]);

  await coloring.expectColorAt(FACE, 'red');
  await coloring.expectColorAt(SKY, 'white');
});

test.describe('after the subscription has lapsed', () => {
  test.beforeEach(async ({ app, page, device, coloring }) => {
    await coloring.tapPoint(FACE);
    await app.goBack();
    await device.setOnline(false);
    await page.clock.setSystemTime(Date.now() + 2 * YEAR_MS);
    await expect(app.getText(app.t('card.locked'))).toBeVisible();
    await coloring.openPage('card.drawing');
    await coloring.expectColorAt(FACE, 'red');
  });

  test('the page cannot be edited', async ({ app, page, coloring }) => {
    const savedPixels = await coloring.capturePixels();
    await expect(page.getByRole('radio')).toHaveCount(0);

    await coloring.tapPoint(SKY);
    await app.goBack();
    await coloring.openPage('card.drawing');

    await coloring.expectPixels(savedPixels);
  });

  test('the page can be zoomed', async ({ coloring }) => {
    await coloring.pinchCanvas(3);

    await coloring.expectColorAt([0.35, 0.05], 'red');
  });
});
