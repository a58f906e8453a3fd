import { COLORS } from '../drawing/colors.js';
import { drawEmoji } from '../drawing/emoji.js';
import { drawProfileEye } from '../drawing/face.js';
import { drawRock } from '../drawing/scenery.js';
import {
  drawBubbles,
  drawSeabed,
  drawSeaweed,
  drawWaves,
} from '../drawing/sea.js';
import {
  drawBackground,
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawUnion,
} from '../drawing/shapes.js';
import { drawCloud, drawStar, drawSun } from '../drawing/sky.js';
import { drawSoundWaves } from '../drawing/symbols.js';

function drawWhale(transform, fill) {
  return drawGroup(transform, [
    drawPath(
      'M-330 0C-330 -170 -110 -190 40 -110C150 -50 240 -40 262 -130Q190 -150 180 -230Q260 -236 296 -184Q340 -230 410 -210Q390 -136 326 -122C320 80 130 160 -80 160C-230 160 -330 100 -330 0Z',
      fill,
    ),
    drawPath(
      'M-327 26Q-220 70 -130 46Q0 130 130 126Q40 160 -80 160C-216 160 -312 110 -327 26Z',
      COLORS.ice,
    ),
    drawPath(
      'M-268 82Q-190 112 -110 92M-190 128Q-120 140 -60 126M-130 46q14-4 20-18',
    ),
    drawPath('M-50 70C-40 170 30 240 110 244C104 180 60 110 30 66', fill),
    drawProfileEye({ x: -140, y: -22, scale: 1.6 }),
    [
      [-250, -70],
      [-200, -104],
      [-140, -112],
    ].map(([x, y]) => drawCircle(x, y, 12, COLORS.sky)),
  ]);
}

function drawMusicNote(transform, fill) {
  return drawGroup(
    transform,
    drawUnion([
      drawEllipse(0, 0, 32, 25, fill),
      drawPath('M18 0V-110Q76 -100 72 -52Q54 -74 32 -74V0Z', fill),
    ]),
  );
}

export function drawWhaleSongScene() {
  return [
    drawBackground(COLORS.cream),
    drawSun({ x: 860, y: 88, scale: 0.58 }),
    drawCloud({ x: 220, y: 85, scale: 0.75 }),
    drawWaves(165, COLORS.water),
    drawSeabed(),
    drawSeaweed({ x: 925, y: 960, scale: 0.85 }),
    drawWhale({ x: 565, y: 555, scale: 1.05 }, COLORS.blue),
    drawWhale(
      { x: 215, y: 770, scale: 0.42, rotation: -10, isMirrored: true },
      COLORS.violet,
    ),
    drawSoundWaves({ x: 180, y: 530, scale: 1.2, rotation: 185 }),
    drawMusicNote({ x: 95, y: 380, rotation: -12 }, COLORS.yellow),
    drawMusicNote({ x: 260, y: 345, rotation: 5 }, COLORS.pink),
    drawMusicNote({ x: 440, y: 325, scale: 0.9, rotation: 12 }, COLORS.orange),
    drawBubbles({ x: 630, y: 390 }),
    drawEmoji({ x: 720, y: 910, scale: 0.9 }, 'coral'),
    drawRock({ x: 120, y: 975 }),
    drawStar({ x: 400, y: 945, rotation: 15 }, COLORS.red),
  ];
}
