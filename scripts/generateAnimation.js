const fs = require('node:fs');
const path = require('node:path');
const {
  createSparkle,
  MASCOT_PARTS: parts,
} = require('../src/assets/mascotParts');
const {
  ARTWORK_COLORS: colors,
  createFill,
  createOutlinedFill,
  createStroke,
  getEllipsePathData,
} = require('../src/assets/vectorShapes');
const {
  animateProperty,
  createAnimation,
  createMotionKeyframes,
} = require('./lottieShapes');

const OUTPUT_PATH = path.join(
  __dirname,
  '../src/assets/animations/makingCard.json',
);
const FRAME_COUNT = 96;
// The card turns over to a blank side, which closes the loop. It is edge-on at FLIP_FRAME.
const FLIP_FRAME = 90;

const PENCIL_STROKES = [
  {
    shape: createStroke('M-33 0C-33 -52 33 -52 33 0', colors.red, 8.5),
    frames: [2, 15],
  },
  {
    shape: createStroke('M25 0C25 -41 -25 -41 -25 0', colors.yellow, 8.5),
    frames: [16, 28],
  },
  {
    shape: createStroke('M-17 0C-17 -30 17 -30 17 0', colors.green, 8.5),
    frames: [29, 39],
  },
  { shape: createStroke('M-41 37L41 37', colors.violet, 8), frames: [45, 55] },
  {
    shape: createStroke('M-41 56L16 56', colors.lightViolet, 8),
    frames: [60, 68],
  },
];

function animateOscillation(firstValue, secondValue, cycleCount) {
  const stepCount = cycleCount * 2;
  return animateProperty(
    ...Array.from({ length: stepCount + 1 }, (_, stepIndex) => [
      (stepIndex * FRAME_COUNT) / stepCount,
      stepIndex % 2 === 0 ? firstValue : secondValue,
    ]),
  );
}

function animateScaleIn(startFrame, ...laterKeyframes) {
  return animateProperty(
    [startFrame, [0, 0]],
    [startFrame + 5, [120, 120]],
    [startFrame + 9, [100, 100]],
    ...laterKeyframes,
  );
}

function animateOpacityUntilFlip(startFrame) {
  return animateProperty(
    [startFrame, 0],
    [startFrame + 1, 100],
    [FLIP_FRAME - 1, 100],
    [FLIP_FRAME, 0],
  );
}

function createMascotLayers() {
  const sproutTransform = { parentName: 'body', anchor: [100, 47] };
  return [
    {
      name: 'shadow',
      parentName: 'feet',
      opacity: 14,
      shapes: [createFill(getEllipsePathData(100, 190, 56, 7), colors.ink)],
    },
    { name: 'feet', position: [0, 26], shapes: parts.feet },
    { name: 'stem', parentName: 'body', shapes: parts.stem },
    {
      name: 'leftLeaf',
      ...sproutTransform,
      rotation: animateOscillation(8, -14, 2),
      shapes: parts.leftLeaf,
    },
    {
      name: 'rightLeaf',
      ...sproutTransform,
      rotation: animateOscillation(-5, 13, 3),
      shapes: parts.rightLeaf,
    },
    {
      name: 'leftArm',
      parentName: 'body',
      anchor: [50, 136],
      rotation: animateOscillation(0, 18, 3),
      shapes: parts.loweredLeftArm,
    },
    {
      name: 'rightArm',
      parentName: 'body',
      anchor: [150, 132],
      rotation: animateOscillation(20, -2, 3),
      shapes: parts.raisedRightArm,
    },
    {
      name: 'body',
      parentName: 'feet',
      anchor: [100, 179],
      position: animateOscillation([100, 181], [100, 174], 3),
      scale: animateOscillation([103, 97], [98, 103], 3),
      rotation: animateOscillation(-2, 4, 1),
      shapes: parts.body,
    },
    {
      name: 'face',
      parentName: 'body',
      position: [4, 0],
      shapes: [parts.cheeks, parts.openSmile],
    },
    {
      name: 'eyes',
      parentName: 'face',
      anchor: [100, 124],
      scale: animateProperty(
        [40, [100, 100]],
        [43, [110, 15]],
        [47, [100, 100]],
      ),
      shapes: parts.openEyes,
    },
  ];
}

