import { COLORS } from '../drawing/colors.js';
import { drawCloud, drawHills } from '../drawing/scenery.js';
import { drawBackground, drawCircle } from '../drawing/shapes.js';

export function drawBlueSkyScene() {
  return [
    drawBackground(COLORS.sky),
    drawCircle(210, 210, 120, COLORS.yellow),
    drawCloud({ x: 760, y: 260, scale: 1.4 }),
    drawCloud({ x: 380, y: 480 }),
    drawHills(),
  ];
}
