import { COLORS } from '../drawing/colors.js';
import { drawEmoji } from '../drawing/emoji.js';
import { drawFace } from '../drawing/face.js';
import { drawRoom, drawWindow } from '../drawing/room.js';
import { drawBird } from '../drawing/scenery.js';
import {
  drawEllipse,
  drawGroup,
  drawMirroredPair,
  drawPath,
  drawRectangle,
} from '../drawing/shapes.js';
import { drawSun } from '../drawing/sky.js';
import { drawHeart, drawSoundWaves } from '../drawing/symbols.js';

function drawCurledCat(transform, furColor, stripeColor) {
  const head = [
    drawMirroredPair([
      drawPath('M30 -95Q80 -160 118 -160Q138 -110 120 -40Z', furColor),
      drawPath('M66 -90L108 -130Q118 -100 110 -60Z', COLORS.blush),
    ]),
    drawEllipse(0, 0, 142, 112, furColor),
    drawPath('M-18 -111H18L0 -52Z', stripeColor),
    drawMirroredPair([
      drawPath('M32 -109L62 -101 38 -62Z', stripeColor),
      drawPath('M112 20l58-10M110 44l56 12'),
    ]),
    drawFace({ scale: 1.55 }, 'purring'),
  ];
  return drawGroup(transform, [
    drawPath(
      'M-170 0C-230 -190 -60 -270 70 -264C280 -256 320 -20 200 0Z',
      furColor,
    ),
    drawPath(
      'M30 -263Q56 -266 80 -263Q84 -200 54 -160Q52 -220 30 -263ZM130 -255Q156 -248 178 -235Q168 -180 130 -146Q142 -200 130 -255ZM218 -203Q236 -184 246 -162Q222 -126 186 -110Q212 -150 218 -203Z',
      stripeColor,
    ),
    drawPath(
      'M262 -100C310 30 170 50 50 36C-10 28 0 -42 56 -34C150 -20 230 -24 262 -100Z',
      furColor,
    ),
    drawEllipse(-190, -6, 54, 32, COLORS.white),
    drawEllipse(-76, -2, 54, 32, COLORS.white),
    drawGroup({ x: -135, y: -130, rotation: -7 }, head),
  ]);
}

export function drawCatPurrScene() {
  return [
    drawRoom(COLORS.mint),
    drawWindow(
      { x: 740, y: 230 },
      {
        skyColor: COLORS.sky,
        curtainColor: COLORS.pink,
        viewLayers: [
          drawSun({ x: -10, y: -45, scale: 0.58 }),
          drawBird({ x: 55, y: 140, scale: 0.7 }, COLORS.blue),
        ],
      },
    ),
    drawEmoji({ x: 150, y: 150 }, 'potted-plant'),
    drawRectangle(255, 120, 42, 120, COLORS.violet, 6),
    drawRectangle(297, 140, 42, 100, COLORS.yellow, 6),
    drawRectangle(50, 238, 330, 30, COLORS.tan, 12),
    drawEllipse(512, 875, 480, 125, COLORS.azure),
    drawRectangle(170, 720, 740, 165, COLORS.violet, 82),
    drawCurledCat({ x: 555, y: 775, scale: 1.18 }, COLORS.orange, COLORS.lemon),
    drawCurledCat(
      { x: 245, y: 945, scale: 0.55, isMirrored: true },
      COLORS.silver,
      COLORS.gray,
    ),
    drawSoundWaves({ x: 175, y: 570, scale: 1.1, rotation: 195 }),
    drawHeart({ x: 400, y: 370, scale: 0.8, rotation: 12 }, COLORS.pink),
    drawEmoji({ x: 840, y: 915, scale: 0.95 }, 'yarn'),
  ];
}
