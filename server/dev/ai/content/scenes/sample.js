import { COLORS } from '../drawing/colors.js';
import { drawCloud, drawHills } from '../drawing/scenery.js';
import { drawBackground, drawEllipse, drawPath } from '../drawing/shapes.js';

export function drawSampleScene() {
  return [
    drawBackground(COLORS.cream),
    drawCloud({ x: 200, y: 200 }),
    drawHills(),
    drawPath('M560 480q-60 120 0 200t-20 200'),
    drawEllipse(560, 320, 140, 170, COLORS.red),
  ];
}
