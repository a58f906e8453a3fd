import { COLORS } from '../drawing/colors.js';
import { drawEmoji } from '../drawing/emoji.js';
import { drawFace } from '../drawing/face.js';
import { drawRock } from '../drawing/scenery.js';
import {
  drawBubbles,
  drawFish,
  drawSeabed,
  drawSeaweed,
  drawWaves,
} from '../drawing/sea.js';
import {
  drawBackground,
  drawCircle,
  drawEllipse,
  drawGroup,
  drawMirroredPair,
  drawOutlinedStroke,
  drawPath,
  drawWithoutOutline,
} from '../drawing/shapes.js';
import { drawStar } from '../drawing/sky.js';

function drawSpots(spots) {
  return spots.map(([x, y, radius]) => drawCircle(x, y, radius, COLORS.blush));
}

function drawOctopus(transform) {
  const armPaths = [
    'M90 70C200 110 290 50 270 -40q-14-46-52-26',
    'M80 100C170 190 260 130 320 190q30 46-20 66',
    'M56 110C90 220 130 230 170 290q36 44 70 20',
    'M24 110C44 220 20 300 60 356q26 28 56 14',
  ];
  return drawGroup(transform, [
    drawMirroredPair(
      armPaths.map(pathData => drawOutlinedStroke(pathData, 54, COLORS.violet)),
    ),
    drawPath(
      'M-118 56C-250 -90 -150 -240 0 -240S250 -90 118 56',
      COLORS.violet,
    ),
    drawWithoutOutline(drawEllipse(0, 80, 124, 84, COLORS.violet)),
    drawSpots([
      [-80, -150, 28],
      [10, -185, 22],
      [90, -135, 32],
    ]),
    drawFace({ x: 0, y: -30, scale: 1.8 }),
  ]);
}

export function drawOctopusScene() {
  return [
    drawBackground(COLORS.ice),
    drawWaves(60, COLORS.water),
    drawSeaweed({ x: 90, y: 700, scale: 1.25 }),
    drawSeaweed({ x: 940, y: 720, scale: 1.15 }, COLORS.teal),
    drawSeabed(),
    drawRock({ x: 90, y: 890, scale: 3.1 }, COLORS.violet),
    drawRock({ x: 950, y: 900, scale: 2.9, isMirrored: true }, COLORS.violet),
    drawSpots([
      [50, 750, 30],
      [120, 830, 26],
      [220, 840, 22],
      [970, 770, 32],
      [900, 845, 24],
      [995, 860, 20],
    ]),
    drawOctopus({ x: 512, y: 485, scale: 1.05 }),
    drawFish({ x: 830, y: 210, scale: 0.8 }, COLORS.yellow, COLORS.orange),
    drawBubbles({ x: 240, y: 300 }),
    drawEmoji({ x: 760, y: 955, scale: 0.55 }, 'spiral-shell'),
    drawStar({ x: 270, y: 960, scale: 0.9, rotation: 15 }, COLORS.orange),
  ];
}
