import { CHILDREN, drawChildHead } from '../drawing/child.js';
import { COLORS } from '../drawing/colors.js';
import { drawFace } from '../drawing/face.js';
import { drawBird } from '../drawing/scenery.js';
import {
  drawAreaBelow,
  drawBackground,
  drawCircle,
  drawEllipse,
  drawGroup,
  drawOutlinedStroke,
  drawPath,
  drawRectangle,
  drawScallopedCircle,
} from '../drawing/shapes.js';
import { drawSparkle, drawStar } from '../drawing/sky.js';
import { drawHeart } from '../drawing/symbols.js';

function drawTooth(transform) {
  return drawGroup(transform, [
    drawPath(
      'M0 -82C50 -116 112 -90 98 -10C90 40 78 116 44 116C18 116 26 56 0 56S-18 116 -44 116C-78 116 -90 40 -98 -10C-112 -90 -50 -116 0 -82Z',
      COLORS.white,
    ),
    drawFace({ y: -24 }),
  ]);
}

export function drawTeethScene() {
  const child = CHILDREN.withBuns;
  const wallTiles = Array.from({ length: 8 }, (_, column) =>
    [600, 728].map((y, row) =>
      drawRectangle(
        column * 130 - 8,
        y,
        130,
        128,
        (row + column) % 2 ? COLORS.white : COLORS.sky,
      ),
    ),
  );
  const toothbrushCup = [
    drawGroup({ x: 880, y: 800, rotation: 8 }, [
      drawRectangle(-58, -240, 50, 84, COLORS.white, 10),
      drawPath('M-58 -212h30M-58 -184h30'),
      drawRectangle(-14, -250, 30, 280, COLORS.red, 15),
    ]),
    drawPath('M800 760H950L932 930H818Z', COLORS.violet),
    drawStar({ x: 875, y: 845, scale: 0.8 }),
  ];
  return [
    drawBackground(COLORS.mint),
    wallTiles,
    drawScallopedCircle(805, 230, 195, COLORS.lemon, 14),
    drawTooth({ x: 805, y: 222, scale: 1.25, rotation: 8 }),
    drawSparkle({ x: 560, y: 90, scale: 1.2 }),
    drawSparkle({ x: 85, y: 95, scale: 1.2 }),
    drawOutlinedStroke('M450 720Q630 830 660 660', 76, COLORS.orange),
    drawPath('M120 880Q120 620 330 620T520 880Z', COLORS.orange),
    drawHeart({ x: 325, y: 760 }, COLORS.cream),
    drawChildHead(
      { x: 325, y: 455, scale: 2.5, rotation: -4 },
      child,
      'gapToothed',
    ),
    drawCircle(662, 655, 50, child.skinColor),
    drawTooth({ x: 664, y: 565, scale: 0.62, rotation: -6 }),
    drawEllipse(626, 628, 20, 28, child.skinColor),
    drawAreaBelow('M-20 856H1044', COLORS.cream),
    drawAreaBelow('M-20 975H1044', COLORS.tan),
    toothbrushCup,
    drawBird({ x: 130, y: 945, scale: 1.05, isMirrored: true }, COLORS.yellow),
  ];
}
