import { CHILDREN, drawChild } from '../drawing/child.js';
import { COLORS } from '../drawing/colors.js';
import { drawEmoji } from '../drawing/emoji.js';
import { drawFace } from '../drawing/face.js';
import {
  drawFarHills,
  drawFlower,
  drawGrassTuft,
  drawHouse,
  drawNearHill,
  drawTree,
} from '../drawing/scenery.js';
import {
  drawBackground,
  drawCircle,
  drawGroup,
  drawPath,
} from '../drawing/shapes.js';
import { RAINBOW_COLORS, drawCloud, drawSun } from '../drawing/sky.js';

function drawSunbeam(transform) {
  return drawGroup(
    transform,
    RAINBOW_COLORS.map((color, index) =>
      drawGroup(
        { rotation: (index - 2.5) * 3 },
        drawPath('M0 0L1400 -37V37Z', color),
      ),
    ),
  );
}

function drawScatteredRay(transform) {
  return drawGroup(transform, [
    drawPath(
      'M0 -15q30-28 60 0t60 0q20-16 40-8V-48L216 -2 154 32V8q-16-8-34 7q-30 28-60 0t-60 0Z',
      COLORS.blue,
    ),
    drawCircle(0, 0, 27, COLORS.white),
  ]);
}

export function drawBlueSkyScene() {
  return [
    drawBackground(COLORS.sky),
    drawCloud({ x: 850, y: 135, scale: 1.1 }),
    drawFace({ x: 860, y: 135, scale: 0.7 }, 'sleeping'),
    drawSunbeam({ x: 110, y: 115, rotation: 39 }),
    drawSun({ x: 185, y: 180, scale: 1.25 }),
    drawScatteredRay({ x: 420, y: 285, rotation: -50 }),
    drawScatteredRay({ x: 590, y: 385, rotation: -38 }),
    drawScatteredRay({ x: 765, y: 490, rotation: -28 }),
    drawScatteredRay({ x: 325, y: 385, rotation: 158 }),
    drawFarHills(),
    drawHouse({ x: 715, y: 800, scale: 0.8 }),
    drawNearHill(),
    drawTree({ x: 905, y: 900, scale: 0.95 }),
    drawChild(
      { x: 335, y: 975, scale: 1.1 },
      { child: CHILDREN.withBuns, shirtColor: COLORS.yellow, rightArm: 'up' },
    ),
    drawEmoji({ x: 585, y: 890 }, 'dog'),
    drawFlower({ x: 105, y: 855 }, COLORS.white),
    drawGrassTuft({ x: 790, y: 975 }),
  ];
}
