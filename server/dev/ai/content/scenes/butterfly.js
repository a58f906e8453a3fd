import { COLORS } from '../drawing/colors.js';
import { drawFace } from '../drawing/face.js';
import { drawFlower, drawLeaf, drawNearHill } from '../drawing/scenery.js';
import {
  drawBackground,
  drawCircle,
  drawEllipse,
  drawGroup,
  drawMirroredPair,
  drawPath,
} from '../drawing/shapes.js';
import { drawCloud, drawSun } from '../drawing/sky.js';

function drawButterfly(transform) {
  return drawGroup(transform, [
    drawMirroredPair([
      drawPath(
        'M10 10C130 -10 220 60 190 150C150 230 30 190 10 60Z',
        COLORS.pink,
      ),
      drawPath(
        'M10 -30C60 -190 250 -230 262 -110C268 -10 150 40 10 24Z',
        COLORS.orange,
      ),
      drawCircle(170, -88, 52, COLORS.lemon),
      drawCircle(170, -88, 23, COLORS.teal),
      drawCircle(120, 108, 38, COLORS.white),
      drawPath('M14 -130q6-50 36-66'),
      drawCircle(54, -198, 12, COLORS.violet),
    ]),
    drawEllipse(0, 40, 32, 115, COLORS.violet),
    drawCircle(0, -85, 56, COLORS.lilac),
    drawFace({ y: -88, scale: 0.7 }),
  ]);
}

function drawCaterpillar(transform) {
  const segments = [
    [-120, 0],
    [-78, -6],
    [-42, -34],
    [2, -34],
    [40, -6],
  ];
  return drawGroup(transform, [
    segments.map(([x, y], index) =>
      drawCircle(x, y, 32, index % 2 ? COLORS.lemon : COLORS.grass),
    ),
    drawGroup({ x: 88, y: -34 }, [
      drawMirroredPair(drawPath('M14 -42q2-22 16-30')),
      drawCircle(0, 0, 47, COLORS.lemon),
      drawFace({ scale: 0.6 }),
    ]),
  ]);
}

function drawChrysalis(transform) {
  return drawGroup(transform, [
    drawPath('M0 0V30'),
    drawPath(
      'M0 26C40 40 58 110 46 150Q30 196 0 200Q-30 196 -46 150C-58 110 -40 40 0 26Z',
      COLORS.teal,
    ),
    drawPath('M-41 76Q0 96 41 76M-49 130Q0 152 49 130'),
  ]);
}

export function drawButterflyScene() {
  const leafWithEggs = [
    drawLeaf({ x: 90, y: 640, scale: 2.3, rotation: 8 }, COLORS.grass),
    [
      [85, 480],
      [130, 462],
      [142, 512],
    ].map(([x, y]) => drawCircle(x, y, 19, COLORS.cream)),
  ];
  const branch = drawPath(
    'M-20 640Q300 670 740 630Q770 646 744 666Q300 720 -20 700Z',
    COLORS.brown,
  );
  return [
    drawBackground(COLORS.sky),
    drawSun({ x: 140, y: 140, scale: 0.9 }),
    drawCloud({ x: 890, y: 760, scale: 0.75 }),
    drawNearHill(COLORS.lime),
    leafWithEggs,
    drawChrysalis({ x: 600, y: 670 }),
    drawLeaf({ x: 745, y: 648, rotation: 75 }),
    branch,
    drawCaterpillar({ x: 360, y: 622, scale: 1.05 }),
    drawButterfly({ x: 675, y: 295, scale: 1.15, rotation: 14 }),
    drawFlower({ x: 120, y: 850, scale: 1.15 }, COLORS.red),
    drawFlower({ x: 360, y: 865, scale: 1.05 }, COLORS.white),
    drawFlower({ x: 830, y: 890, scale: 0.9 }, COLORS.violet),
  ];
}
