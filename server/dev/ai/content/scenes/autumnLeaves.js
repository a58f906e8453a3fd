import { COLORS } from '../drawing/colors.js';
import { drawEmoji } from '../drawing/emoji.js';
import { drawFarHills, drawLeaf, drawNearHill } from '../drawing/scenery.js';
import {
  drawBackground,
  drawEllipse,
  drawPath,
  drawScallopedCircle,
} from '../drawing/shapes.js';
import { drawCloud } from '../drawing/sky.js';

export function drawAutumnLeavesScene() {
  const tree = [
    drawScallopedCircle(400, 200, 165, COLORS.yellow),
    drawScallopedCircle(640, 200, 170, COLORS.orange),
    drawScallopedCircle(245, 360, 165, COLORS.grass),
    drawScallopedCircle(780, 370, 165, COLORS.red),
    drawScallopedCircle(512, 370, 175, COLORS.lemon),
    drawPath(
      'M420 870Q476 760 462 590Q400 500 290 420Q272 396 302 400Q410 450 484 510L500 340Q513 310 526 340L544 510Q620 450 720 410Q750 406 734 430Q630 500 566 590Q552 760 610 870Q512 890 420 870Z',
      COLORS.brown,
    ),
    drawEllipse(514, 660, 25, 38, COLORS.chestnut),
  ];
  return [
    drawBackground(COLORS.ice),
    drawCloud({ x: 115, y: 100, scale: 0.7 }),
    drawFarHills(COLORS.sand),
    drawNearHill(COLORS.lime),
    tree,
    drawLeaf({ x: 70, y: 640, scale: 0.9, rotation: 35 }, COLORS.grass),
    drawLeaf({ x: 330, y: 690, rotation: -35 }, COLORS.yellow),
    drawLeaf({ x: 660, y: 700, rotation: 40 }, COLORS.orange),
    drawEmoji({ x: 890, y: 640, scale: 0.8, rotation: 25 }, 'maple-leaf'),
    drawLeaf({ x: 900, y: 160, scale: 0.9, rotation: 40 }, COLORS.orange),
    drawEmoji({ x: 220, y: 850, scale: 1.15, isMirrored: true }, 'chipmunk'),
    drawEmoji({ x: 770, y: 875, scale: 1.1 }, 'hedgehog'),
    drawEmoji({ x: 945, y: 935, scale: 0.6 }, 'mushroom'),
    drawLeaf({ x: 350, y: 965, scale: 0.95, rotation: 80 }, COLORS.red),
    drawLeaf({ x: 620, y: 970, scale: 0.95, rotation: -70 }, COLORS.yellow),
  ];
}
