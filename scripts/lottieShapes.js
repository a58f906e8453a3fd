// Builders for the Lottie JSON format, whose property names are one or two letters long.

const EASE_IN_OUT = { o: { x: 0.37, y: 0 }, i: { x: 0.63, y: 1 } };
const ROUND_LINE_STYLE = { lc: 2, lj: 2 };
const SHAPE_LAYER_TYPE = 4;

function subtractPoints([x1, y1], [x2, y2]) {
  return [x1 - x2, y1 - y2];
}

/** Returns one Lottie Bézier path per subpath: vertices `v` with relative tangents `i` and `o`. */
function parsePathData(pathData) {
  const paths = [];
  for (const [, command, operands] of pathData.matchAll(
    /([MLCZ])([^MLCZ]*)/g,
  )) {
    if (command === 'M') {
      paths.push({ c: false, v: [], i: [], o: [] });
    }
    const path = paths.at(-1);
    if (command === 'Z') {
      path.c = true;
      continue;
    }
    const numbers = operands.split(' ').map(Number);
    const vertex = numbers.slice(-2);
    let inTangent = [0, 0];
    if (command === 'C') {
      path.o[path.o.length - 1] = subtractPoints(
        numbers.slice(0, 2),
        path.v.at(-1),
      );
      inTangent = subtractPoints(numbers.slice(2, 4), vertex);
    }
    path.v.push(vertex);
    path.i.push(inTangent);
    path.o.push([0, 0]);
  }
  return paths;
}

/** Each keyframe is `[frame, value, extraFields]`. */
function animateProperty(...keyframes) {
  return {
    a: 1,
    k: keyframes.map(([frame, value, extraFields]) => ({
      t: frame,
      s: [value].flat(),
      ...EASE_IN_OUT,
      ...extraFields,
    })),
  };
}

/** Returns the two position keyframes that follow `pathData`, which has a single segment. */
function createMotionKeyframes(pathData, startFrame, endFrame) {
  const [path] = parsePathData(pathData);
  return [
    [startFrame, path.v[0], { to: path.o[0], ti: path.i[1] }],
    [endFrame, path.v[1]],
  ];
}

function toProperty(valueOrAnimation) {
  return valueOrAnimation.a ? valueOrAnimation : { a: 0, k: valueOrAnimation };
}

function createPaint(type, hexColor) {
  const channels = [...Buffer.from(hexColor.slice(1), 'hex')];
  return {
    ty: type,
    c: toProperty([...channels.map(channel => channel / 255), 1]),
    o: toProperty(100),
  };
}

function createTransform({
  anchor = [0, 0],
  position = anchor,
  scale = [100, 100],
  rotation = 0,
  opacity = 100,
}) {
  return {
    a: toProperty(anchor),
    p: toProperty(position),
    s: toProperty(scale),
    r: toProperty(rotation),
    o: toProperty(opacity),
  };
}

/** Converts a shape from src/assets/vectorShapes.js. `trimEnd` is the visible percentage of its length. */
function convertShape({ pathData, fill, stroke, strokeWidth, trimEnd }) {
  const items = parsePathData(pathData).map(path => ({
    ty: 'sh',
    ks: toProperty(path),
  }));
  if (trimEnd) {
    items.push({
      ty: 'tm',
      s: toProperty(0),
      e: trimEnd,
      o: toProperty(0),
      m: 1,
    });
  }
  if (stroke) {
    items.push({
      ...createPaint('st', stroke),
      ...ROUND_LINE_STYLE,
      w: toProperty(strokeWidth),
    });
  }
  if (fill) {
    items.push(createPaint('fl', fill));
  }
  return { ty: 'gr', it: [...items, { ty: 'tr', ...createTransform({}) }] };
}

/**
 * `layers` and their `shapes` are listed back to front. A layer's other fields are its `name`, its
 * `parentName` and its transform. Only layers are animated, which every Lottie player supports.
 */
function createAnimation({
  name,
  width,
  height,
  frameRate,
  frameCount,
  layers,
}) {
  const layerNames = layers.map(layer => layer.name);
  return {
    v: '5.7.0',
    nm: name,
    w: width,
    h: height,
    fr: frameRate,
    ip: 0,
    op: frameCount,
    assets: [],
    layers: layers
      .map((layer, index) => ({
        ty: SHAPE_LAYER_TYPE,
        nm: layer.name,
        ind: index + 1,
        parent: layer.parentName && layerNames.indexOf(layer.parentName) + 1,
        ip: 0,
        op: frameCount,
        st: 0,
        ks: createTransform(layer),
        shapes: layer.shapes.flat().map(convertShape).reverse(),
      }))
      .reverse(),
  };
}

module.exports = { animateProperty, createAnimation, createMotionKeyframes };
