import { COLORS } from '../drawing/colors.js';
import { drawEmoji } from '../drawing/emoji.js';
import { drawRock } from '../drawing/scenery.js';
import { drawWaves } from '../drawing/sea.js';
import {
  drawAreaBelow,
  drawBackground,
  drawEllipse,
  drawPath,
  drawScallopedCircle,
  drawUnion,
} from '../drawing/shapes.js';
import { drawCloud, drawDrop, drawSun } from '../drawing/sky.js';

export function drawVolcanoScene() {
  const ashCloud = drawUnion(
    [
      [390, 135, 95],
      [640, 130, 100],
      [512, 115, 105],
    ].map(([x, y, radius]) =>
      drawScallopedCircle(x, y, radius, COLORS.silver, 7),
    ),
  );
  const lavaFountain = drawPath(
    'M460 360Q440 270 380 230Q450 220 480 270Q480 200 512 160Q546 200 546 270Q580 220 646 230Q584 270 566 360Z',
    COLORS.yellow,
  );
  const cone = drawPath(
    'M90 780Q330 620 420 340H604Q694 620 934 780Z',
    COLORS.tan,
  );
  const magmaChamber = drawPath(
    'M486 400V820C400 830 300 850 300 915S420 995 512 995S724 980 724 915S624 830 538 820V400Z',
    COLORS.orange,
  );
  const lavaFlow = drawPath(
    'M420 335Q512 360 604 335Q624 410 664 490C660 540 610 520 596 470Q576 430 560 470C540 520 490 510 476 460Q456 420 436 480C420 560 350 560 356 500Q400 410 420 335Z',
    COLORS.red,
  );
  return [
    drawBackground(COLORS.sky),
    drawCloud({ x: 140, y: 330, scale: 0.8 }),
    drawSun({ x: 895, y: 135, scale: 0.75 }),
    drawWaves(610, COLORS.azure),
    ashCloud,
    lavaFountain,
    drawDrop({ x: 330, y: 310, scale: 0.9, rotation: 50 }, COLORS.orange),
    drawDrop({ x: 700, y: 310, scale: 0.9, rotation: -50 }, COLORS.orange),
    drawDrop({ x: 750, y: 410, scale: 0.8, rotation: -25 }, COLORS.red),
    cone,
    drawAreaBelow('M-20 740Q200 720 512 750T1044 730', COLORS.grass),
    drawEmoji({ x: 105, y: 660, scale: 1.15 }, 'palm-tree'),
    drawEmoji({ x: 915, y: 675, scale: 1.1 }, 'palm-tree'),
    drawAreaBelow('M-20 800Q200 780 512 805T1044 795', COLORS.sand),
    drawAreaBelow('M-20 900Q200 860 512 900T1044 890', COLORS.brown),
    magmaChamber,
    drawEllipse(512, 918, 130, 42, COLORS.yellow),
    lavaFlow,
    drawRock({ x: 130, y: 985, scale: 0.75 }),
    drawRock({ x: 880, y: 995, scale: 0.7 }),
  ];
}
