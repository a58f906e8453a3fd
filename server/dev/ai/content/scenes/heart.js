import { CHILDREN, drawChild } from '../drawing/child.js';
import { COLORS } from '../drawing/colors.js';
import { drawEmoji } from '../drawing/emoji.js';
import { drawFace } from '../drawing/face.js';
import {
  drawFarHills,
  drawGrassTuft,
  drawNearHill,
  drawTree,
} from '../drawing/scenery.js';
import {
  drawBackground,
  drawCircle,
  drawGroup,
  drawMirroredPair,
  drawPath,
  drawUnion,
} from '../drawing/shapes.js';
import { drawCloud, drawSun } from '../drawing/sky.js';
import { drawHeart, drawSoundWaves } from '../drawing/symbols.js';

export function drawHeartScene() {
  const magnifiedHeart = [
    drawUnion([
      drawCircle(715, 290, 255, COLORS.white),
      drawPath('M560 470L490 610 660 520Z', COLORS.white),
    ]),
    drawHeart({ x: 715, y: 290, scale: 3.1 }),
    drawFace({ x: 715, y: 285, scale: 1.35 }),
    drawGroup(
      { x: 715, y: 290 },
      drawMirroredPair(
        drawSoundWaves({ x: 178, y: 20, scale: 0.75, rotation: 12 }),
      ),
    ),
  ];
  return [
    drawBackground(COLORS.sky),
    drawSun({ x: 135, y: 135, scale: 0.85 }),
    drawCloud({ x: 320, y: 270, scale: 0.75 }),
    drawFarHills(),
    drawTree({ x: 925, y: 810, scale: 0.8 }),
    drawNearHill(),
    magnifiedHeart,
    drawChild(
      { x: 265, y: 950, scale: 1.35, rotation: 4 },
      {
        child: CHILDREN.withBob,
        shirtColor: COLORS.lemon,
        leftArm: 'up',
        rightArm: 'out',
      },
    ),
    drawHeart({ x: 281, y: 730, scale: 0.95, rotation: 4 }),
    drawEmoji({ x: 520, y: 900, scale: 0.75 }, 'soccer-ball'),
    drawEmoji({ x: 745, y: 865, scale: 1.2 }, 'dog'),
    drawGrassTuft({ x: 70, y: 960 }),
    drawGrassTuft({ x: 940, y: 980 }),
  ];
}
