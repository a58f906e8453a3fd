import { COLORS } from './colors.js';
import {
  drawCircle,
  drawGroup,
  drawPath,
  drawRectangle,
  drawUnion,
} from './shapes.js';

export function drawCloud(transform, fill = COLORS.white) {
  return drawGroup(
    transform,
    drawUnion([
      drawRectangle(-120, -15, 240, 70, fill, 35),
      drawCircle(-45, -15, 45, fill),
      drawCircle(25, -25, 60, fill),
    ]),
  );
}

export function drawHills() {
  return [
    drawPath('M-20 720Q220 590 520 720T1044 680V1044H-20Z', COLORS.lime),
    drawPath('M-20 860Q400 740 1044 860V1044H-20Z', COLORS.grass),
  ];
}
