import { CHILDREN, drawChild } from '../drawing/child.js';
import { COLORS } from '../drawing/colors.js';
import { drawFace } from '../drawing/face.js';
import { drawFarHills, drawFirTree, drawNearHill } from '../drawing/scenery.js';
import {
  drawBackground,
  drawCircle,
  drawEllipse,
  drawGroup,
  drawMirroredPair,
  drawOutlinedStroke,
  drawPath,
  drawRadialCopies,
  drawRectangle,
  drawScallopedCircle,
  drawUnion,
} from '../drawing/shapes.js';

function drawSnowflake(transform) {
  const arm = drawPath(
    'M-8 0V-54L-27 -70 -18 -81 -8 -73V-94L0 -104 8 -94V-73L18 -81 27 -70 8 -54V0Z',
    COLORS.white,
  );
  return drawGroup(
    transform,
    drawUnion([drawRadialCopies(6, arm), drawCircle(0, 0, 32, COLORS.white)]),
  );
}

function drawBobbleHat(transform, fill) {
  return drawGroup(transform, [
    drawScallopedCircle(0, -108, 30, COLORS.lemon),
    drawPath('M-80 0C-80 -120 80 -120 80 0Z', fill),
    drawRectangle(-90, -16, 180, 38, COLORS.lemon, 18),
  ]);
}

function drawSnowman(transform) {
  return drawGroup(transform, [
    drawMirroredPair(
      drawOutlinedStroke('M90 -250L200 -315M165 -295l4-44', 12, COLORS.brown),
    ),
    drawEllipse(0, -100, 150, 118, COLORS.white),
    drawEllipse(0, -235, 112, 95, COLORS.white),
    drawPath('M30 -310L48 -205 96 -218 72 -320Z', COLORS.red),
    drawRectangle(-88, -335, 176, 52, COLORS.red, 26),
    drawEllipse(0, -385, 88, 78, COLORS.white),
    drawFace({ x: 0, y: -380, scale: 1.05 }),
    drawPath('M0 -378L-52 -352 2 -360Q12 -370 0 -378Z', COLORS.orange),
    drawBobbleHat({ x: 6, y: -442, rotation: 6 }, COLORS.teal),
    [-240, -185, -85].map(y => drawCircle(-6, y, 16, COLORS.violet)),
  ]);
}

export function drawSnowScene() {
  return [
    drawBackground(COLORS.sky),
    drawSnowflake({ x: 230, y: 210, scale: 1.65, rotation: 10 }),
    drawSnowflake({ x: 570, y: 140, rotation: -12 }),
    drawSnowflake({ x: 855, y: 230, scale: 1.25, rotation: 20 }),
    [
      [55, 420],
      [450, 370],
      [730, 60],
      [965, 60],
      [620, 315],
      [950, 430],
      [60, 55],
    ].map(([x, y]) => drawCircle(x, y, 19, COLORS.white)),
    drawFarHills(COLORS.ice),
    drawFirTree({ x: 95, y: 745, scale: 0.95 }, COLORS.teal),
    drawFirTree({ x: 935, y: 800 }),
    drawNearHill(COLORS.white),
    drawSnowman({ x: 655, y: 950, scale: 1.02 }),
    drawChild(
      { x: 275, y: 960 },
      { child: CHILDREN.withBob, shirtColor: COLORS.orange, rightArm: 'out' },
    ),
    drawBobbleHat({ x: 273, y: 600, scale: 1.05, rotation: -4 }, COLORS.violet),
  ];
}
