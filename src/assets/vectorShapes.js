export const ARTWORK_COLORS = {
  ink: '#232347',
  white: '#FFFFFF',
  yellow: '#FFC93C',
  darkYellow: '#F7A928',
  lightYellow: '#FFEDB0',
  green: '#4CB963',
  lightGreen: '#86D96F',
  darkGreen: '#2E8F4C',
  pink: '#FF8F7A',
  red: '#FF6B81',
  blue: '#028BD3',
  lightBlue: '#BFE9FF',
  violet: '#6462AC',
  lightViolet: '#BDBCE3',
};

const OUTLINE_WIDTH = 4;

// pathData uses only absolute M, L, C and Z commands, the subset that scripts/lottieShapes.js
// converts.
export function createFill(pathData, fill) {
  return { pathData, fill };
}

export function createStroke(
  pathData,
  stroke = ARTWORK_COLORS.ink,
  strokeWidth = OUTLINE_WIDTH,
) {
  return { pathData, stroke, strokeWidth };
}

export function createOutlinedFill(pathData, fill, outlineWidth) {
  return { ...createStroke(pathData, ARTWORK_COLORS.ink, outlineWidth), fill };
}

export function createOutlinedStroke(pathData, stroke, strokeWidth) {
  return [
    createStroke(pathData, ARTWORK_COLORS.ink, strokeWidth + 2 * OUTLINE_WIDTH),
    createStroke(pathData, stroke, strokeWidth),
  ];
}

export function createGroup(transform, ...children) {
  return { transform, children };
}

export function getEllipsePathData(x, y, radiusX, radiusY = radiusX) {
  // The control point distance at which a cubic curve best approximates a quarter circle.
  const kappa = 0.5523;
  const dx = radiusX * kappa;
  const dy = radiusY * kappa;
  const [left, right] = [x - radiusX, x + radiusX];
  const [top, bottom] = [y - radiusY, y + radiusY];
  return [
    `M${x} ${top}`,
    `C${x + dx} ${top} ${right} ${y - dy} ${right} ${y}`,
    `C${right} ${y + dy} ${x + dx} ${bottom} ${x} ${bottom}`,
    `C${x - dx} ${bottom} ${left} ${y + dy} ${left} ${y}`,
    `C${left} ${y - dy} ${x - dx} ${top} ${x} ${top}Z`,
  ].join('');
}

function renderNode(node) {
  if (Array.isArray(node)) {
    return node.map(renderNode).join('');
  }
  if (node.children) {
    return `<g transform="${node.transform}">${renderNode(node.children)}</g>`;
  }
  const { pathData, fill = 'none', stroke = 'none', strokeWidth = 0 } = node;
  return `<path d="${pathData}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
}

/** Renders shapes, groups and arrays of them, back to front, in a 200 by 200 view box. */
export function renderSvg(...nodes) {
  return (
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200">' +
    `<g stroke-linecap="round" stroke-linejoin="round">${renderNode(nodes)}</g>` +
    '</svg>'
  );
}
