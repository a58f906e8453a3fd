import { CHILDREN, drawChildHead } from '../drawing/child.js';
import { COLORS } from '../drawing/colors.js';
import { drawFarHills, drawFlower } from '../drawing/scenery.js';
import {
  drawAreaBelow,
  drawBackground,
  drawCircle,
  drawGroup,
  drawMirroredPair,
  drawPath,
  drawScallopedCircle,
} from '../drawing/shapes.js';
import { drawCloud, drawSun } from '../drawing/sky.js';

function drawSneezingChild(transform) {
  const child = CHILDREN.withShortHair;
  const tissue = [
    drawPath(
      'M0 30Q50 36 110 100Q130 170 96 236Q50 214 22 262Q-20 222 -70 250Q-134 190 -110 100Q-50 36 0 30Z',
      COLORS.white,
    ),
    drawPath('M-8 70Q-28 130 -24 190M14 70Q36 120 38 170'),
  ];
  return drawGroup(transform, [
    drawPath('M-170 560L-160 240Q-140 150 0 150T160 240L170 560Z', COLORS.teal),
    drawChildHead({ scale: 2.3 }, child, 'sneezing'),
    tissue,
    drawMirroredPair([
      drawPath(
        'M140 190Q250 260 240 370Q220 430 160 400Q100 340 70 200Z',
        COLORS.teal,
      ),
      drawCircle(104, 176, 50, child.skinColor),
      drawPath('M226 -110l40-26M240 -56l48-8'),
    ]),
  ]);
}

export function drawSneezeScene() {
  const pollenGrains = [
    [690, 480],
    [740, 360],
    [820, 440],
    [950, 350],
    [790, 560],
    [930, 520],
  ];
  return [
    drawBackground(COLORS.sky),
    drawSun({ x: 860, y: 140, scale: 0.85 }),
    drawCloud({ x: 150, y: 110, scale: 0.9 }),
    drawFarHills(),
    drawSneezingChild({ x: 335, y: 450, rotation: 4 }),
    pollenGrains.map(([x, y]) => drawScallopedCircle(x, y, 26, COLORS.lemon)),
    drawFlower({ x: 700, y: 750, scale: 1.6 }, COLORS.pink),
    drawFlower({ x: 905, y: 700, scale: 1.85 }, COLORS.white),
    drawAreaBelow(`M-40 960${'q70-80 140 0'.repeat(8)}`, COLORS.grass),
  ];
}
