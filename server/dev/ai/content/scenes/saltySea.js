import { COLORS } from '../drawing/colors.js';
import { drawFirTree, drawRock } from '../drawing/scenery.js';
import { drawFish, drawWaves } from '../drawing/sea.js';
import {
  drawAreaBelow,
  drawBackground,
  drawGroup,
  drawPath,
} from '../drawing/shapes.js';
import { drawCloud, drawDrop, drawSun } from '../drawing/sky.js';

function drawSaltCrystal(transform) {
  return drawGroup(transform, [
    drawPath('M0 -42L38 -22V22L0 42 -38 22V-22Z', COLORS.white),
    drawPath('M-38 -22L0 -2 38 -22M0 -2V42'),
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
  return [
    drawBackground(COLORS.ice),
    drawSun({ x: 850, y: 160 }),
    drawCloud({ x: 250, y: 110, scale: 1.2 }, COLORS.silver),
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
    drawSaltCrystal({ x: 238, y: 590, scale: 0.7, rotation: 15 }),
    drawSaltCrystal({ x: 290, y: 700, scale: 0.9, rotation: -12 }),
    drawSaltCrystal({ x: 370, y: 860, scale: 1.4, rotation: 12 }),
    drawSaltCrystal({ x: 130, y: 900, scale: 1.3, rotation: -15 }),
    drawSaltCrystal({ x: 550, y: 940, scale: 1.2, rotation: -8 }),
    drawSaltCrystal({ x: 935, y: 925, scale: 1.3, rotation: 15 }),
    drawFish({ x: 720, y: 875, scale: 0.9 }, COLORS.orange, COLORS.yellow),
  ];
}
