import { CHILDREN, drawChildHead } from '../drawing/child.js';
import { COLORS } from '../drawing/colors.js';
import { drawEmoji } from '../drawing/emoji.js';
import { drawRoom, drawWindow } from '../drawing/room.js';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawMirroredPair,
  drawPath,
  drawRectangle,
  drawScallopedCircle,
} from '../drawing/shapes.js';
import { drawSparkle, drawStar } from '../drawing/sky.js';

function drawBedWithChild(transform) {
  return drawGroup(transform, [
    drawPath('M-250 -150V-400Q0 -560 250 -400V-150Z', COLORS.tan),
    drawMirroredPair([
      drawRectangle(235, -430, 42, 300, COLORS.brown),
      drawCircle(256, -445, 32, COLORS.yellow),
    ]),
    drawRectangle(-215, -390, 430, 190, COLORS.white, 70),
    drawChildHead(
      { x: -55, y: -335, scale: 1.25, rotation: -10 },
      CHILDREN.withCurls,
      'sleeping',
    ),
    drawEmoji({ x: 140, y: -265, scale: 1.05, rotation: 10 }, 'teddy-bear'),
    drawPath('M-260 -220Q0 -270 260 -220L320 -20H-320Z', COLORS.azure),
    drawPath(
      'M-260 -225Q0 -270 260 -225L278 -170Q0 -215 -278 -170Z',
      COLORS.cream,
    ),
    [-200, -68, 68, 200].map(x => drawStar({ x, y: -125, scale: 0.85 })),
    drawRectangle(-320, -62, 640, 78, COLORS.tan),
    drawMirroredPair([
      drawRectangle(300, -100, 46, 160, COLORS.brown, 10),
      drawCircle(323, -115, 34, COLORS.yellow),
    ]),
  ]);
}

export function drawSleepScene() {
  const crescentMoon = drawPath(
    'M0 -85A78 78 0 1 0 62 40A70 70 0 0 1 0 -85Z',
    COLORS.lemon,
  );
  const dreamBubble = [
    drawScallopedCircle(790, 205, 180, COLORS.white, 10),
    drawCircle(615, 360, 28, COLORS.white),
    drawEmoji({ x: 790, y: 200, scale: 1.15 }, 'rocket'),
    drawStar({ x: 705, y: 135, scale: 0.6 }),
    drawStar({ x: 875, y: 270, scale: 0.6 }),
  ];
  return [
    drawRoom(COLORS.lilac),
    drawWindow(
      { x: 245, y: 200, scale: 0.95 },
      {
        skyColor: COLORS.night,
        curtainColor: COLORS.teal,
        viewLayers: [
          crescentMoon,
          drawStar({ x: 58, y: -35, scale: 0.5 }),
          drawSparkle({ x: 95, y: 95, scale: 0.7 }),
        ],
      },
    ),
    drawEllipse(512, 925, 480, 88, COLORS.blush),
    drawBedWithChild({ x: 512, y: 905 }),
    dreamBubble,
  ];
}