function createCloudLayer(name, position, startFrame) {
  return {
    name,
    parentName: 'card',
    position,
    scale: animateScaleIn(startFrame),
    opacity: animateOpacityUntilFlip(startFrame),
    shapes: [
      createFill(
        'M-11 8C-21 8 -21 -5 -11 -5C-9 -15 7 -15 9 -5C21 -7 22 8 11 8Z',
        colors.white,
      ),
    ],
  };
}

function createCardLayers() {
  return [
    {
      name: 'cardOrigin',
      rotation: 5,
      position: animateOscillation([262, 130], [262, 124], 1),
      shapes: [],
    },
    {
      name: 'card',
      parentName: 'cardOrigin',
      scale: animateProperty(
        [FLIP_FRAME - 6, [100, 100]],
        [FLIP_FRAME, [2, 104]],
        [FRAME_COUNT, [100, 100]],
      ),
      shapes: [
        createOutlinedFill(
          'M-42 -76L42 -76C51 -76 58 -69 58 -60L58 60C58 69 51 76 42 76L-42 76C-51 76 -58 69 -58 60L-58 -60C-58 -69 -51 -76 -42 -76Z',
          colors.white,
        ),
        createFill(
          'M-39 -66L39 -66C44 -66 48 -62 48 -57L48 11C48 16 44 20 39 20L-39 20C-44 20 -48 16 -48 11L-48 -57C-48 -62 -44 -66 -39 -66Z',
          colors.lightBlue,
        ),
      ],
    },
    ...PENCIL_STROKES.map(
      ({ shape, frames: [startFrame, endFrame] }, index) => ({
        name: `pencilStroke${index}`,
        parentName: 'card',
        opacity: animateOpacityUntilFlip(startFrame),
        shapes: [
          {
            ...shape,
            trimEnd: animateProperty([startFrame, 0], [endFrame, 100]),
          },
        ],
      }),
    ),
    createCloudLayer('leftCloud', [-25, 2], 37),
    createCloudLayer('rightCloud', [25, 2], 41),
  ];
}

function createPencilLayer() {
  const strokeKeyframes = PENCIL_STROKES.flatMap(({ shape, frames }) =>
    createMotionKeyframes(shape.pathData, ...frames),
  );
  const [, startPosition] = strokeKeyframes[0];
  const outlinePathData = 'M0 0L-8 -17L-8 -58C-8 -68 8 -68 8 -58L8 -17Z';
  return {
    name: 'pencil',
    parentName: 'cardOrigin',
    position: animateProperty(
      ...strokeKeyframes,
      [76, [52, 62]],
      [85, [52, 58]],
      [FRAME_COUNT, startPosition],
    ),
    rotation: animateOscillation(22, 30, 6),
    shapes: [
      createFill(outlinePathData, colors.lightYellow),
      createFill('M-8 -17L-8 -52L8 -52L8 -17Z', colors.darkYellow),
      createFill('M-8 -52L-8 -58C-8 -68 8 -68 8 -58L8 -52Z', colors.red),
      createFill('M0 0L-4 -8L4 -8Z', colors.ink),
      createStroke('M-2 -24L-2 -45', colors.lightYellow, 2.5),
      createStroke(
        `${outlinePathData}M-8 -17L8 -17M-8 -52L8 -52`,
        colors.ink,
        3.5,
      ),
    ],
  };
}

function createSparkleLayer(name, color, position, startFrame) {
  return {
    name,
    position,
    scale: animateScaleIn(
      startFrame,
      [startFrame + 16, [100, 100]],
      [startFrame + 22, [0, 0]],
    ),
    rotation: animateProperty([startFrame, -30], [startFrame + 22, 30]),
    shapes: [createSparkle(color)],
  };
}

function roundNumbers(key, value) {
  return typeof value === 'number' ? Number(value.toFixed(3)) : value;
}

const animation = createAnimation({
  name: 'Making your card',
  width: 360,
  height: 240,
  frameRate: 30,
  frameCount: FRAME_COUNT,
  layers: [
    ...createMascotLayers(),
    ...createCardLayers(),
    createPencilLayer(),
    createSparkleLayer('leftSparkle', colors.yellow, [192, 42], 64),
    createSparkleLayer('rightSparkle', colors.red, [338, 36], 67),
    createSparkleLayer('lowerSparkle', colors.lightGreen, [180, 210], 70),
  ],
});
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(animation, roundNumbers)}\n`);
