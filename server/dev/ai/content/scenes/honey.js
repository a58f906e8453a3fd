import { COLORS } from '../drawing/colors.js';
import { drawFace } from '../drawing/face.js';
import {
  drawFarHills,
  drawFlower,
  drawLeaf,
  drawNearHill,
} from '../drawing/scenery.js';
import {
  drawBackground,
  drawCircle,
  drawGroup,
  drawMirroredPair,
  drawPath,
  drawRectangle,
} from '../drawing/shapes.js';
import { drawCloud, drawDrop } from '../drawing/sky.js';

function drawBee(transform) {
  return drawGroup(transform, [
    drawDrop({ x: 52, y: -100, scale: 1.9, rotation: 205 }, COLORS.white),
    drawDrop({ x: -2, y: -112, scale: 2.1, rotation: 172 }, COLORS.white),
    drawPath('M105 -14L142 0 105 14Z', COLORS.white),
    drawPath('M-10 66l-8 28M44 64l4 28'),
    drawRectangle(-90, -68, 205, 136, COLORS.yellow, 68),
    drawPath(
      'M-16 -68H14Q34 0 14 68H-16Q4 0 -16 -68ZM46 -68Q62 -68 76 -61Q96 0 76 61Q62 68 46 68Q66 0 46 -68Z',
      COLORS.chestnut,
    ),
    drawGroup({ x: -78, y: -8 }, [
      drawMirroredPair([
        drawPath('M16 -56q2-30 18-42'),
        drawCircle(36, -100, 7, COLORS.ink),
      ]),
      drawCircle(0, 0, 62, COLORS.yellow),
      drawFace({ scale: 0.78 }),
    ]),
  ]);
}

function drawHoneycomb(transform) {
  const cellCountsByRow = [3, 4, 3, 2];
  const cellColors = [COLORS.yellow, COLORS.lemon, COLORS.orange];
  return drawGroup(
    transform,
    cellCountsByRow.map((cellCount, row) =>
      Array.from({ length: cellCount }, (_, column) =>
        drawGroup(
          { x: (column - (cellCount - 1) / 2) * 96, y: row * 84 },
          drawPath(
            'M0 -56L48 -28V28L0 56 -48 28V-28Z',
            cellColors[(row + column) % cellColors.length],
          ),
        ),
      ),
    ),
  );
}

export function drawHoneyScene() {
  const branch = [
    drawLeaf({ x: 520, y: 90, rotation: -115 }),
    drawLeaf({ x: 540, y: 85, scale: 0.9, rotation: -55 }, COLORS.grass),
    drawPath(
      'M1044 50Q760 100 520 70Q496 88 520 106Q760 150 1044 130Z',
      COLORS.brown,
    ),
  ];
  return [
    drawBackground(COLORS.sky),
    drawCloud({ x: 150, y: 100, scale: 0.8 }),
    drawFarHills(),
    drawNearHill(),
    drawHoneycomb({ x: 780, y: 155 }),
    branch,
    drawDrop({ x: 828, y: 520 }, COLORS.yellow),
    drawFlower({ x: 175, y: 700, scale: 2.3 }, COLORS.pink),
    drawFlower({ x: 440, y: 815, scale: 1.45 }, COLORS.white),
    drawFlower({ x: 650, y: 880, scale: 0.95 }, COLORS.red),
    drawFlower({ x: 890, y: 820, scale: 1.4 }, COLORS.violet),
    drawBee({ x: 320, y: 420, scale: 1.35, rotation: -14 }),
    drawBee({ x: 650, y: 625, scale: 0.8, rotation: -20, isMirrored: true }),
  ];
}
