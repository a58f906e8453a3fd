import { COLORS } from './colors.js';
import { drawProfileEye } from './face.js';
import { drawAreaBelow, drawCircle, drawGroup, drawPath } from './shapes.js';

export function drawWaves(y, fill) {
  return drawAreaBelow(`M-64 ${y}${'q64 44 128 0'.repeat(9)}`, fill);
}

export function drawSeabed() {
  return drawAreaBelow('M-20 870Q220 800 500 870T1044 850', COLORS.sand);
}

export function drawSeaweed(transform, fill = COLORS.leaf) {
  const frond = drawPath(
    'M-16 0C-50 -70 6 -100 -22 -170Q-40 -230 8 -280C0 -220 50 -200 34 -140S20 -60 18 0Z',
    fill,
  );
  return drawGroup(transform, [
    drawGroup({ x: -22, y: 0, scale: 0.72, rotation: -24 }, frond),
    drawGroup({ x: 22, y: 0, scale: 0.8, rotation: 20 }, frond),
    frond,
  ]);
}

export function drawBubbles(transform) {
  return drawGroup(transform, [
    drawCircle(0, 0, 15, COLORS.ice),
    drawCircle(28, -52, 21, COLORS.ice),
    drawCircle(-8, -118, 28, COLORS.ice),
  ]);
}

/** Faces left. */
export function drawFish(transform, bodyColor, finColor) {
  return drawGroup(transform, [
    drawPath('M60 0Q90 -50 126 -48Q108 0 126 48Q90 50 60 0Z', finColor),
    drawPath(
      'M-34 -48Q0 -100 54 -66L44 -30ZM-4 48Q16 82 44 66L40 30Z',
      finColor,
    ),
    drawPath('M-92 0C-70 -76 40 -76 82 0C40 76 -70 76 -92 0Z', bodyColor),
    drawPath('M-86 14q12 8 22 0'),
    drawProfileEye({ x: -58, y: -14, scale: 0.7 }),
  ]);
}
