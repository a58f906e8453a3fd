import { COLORS } from './colors.js';
import {
  drawAreaBelow,
  drawBackground,
  drawGroup,
  drawMirroredPair,
  drawPath,
  drawRectangle,
} from './shapes.js';

export function drawRoom(wallColor) {
  return [
    drawBackground(wallColor),
    drawAreaBelow('M-20 660H1044', COLORS.white),
    drawAreaBelow('M-20 700H1044', COLORS.sand),
  ];
}

/** The pane is 300 by 280, centered on the origin. `viewLayers` must fit inside it. */
export function drawWindow(transform, { skyColor, curtainColor, viewLayers }) {
  return drawGroup(transform, [
    drawRectangle(-150, -140, 300, 280, skyColor),
    viewLayers,
    drawRectangle(-180, 140, 360, 32, COLORS.white, 12),
    drawMirroredPair([
      drawPath('M80 -150H195V40H160Q90 -30 80 -150Z', curtainColor),
      drawPath('M160 40H195L204 200H134Q134 100 160 40Z', curtainColor),
    ]),
    drawRectangle(-215, -172, 430, 28, COLORS.tan, 14),
  ]);
}
