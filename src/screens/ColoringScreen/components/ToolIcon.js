import Svg, { G, Path } from 'react-native-svg';
import { useColors } from '../../../theme';
import { PALETTE } from '../../../utils/coloring/palette';

const { lightBrown, lightGray, peach, pink, white } = PALETTE;

/** Upright shapes on a 48 by 48 grid, back to front. One without `fill` has the chosen color. */
const TOOL_ICONS = {
  fill: {
    rotation: 0,
    shapes: [
      { pathData: 'M8 12l3 27q13 8 26 0l3-27z', fill: white },
      {
        pathData:
          'M8 12l1.3 12q5 3 6-1v7a3.5 3.5 0 0 0 7 0v-4q3-3 5 1a3 3 0 0 0 6-1q0-4 5.7-3L40 12z',
      },
      { pathData: 'M8 12a16 6 0 0 0 32 0 16 6 0 0 0-32 0z' },
    ],
  },
  thinBrush: {
    rotation: -135,
    shapes: [
      { pathData: 'M20 11l4-12 4 12z', fill: peach },
      { pathData: 'M20 11h8v36h-8z' },
    ],
  },
  mediumBrush: {
    rotation: -135,
    shapes: [
      { pathData: 'M19 11l3-11h4l3 11z' },
      { pathData: 'M17 11h14v34H17z' },
      { pathData: 'M17 17h14v5H17zM17 34h14v5H17z', fill: white },
    ],
  },
  thickBrush: {
    rotation: -135,
    shapes: [
      {
        pathData: 'M13 26q0 6 8 7l-1 12a4 4 0 0 0 8 0l-1-12q8-1 8-7z',
        fill: lightBrown,
      },
      { pathData: 'M13 21L11 7q13-6 26 0l-2 14z' },
      { pathData: 'M13 21h22v5H13z', fill: lightGray },
    ],
  },
  eraser: {
    rotation: -135,
    shapes: [
      { pathData: 'M14 20V9q0-5 5-5h10q5 0 5 5v11z', fill: white },
      { pathData: 'M14 19v20q0 5 5 5h10q5 0 5-5V19z', fill: pink },
    ],
  },
};

export function ToolIcon({ toolName, color, size }) {
  const colors = useColors();
  const { rotation, shapes } = TOOL_ICONS[toolName];
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <G
        transform={`rotate(${rotation} 24 24)`}
        stroke={colors.ink}
        strokeWidth={2}
        strokeLinejoin="round"
      >
        {shapes.map(({ pathData, fill = color }) => (
          <Path key={pathData} d={pathData} fill={fill} />
        ))}
      </G>
    </Svg>
  );
}
