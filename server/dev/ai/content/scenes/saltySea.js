import { COLORS } from '../drawing/colors.js';
import { drawFace } from '../drawing/face.js';
import { drawFirTree, drawRock } from '../drawing/scenery.js';
import { drawFish, drawWaves } from '../drawing/sea.js';
import {
  drawAreaBelow,
  drawBackground,
  drawCircle,
  drawGroup,
  drawPath,
  drawRectangle,
} from '../drawing/shapes.js';
import { drawCloud, drawDrop, drawSun } from '../drawing/sky.js';

function drawSaltGrain([x, y]) {
  return drawGroup(
    { x, y, rotation: 45 },
    drawRectangle(-15, -15, 30, 30, COLORS.white, 5),
  );
}

function drawSaltShaker(transform) {
  return drawGroup(transform, [
    drawPath(
      'M-46 -60H46L68 76Q70 100 46 100H-46Q-70 100 -68 76Z',
      COLORS.white,
    ),
    drawPath('M-52 -54C-60 -130 60 -130 52 -54Z', COLORS.silver),
    [-22, 0, 22].map(x => drawCircle(x, -84, 2, COLORS.ink)),
    drawFace({ y: 20, scale: 0.75 }),
  ]);
}

function drawSailboat(transform) {
  return drawGroup(transform, [
    drawPath('M0 -40V-250'),
    drawPath('M0 -250Q100 -180 116 -70H0Z', COLORS.white),
    drawPath('M0 -220L-96 -70H0Z', COLORS.yellow),
    drawPath('M-125 -44H130Q110 20 70 20H-66Q-106 20 -125 -44Z', COLORS.red),
  ]);
}

export function drawSaltySeaScene() {
  const mountains = [
    drawPath('M220 600L410 330 600 600Z', COLORS.lilac),
    drawPath('M-80 600L190 270 450 600Z', COLORS.gray),
  ];
  const coast = drawPath(
    'M-20 530Q300 470 520 560Q640 620 680 780H-20Z',
    COLORS.lime,
  );
  const river = drawPath(
    'M196 390C150 470 250 490 180 570S200 700 190 790H500C440 660 290 660 300 590S200 470 196 390Z',
    COLORS.water,
  );
  const saltGrains = [
    [235, 585],
    [225, 675],
    [325, 705],
    [290, 825],
    [370, 900],
    [170, 860],
    [255, 945],
    [75, 935],
    [690, 965],
    [670, 820],
    [960, 965],
  ];
  return [
    drawBackground(COLORS.ice),
    drawSun({ x: 850, y: 160 }),
    drawCloud({ x: 250, y: 120, scale: 1.1 }, COLORS.silver),
    [
      [110, 235],
      [270, 240],
      [365, 230],
      [55, 320],
    ].map(([x, y]) => drawDrop({ x, y, scale: 0.8 })),
    drawAreaBelow('M-20 570H1044', COLORS.azure),
    mountains,
    coast,
    river,
    drawFirTree({ x: 75, y: 690, scale: 0.7 }),
    drawRock({ x: 470, y: 640, scale: 0.75 }),
    drawSailboat({ x: 820, y: 650, scale: 1.05 }),
    drawWaves(745, COLORS.water),
    saltGrains.map(drawSaltGrain),
    drawSaltShaker({ x: 520, y: 900, scale: 0.92, rotation: 14 }),
    drawFish({ x: 820, y: 875, scale: 0.9 }, COLORS.orange, COLORS.yellow),
  ];
}
