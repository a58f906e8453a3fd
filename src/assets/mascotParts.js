// Imports name the file extension because scripts/ loads the artwork modules in Node.
import {
  ARTWORK_COLORS as colors,
  createFill,
  createOutlinedFill,
  createOutlinedStroke,
  createStroke,
  getEllipsePathData,
} from './vectorShapes.js';

const BODY_PATH_DATA =
  'M100 61C112 61 125 69 137 82C151 97 159 114 159 134C159 164 133 179 100 179C67 179 41 164 41 134C41 114 49 97 63 82C75 69 88 61 100 61Z';

export function createArm(pathData) {
  return createOutlinedStroke(pathData, colors.yellow, 11);
}

export function createSparkle(color) {
  return createOutlinedFill(
    'M0 -12C2 -5 5 -2 12 0C5 2 2 5 0 12C-2 5 -5 2 -12 0C-5 -2 -2 -5 0 -12Z',
    color,
    3,
  );
}

function createOpenEye(x, y) {
  return [
    createFill(getEllipsePathData(x, y, 7, 8.5), colors.ink),
    createFill(getEllipsePathData(x + 2.2, y - 3, 2.8), colors.white),
    createFill(getEllipsePathData(x - 2.4, y + 3.4, 1.3), colors.white),
  ];
}

export const MASCOT_PARTS = {
  feet: [
    createOutlinedFill(
      'M76 168C67 174 62 181 63 185C64 191 88 191 90 185C91 181 91 174 90 168Z',
      colors.darkYellow,
    ),
    createOutlinedFill(
      'M124 168C133 174 138 181 137 185C136 191 112 191 110 185C109 181 109 174 110 168Z',
      colors.darkYellow,
    ),
  ],
  stem: createOutlinedStroke('M100 66C99 59 99 54 100 49', colors.green, 4.5),
  leftLeaf: [
    createOutlinedFill(
      'M100 47C84 54 62 48 56 24C78 17 99 26 100 47Z',
      colors.lightGreen,
    ),
    createStroke('M92 42C86 36 79 32 71 30', colors.green, 3),
  ],
  rightLeaf: [
    createOutlinedFill(
      'M100 47C98 22 122 6 151 12C149 41 123 55 100 47Z',
      colors.green,
    ),
    createStroke('M109 40C116 31 125 25 136 21', colors.darkGreen, 3),
  ],
  body: [
    createFill(BODY_PATH_DATA, colors.yellow),
    createFill(
      'M140 86C152 100 159 116 159 134C159 164 133 179 100 179C76 179 56 171 47 156C60 166 77 169 94 169C128 169 151 154 151 126C151 112 147 98 140 86Z',
      colors.darkYellow,
    ),
    createStroke(
      'M62 103C66 96 71 90 77 85M85 78.5L85.6 78.1',
      colors.lightYellow,
      6,
    ),
    createStroke(BODY_PATH_DATA),
  ],
  cheeks: [
    createFill(getEllipsePathData(66, 138, 10, 7), colors.pink),
    createFill(getEllipsePathData(134, 138, 10, 7), colors.pink),
  ],
  openEyes: [...createOpenEye(78, 122), ...createOpenEye(122, 122)],
  smilingEyes: [
    createStroke(
      'M70 125C72 115 84 115 86 125M114 125C116 115 128 115 130 125',
    ),
  ],
  closedEyes: [
    createStroke(
      'M70 123C73 131 83 131 86 123M114 123C117 131 127 131 130 123',
    ),
  ],
  closedSmile: [createStroke('M91 136C95 143 105 143 109 136')],
  smallSmile: [createStroke('M95 140C98 143 102 143 105 140')],
  openSmile: [
    createOutlinedFill(
      'M90 135C96 137 104 137 110 135C110 152 90 152 90 135Z',
      colors.ink,
    ),
    createFill(
      'M93 143.5C97 139.5 103 139.5 107 143.5C103 148 97 148 93 143.5Z',
      colors.red,
    ),
  ],
  roundMouth: [createFill(getEllipsePathData(100, 141, 4.5, 5), colors.ink)],
  raisedEyebrows: [
    createStroke(
      'M72 105C75 102 80 102 83 104M116 102C119 99 125 99 128 103',
      colors.ink,
      3,
    ),
  ],
  loweredLeftArm: createArm('M50 136C42 139 37 145 35 152'),
  loweredRightArm: createArm('M150 136C158 139 163 145 165 152'),
  raisedLeftArm: createArm('M50 132C39 128 32 120 29 109'),
  raisedRightArm: createArm('M150 132C161 128 168 120 171 109'),
};
