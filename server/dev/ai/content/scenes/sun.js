import { COLORS } from '../drawing/colors.js';
import { drawEmoji } from '../drawing/emoji.js';
import { drawBackground, drawCircle } from '../drawing/shapes.js';
import { drawSparkle, drawStar, drawSun } from '../drawing/sky.js';

export function drawSunScene() {
  return [
    drawBackground(COLORS.night),
    drawCircle(420, 420, 545, COLORS.violet),
    drawCircle(420, 420, 385, COLORS.cream),
    drawSun({ x: 420, y: 420, scale: 2.7 }),
    drawEmoji({ x: 805, y: 800, scale: 1.5 }, 'globe-showing-europe-africa'),
    drawCircle(955, 640, 36, COLORS.silver),
    drawEmoji({ x: 905, y: 125, scale: 1.1 }, 'ringed-planet'),
    drawEmoji({ x: 215, y: 900, scale: 0.95, rotation: 25 }, 'rocket'),
    drawStar({ x: 490, y: 885, scale: 0.85, rotation: 10 }),
    drawStar({ x: 890, y: 420, scale: 0.8, rotation: -10 }),
    drawStar({ x: 80, y: 85, scale: 0.75, rotation: -10 }),
    drawSparkle({ x: 970, y: 965 }),
    drawSparkle({ x: 55, y: 960, scale: 0.85 }),
  ];
}
