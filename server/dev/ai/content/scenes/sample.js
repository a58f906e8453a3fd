import { COLORS } from '../drawing/colors.js';
import { drawEmoji } from '../drawing/emoji.js';
import { drawFace } from '../drawing/face.js';
import {
  drawFarHills,
  drawFlower,
  drawLeaf,
  drawNearHill,
  drawTree,
} from '../drawing/scenery.js';
import {
  drawBackground,
  drawCircle,
  drawEllipse,
  drawGroup,
  drawMirroredPair,
  drawPath,
  drawRectangle,
} from '../drawing/shapes.js';
import { drawCloud, drawSun } from '../drawing/sky.js';

function drawEasel(transform) {
  const sproutPainting = [
    drawRectangle(-210, -680, 420, 430, COLORS.white, 12),
    drawEllipse(0, -305, 150, 30, COLORS.lime),
    drawRectangle(-9, -550, 18, 90, COLORS.leaf),
    drawMirroredPair(
      drawLeaf({ x: 4, y: -545, scale: 1.2, rotation: 52 }, COLORS.grass),
    ),
    drawPath(
      'M0 -490C60 -480 96 -420 92 -376C88 -280 -88 -280 -92 -376C-96 -420 -60 -480 0 -490Z',
      COLORS.yellow,
    ),
    drawFace({ y: -390 }),
  ];
  return drawGroup(transform, [
    drawRectangle(-18, -740, 36, 690, COLORS.brown, 12),
    drawMirroredPair(drawPath('M90 -260H130L190 0H148Z', COLORS.tan)),
    sproutPainting,
    drawRectangle(-240, -256, 480, 40, COLORS.tan, 14),
  ]);
}

function drawBalloon(transform, fill) {
  return drawGroup(transform, [
    drawPath('M0 0V-400'),
    drawPath('M0 -412L14 -388H-14Z', fill),
    drawEllipse(0, -485, 66, 80, fill),
  ]);
}

function drawPaintPot(transform, paintColor) {
  return drawGroup(transform, [
    drawPath('M-50 -90L-42 0Q0 14 42 0L50 -90Z', COLORS.white),
    drawEllipse(0, -90, 50, 20, paintColor),
    drawCircle(0, -34, 22, paintColor),
  ]);
}

export function drawSampleScene() {
  return [
    drawBackground(COLORS.sky),
    drawSun({ x: 120, y: 120, scale: 0.8 }),
    drawCloud({ x: 680, y: 95, scale: 0.8 }),
    drawFarHills(),
    drawTree({ x: 100, y: 760, scale: 0.8 }),
    drawNearHill(),
    drawEasel({ x: 440, y: 930 }),
    drawBalloon({ x: 850, y: 880, scale: 1.22 }, COLORS.red),
    drawBalloon({ x: 850, y: 880, scale: 0.95, rotation: -11 }, COLORS.violet),
    drawBalloon({ x: 850, y: 880, scale: 0.9, rotation: 11 }, COLORS.yellow),
    drawPaintPot({ x: 850, y: 965 }, COLORS.blue),
    drawPaintPot({ x: 720, y: 985, scale: 0.9 }, COLORS.red),
    drawEmoji({ x: 445, y: 940, scale: 0.75 }, 'artist-palette'),
    drawFlower({ x: 110, y: 875, scale: 0.9 }, COLORS.pink),
  ];
}
