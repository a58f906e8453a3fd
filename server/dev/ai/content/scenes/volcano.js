import { COLORS } from '../drawing/colors.js';
import { drawEmoji } from '../drawing/emoji.js';
import { drawRock } from '../drawing/scenery.js';
import { drawWaves } from '../drawing/sea.js';
import {
  drawAreaBelow,
  drawBackground,
  drawCircle,
  drawPath,
} from '../drawing/shapes.js';
import { drawCloud, drawDrop, drawSun } from '../drawing/sky.js';

export function drawVolcanoScene() {
  const ashCloud = drawCloud({ x: 505, y: 165, scale: 1.65 }, COLORS.silver);
  const lavaFountain = drawPath(
    'M470 360Q450 300 400 280C370 240 440 210 482 276C460 160 564 160 542 276C584 210 654 240 624 280Q574 300 554 360Z',
    COLORS.yellow,
  );
  const cone = drawPath(
    'M90 780Q330 620 424 350H600Q694 620 934 780Z',
    COLORS.tan,
  );
  const magmaChamber = drawPath(
    'M490 400C470 540 500 620 478 740C470 860 330 820 320 910C316 980 420 995 512 995S716 985 706 905C696 830 556 860 548 740C560 620 530 540 540 400Z',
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
    [
      [410, 922, 30],
      [515, 880, 24],
      [530, 952, 20],
      [618, 918, 28],
    ].map(([x, y, radius]) => drawCircle(x, y, radius, COLORS.yellow)),
    lavaFlow,
    drawRock({ x: 130, y: 985, scale: 0.75 }),
    drawRock({ x: 880, y: 995, scale: 0.7 }),
  ];
}
