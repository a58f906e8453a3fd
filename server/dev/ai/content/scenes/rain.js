import { CHILDREN, drawChild } from '../drawing/child.js';
import { COLORS } from '../drawing/colors.js';
import { drawEmoji } from '../drawing/emoji.js';
import { drawFace } from '../drawing/face.js';
import {
  drawBird,
  drawFarHills,
  drawFlower,
  drawNearHill,
} from '../drawing/scenery.js';
import {
  drawBackground,
  drawGroup,
  drawOutlinedStroke,
  drawPath,
} from '../drawing/shapes.js';
import { drawCloud, drawDrop } from '../drawing/sky.js';

function drawUmbrella(transform) {
  return drawGroup(transform, [
    drawOutlinedStroke('M0 -165V290q0 30 26 30t24-26', 10, COLORS.brown),
    drawPath(
      'M-240 30C-220 -210 220 -210 240 30Q165 -20 90 30H-90Q-165 -20 -240 30Z',
      COLORS.red,
    ),
    drawPath(
      'M0 -150Q90 -100 90 30Q0 44 -90 30Q-90 -100 0 -150Z',
      COLORS.white,
    ),
  ]);
}

export function drawRainScene() {
  return [
    drawBackground(COLORS.ice),
    drawCloud({ x: 515, y: 95, scale: 0.75 }),
    drawCloud({ x: 215, y: 148, scale: 1.4 }, COLORS.silver),
    drawCloud({ x: 815, y: 150, scale: 1.45, isMirrored: true }, COLORS.silver),
    drawFace({ x: 225, y: 145, scale: 0.9 }, 'sleeping'),
    drawFace({ x: 805, y: 155, scale: 0.9 }),
    drawFarHills(),
    drawNearHill(),
    [
      [75, 300],
      [190, 325],
      [110, 450],
      [65, 590],
      [200, 570],
      [510, 200],
      [720, 310],
      [835, 330],
      [950, 300],
      [770, 460],
      [915, 465],
      [690, 600],
      [840, 605],
      [965, 600],
    ].map(([x, y]) => drawDrop({ x, y })),
    drawPath(
      'M230 900C250 840 480 850 600 845S950 820 950 900S720 985 560 990S200 975 230 900Z',
      COLORS.water,
    ),
    drawUmbrella({ x: 462, y: 435, rotation: -17 }),
    drawChild(
      { x: 395, y: 935, scale: 1.05 },
      {
        child: CHILDREN.withShortHair,
        shirtColor: COLORS.yellow,
        rightArm: 'out',
      },
    ),
    drawEmoji({ x: 690, y: 845 }, 'duck'),
    drawBird({ x: 860, y: 915, scale: 0.65 }, COLORS.lemon),
    drawFlower({ x: 100, y: 850, scale: 0.95 }, COLORS.pink),
  ];
}
