import { COLORS } from '../drawing/colors.js';
import { drawEmoji } from '../drawing/emoji.js';
import {
  drawBubbles,
  drawFish,
  drawSeabed,
  drawSeaweed,
  drawWaves,
} from '../drawing/sea.js';
import { drawBackground, drawGroup, drawPath } from '../drawing/shapes.js';
import { drawStar } from '../drawing/sky.js';
import { drawArrow } from '../drawing/symbols.js';

export function drawFishBreathingScene() {
  const fishWithGills = [
    drawFish({}, COLORS.orange, COLORS.yellow),
    [-16, -25, -34].map(x =>
      drawPath(`M${x} -26q24 26 0 52q8-26 0-52Z`, COLORS.blush),
    ),
    drawPath('M2 4Q26 -14 40 -2Q38 22 2 4Z', COLORS.yellow),
    drawPath('M4 -40q10 8 0 16M24 -34q10 8 0 16M50 -18q10 8 0 16'),
  ];
  return [
    drawBackground(COLORS.ice),
    drawWaves(70, COLORS.water),
    drawSeabed(),
    drawSeaweed({ x: 115, y: 930, scale: 1.1 }),
    drawSeaweed({ x: 925, y: 940, scale: 0.95 }, COLORS.teal),
    drawGroup({ x: 540, y: 470, scale: 3.3 }, fishWithGills),
    drawArrow({ x: 85, y: 505, scale: 1.1 }, COLORS.white),
    drawArrow({ x: 515, y: 545, scale: 0.9, rotation: 28 }, COLORS.white),
    drawBubbles({ x: 120, y: 340 }),
    drawFish({ x: 850, y: 200, scale: 0.7 }, COLORS.pink, COLORS.violet),
    drawFish(
      { x: 340, y: 770, scale: 0.65, isMirrored: true },
      COLORS.lemon,
      COLORS.blue,
    ),
    drawEmoji({ x: 740, y: 850, scale: 1.05 }, 'coral'),
    drawEmoji({ x: 510, y: 935, scale: 0.75 }, 'crab'),
    drawStar({ x: 290, y: 945, rotation: 15 }, COLORS.pink),
  ];
}
