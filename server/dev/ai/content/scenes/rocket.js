import { CHILDREN, drawChildHead } from '../drawing/child.js';
import { COLORS } from '../drawing/colors.js';
import { drawEmoji } from '../drawing/emoji.js';
import {
  drawFarHills,
  drawGrassTuft,
  drawHouse,
  drawNearHill,
  drawTree,
} from '../drawing/scenery.js';
import {
  drawAreaBelow,
  drawBackground,
  drawCircle,
  drawGroup,
  drawMirroredPair,
  drawPath,
  drawScallopedCircle,
} from '../drawing/shapes.js';
import { drawCloud, drawSparkle, drawStar } from '../drawing/sky.js';

function drawRocket(transform) {
  return drawGroup(transform, [
    drawPath('M-62 230Q-130 350 0 540Q130 350 62 230Z', COLORS.orange),
    drawPath('M-34 230Q-66 320 0 430Q66 320 34 230Z', COLORS.lemon),
    drawMirroredPair(
      drawPath('M100 20Q220 100 200 260Q150 190 76 180Z', COLORS.red),
    ),
    drawPath('M-60 190H60L76 240H-76Z', COLORS.gray),
    drawPath('M-84 196Q-156 -20 -90 -180H90Q156 -20 84 196Z', COLORS.white),
    drawPath(
      'M-90 -180Q-60 -260 0 -310Q60 -260 90 -180Q0 -154 -90 -180Z',
      COLORS.red,
    ),
    drawPath('M-108 110Q0 134 108 110L96 156Q0 180 -96 156Z', COLORS.teal),
    drawCircle(0, -35, 92, COLORS.yellow),
    drawCircle(0, -35, 70, COLORS.ice),
    drawChildHead({ x: 0, y: -32, scale: 0.54 }, CHILDREN.withBob, 'laughing'),
  ]);
}

export function drawRocketScene() {
  const exhaustClouds = [
    [130, 900, 115],
    [660, 915, 105],
    [280, 895, 135],
    [520, 910, 125],
    [390, 960, 125],
  ];
  return [
    drawBackground(COLORS.night),
    drawAreaBelow('M-20 230Q512 130 1044 330', COLORS.azure),
    drawAreaBelow('M-20 450Q512 350 1044 550', COLORS.sky),
    drawEmoji({ x: 910, y: 130, scale: 0.95 }, 'ringed-planet'),
    drawStar({ x: 110, y: 100, scale: 0.9, rotation: -10 }),
    drawStar({ x: 420, y: 85, scale: 0.7, rotation: 15 }),
    drawSparkle({ x: 270, y: 120 }),
    drawCloud({ x: 160, y: 450 }),
    drawCloud({ x: 880, y: 590, scale: 0.9 }),
    drawFarHills(),
    drawTree({ x: 90, y: 740, scale: 0.6 }),
    drawHouse({ x: 870, y: 820, scale: 0.6 }),
    drawNearHill(),
    drawRocket({ x: 545, y: 385, scale: 1.08, rotation: 16 }),
    exhaustClouds.map(([x, y, radius]) =>
      drawScallopedCircle(x, y, radius, COLORS.white, 7),
    ),
    drawGrassTuft({ x: 890, y: 965 }),
  ];
}
