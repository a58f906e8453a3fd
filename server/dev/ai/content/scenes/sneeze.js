import { CHILDREN, drawChildHead } from '../drawing/child.js';
import { COLORS } from '../drawing/colors.js';
import { drawFarHills, drawFlower } from '../drawing/scenery.js';
import {
  drawAreaBelow,
  drawBackground,
  drawCircle,
  drawOutlinedStroke,
  drawPath,
  drawScallopedCircle,
} from '../drawing/shapes.js';
import { drawCloud, drawSun } from '../drawing/sky.js';

export function drawSneezeScene() {
  const child = CHILDREN.withShortHair;
  const pollenGrains = [
    [690, 390],
    [800, 330],
    [900, 420],
    [950, 300],
    [610, 300],
  ];
  const tissue = drawPath(
    'M470 720Q400 660 420 590Q470 600 500 550Q540 590 600 580Q600 670 530 720Z',
    COLORS.white,
  );
  const airPuff = [
    drawPath('M580 490l70-16M610 535h60'),
    drawCloud({ x: 800, y: 520, scale: 0.9, rotation: -6 }),
  ];
  return [
    drawBackground(COLORS.sky),
    drawSun({ x: 860, y: 130, scale: 0.8 }),
    drawCloud({ x: 150, y: 100, scale: 0.9 }),
    drawFarHills(),
    drawPath('M100 960Q90 600 320 600T520 960Z', COLORS.teal),
    drawChildHead(
      { x: 330, y: 440, scale: 2.3, rotation: 9 },
      child,
      'sneezing',
    ),
    drawOutlinedStroke('M200 760Q330 930 490 740', 80, COLORS.teal),
    tissue,
    drawCircle(498, 725, 50, child.skinColor),
    airPuff,
    pollenGrains.map(([x, y]) => drawScallopedCircle(x, y, 24, COLORS.lemon)),
    drawFlower({ x: 700, y: 760, scale: 1.6 }, COLORS.pink),
    drawFlower({ x: 905, y: 715, scale: 1.85 }, COLORS.white),
    drawAreaBelow(`M-40 950${'q70-80 140 0'.repeat(8)}`, COLORS.grass),
  ];
}
