import { COLORS } from './colors.js';
import { drawFace } from './face.js';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawMirroredPair,
  drawOutlinedStroke,
  drawPath,
  drawScallopedCircle,
  drawWithoutOutline,
} from './shapes.js';

const PARTED_FRINGE =
  'M-83 2C-100 -116 100 -116 83 2Q30 -10 0 -48Q-30 -10 -83 2Z';
const CURLY_HAIRLINE =
  'M80 -20Q54 -14 42 -36Q20 -16 0 -38Q-20 -16 -42 -36Q-54 -14 -80 -20';

export const CHILDREN = {
  withBuns: {
    skinColor: '#C98B5E',
    backHair: drawMirroredPair(drawCircle(74, -70, 38, COLORS.chestnut)),
    frontHair: drawPath(PARTED_FRINGE, COLORS.chestnut),
  },
  withBob: {
    skinColor: '#F7CFA0',
    backHair: drawPath(
      'M-104 66C-128 -158 128 -158 104 66Q0 96 -104 66Z',
      COLORS.chestnut,
    ),
    frontHair: drawPath(
      'M-83 2C-96 -112 96 -112 83 2Q50 -12 36 -44Q-20 -8 -83 2Z',
      COLORS.chestnut,
    ),
  },
  withShortHair: {
    skinColor: COLORS.peach,
    backHair: [],
    frontHair: drawPath(
      'M-82 0C-104 -70 -54 -98 -12 -92Q-14 -108 -2 -116Q4 -98 20 -92C70 -98 104 -60 82 0Q64 -16 56 -42Q10 -16 -56 -38Q-64 -14 -82 0Z',
      COLORS.orange,
    ),
  },
  withCurls: {
    skinColor: '#D9A06F',
    backHair: drawScallopedCircle(0, -24, 104, COLORS.chestnut, 11),
    frontHair: [
      drawWithoutOutline(
        drawPath(`${CURLY_HAIRLINE}C-84 -112 84 -112 80 -20Z`, COLORS.chestnut),
      ),
      drawPath(CURLY_HAIRLINE),
    ],
  },
};

// The control point and end point of the arm on the viewer's right.
const ARM_POSES = {
  down: { elbow: [88, -190], hand: [94, -135] },
  out: { elbow: [95, -180], hand: [135, -215] },
  up: { elbow: [110, -225], hand: [138, -295] },
};

export function drawChildHead(transform, child, expression) {
  return drawGroup(transform, [
    child.backHair,
    drawMirroredPair(drawCircle(80, 14, 16, child.skinColor)),
    drawEllipse(0, 0, 82, 78, child.skinColor),
    child.frontHair,
    drawFace({ y: 12 }, expression),
  ]);
}

function drawArm(pose, sleeveColor, skinColor) {
  const { elbow, hand } = ARM_POSES[pose];
  return [
    drawOutlinedStroke(`M36 -214Q${elbow} ${hand}`, 32, sleeveColor),
    drawCircle(...hand, 22, skinColor),
  ];
}

/** The origin is between the feet, and the height is about 400 at scale 1. Left and right are the viewer's. */
export function drawChild(
  transform,
  {
    child,
    shirtColor,
    leftArm = 'down',
    rightArm = 'down',
    expression = 'laughing',
  },
) {
  return drawGroup(transform, [
    drawPath('M-56 -120H56L54 -28H10L0 -78L-10 -28H-54Z', COLORS.blue),
    drawMirroredPair(drawPath('M8 0V-32H52Q80 -28 80 0Z', COLORS.red)),
    drawGroup(
      { isMirrored: true },
      drawArm(leftArm, shirtColor, child.skinColor),
    ),
    drawArm(rightArm, shirtColor, child.skinColor),
    drawPath(
      'M-40 -240H40Q62 -200 68 -108Q0 -90 -68 -108Q-62 -200 -40 -240Z',
      shirtColor,
    ),
    drawChildHead({ y: -305 }, child, expression),
  ]);
}
