import { COLORS } from './colors.js';
import { drawProfileEye } from './face.js';
import {
  drawAreaBelow,
  drawCircle,
  drawGroup,
  drawPath,
  drawRectangle,
  drawScallopedCircle,
} from './shapes.js';

export function drawFarHills(fill = COLORS.lime) {
  return drawAreaBelow('M-20 720Q220 610 520 710T1044 670', fill);
}

export function drawNearHill(fill = COLORS.grass) {
  return drawAreaBelow('M-20 850Q380 760 1044 880', fill);
}

export function drawTree(transform, crownColor = COLORS.leaf) {
  return drawGroup(transform, [
    drawScallopedCircle(0, -180, 105, crownColor),
    drawPath(
      'M-22 0Q-12 -60 -16 -105L-48 -150 -34 -160 0 -126 32 -172 47 -162 16 -105Q12 -60 22 0Z',
      COLORS.brown,
    ),
  ]);
}

export function drawFirTree(transform, fill = COLORS.leaf) {
  return drawGroup(transform, [
    drawRectangle(-16, -50, 32, 50, COLORS.brown),
    drawPath('M0 -190L92 -48Q0 -22 -92 -48Z', fill),
    drawPath('M0 -250L68 -125Q0 -102 -68 -125Z', fill),
  ]);
}

/** Grows upwards from the origin at rotation 0. */
export function drawLeaf(transform, fill = COLORS.leaf) {
  return drawGroup(transform, [
    drawPath('M0 0C-50 -25 -36 -82 0 -112C36 -82 50 -25 0 0Z', fill),
    drawPath('M0 8V-62'),
  ]);
}

/** The origin is the center of the flower head. */
export function drawFlower(transform, petalColor) {
  return drawGroup(transform, [
    drawLeaf({ x: 4, y: 112, scale: 0.6, rotation: 55 }),
    drawRectangle(-7, 0, 14, 125, COLORS.leaf, 7),
    drawScallopedCircle(0, 0, 58, petalColor, 6),
    drawCircle(0, 0, 22, COLORS.yellow),
  ]);
}

export function drawGrassTuft(transform) {
  return drawGroup(
    transform,
    drawPath('M-12 0q-2-14-12-22M0 0v-30M12 0q2-14 12-22'),
  );
}

export function drawRock(transform, fill = COLORS.gray) {
  return drawGroup(
    transform,
    drawPath(
      'M-70 0Q-76 -48 -32 -64Q10 -84 46 -54Q76 -36 70 0Q0 12 -70 0Z',
      fill,
    ),
  );
}

export function drawHouse(transform, roofColor = COLORS.red) {
  return drawGroup(transform, [
    drawRectangle(36, -190, 30, 70, COLORS.tan),
    drawRectangle(-80, -112, 160, 112, COLORS.cream),
    drawPath('M-102 -108L0 -200 102 -108Z', roofColor),
    drawPath('M-58 0V-56a23 23 0 0 1 46 0V0Z', COLORS.teal),
    drawRectangle(12, -82, 48, 48, COLORS.yellow, 6),
  ]);
}

/** Faces left. The origin is between the feet. */
export function drawBird(transform, fill) {
  return drawGroup(transform, [
    drawPath('M-10 -26V0h-12M14 -26V0h-12'),
    drawPath('M-54 -104L-86 -90 -54 -78Z', COLORS.orange),
    drawPath(
      'M-58 -88C-58 -138 8 -140 14 -92Q50 -80 84 -108C84 -4 -66 8 -58 -88Z',
      fill,
    ),
    drawPath('M-8 -70Q20 -62 50 -70C40 -30 -6 -34 -8 -70Z', COLORS.cream),
    drawProfileEye({ x: -32, y: -98, scale: 0.7 }),
  ]);
}
