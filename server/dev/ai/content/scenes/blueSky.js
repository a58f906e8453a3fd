import { CHILDREN, drawChild } from '../drawing/child.js';
import { COLORS } from '../drawing/colors.js';
import { drawEmoji } from '../drawing/emoji.js';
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
  drawRadialCopies,
} from '../drawing/shapes.js';
import { RAINBOW_COLORS, drawCloud, drawSun } from '../drawing/sky.js';
import { drawArrow } from '../drawing/symbols.js';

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

function drawScatteredLight(transform) {
  return drawGroup(transform, [
    drawRadialCopies(5, drawArrow({ x: 50, y: 0, scale: 0.62 }, COLORS.blue)),
    drawCircle(0, 0, 30, COLORS.white),
  ]);
}

export function drawBlueSkyScene() {
  return [
    drawBackground(COLORS.sky),
    drawCloud({ x: 880, y: 110, scale: 0.85 }),
    drawSunbeam({ x: 130, y: 135, rotation: 39 }),
    drawSun({ x: 180, y: 175, scale: 1.2 }),
    drawScatteredLight({ x: 570, y: 190, rotation: 10 }),
    drawScatteredLight({ x: 850, y: 370, rotation: -20 }),
    drawScatteredLight({ x: 145, y: 480, scale: 0.9, rotation: 20 }),
    drawFarHills(),
    drawHouse({ x: 690, y: 800, scale: 0.7 }),
    drawNearHill(),
    drawTree({ x: 905, y: 900, scale: 0.95 }),
    drawChild(
      { x: 370, y: 965, scale: 1.05 },
      { child: CHILDREN.withBuns, shirtColor: COLORS.yellow, rightArm: 'up' },
    ),
    drawEmoji({ x: 615, y: 905, scale: 0.9 }, 'dog'),
    drawFlower({ x: 115, y: 860, scale: 0.9 }, COLORS.white),
    drawGrassTuft({ x: 800, y: 980 }),
  ];
}
