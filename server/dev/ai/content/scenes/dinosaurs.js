import { COLORS } from '../drawing/colors.js';
import { drawEmoji } from '../drawing/emoji.js';
import { drawProfileEye } from '../drawing/face.js';
import { drawBird, drawLeaf } from '../drawing/scenery.js';
import {
  drawAreaBelow,
  drawBackground,
  drawCircle,
  drawGroup,
  drawMirroredPair,
  drawPath,
  drawRectangle,
  drawUnion,
} from '../drawing/shapes.js';
import { drawCloud } from '../drawing/sky.js';

function drawSauropod(transform) {
  return drawGroup(transform, [
    drawRectangle(-60, -110, 66, 102, COLORS.teal, 20),
    drawRectangle(70, -110, 66, 102, COLORS.teal, 20),
    drawPath(
      'M-206 -440C-310 -420 -326 -510 -256 -530C-220 -580 -126 -566 -122 -470C-120 -380 -110 -300 -60 -280C40 -330 160 -300 220 -210Q290 -140 370 -230C370 -110 280 -70 196 -90V-18Q196 0 178 0H134Q116 0 116 -18V-70Q40 -50 -30 -72V-18Q-30 0 -48 0H-92Q-110 0 -110 -18V-100C-200 -170 -210 -320 -206 -440Z',
      COLORS.teal,
    ),
    [
      [0, -230, 28],
      [78, -240, 22],
      [140, -190, 28],
      [60, -165, 22],
      [-150, -330, 17],
    ].map(([x, y, radius]) => drawCircle(x, y, radius, COLORS.lemon)),
    drawProfileEye({ x: -212, y: -508, scale: 1.2 }),
    drawPath('M-282 -472q30 18 58 2'),
  ]);
}

function drawAsteroid(transform) {
  return drawGroup(transform, [
    drawPath(
      'M0 -72L250 -66 190 -28 320 0 190 28 250 66 0 72A1 1 0 0 1 0 -72Z',
      COLORS.orange,
    ),
    drawPath('M0 -50L190 0 0 50Z', COLORS.lemon),
    drawCircle(0, 0, 52, COLORS.gray),
    drawCircle(-14, -12, 16, COLORS.silver),
    drawCircle(20, 18, 11, COLORS.silver),
  ]);
}

function drawBone(transform) {
  return drawGroup(
    transform,
    drawUnion([
      drawRectangle(-60, -13, 120, 26, COLORS.cream),
      drawMirroredPair([
        drawCircle(62, -14, 18, COLORS.cream),
        drawCircle(62, 14, 18, COLORS.cream),
      ]),
    ]),
  );
}

export function drawDinosaursScene() {
  const mountains = drawPath(
    'M380 720L620 440 740 570 860 420 1080 720Z',
    COLORS.lilac,
  );
  return [
    drawBackground(COLORS.cream),
    drawCloud({ x: 150, y: 100, scale: 0.85 }),
    drawAsteroid({ x: 690, y: 230, rotation: -32 }),
    mountains,
    drawAreaBelow('M-20 680Q300 630 560 690T1044 670', COLORS.lime),
    drawEmoji({ x: 115, y: 590, scale: 1.35 }, 'palm-tree'),
    drawSauropod({ x: 470, y: 815, scale: 1.08 }),
    drawBird({ x: 520, y: 492, scale: 0.9 }, COLORS.red),
    [-55, 55, 0].map(rotation => drawLeaf({ x: 910, y: 830, rotation })),
    drawAreaBelow('M-20 870Q240 830 520 865T1044 855', COLORS.tan),
    drawBone({ x: 190, y: 940, scale: 1.1, rotation: -12 }),
    drawBone({ x: 810, y: 955, rotation: 10 }),
    drawEmoji({ x: 500, y: 945, scale: 0.6 }, 'spiral-shell'),
  ];
}
