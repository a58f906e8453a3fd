import { CHILDREN, drawChild } from '../drawing/child.js';
import { COLORS } from '../drawing/colors.js';
import { drawEmoji } from '../drawing/emoji.js';
import { drawFace } from '../drawing/face.js';
import { drawFarHills, drawFirTree, drawNearHill } from '../drawing/scenery.js';
import {
  drawAreaBelow,
  drawBackground,
  drawGroup,
  drawPath,
  drawRadialCopies,
} from '../drawing/shapes.js';
import { drawSparkle, drawStar } from '../drawing/sky.js';

function drawTwinklingStar(transform) {
  return drawGroup(transform, [
    drawRadialCopies(5, drawSparkle({ y: 112, scale: 0.65 })),
    drawStar({ scale: 2.4 }),
    drawFace({ y: -6, scale: 0.72 }),
  ]);
}

function drawTent(transform) {
  return drawGroup(transform, [
    drawPath('M-40 -200H110L220 0H-40Z', COLORS.red),
    drawPath('M-160 0L-40 -200 80 0Z', COLORS.orange),
    drawPath('M-100 0Q-56 -60 -40 -140Q-24 -60 20 0Z', COLORS.lemon),
  ]);
}

export function drawStarsScene() {
  const airLayers = [
    drawAreaBelow('M-20 470q130-70 266 0t266 0 266 0 266 0', COLORS.violet),
    drawAreaBelow('M-20 590q130 60 266 0t266 0 266 0 266 0', COLORS.lilac),
  ];
  return [
    drawBackground(COLORS.night),
    airLayers,
    drawTwinklingStar({ x: 730, y: 230, scale: 1.5, rotation: 10 }),
    drawTwinklingStar({ x: 210, y: 200, rotation: -12 }),
    drawStar({ x: 450, y: 90, scale: 0.8, rotation: 10 }),
    drawStar({ x: 430, y: 350, scale: 0.9, rotation: -15 }, COLORS.white),
    [
      [60, 60],
      [70, 370],
      [955, 70],
      [965, 400],
    ].map(([x, y]) => drawSparkle({ x, y })),
    drawFarHills(COLORS.teal),
    drawFirTree({ x: 75, y: 770, scale: 0.85 }),
    drawFirTree({ x: 950, y: 790, scale: 0.95 }),
    drawNearHill(),
    drawTent({ x: 800, y: 925, scale: 0.92 }),
    drawEmoji({ x: 505, y: 815, scale: 1.6, isMirrored: true }, 'telescope'),
    drawChild(
      { x: 235, y: 970 },
      { child: CHILDREN.withCurls, shirtColor: COLORS.yellow, rightArm: 'up' },
    ),
  ];
}
