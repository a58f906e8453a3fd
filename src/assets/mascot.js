import {
  createArm,
  createSparkle,
  MASCOT_PARTS as parts,
} from './mascotParts.js';
import {
  ARTWORK_COLORS as colors,
  createGroup,
  createOutlinedFill,
  createOutlinedStroke,
  createStroke,
  getEllipsePathData,
  renderSvg,
} from './vectorShapes.js';

const HELD_MAGNIFIER = [
  createOutlinedStroke('M168 112L161 150', colors.red, 4),
  createArm('M140 141C150 141 158 139 163 136'),
  createOutlinedFill(getEllipsePathData(172, 92, 23), colors.red),
  createOutlinedFill(getEllipsePathData(172, 92, 16), colors.lightBlue, 3),
  createStroke('M163 91C163 87 167 83 171 83', colors.white, 3.5),
];

const HELD_HEART = [
  createOutlinedFill(
    'M100 143C105 131 123 133 123 147C123 159 110 166 100 172C90 166 77 159 77 147C77 133 95 131 100 143Z',
    colors.red,
  ),
  createStroke('M84 145C84 143 86 141 89 141', colors.white, 3),
  createOutlinedFill(
    'M62 144C66 149 72 151 79 152C88 154 87 166 78 166C70 166 63 163 58 159',
    colors.yellow,
  ),
  createOutlinedFill(
    'M138 144C134 149 128 151 121 152C112 154 113 166 122 166C130 166 137 163 142 159',
    colors.yellow,
  ),
];

const NIGHT_SKY = [
  createOutlinedFill(
    'M33 20C19 22 10 33 11 46C12 60 24 69 37 68C45 67 51 63 55 56C35 60 22 39 33 20Z',
    colors.lightYellow,
    3.5,
  ),
  createGroup('translate(60 18) scale(0.7)', createSparkle(colors.lightYellow)),
  createGroup('translate(22 92) scale(0.6)', createSparkle(colors.lightBlue)),
];

const CONFETTI = [
  createGroup(
    'translate(26 68) rotate(-12) scale(1.15)',
    createSparkle(colors.lightYellow),
  ),
  createGroup('translate(174 64) rotate(12)', createSparkle(colors.red)),
  createGroup('translate(20 158) scale(0.75)', createSparkle(colors.red)),
  createGroup(
    'translate(180 156) scale(0.85)',
    createSparkle(colors.lightBlue),
  ),
];

function createSprout(leftLeafDegrees, rightLeafDegrees) {
  return [
    parts.stem,
    createGroup(`rotate(${leftLeafDegrees} 100 47)`, parts.leftLeaf),
    createGroup(`rotate(${rightLeafDegrees} 100 47)`, parts.rightLeaf),
  ];
}

export const MASCOT_SVG_BY_POSE = {
  happy: renderSvg(
    parts.feet,
    createSprout(0, 0),
    parts.loweredLeftArm,
    parts.raisedRightArm,
    parts.body,
    parts.cheeks,
    parts.openEyes,
    parts.openSmile,
  ),
  curious: renderSvg(
    createGroup('translate(-8 0)', parts.feet),
    HELD_MAGNIFIER,
    createGroup(
      'translate(-8 0) rotate(-6 100 170)',
      createSprout(-10, 4),
      parts.loweredLeftArm,
      parts.body,
      createGroup(
        'translate(4 -2)',
        parts.cheeks,
        parts.openEyes,
        parts.roundMouth,
        parts.raisedEyebrows,
      ),
    ),
  ),
  sleeping: renderSvg(
    NIGHT_SKY,
    parts.feet,
    createGroup(
      'rotate(7 100 150)',
      createSprout(-30, 26),
      parts.loweredLeftArm,
      parts.loweredRightArm,
      parts.body,
      createGroup(
        'translate(0 3)',
        parts.cheeks,
        parts.closedEyes,
        parts.smallSmile,
      ),
    ),
  ),
  caring: renderSvg(
    parts.feet,
    createGroup(
      'rotate(-4 100 170)',
      createSprout(-8, 12),
      parts.body,
      createGroup('translate(0 -14)', parts.cheeks, parts.openEyes),
      createGroup('translate(0 -18)', parts.closedSmile),
      HELD_HEART,
    ),
  ),
  cheering: renderSvg(
    CONFETTI,
    parts.feet,
    createSprout(10, -5),
    parts.raisedLeftArm,
    parts.raisedRightArm,
    parts.body,
    createGroup('translate(0 -4)', parts.cheeks, parts.smilingEyes),
    createGroup('translate(-30 -45) scale(1.3)', parts.openSmile),
  ),
};
