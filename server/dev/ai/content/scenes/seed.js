import { COLORS } from '../drawing/colors.js';
import { drawFace } from '../drawing/face.js';
import { drawLeaf, drawRock } from '../drawing/scenery.js';
import {
  drawAreaBelow,
  drawBackground,
  drawCircle,
  drawEllipse,
  drawGroup,
  drawMirroredPair,
  drawPath,
  drawRadialCopies,
  drawRectangle,
} from '../drawing/shapes.js';
import { drawCloud, drawDrop, drawSun } from '../drawing/sky.js';

function drawSeed(transform, expression) {
  return drawGroup(transform, [
    drawDrop({ scale: 2 }, COLORS.cream),
    drawFace({ y: 18, scale: 0.6 }, expression),
  ]);
}

function drawRoots(transform) {
  return drawGroup(
    transform,
    drawPath(
      'M-11 0L-12 22Q-50 26 -68 66Q-40 44 -12 44L-10 76Q-36 88 -42 122Q-26 102 -8 98Q-8 130 6 156Q6 126 10 108Q30 112 42 134Q38 98 11 86L12 58Q44 60 66 90Q54 44 12 36L11 0Z',
      COLORS.cream,
    ),
  );
}

function drawStem(x, topY) {
  return drawRectangle(x - 11, topY, 22, 760 - topY, COLORS.grass, 11);
}

function drawLeafPair(transform) {
  return drawGroup(
    transform,
    drawMirroredPair(drawLeaf({ x: 6, y: 0, rotation: 55 })),
  );
}

export function drawSeedScene() {
  const sprout = [
    drawStem(315, 610),
    drawLeafPair({ x: 315, y: 620, scale: 0.75 }),
    drawRoots({ x: 315, y: 860, scale: 0.75 }),
    drawSeed({ x: 315, y: 795 }, 'smiling'),
  ];
  const seedling = [
    drawRoots({ x: 545, y: 760, scale: 1.1 }),
    drawStem(545, 460),
    drawLeafPair({ x: 545, y: 620 }),
    drawLeafPair({ x: 545, y: 475, scale: 0.9 }),
  ];
  const sunflower = [
    drawRoots({ x: 820, y: 760, scale: 1.45 }),
    drawStem(820, 300),
    drawLeafPair({ x: 820, y: 610, scale: 1.4 }),
    drawGroup({ x: 820, y: 270 }, [
      drawRadialCopies(12, drawEllipse(0, -122, 32, 56, COLORS.yellow)),
      drawCircle(0, 0, 92, COLORS.tan),
      drawFace({ y: -6, scale: 1.1 }, 'laughing'),
    ]),
  ];
  return [
    drawBackground(COLORS.sky),
    drawSun({ x: 145, y: 145, scale: 0.95 }),
    drawCloud({ x: 420, y: 190, scale: 1.05 }),
    [
      [330, 320],
      [430, 315],
      [255, 420],
      [360, 440],
      [130, 520],
    ].map(([x, y]) => drawDrop({ x, y, scale: 0.85 })),
    drawAreaBelow('M-20 660Q240 620 512 655T1044 640', COLORS.lime),
    drawAreaBelow('M-20 705Q240 680 512 705T1044 700', COLORS.brown),
    drawSeed({ x: 115, y: 800, rotation: -15 }, 'sleeping'),
    sprout,
    seedling,
    sunflower,
    drawRock({ x: 120, y: 985, scale: 0.6 }, COLORS.tan),
    drawRock({ x: 670, y: 990, scale: 0.55 }, COLORS.silver),
  ];
}
