import { COLORS } from './colors.js';
import { drawGroup, drawPath } from './shapes.js';

/** Points right from the origin at rotation 0. */
export function drawArrow(transform, fill) {
  return drawGroup(
    transform,
    drawPath('M0 -15H70V-36L120 0 70 36V15H0Q-12 0 0 -15Z', fill),
  );
}

export function drawHeart(transform, fill = COLORS.red) {
  return drawGroup(
    transform,
    drawPath(
      'M0 -24C18 -58 62 -40 52 -4Q44 22 0 48Q-44 22 -52 -4C-62 -40 -18 -58 0 -24Z',
      fill,
    ),
  );
}

/** Spreads right from the origin at rotation 0. */
export function drawSoundWaves(transform) {
  return drawGroup(
    transform,
    drawPath('M0 -24q14 24 0 48M26 -42q24 42 0 84M54 -60q34 60 0 120'),
  );
}
