import { COLORS } from './colors.js';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawMirroredPair,
  drawPath,
  drawWithoutOutline,
} from './shapes.js';

const OPEN_EYE = drawWithoutOutline([
  drawEllipse(30, 0, 8, 10, COLORS.ink),
  drawCircle(28, -4, 2.5, COLORS.white),
]);
const CLOSED_EYE = drawPath('M19 0q12 12 24 0');
const SQUEEZED_EYE = drawPath('M42 -10l-20 9 20 8');
const CHEEK = drawWithoutOutline(drawEllipse(52, 23, 13, 9, COLORS.pink));
const SMILE = drawPath('M-15 24q15 16 30 0');

const EXPRESSIONS = {
  smiling: { eye: OPEN_EYE, mouth: SMILE },
  laughing: {
    eye: OPEN_EYE,
    mouth: drawPath('M-19 21h38q-2 25-19 25t-19-25z', COLORS.red),
  },
  sleeping: { eye: CLOSED_EYE, mouth: SMILE },
  purring: {
    eye: CLOSED_EYE,
    mouth: [
      drawMirroredPair(drawPath('M0 22q2 18 19 9')),
      drawPath('M-8 14h16l-8 10z', COLORS.pink),
    ],
  },
  sneezing: { eye: SQUEEZED_EYE, mouth: [] },
  gapToothed: {
    eye: OPEN_EYE,
    mouth: [
      drawPath('M-34 20h68q-3 34-34 34t-34-34z', COLORS.red),
      drawPath('M-34 20H0V34H-30ZM-14 20V34M14 20H34L30 34H14Z', COLORS.white),
    ],
  },
};

/** The origin is between the eyes. At scale 1 the face fits a head of radius 80. */
export function drawFace(transform, expression = 'smiling') {
  const { eye, mouth } = EXPRESSIONS[expression];
  return drawGroup(transform, [drawMirroredPair([CHEEK, eye]), mouth]);
}

/** One eye and cheek of an animal that faces left. */
export function drawProfileEye(transform) {
  return drawGroup(transform, drawGroup({ x: -30 }, [CHEEK, OPEN_EYE]));
}
