import { CHILDREN, drawChild } from '../drawing/child.js';
import { COLORS } from '../drawing/colors.js';
import { drawEmoji } from '../drawing/emoji.js';
import { drawFace } from '../drawing/face.js';
import {
  drawFarHills,
  drawFirTree,
  drawFlower,
  drawGrassTuft,
  drawHouse,
  drawNearHill,
} from '../drawing/scenery.js';
import {
  drawBackground,
  drawCircle,
  drawGroup,
  drawMirroredPair,
  drawPath,
} from '../drawing/shapes.js';
import { drawSparkle, drawStar } from '../drawing/sky.js';

const LIT_AREAS = {
  crescent: 'M0 -80A80 80 0 0 1 0 80A36 80 0 0 0 0 -80Z',
  half: 'M0 -80A80 80 0 0 1 0 80Z',
};

function drawMoonPhase(transform, phase) {
  return drawGroup(transform, [
    drawCircle(0, 0, 80, COLORS.violet),
    drawPath(LIT_AREAS[phase], COLORS.lemon),
  ]);
}

export function drawMoonShapeScene() {
  const fullMoon = [
    drawCircle(512, 190, 135, COLORS.lemon),
    drawCircle(455, 115, 22, COLORS.cream),
    drawCircle(570, 110, 17, COLORS.cream),
    drawCircle(545, 285, 18, COLORS.cream),
    drawFace({ x: 512, y: 190, scale: 1.45 }, 'sleeping'),
  ];
  return [
    drawBackground(COLORS.night),
    drawGroup(
      { x: 512 },
      drawMirroredPair([
        drawMoonPhase({ x: -400, y: 455 }, 'crescent'),
        drawMoonPhase({ x: -265, y: 265, scale: 1.1 }, 'half'),
        drawStar({ x: -410, y: 100, scale: 0.85, rotation: 15 }),
        drawSparkle({ x: -235, y: 80, scale: 0.85 }),
        drawSparkle({ x: -175, y: 455 }),
      ]),
    ),
    fullMoon,
    drawFarHills(COLORS.teal),
    drawFirTree({ x: 75, y: 780, scale: 0.75 }),
    drawHouse({ x: 235, y: 770, scale: 0.85 }),
    drawHouse({ x: 775, y: 810, scale: 0.85 }, COLORS.orange),
    drawFirTree({ x: 940, y: 820, scale: 0.9 }),
    drawNearHill(),
    drawChild(
      { x: 490, y: 970, scale: 1.05 },
      {
        child: CHILDREN.withShortHair,
        shirtColor: COLORS.lilac,
        rightArm: 'up',
      },
    ),
    drawEmoji({ x: 700, y: 915, scale: 0.8 }, 'cat'),
    drawFlower({ x: 150, y: 895, scale: 0.75 }, COLORS.white),
    drawGrassTuft({ x: 300, y: 960 }),
    drawGrassTuft({ x: 900, y: 970 }),
  ];
}
