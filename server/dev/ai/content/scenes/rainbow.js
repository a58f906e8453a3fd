import { CHILDREN, drawChild } from '../drawing/child.js';
import { COLORS } from '../drawing/colors.js';
import { drawEmoji } from '../drawing/emoji.js';
import { drawFace } from '../drawing/face.js';
import {
  drawFarHills,
  drawFlower,
  drawHouse,
  drawNearHill,
  drawTree,
} from '../drawing/scenery.js';
import {
  drawBackground,
  drawEllipse,
  drawGroup,
  drawPath,
} from '../drawing/shapes.js';
import {
  RAINBOW_COLORS,
  drawCloud,
  drawDrop,
  drawSun,
} from '../drawing/sky.js';

const BAND_WIDTH = 44;

function drawRainbowBand(color, index) {
  const outerRadius = 470 - index * BAND_WIDTH;
  const innerRadius = outerRadius - BAND_WIDTH;
  return drawPath(
    `M${-outerRadius} 80V0A1 1 0 0 1 ${outerRadius} 0V80H${innerRadius}V0A1 1 0 0 0 ${-innerRadius} 0V80Z`,
    color,
  );
}

export function drawRainbowScene() {
  return [
    drawBackground(COLORS.ice),
    drawSun({ x: 140, y: 140, scale: 0.95 }),
    drawGroup({ x: 512, y: 715 }, RAINBOW_COLORS.map(drawRainbowBand)),
    drawCloud({ x: 810, y: 130, scale: 1.2 }, COLORS.silver),
    drawFace({ x: 820, y: 132, scale: 0.8 }),
    [
      [720, 245],
      [820, 270],
      [920, 250],
      [895, 355],
      [975, 400],
    ].map(([x, y]) => drawDrop({ x, y, scale: 0.85 })),
    drawFarHills(),
    drawTree({ x: 920, y: 800, scale: 0.75 }),
    drawEmoji({ x: 770, y: 775, scale: 0.7 }, 'ewe'),
    drawHouse({ x: 150, y: 770, scale: 0.7 }),
    drawNearHill(),
    drawEllipse(512, 958, 190, 42, COLORS.water),
    drawChild(
      { x: 512, y: 962 },
      {
        child: CHILDREN.withCurls,
        shirtColor: COLORS.pink,
        leftArm: 'up',
        rightArm: 'up',
      },
    ),
    drawFlower({ x: 90, y: 875, scale: 0.9 }, COLORS.pink),
    drawFlower({ x: 225, y: 900, scale: 0.75 }, COLORS.white),
    drawFlower({ x: 890, y: 895, scale: 0.85 }, COLORS.red),
  ];
}
