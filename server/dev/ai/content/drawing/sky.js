import { COLORS } from './colors.js';
import { drawFace } from './face.js';
import {
  drawCircle,
  drawGroup,
  drawPath,
  drawRadialCopies,
  drawRectangle,
  drawUnion,
} from './shapes.js';

export const RAINBOW_COLORS = [
  COLORS.red,
  COLORS.orange,
  COLORS.lemon,
  COLORS.grass,
  COLORS.blue,
  COLORS.violet,
];

export function drawSun(transform) {
  return drawGroup(transform, [
    drawRadialCopies(
      12,
      drawPath('M-22 -74Q-16 -112 0 -128Q16 -112 22 -74Z', COLORS.orange),
    ),
    drawCircle(0, 0, 84, COLORS.yellow),
    drawFace({ y: -6 }),
  ]);
}

export function drawCloud(transform, fill = COLORS.white) {
  return drawGroup(
    transform,
    drawUnion([
      drawRectangle(-125, -15, 250, 70, fill, 35),
      drawCircle(-48, -15, 44, fill),
      drawCircle(25, -25, 60, fill),
    ]),
  );
}

export function drawDrop(transform, fill = COLORS.azure) {
  return drawGroup(
    transform,
    drawPath('M0 -42Q26 -6 26 12A26 26 0 0 1 -26 12Q-26 -6 0 -42Z', fill),
  );
}

export function drawStar(transform, fill = COLORS.lemon) {
  return drawGroup(
    transform,
    drawPath(
      'M0 -50L16 -22 48 -15 26 8 29 40 0 27 -29 40 -26 8 -48 -15 -16 -22Z',
      fill,
    ),
  );
}

export function drawSparkle(transform, fill = COLORS.white) {
  return drawGroup(
    transform,
    drawPath('M0 -36Q9 -9 32 0Q9 9 0 36Q-9 9 -32 0Q-9 -9 0 -36Z', fill),
  );
}
