import { computeEditorLayout } from './editorLayout';

it.each([
  [320, 548, false, { canvasSize: 276, paletteLineCount: 2, cellSize: 56 }],
  [390, 763, false, { canvasSize: 374, paletteLineCount: 4, cellSize: 56 }],
  [750, 369, false, { canvasSize: 353, paletteLineCount: 4, cellSize: 56 }],
  [1024, 1322, true, { canvasSize: 942, paletteLineCount: 2, cellSize: 76 }],
])(
  'fits a safe area of %i by %i',
  (width, height, isTablet, expectedLayout) => {
    expect(computeEditorLayout({ width, height, isTablet })).toMatchObject(
      expectedLayout,
    );
  },
);
