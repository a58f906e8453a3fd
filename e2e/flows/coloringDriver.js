import { expect } from '@playwright/test';
import sharp from 'sharp';
import { PALETTE } from '../../src/utils/coloring/palette';

const STEPS_PER_MOVE = 6;
const REST_DURATION_MS = 150;
// The Card shows the drawing as a JPEG.
const CHANNEL_TOLERANCE = 3;

/** Returns the palette's name for `pixel`, or its hex value if it has none. */
function getColorName(pixel) {
  const colorName = Object.keys(PALETTE).find(name =>
    Buffer.from(PALETTE[name].slice(1), 'hex').every(
      (value, channel) => Math.abs(value - pixel[channel]) <= CHANNEL_TOLERANCE,
    ),
  );
  return colorName ?? pixel.toString('hex');
}

/** A page object for the coloring canvas. A point is [x, y] in fractions of the canvas. */
export class ColoringDriver {
  constructor(app, cdpSession) {
    this.app = app;
    this.cdpSession = cdpSession;
  }

  getCanvas() {
    const name = this.app.t('coloring.page', { title: '' });
    return this.app.page.getByRole('img', { name });
  }

  /** Starts on the Card. */
  async openPage(buttonKey = 'card.color') {
    await this.app.tapButton(buttonKey);
    await expect(this.getCanvas()).toBeVisible();
  }

  chooseTool(toolName) {
    return this.app.getControl('radio', `coloring.tools.${toolName}`).tap();
  }

  chooseColor(colorName) {
    return this.app.getControl('radio', `coloring.colors.${colorName}`).tap();
  }

  /** `points` are the fingers that are on the screen after the event. */
  async sendTouchEvent(type, points = []) {
    const box = await this.getCanvas().boundingBox();
    await this.cdpSession.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([x, y], id) => ({
        id,
        x: box.x + x * box.width,
        y: box.y + y * box.height,
      })),
    });
  }

  async moveFingers(startPoints, endPoints) {
    for (let step = 1; step <= STEPS_PER_MOVE; step += 1) {
      const points = startPoints.map((point, fingerIndex) =>
        point.map(
          (start, axis) =>
            start +
            ((endPoints[fingerIndex][axis] - start) * step) / STEPS_PER_MOVE,
        ),
      );
      await this.sendTouchEvent('touchMove', points);
    }
  }

  async dragFingers(startPoints, endPoints) {
    await this.sendTouchEvent('touchStart', startPoints);
    await this.moveFingers(startPoints, endPoints);
    // Lifting a moving finger is a fling, after which Chromium ignores a tap.
    await this.app.page.waitForTimeout(REST_DURATION_MS);
    await this.sendTouchEvent('touchEnd');
  }

  async tapPoint(point) {
    await this.sendTouchEvent('touchStart', [point]);
    await this.sendTouchEvent('touchEnd');
  }

  drawStroke(startPoint, endPoint) {
    return this.dragFingers([startPoint], [endPoint]);
  }

  /** Zooms around the center of the canvas. */
  pinchCanvas(scale) {
    const getFingerPoints = offset =>
      [-offset, offset].map(x => [0.5 + x, 0.5]);
    return this.dragFingers(getFingerPoints(0.1), getFingerPoints(0.1 * scale));
  }

  async capturePixels(locator = this.getCanvas()) {
    return sharp(await locator.screenshot())
      .removeAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
  }

  async expectColorAt([x, y], expectedColorName, locator) {
    await expect
      .poll(async () => {
        const { data, info } = await this.capturePixels(locator);
        const index =
          Math.floor(y * info.height) * info.width + Math.floor(x * info.width);
        return getColorName(data.subarray(index * 3, index * 3 + 3));
      })
      .toBe(expectedColorName);
  }

  async expectPixels(expectedPixels) {
    await expect
      .poll(async () => {
        const { data } = await this.capturePixels();
        return data.filter(
          (value, index) => value !== expectedPixels.data[index],
        ).length;
      }, 'number of channel values that differ')
      .toBe(0);
  }
}
