import { COLORS } from '../drawing/colors.js';
import { drawProfileEye } from '../drawing/face.js';
import { drawRock } from '../drawing/scenery.js';
import {
  drawAreaBelow,
  drawBackground,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRectangle,
} from '../drawing/shapes.js';
import { drawCloud, drawDrop, drawSun } from '../drawing/sky.js';

function drawElephant(transform, fill) {
  return drawGroup(transform, [
    drawPath('M215 -230q50 30 46 90'),
    drawDrop({ x: 262, y: -125, scale: 0.7 }, COLORS.chestnut),
    drawRectangle(-50, -130, 76, 120, fill, 20),
    drawRectangle(80, -130, 76, 120, fill, 20),
    drawPath(
      'M-110 -250C-60 -370 230 -380 228 -180L220 -16Q220 0 200 0H150Q132 0 132 -16V-90Q60 -66 -14 -90V-16Q-14 0 -32 0H-84Q-102 0 -102 -16Z',
      fill,
    ),
    drawPath(
      'M-92 0a17 20 0 0 1 34 0a17 20 0 0 1 34 0ZM142 0a17 20 0 0 1 34 0a17 20 0 0 1 34 0Z',
      COLORS.cream,
    ),
    drawPath(
      'M-10 -330C-40 -430 -200 -430 -226 -316C-236 -276 -290 -290 -284 -350L-278 -420Q-304 -440 -334 -424C-370 -300 -330 -196 -210 -206C-140 -140 10 -190 -10 -330Z',
      fill,
    ),
    drawPath(
      'M-184 -232Q-220 -196 -268 -196Q-216 -156 -164 -206Z',
      COLORS.cream,
    ),
    drawPath('M-184 -232q24 30 58 8'),
    drawPath(
      'M-84 -366C-20 -450 96 -400 80 -296C66 -190 -50 -170 -80 -256',
      fill,
    ),
    drawPath(
      'M-54 -350C-10 -400 58 -370 48 -300C40 -236 -28 -216 -50 -270Z',
      COLORS.blush,
    ),
    drawProfileEye({ x: -166, y: -312, scale: 1.5 }),
  ]);
}

function drawAcacia(transform) {
  return drawGroup(transform, [
    drawPath(
      'M-18 0L-12 -130 -76 -220H-46L2 -160 50 -220H80L16 -126 22 0Z',
      COLORS.brown,
    ),
    drawPath(
      'M-150 -212Q-170 -262 -100 -268Q-70 -318 0 -300Q80 -322 106 -268Q172 -262 150 -212Z',
      COLORS.leaf,
    ),
  ]);
}

export function drawElephantTrunkScene() {
  const waterJet = drawPath(
    'M345 385C340 270 270 230 200 310Q150 320 160 280Q100 270 134 226Q110 180 170 170C320 120 400 230 385 385Z',
    COLORS.water,
  );
  const spray = [
    [75, 330, 25],
    [135, 395, 10],
    [235, 390, 0],
    [75, 490, 5],
    [190, 500, 0],
  ];
  return [
    drawBackground(COLORS.cream),
    drawSun({ x: 590, y: 140, scale: 0.85 }),
    drawCloud({ x: 880, y: 110, scale: 0.8 }),
    drawAreaBelow('M-20 620Q200 540 480 600T1044 520', COLORS.lime),
    drawAcacia({ x: 860, y: 600, scale: 1.1 }),
    drawAreaBelow('M-20 730Q500 650 1044 730', COLORS.sand),
    drawEllipse(470, 965, 420, 85, COLORS.water),
    waterJet,
    drawElephant({ x: 705, y: 850, scale: 1.12 }, COLORS.gray),
    drawElephant(
      { x: 170, y: 850, scale: 0.52, isMirrored: true },
      COLORS.silver,
    ),
    spray.map(([x, y, rotation]) => drawDrop({ x, y, rotation }, COLORS.water)),
    drawRock({ x: 930, y: 965, scale: 0.85 }, COLORS.tan),
    drawPath('M250 955q30 20 60 0t60 0M530 975q30 20 60 0t60 0'),
  ];
}
